from datetime import date

from icalendar import Calendar

from tests.record_factories import build_record, save_changes

DATES = {"earlyStart": "2027-03-01", "earlyFinish": "2027-03-05"}


async def download_events(client, project):
    response = await client.get(f"/projects/{project['id']}/exports/schedule.ics")
    return Calendar.from_ical(response.content).events


async def test_an_event_covers_the_finish_date(client, project):
    await save_changes(client, build_record("task", project, **DATES))

    [event] = await download_events(client, project)

    assert (event.start, event.end) == (date(2027, 3, 1), date(2027, 3, 6))


async def test_a_task_name_stays_one_text_value(client, project):
    name = "铺砖; tiles, \x07\r\nEND:VEVENT"
    await save_changes(client, build_record("task", project, name=name, **DATES))

    [event] = await download_events(client, project)

    assert event["summary"] == "铺砖; tiles, \nEND:VEVENT"


async def test_a_later_export_supersedes_the_same_event(client, project, clock):
    await save_changes(client, build_record("task", project, **DATES))
    [first] = await download_events(client, project)
    clock.advance_time(hours=1)

    [second] = await download_events(client, project)

    assert second["uid"] == first["uid"]
    assert second["sequence"] > first["sequence"]


async def test_a_task_without_dates_has_no_event(client, project):
    await save_changes(client, build_record("task", project))

    assert await download_events(client, project) == []
