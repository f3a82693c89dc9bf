import json

import pytest

from dev.write_catalogue import CATALOGUE_PATH

pytestmark = pytest.mark.usefixtures("catalogue")


async def test_catalogue_needs_no_authentication(anonymous_client):
    response = await anonymous_client.get("/catalogue")

    assert response.status_code == 200
    assert len(response.json()["propertyTypes"]) == 17


async def test_generated_file_for_the_app_is_current(anonymous_client):
    response = await anonymous_client.get("/catalogue")

    is_current = response.json() == json.loads(CATALOGUE_PATH.read_text(encoding="utf-8"))
    assert is_current, "Run npm run generate:catalogue"


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
async def test_matching_etag_returns_304(anonymous_client, template):
    etag = (await anonymous_client.get("/catalogue")).headers["ETag"]

    response = await anonymous_client.get(
        "/catalogue", headers={"If-None-Match": template.format(etag)}
    )

    assert (response.status_code, response.content) == (304, b"")


async def test_new_year_changes_the_etag(anonymous_client, clock):
    etag = (await anonymous_client.get("/catalogue")).headers["ETag"]
    clock.advance_time(days=365)

    response = await anonymous_client.get("/catalogue", headers={"If-None-Match": etag})

    assert response.status_code == 200


async def test_sunday_holiday_adds_the_observed_monday(anonymous_client):
    response = await anonymous_client.get("/catalogue")

    dates = {holiday["date"] for holiday in response.json()["publicHolidays"]}
    assert {"2026-08-09", "2026-08-10"} <= dates
