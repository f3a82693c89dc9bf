from typing import Any

from renokira.exports.formatting import format_date, format_quantity
from renokira.exports.project_data import ProjectData
from renokira.singapore_time import get_singapore_date


def describe_project(data: ProjectData) -> dict[str, Any]:
    """Return the heading that every template shares."""
    project = data.project
    facts = [
        f"{format_quantity(project.floor_area_sqm)} m²",
        f"{project.age_years}-year-old property" if project.age_years else "New property",
        f"{project.tier.capitalize()} tier",
    ]
    return {
        "name": project.name,
        "facts": [data.property_type.name, *facts] if data.property_type else facts,
        "date": format_date(get_singapore_date(data.created_at)),
    }
