"""Sums of stored amounts, for the exports and the assistant. The app prices the estimate."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from renokira.records.schemas import EstimateLine, Expense, Project


def select_lines_in_scope(project: Project, lines: Iterable[EstimateLine]) -> list[EstimateLine]:
    return [line for line in lines if project.is_in_scope(line.category_id, line.property_type_id)]


def sum_line_amounts(lines: Iterable[EstimateLine]) -> Decimal:
    return sum((line.amount or Decimal(0) for line in lines), Decimal(0))


def get_signed_amount(expense: Expense) -> Decimal:
    return -expense.amount if expense.is_refund else expense.amount


def get_listed_date(expense: Expense) -> date:
    """Return the date that the app lists: the projected due date of an unpaid stage."""
    return expense.date if expense.paid else expense.due_date or expense.date


def sum_committed(expenses: Iterable[Expense]) -> Decimal:
    return sum(map(get_signed_amount, expenses), Decimal(0))


def sum_paid(expenses: Iterable[Expense]) -> Decimal:
    return sum_committed(expense for expense in expenses if expense.paid)
