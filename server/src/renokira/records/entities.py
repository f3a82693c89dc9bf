"""What the write path needs to know about each entity. Field names here are in camelCase."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from renokira.records import models, schemas

EntityName = Literal[
    "project",
    "estimateLine",
    "task",
    "vendor",
    "changeOrder",
    "quote",
    "expense",
    "defect",
    "photo",
    "chatMessage",
]


@dataclass(frozen=True, eq=False)
class Entity:
    name: EntityName
    schema: type[schemas.Record]
    model: type[models.ContentRow]
    # Per user for projects, and per project for the other entities.
    max_count: int | None
    # The entity that each id field refers to.
    references: Mapping[str, EntityName] = field(default_factory=dict)
    # Fields that a client cannot write.
    server_fields: frozenset[str] = frozenset()
    # Fields that share a rule, and therefore one timestamp.
    paired_fields: frozenset[str] = frozenset()
    is_server_created: bool = False


PROJECT = Entity(
    "project",
    schemas.Project,
    models.ProjectRow,
    50,
    server_fields=frozenset({"ownerId", "updatedAt"}),
)
# Lines outside the scope are kept, so the stored count can exceed MAX_LINE_COUNT_IN_SCOPE.
ESTIMATE_LINE = Entity("estimateLine", schemas.EstimateLine, models.EstimateLineRow, 5_000)
TASK = Entity(
    "task",
    schemas.Task,
    models.TaskRow,
    schemas.MAX_TASK_COUNT,
    references={"predecessorIds": "task"},
    paired_fields=frozenset({"status", "percentDone"}),
)
VENDOR = Entity("vendor", schemas.Vendor, models.VendorRow, 200)
CHANGE_ORDER = Entity(
    "changeOrder",
    schemas.ChangeOrder,
    models.ChangeOrderRow,
    500,
    paired_fields=frozenset({"costDelta", "daysDelta"}),
)
QUOTE = Entity(
    "quote",
    schemas.Quote,
    models.QuoteRow,
    50,
    references={"vendorId": "vendor", "coveredLineIds": "estimateLine"},
)
EXPENSE = Entity(
    "expense",
    schemas.Expense,
    models.ExpenseRow,
    5_000,
    references={
        "vendorId": "vendor",
        "changeOrderId": "changeOrder",
        "quoteId": "quote",
        "taskId": "task",
    },
)
DEFECT = Entity("defect", schemas.Defect, models.DefectRow, 500, references={"vendorId": "vendor"})
PHOTO = Entity(
    "photo",
    schemas.Photo,
    models.PhotoRow,
    300,
    references={"taskId": "task", "expenseId": "expense", "defectId": "defect"},
    server_fields=frozenset({"blobUrl", "thumbnailUrl", "width", "height"}),
    is_server_created=True,
)
# The daily question quota bounds the number of messages.
CHAT_MESSAGE = Entity(
    "chatMessage",
    schemas.ChatMessage,
    models.ChatMessageRow,
    None,
    server_fields=frozenset(
        {"role", "text", "questionId", "articleIds", "isInterrupted", "createdAt"}
    ),
    is_server_created=True,
)

# Each entity follows the entities that it refers to.
ENTITIES: dict[str, Entity] = {
    entity.name: entity
    for entity in (
        PROJECT,
        ESTIMATE_LINE,
        TASK,
        VENDOR,
        CHANGE_ORDER,
        QUOTE,
        EXPENSE,
        DEFECT,
        PHOTO,
        CHAT_MESSAGE,
    )
}
ENTITIES_BY_SCHEMA = {entity.schema: entity for entity in ENTITIES.values()}
