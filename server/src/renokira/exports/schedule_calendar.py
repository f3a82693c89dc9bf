from datetime import timedelta

from icalendar import Calendar, Event

from renokira.exports.formatting import format_count, remove_control_characters
from renokira.exports.project_data import ProjectData
from renokira.exports.timeline_section import ScheduledTask, list_scheduled_tasks

SECONDS_PER_MINUTE = 60


def create_event(data: ProjectData, item: ScheduledTask) -> Event:
    task = item.task
    description = [data.project.name, format_count(task.duration_days, "working day")]
    if task.critical and not task.is_handover:
        description.append("On the critical path: a delay here moves Handover.")
    event = Event()
    # A stable UID and a rising SEQUENCE let a later import update the event.
    event.add("uid", f"{task.id}@renokira")
    event.add("sequence", int(data.created_at.timestamp()) // SECONDS_PER_MINUTE)
    event.add("dtstamp", data.created_at)
    event.add("summary", remove_control_characters(task.name))
    event.add("description", remove_control_characters("\n".join(description)))
    event.add("dtstart", item.start)
    # The end of an all-day event is exclusive.
    event.add("dtend", item.finish + timedelta(days=1))
    event.add("transp", "TRANSPARENT")
    return event


def render_schedule_calendar(data: ProjectData) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//RenoKira//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.add("name", remove_control_characters(data.project.name))
    for item in list_scheduled_tasks(data):
        calendar.add_component(create_event(data, item))
    content: bytes = calendar.to_ical()
    return content
