"""The data of the estimate PDF, and of its version without prices."""

from decimal import Decimal
from typing import Any

from renokira.exports.formatting import format_money, format_quantity, round_half_up
from renokira.exports.project_data import ProjectData
from renokira.exports.project_heading import describe_project
from renokira.exports.timeline_section import build_timeline_section
from renokira.records.schemas import EstimateLine, Expense
from renokira.records.totals import select_lines_in_scope, sum_committed, sum_line_amounts, sum_paid

RANGE_FRACTION = Decimal("0.1")
UNIT_LABELS = {
    "sqm": ("m²", "m²"),
    "lot": ("lot", "lots"),
    "point": ("point", "points"),
    "unit": ("unit", "units"),
    "foot_run": ("ft run", "ft run"),
}
# The catalogue has no unit for a foot run: it uses `unit` and ends the item with this.
FOOT_RUN_SUFFIX = ", per foot run"


def group_lines(data: ProjectData) -> dict[str, list[EstimateLine]]:
    """Return the included lines of each category in scope, in the app's order."""
    ranks = {category_id: rank for rank, category_id in enumerate(data.category_names)}
    category_ids = sorted(data.project.category_ids, key=lambda key: ranks.get(key, len(ranks)))
    groups: dict[str, list[EstimateLine]] = {category_id: [] for category_id in category_ids}
    lines = select_lines_in_scope(data.project, data.list_records(EstimateLine))
    for line in sorted(lines, key=lambda line: (line.benchmark_id is None, line.order, line.id)):
        if not line.is_excluded:
            groups[line.category_id].append(line)
    return groups


def describe_line(line: EstimateLine, exponent: str = "0.01") -> dict[str, str]:
    if line.quantity is None:
        return {"item": line.item, "quantity": ""}
    quantity = round_half_up(line.quantity, exponent) or line.quantity
    is_foot_run = line.unit == "unit" and line.item.endswith(FOOT_RUN_SUFFIX)
    singular, plural = UNIT_LABELS["foot_run" if is_foot_run else line.unit]
    unit = singular if quantity == 1 else plural
    return {"item": line.item, "quantity": f"{format_quantity(quantity)} {unit}"}


def format_optional_money(amount: Decimal | None) -> str:
    return "\N{EM DASH}" if amount is None else format_money(amount)


def has_age_allowance(line: EstimateLine) -> bool:
    return (line.amount or 0) > (line.quantity or 0) * (line.unit_rate or 0) + 1


def list_notes(data: ProjectData) -> list[str]:
    notes = [
        "Prices are in Singapore dollars and include 9% GST.",
        "The ±10% range describes typical market rates. A contractor's quote can fall outside it.",
    ]
    if data.property_type and data.property_type.is_extrapolated:
        notes.append("Figures for this property type are extrapolated from other types.")
    return notes


def build_estimate_document(data: ProjectData) -> dict[str, Any]:
    groups = group_lines(data)
    all_lines = [line for lines in groups.values() for line in lines]
    total = sum_line_amounts(all_lines)
    largest_subtotal = max(Decimal(1), *map(sum_line_amounts, groups.values()))
    expenses = data.list_records(Expense)
    return {
        "project": describe_project(data),
        "total": format_money(total),
        "low": format_money(round_half_up(total * (1 - RANGE_FRACTION))),
        "high": format_money(round_half_up(total * (1 + RANGE_FRACTION))),
        "figures": [
            ("Budget", format_optional_money(data.project.budget_sgd)),
            ("Forecast", format_optional_money(data.project.forecast_sgd)),
            ("Committed", format_money(sum_committed(expenses))),
            ("Paid", format_money(sum_paid(expenses))),
        ],
        "categories": [
            {
                "name": data.get_category_name(category_id),
                "subtotal": format_money(sum_line_amounts(lines)),
                "barLength": max(0.0, float(sum_line_amounts(lines) / largest_subtotal)),
                "lines": [
                    describe_line(line)
                    | {
                        "rate": format_optional_money(line.unit_rate),
                        "amount": format_optional_money(line.amount),
                    }
                    for line in lines
                ],
            }
            for category_id, lines in groups.items()
        ],
        "notes": list_notes(data),
        "hasAgeAllowance": any(map(has_age_allowance, all_lines)),
        "timeline": build_timeline_section(data),
    }


def build_scope_document(data: ProjectData) -> dict[str, Any]:
    """The result holds no amount, so the template cannot reveal one to a contractor."""
    return {
        "project": describe_project(data),
        "categories": [
            {
                "name": data.get_category_name(category_id),
                # Contractors count whole points and units.
                "lines": [
                    describe_line(line, "0.1" if line.unit == "sqm" else "1") for line in lines
                ],
            }
            for category_id, lines in group_lines(data).items()
        ],
        "timeline": build_timeline_section(data),
    }
