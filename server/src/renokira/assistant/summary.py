"""Summarises a project from its stored records and the derived fields that the app wrote."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.assistant.prompt import PaymentSummary, ProjectSummary, TaskSummary
from renokira.catalogue.models import PropertyTypeRow, WorkCategoryRow
from renokira.records.reader import list_records
from renokira.records.schemas import Defect, EstimateLine, Expense, Project, Task
from renokira.records.totals import (
    get_listed_date,
    select_lines_in_scope,
    sum_committed,
    sum_line_amounts,
    sum_paid,
)

NEXT_ITEM_COUNT = 5
MAX_PAYMENT_NOTE_LENGTH = 120


async def summarise_project(session: AsyncSession, project: Project, today: date) -> ProjectSummary:
    lines = select_lines_in_scope(project, await list_records(session, EstimateLine, project.id))
    expenses = await list_records(session, Expense, project.id)
    tasks = await list_records(session, Task, project.id)
    defects = await list_records(session, Defect, project.id)
    property_type = await session.get(PropertyTypeRow, project.property_type_id)
    category_rows = await session.execute(select(WorkCategoryRow.id, WorkCategoryRow.name))
    category_names = {row.id: row.name for row in category_rows}
    return ProjectSummary(
        today=today,
        name=project.name,
        property_type=property_type.name if property_type else project.property_type_id,
        property_group=property_type.group if property_type else None,
        age_years=project.age_years,
        floor_area_sqm=project.floor_area_sqm,
        tier=project.tier,
        start_date=project.start_date,
        estimate_by_category={
            category_names.get(category_id, category_id): sum_line_amounts(
                line for line in lines if line.category_id == category_id
            )
            for category_id in project.category_ids
        },
        estimate_total=sum_line_amounts(lines),
        budget=project.budget_sgd,
        forecast=project.forecast_sgd,
        committed_spend=sum_committed(expenses),
        paid_spend=sum_paid(expenses),
        percent_complete=project.percent_complete,
        planned_handover_date=next((task.early_finish for task in tasks if task.is_handover), None),
        projected_handover_date=project.projected_handover_date,
        unchecked_defect_count=sum(defect.status != "checked" for defect in defects),
        next_tasks=list_next_tasks(tasks),
        next_payments=list_next_payments(expenses, tasks),
    )


def summarise_task(task: Task) -> TaskSummary:
    return TaskSummary(
        name=task.name,
        status=task.status,
        percent_done=task.percent_done,
        planned_start=task.early_start,
        planned_finish=task.early_finish,
        is_critical=task.critical,
    )


def list_next_tasks(tasks: list[Task]) -> list[TaskSummary]:
    open_tasks = [task for task in tasks if task.status != "done"]
    open_tasks.sort(key=lambda task: (task.early_start or date.max, task.order))
    return [summarise_task(task) for task in open_tasks[:NEXT_ITEM_COUNT]]


def list_next_payments(expenses: list[Expense], tasks: list[Task]) -> list[PaymentSummary]:
    """Return the unpaid expenses in the Dashboard's order."""
    tasks_by_id = {task.id: task for task in tasks}

    def summarise_payment(expense: Expense) -> PaymentSummary:
        task = tasks_by_id.get(expense.task_id) if expense.task_id else None
        return PaymentSummary(
            note=expense.note[:MAX_PAYMENT_NOTE_LENGTH],
            amount=expense.amount,
            due_date=get_listed_date(expense),
            task=summarise_task(task) if task else None,
        )

    payable = [expense for expense in expenses if not (expense.paid or expense.is_refund)]
    payable.sort(key=lambda expense: (get_listed_date(expense), expense.created_at))
    return [summarise_payment(expense) for expense in payable[:NEXT_ITEM_COUNT]]
