import io
from uuid import UUID

import pytest
from pypdf import PdfReader

from renokira.photos.media_store import PhotoKey
from tests.photos.sample_images import create_jpeg
from tests.record_factories import build_edit, build_record, save_changes

pytestmark = pytest.mark.usefixtures("catalogue")


async def download_pdf(client, project, name):
    response = await client.get(f"/projects/{project['id']}/exports/{name}.pdf")
    assert response.headers["Content-Type"] == "application/pdf"
    return PdfReader(io.BytesIO(response.content))


async def read_text(client, project, name):
    """Return the document's text with single spaces between words."""
    pages = (await download_pdf(client, project, name)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def build_line(project, **fields):
    defaults = {"unit": "sqm", "quantity": 63.25, "unitRate": 65, "amount": 4111}
    return build_record("estimateLine", project, **(defaults | fields))


async def test_the_estimate_states_its_total_and_range(client, project):
    await save_changes(
        client, build_line(project), build_line(project, categoryId="painting", amount=1894)
    )

    text = await read_text(client, project, "estimate")

    assert "$6,005" in text
    assert "$5,405 to $6,606" in text


async def test_the_estimate_states_spend_net_of_refunds(client, project):
    await save_changes(
        client,
        build_edit(project, budgetSgd=35_000, forecastSgd=38_000),
        build_record("expense", project, amount=4329.10, paid=True),
        build_record("expense", project, amount=1000),
        build_record("expense", project, amount=29.10, paid=True, isRefund=True),
    )

    text = await read_text(client, project, "estimate")

    assert "BUDGET $35,000 FORECAST $38,000 COMMITTED $5,300 PAID $4,300" in text


@pytest.mark.parametrize(
    "fields", [{"isExcluded": True}, {"categoryId": "hacking"}, {"propertyTypeId": "penthouse"}]
)
async def test_the_estimate_omits_excluded_and_hidden_lines(client, project, fields):
    await save_changes(client, build_line(project, item="Marble", **fields))

    assert "Marble" not in await read_text(client, project, "estimate")


async def test_the_estimate_explains_an_age_allowance(client, project):
    await save_changes(client, build_line(project, amount=4522))

    assert "allowance for the property" in await read_text(client, project, "estimate")


async def test_an_item_priced_per_foot_run_is_counted_in_feet(client, project):
    line = build_line(project, item="Cabinets, per foot run", unit="unit", quantity=28)
    await save_changes(client, line)

    assert "28 ft run" in await read_text(client, project, "scope")


async def test_the_timeline_states_the_days_of_approved_change_orders(client, project):
    await save_changes(
        client,
        build_record("task", project, earlyStart="2027-03-01", earlyFinish="2027-03-05"),
        build_record("changeOrder", project, daysDelta=3, status="approved"),
        build_record("changeOrder", project, daysDelta=4, status="proposed"),
    )

    assert "Handover includes 3 days from" in await read_text(client, project, "estimate")


async def test_the_scope_lists_quantities_and_no_price(client, project):
    await save_changes(client, build_line(project), build_edit(project, budgetSgd=35_000))

    text = await read_text(client, project, "scope")

    assert "Vinyl flooring 63.3 m²" in text.replace("ﬂ", "fl")
    assert "$" not in text


@pytest.mark.parametrize("name", ["estimate", "scope"])
async def test_the_timeline_lists_each_task_with_its_dates(client, project, name):
    dates = {"earlyStart": "2027-03-01", "earlyFinish": "2027-03-05", "critical": True}
    await save_changes(client, build_record("task", project, name="Tiling", **dates))

    assert "Tiling 1 Mar – 5 Mar · 5 days · Critical" in await read_text(client, project, name)


@pytest.mark.parametrize("item", ['#read("theme.typ")', "*bold* $x$ <a> @b", "定制橱柜"])
async def test_user_text_is_printed_as_typed(client, project, item):
    await save_changes(client, build_line(project, item=item))

    assert item in await read_text(client, project, "estimate")


async def test_the_largest_estimate_keeps_every_line(client, project):
    await save_changes(client, *(build_line(project, item="Skirting") for _ in range(500)))

    assert (await read_text(client, project, "estimate")).count("Skirting") == 500


async def test_a_defect_names_its_room_status_and_vendor(client, project):
    vendor = build_record("vendor", project, name="永发装修")
    await save_changes(client, vendor, build_record("defect", project, vendorId=vendor["id"]))

    text = await read_text(client, project, "defects")

    assert "Kitchen 1 Cracked tile 永发装修 · Reported 1 Mar 2027 Open" in text


async def test_a_description_taller_than_a_page_is_complete(client, project):
    await save_changes(client, build_record("defect", project, description="Gap\n" * 200))

    assert (await read_text(client, project, "defects")).count("Gap") == 200


async def test_the_defect_list_shows_the_photos_that_have_a_file(
    client, project, owner_id, services, create_server_record
):
    defect = build_record("defect", project)
    await save_changes(client, defect)
    await create_server_record("photo", kind="defect", defectId=UUID(defect["id"]))
    photo = await create_server_record("photo", kind="defect", defectId=UUID(defect["id"]))
    key = PhotoKey(owner_id, UUID(project["id"]), UUID(photo["id"]))
    await services.media_store.write_photo(key, image=b"", thumbnail=create_jpeg((64, 48)))

    page = (await download_pdf(client, project, "defects")).pages[0]

    assert [image.image.size for image in page.images] == [(64, 48)]
