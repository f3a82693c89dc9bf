import csv
import io

import pytest

from tests.record_factories import build_deletion, build_record, save_changes


async def download_rows(client, project):
    response = await client.get(f"/projects/{project['id']}/exports/expenses.csv")
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


@pytest.mark.usefixtures("catalogue")
async def test_a_row_holds_names_and_the_exact_amount(client, project):
    vendor = build_record("vendor", project, name="永发装修")
    fields = {"amount": 1200.5, "vendorId": vendor["id"], "note": 'Deposit, "10%"\nPayNow'}
    await save_changes(client, vendor, build_record("expense", project, paid=True, **fields))

    assert await download_rows(client, project) == [
        {
            "Date": "2027-03-02",
            "Category": "Flooring",
            "Vendor": "永发装修",
            "Note": 'Deposit, "10%"\nPayNow',
            "Amount (SGD)": "1200.50",
            "Status": "Paid",
            "Change order": "",
        }
    ]


async def test_an_unpaid_stage_has_its_projected_due_date(client, project):
    await save_changes(
        client, build_record("expense", project, date="2027-03-19", dueDate="2027-03-25")
    )

    assert (await download_rows(client, project))[0]["Date"] == "2027-03-25"


async def test_a_refund_is_negative(client, project):
    await save_changes(client, build_record("expense", project, amount=80, isRefund=True))

    assert (await download_rows(client, project))[0]["Amount (SGD)"] == "-80.00"


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "\t1"])
async def test_a_note_that_looks_like_a_formula_stays_text(client, project, note):
    await save_changes(client, build_record("expense", project, note=note))

    assert (await download_rows(client, project))[0]["Note"] == f"'{note}"


async def test_a_deleted_vendor_is_blank(client, project):
    vendor = build_record("vendor", project)
    await save_changes(
        client, build_deletion(vendor), build_record("expense", project, vendorId=vendor["id"])
    )

    assert (await download_rows(client, project))[0]["Vendor"] == ""


async def test_rows_are_in_date_order(client, project):
    dates = ["2027-04-01", "2027-02-01", "2027-03-01"]
    await save_changes(client, *(build_record("expense", project, date=date) for date in dates))

    rows = await download_rows(client, project)

    assert [row["Date"] for row in rows] == ["2027-02-01", "2027-03-01", "2027-04-01"]
