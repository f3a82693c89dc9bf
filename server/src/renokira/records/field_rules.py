"""Rules between the fields of one record."""

from collections.abc import Collection

from renokira.errors import InvalidFieldError
from renokira.records.errors import HandoverRuleError
from renokira.records.schemas import ChangeOrder, Record, Task

REOPENED_PERCENT_DONE = 90


def apply_field_rules(content: Record, previous: Record | None, changed: Collection[str]) -> None:
    """Raise ApiError if content breaks a rule. Can adjust a field that was not changed."""
    if isinstance(content, Task):
        align_progress(content, changed)
        if isinstance(previous, Task) and previous.is_handover != content.is_handover:
            raise HandoverRuleError("isHandover cannot change.", field="isHandover")
        if content.is_handover and content.duration_days != 1:
            raise HandoverRuleError("Handover's durationDays must be 1.", field="durationDays")
    if isinstance(content, ChangeOrder) and content.cost_delta == content.days_delta == 0:
        raise InvalidFieldError("costDelta and daysDelta cannot both be 0.", field="costDelta")


def is_progress_consistent(task: Task) -> bool:
    if task.status == "not_started":
        return task.percent_done == 0
    return (task.status == "done") == (task.percent_done == 100)


def align_progress(task: Task, changed: Collection[str]) -> None:
    """When only one of status and percentDone changed, make the other agree with it."""
    if is_progress_consistent(task):
        return
    if "status" not in changed:
        task.status = "done" if task.percent_done == 100 else "in_progress"
    elif "percentDone" not in changed:
        task.percent_done = {"not_started": 0, "done": 100}.get(task.status, REOPENED_PERCENT_DONE)
    else:
        raise InvalidFieldError(
            f"percentDone {task.percent_done} contradicts status {task.status}.",
            field="percentDone",
        )
