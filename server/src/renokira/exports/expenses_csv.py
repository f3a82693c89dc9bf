import csv
import io

from renokira.exports.project_data import ProjectData
from renokira.records.schemas import ChangeOrder, Expense
from renokira.records.totals import get_listed_date, get_signed_amount

HEADER = ("Date", "Category", "Vendor", "Note", "Amount (SGD)", "Status", "Change order")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    is_formula = text.lstrip().startswith(FORMULA_PREFIXES) or text.startswith(("\t", "\r"))
    return f"'{text}" if is_formula else text


def render_expenses_csv(data: ProjectData) -> bytes:
    """A refund has a negative amount, so the column adds up to the committed spend."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    expenses = data.list_records(Expense)
    expenses.sort(key=lambda item: (get_listed_date(item), item.created_at, item.id))
    for expense in expenses:
        order = data.find_record(ChangeOrder, expense.change_order_id)
        writer.writerow(
            (
                get_listed_date(expense).isoformat(),
                escape_formula(data.get_category_name(expense.category_id)),
                escape_formula(data.get_vendor_name(expense.vendor_id)),
                escape_formula(expense.note),
                f"{get_signed_amount(expense):.2f}",
                "Paid" if expense.paid else "Unpaid",
                escape_formula(order.title if order else ""),
            )
        )
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")
