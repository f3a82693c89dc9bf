"""Generated requests, valid and invalid, get no 5xx response and none that OpenAPI omits."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.live_server import run_live_server
from tests.openapi_operations import DOCUMENT, ENTITIES_BY_COLLECTION
from tests.photos.sample_images import create_jpeg
from tests.record_factories import build_project, build_record

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "15"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = {"phases": {"coverage": {"enabled": False}, "examples": {"enabled": False}}}

schema = schemathesis.openapi.from_dict(DOCUMENT, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture(scope="module")
def live_server():
    with run_live_server() as server:
        yield server


@pytest.fixture
def live_client(live_server):
    client = live_server.sign_in()
    yield client
    client.close()


@pytest.fixture
def record_ids(live_client):
    """The id of one stored record of each entity that has routes."""
    project = build_project()
    entities = ("task", "expense", "vendor", "changeOrder")
    changes = [project, *(build_record(entity, project) for entity in entities)]
    live_client.post("/sync", json={"cursor": 0, "changes": changes}).raise_for_status()
    photo = live_client.post(
        f"/projects/{project['id']}/photos",
        data={"kind": "progress", "source": "own"},
        files={"file": create_jpeg()},
    ).raise_for_status()
    return {change["entity"]: change["id"] for change in changes} | {"photo": photo.json()["id"]}


def use_stored_ids(case, record_ids):
    """Replace random ids, which would stop every request at the ownership check."""
    names = re.findall(r"{(\w+)}", case.path)
    if "project_id" in names:
        case.path_parameters["project_id"] = record_ids["project"]
        for name in names[1:]:
            case.path_parameters[name] = record_ids[ENTITIES_BY_COLLECTION[case.path.split("/")[3]]]
    changes = case.body.get("changes") if isinstance(case.body, dict) else None
    for index, change in enumerate(changes if isinstance(changes, list) else []):
        if isinstance(change, dict):
            change["projectId"] = record_ids["project"]
            if index % 2 == 0:
                change["id"] = record_ids.get(str(change.get("entity")), change.get("id"))


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    database=None,
    # An operation's examples share one user, and generation is slow on a busy machine.
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_openapi(case, live_server, live_client, record_ids):
    use_stored_ids(case, record_ids)

    case.call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": live_client.headers["Authorization"]},
        checks=CHECKS,
    )
