"""Applies a batch of changes in memory. A rejected change leaves no trace."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID

from renokira.errors import ApiError, InvalidFieldError, NotFoundError
from renokira.records.changes import Change, StoredRecord, convert_to_milliseconds
from renokira.records.entities import ENTITIES, PROJECT, TASK
from renokira.records.errors import CycleError, HandoverRuleError, UnknownReferenceError
from renokira.records.limits import RecordCounts
from renokira.records.merging import merge_change
from renokira.records.schemas import Task
from renokira.records.task_graph import TaskGraph

ENTITY_RANKS = {entity: rank for rank, entity in enumerate(ENTITIES.values())}
# A line's id is derived from its benchmark, so a quote can name a line that is not saved yet.
OPTIONAL_REFERENCES = frozenset({"coveredLineIds"})


def get_sort_key(change: Change) -> tuple[bool, int, bool]:
    """Deletions free capacity, parents precede children, and Handover precedes other tasks."""
    return not change.is_deleted, ENTITY_RANKS[change.entity], not change.fields.get("isHandover")


def has_task_links(change: Change) -> bool:
    return "predecessorIds" in change.fields or "isHandover" in change.fields


@dataclass(kw_only=True)
class Batch:
    user_id: UUID
    now: datetime
    reset_at: datetime | None
    # Every record that the changes name, and the children of each project that they delete.
    records: dict[UUID, StoredRecord]
    counts: RecordCounts
    task_graphs: dict[UUID, TaskGraph]
    written: dict[UUID, StoredRecord] = field(default_factory=dict)
    rejections: list[tuple[Change, ApiError]] = field(default_factory=list)
    # Project id and task id. A task can name a predecessor that comes later in the batch.
    _incoming_tasks: set[tuple[UUID, UUID]] = field(default_factory=set)

    def apply_changes(self, changes: list[Change]) -> None:
        self._incoming_tasks = {
            (change.project_id, change.id) for change in changes if change.entity is TASK
        }
        # A later change can remove the link that closed a cycle, so cycles are tried again.
        pending = sorted(changes, key=get_sort_key)
        while True:
            cycles: list[tuple[Change, ApiError]] = []
            for change in pending:
                try:
                    self._apply_change(change)
                except CycleError as error:
                    cycles.append((change, error))
                except ApiError as error:
                    self.rejections.append((change, error))
            if len(cycles) == len(pending):
                self.rejections += cycles
                return
            pending = [change for change, _ in cycles]

    def _apply_change(self, change: Change) -> None:
        if change.entity is PROJECT and change.project_id != change.id:
            raise InvalidFieldError("A project's projectId must be its id.", field="projectId")
        stored = self.records.get(change.id)
        if stored is None:
            self._create_record(change)
        elif (stored.entity, stored.project_id) != (change.entity, change.project_id):
            raise InvalidFieldError("The id belongs to another entity or project.", field="id")
        elif stored.is_deleted or change.is_create_only:
            return
        elif not change.is_deleted:
            self._update_record(stored, change)
        elif isinstance(stored.content, Task) and stored.content.is_handover:
            raise HandoverRuleError("Handover cannot be deleted.")
        else:
            self._delete_record(stored)

    def _create_record(self, change: Change) -> None:
        empty = StoredRecord(change.entity, change.id, self.user_id, change.project_id)
        project = self.records.get(change.project_id)
        if change.is_deleted or (project and project.entity is PROJECT and project.is_deleted):
            self._write_record(empty)
            return
        if change.entity is not PROJECT and not (project and project.entity is PROJECT):
            raise UnknownReferenceError("The project does not exist.", field="projectId")
        if not change.entity.is_server_created:
            change = remove_server_fields(change)
        elif not (change.can_set_server_fields or self._is_restoration(change)):
            raise NotFoundError(f"Only the server creates a {change.entity.name}.")
        if record := merge_change(empty, change, self.now):
            self.counts.check_new_record(record, project.content if project else None)
            self._check_and_write(record, change)
            self.counts.adjust_count(record, +1)

    def _is_restoration(self, change: Change) -> bool:
        """Whether a device is returning a server-created record that a restored backup lacks."""
        if self.reset_at is None:
            return False
        reset_time = convert_to_milliseconds(self.reset_at)
        return all(
            change.timestamps.get(name, reset_time) < reset_time
            for name in change.entity.server_fields
        )

    def _update_record(self, stored: StoredRecord, change: Change) -> None:
        if record := merge_change(stored, remove_server_fields(change), self.now):
            self._check_and_write(record, change)

    def _delete_record(self, stored: StoredRecord) -> None:
        deleted_records = [stored]
        if stored.entity is PROJECT:
            deleted_records = [
                child for child in self.records.values() if child.project_id == stored.id
            ]
        for record in deleted_records:
            self.counts.adjust_count(record, -1)
            if record.entity is TASK:
                self.task_graphs[record.project_id].remove_task(record.id)
            self._write_record(replace(record, content=None, timestamps={}))

    def _check_and_write(self, record: StoredRecord, change: Change) -> None:
        self._check_references(change)
        if isinstance(task := record.content, Task) and has_task_links(change):
            graph = self.task_graphs[task.project_id]
            graph.check_task(task)
            graph.set_task(task.id, task.predecessor_ids, task.is_handover)
        self._write_record(record)

    def _check_references(self, change: Change) -> None:
        for name, target_id in change.iterate_references():
            entity_name = change.entity.references[name]
            if target := self.records.get(target_id):
                is_valid = (target.entity.name, target.project_id) == (
                    entity_name,
                    change.project_id,
                )
            elif change.entity is TASK:
                is_valid = (change.project_id, target_id) in self._incoming_tasks
            else:
                is_valid = name in OPTIONAL_REFERENCES
            if not is_valid:
                raise UnknownReferenceError(
                    f"{name} must name a {entity_name} of the same project.", field=name
                )

    def _write_record(self, record: StoredRecord) -> None:
        self.records[record.id] = self.written[record.id] = record


def remove_server_fields(change: Change) -> Change:
    server_fields = change.entity.server_fields
    if change.can_set_server_fields or server_fields.isdisjoint(change.fields):
        return change
    fields = {name: value for name, value in change.fields.items() if name not in server_fields}
    return replace(change, fields=fields)
