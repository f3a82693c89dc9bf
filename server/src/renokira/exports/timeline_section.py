"""Lays out the stored task dates as a Gantt chart. Positions are fractions of its width."""

from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil
from typing import Any

from renokira.exports.formatting import format_count, format_date, format_day_and_month
from renokira.exports.project_data import ProjectData
from renokira.records.schemas import ChangeOrder, Task

MAX_TICK_COUNT = 10
DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class ScheduledTask:
    task: Task
    start: date
    finish: date


def list_scheduled_tasks(data: ProjectData) -> list[ScheduledTask]:
    """Return the tasks that have dates, by start date, with Handover last."""
    scheduled = [
        ScheduledTask(task, task.early_start, task.early_finish)
        for task in data.list_records(Task)
        if task.early_start and task.early_finish and task.early_start <= task.early_finish
    ]
    return sorted(
        scheduled,
        key=lambda item: (item.task.is_handover, item.start, item.task.order, item.task.id),
    )


def describe_dates(item: ScheduledTask) -> str:
    start = format_day_and_month(item.start)
    if item.start == item.finish:
        return start
    duration = format_count(item.task.duration_days, "day")
    return f"{start} \N{EN DASH} {format_day_and_month(item.finish)} · {duration}"


def build_timeline_section(data: ProjectData) -> dict[str, Any] | None:
    tasks = list_scheduled_tasks(data)
    if not tasks:
        return None
    start = min(item.start for item in tasks)
    finish = max(item.finish for item in tasks)
    first_monday = start - timedelta(days=start.weekday())
    week_count = (finish - first_monday).days // DAYS_PER_WEEK + 1
    day_count = week_count * DAYS_PER_WEEK
    tick_days = ceil(week_count / MAX_TICK_COUNT) * DAYS_PER_WEEK
    projected = data.project.projected_handover_date
    added_day_count = sum(
        order.days_delta for order in data.list_records(ChangeOrder) if order.status == "approved"
    )
    return {
        "start": format_date(start),
        "handover": format_date(finish),
        "projectedHandover": format_date(projected) if projected and projected > finish else None,
        "addedDays": format_count(added_day_count, "day") if added_day_count else None,
        "duration": format_count(week_count, "week"),
        "ticks": [
            {
                "position": day / day_count,
                "label": format_day_and_month(first_monday + timedelta(days=day)),
            }
            for day in range(0, day_count, tick_days)
        ],
        "tasks": [
            {
                "name": item.task.name,
                "dates": describe_dates(item),
                "start": (item.start - first_monday).days / day_count,
                "end": ((item.finish - first_monday).days + 1) / day_count,
                "hasBar": not (is_milestone(item.task) and item.task.duration_days == 1),
                "isMilestone": is_milestone(item.task),
                "isCritical": bool(item.task.critical),
                "isDone": item.task.status == "done",
            }
            for item in tasks
        ],
    }


def is_milestone(task: Task) -> bool:
    return task.is_milestone or task.is_handover
