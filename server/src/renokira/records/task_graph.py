"""Rules between the tasks of a project: no cycle, and one Handover with no successor."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.records.errors import CycleError, HandoverRuleError
from renokira.records.models import TaskRow
from renokira.records.reader import IDS
from renokira.records.schemas import Task

SELECT_LINKS = select(
    TaskRow.project_id, TaskRow.id, TaskRow.predecessor_ids, TaskRow.is_handover
).where(TaskRow.project_id == IDS)


@dataclass
class TaskGraph:
    # Ids are held as integers, which hash several times faster than UUID objects.
    predecessors: dict[int, set[int]] = field(default_factory=dict)
    handover_id: UUID | None = None

    def check_task(self, task: Task) -> None:
        if task.is_handover and self.handover_id not in (None, task.id):
            raise HandoverRuleError("The project already has a Handover.", field="isHandover")
        if self.handover_id in task.predecessor_ids:
            raise HandoverRuleError("Handover cannot be a predecessor.", field="predecessorIds")
        if self._is_own_ancestor(task):
            raise CycleError("This would create a loop", field="predecessorIds")

    def set_task(self, task_id: UUID, predecessor_ids: list[UUID], is_handover: bool) -> None:
        self.predecessors[task_id.int] = {predecessor.int for predecessor in predecessor_ids}
        if is_handover:
            self.handover_id = task_id

    def remove_task(self, task_id: UUID) -> None:
        self.predecessors.pop(task_id.int, None)

    def _is_own_ancestor(self, task: Task) -> bool:
        ancestors = {predecessor.int for predecessor in task.predecessor_ids}
        unvisited = list(ancestors)
        while unvisited:
            discovered = self.predecessors.get(unvisited.pop(), set()) - ancestors
            ancestors |= discovered
            unvisited.extend(discovered)
        return task.id.int in ancestors


async def load_task_graphs(
    session: AsyncSession, project_ids: Collection[UUID]
) -> defaultdict[UUID, TaskGraph]:
    graphs: defaultdict[UUID, TaskGraph] = defaultdict(TaskGraph)
    if project_ids:
        for row in await session.execute(SELECT_LINKS, {"ids": list(project_ids)}):
            graphs[row.project_id].set_task(row.id, row.predecessor_ids, row.is_handover)
    return graphs
