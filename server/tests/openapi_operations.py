"""The application's operations, read from its routes when the tests are collected."""

from dataclasses import dataclass

from dev.databases import DEFAULT_DATABASE_URL
from dev.stand_ins import create_dev_services, create_dev_settings
from renokira.app import create_app

SETTINGS = create_dev_settings(DEFAULT_DATABASE_URL)
APP = create_app(SETTINGS, create_dev_services(SETTINGS))
DOCUMENT = APP.openapi()

# The entity of the record id in /projects/{project_id}/<collection>/{id}.
ENTITIES_BY_COLLECTION = {
    "tasks": "task",
    "expenses": "expense",
    "vendors": "vendor",
    "change-orders": "changeOrder",
    "photos": "photo",
}


def list_uuid_fields(schema_name):
    """Return the name of each field that holds ids, and whether it holds a list."""
    properties = DOCUMENT["components"]["schemas"][schema_name]["properties"]
    return [
        (name, "'array'" in str(schema))
        for name, schema in properties.items()
        if "'uuid'" in str(schema) and name != "ownerId"
    ]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    name: str
    body_schema_name: str | None

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def entity(self):
        segments = self.path.split("/")
        return ENTITIES_BY_COLLECTION.get(segments[3]) if len(segments) > 3 else "project"


def get_body_schema_name(definition):
    for content in definition.get("requestBody", {}).get("content", {}).values():
        return content["schema"]["$ref"].rpartition("/")[2]
    return None


OPERATIONS = [
    Operation(method.upper(), path, definition["operationId"], get_body_schema_name(definition))
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
