"""The limits on the number of records."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.errors import LimitReachedError
from renokira.records.changes import Change, StoredRecord
from renokira.records.entities import ESTIMATE_LINE, PROJECT
from renokira.records.models import EstimateLineRow, ProjectRow, RecordRow
from renokira.records.reader import IDS
from renokira.records.schemas import MAX_LINE_COUNT_IN_SCOPE, EstimateLine, Project, Record

COUNT_PROJECTS = select(func.count()).where(ProjectRow.owner_id == bindparam("owner_id"))
COUNT_CHILDREN = (
    select(RecordRow.project_id, RecordRow.entity, func.count())
    .where(
        RecordRow.project_id == IDS,
        RecordRow.entity == any_(bindparam("entities", type_=ARRAY(Text))),
        ~RecordRow.is_deleted,
    )
    .group_by(RecordRow.project_id, RecordRow.entity)
)
LINE_GROUP = (
    EstimateLineRow.project_id,
    EstimateLineRow.category_id,
    EstimateLineRow.property_type_id,
)
COUNT_LINES = (
    select(*LINE_GROUP, func.count()).where(EstimateLineRow.project_id == IDS).group_by(*LINE_GROUP)
)


def get_count_key(record: StoredRecord) -> tuple[UUID, str]:
    scope_id = record.owner_id if record.entity is PROJECT else record.project_id
    return scope_id, record.entity.name


@dataclass
class RecordCounts:
    by_entity: Counter[tuple[UUID, str]] = field(default_factory=Counter)
    # By project id, then by category id and property type id.
    lines: defaultdict[UUID, Counter[tuple[str, str | None]]] = field(
        default_factory=lambda: defaultdict(Counter)
    )

    def check_new_record(self, record: StoredRecord, project: Record | None) -> None:
        entity, content = record.entity, record.content
        if entity.max_count and self.by_entity[get_count_key(record)] >= entity.max_count:
            raise LimitReachedError(f"The limit is {entity.max_count} {entity.name} records.")
        if isinstance(content, EstimateLine) and isinstance(project, Project):
            self._check_new_line(content, project)

    def adjust_count(self, record: StoredRecord, difference: int) -> None:
        self.by_entity[get_count_key(record)] += difference
        if isinstance(line := record.content, EstimateLine):
            self.lines[line.project_id][line.category_id, line.property_type_id] += difference

    def _check_new_line(self, line: EstimateLine, project: Project) -> None:
        if not project.is_in_scope(line.category_id, line.property_type_id):
            return
        groups = self.lines[project.id].items()
        line_count = sum(count for group, count in groups if project.is_in_scope(*group))
        if line_count >= MAX_LINE_COUNT_IN_SCOPE:
            raise LimitReachedError(f"The limit is {MAX_LINE_COUNT_IN_SCOPE} lines in scope.")


async def load_record_counts(
    session: AsyncSession, user_id: UUID, creations: Collection[Change]
) -> RecordCounts:
    """Load only the counts that the creations can exceed."""
    counts = RecordCounts()
    connection = await session.connection()
    entities = {change.entity for change in creations if change.entity.max_count}
    parameters = {
        "owner_id": user_id,
        "ids": list({change.project_id for change in creations}),
        "entities": [entity.name for entity in entities],
    }
    if entities - {PROJECT}:
        for project_id, name, count in await connection.execute(COUNT_CHILDREN, parameters):
            counts.by_entity[project_id, name] = count
    if PROJECT in entities:
        result = await connection.execute(COUNT_PROJECTS, parameters)
        counts.by_entity[user_id, PROJECT.name] = result.scalar_one()
    if ESTIMATE_LINE in entities:
        for row in await connection.execute(COUNT_LINES, parameters):
            project_id, category_id, property_type_id, count = row
            counts.lines[project_id][category_id, property_type_id] = count
    return counts
