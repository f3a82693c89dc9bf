import json
import logging
from io import StringIO

import pytest
import structlog
from sqlalchemy import text

from renokira.database import SessionDependency
from renokira.logs import configure_logging
from tests.fixtures.application import SIGN_IN_CODE
from tests.fixtures.auth import EMAIL


@pytest.fixture
def read_log(monkeypatch):
    for logger in (logging.root, logging.getLogger("uvicorn")):
        monkeypatch.setattr(logger, "handlers", [])
    output = StringIO()
    configure_logging(output)
    yield lambda: [json.loads(line) for line in output.getvalue().splitlines()]
    structlog.reset_defaults()


@pytest.fixture
async def failed_response(app, anonymous_client, read_log):
    @app.get("/failure")
    async def insert_duplicate_email(session: SessionDependency):
        statement = text("INSERT INTO users VALUES (gen_random_uuid(), :email, now(), 0)")
        await session.execute(statement, [{"email": EMAIL}] * 2)

    return await anonymous_client.get("/failure")


async def test_request_is_logged_with_the_id_of_its_response(anonymous_client, read_log):
    response = await anonymous_client.get("/health")

    [line] = read_log()
    assert (line["request_id"], line["operation"], line["status"]) == (
        response.headers["X-Request-Id"],
        "get_health",
        200,
    )


async def test_request_lines_have_no_other_fields(anonymous_client, read_log):
    await anonymous_client.post("/auth/code", json={"email": EMAIL})
    await anonymous_client.post("/auth/verify", json={"email": EMAIL, "code": SIGN_IN_CODE})

    assert {" ".join(sorted(line)) for line in read_log()} == {
        "duration_ms event level method operation request_id status timestamp"
    }


async def test_unknown_path_is_not_logged(anonymous_client, read_log):
    await anonymous_client.get(f"/{EMAIL}?email={EMAIL}")

    assert [line["operation"] for line in read_log()] == [None]


async def test_unhandled_error_has_the_common_shape(failed_response):
    assert (failed_response.status_code, failed_response.json()["code"]) == (500, "internal_error")


async def test_database_error_is_logged_by_class_and_sqlstate(failed_response, read_log):
    line = read_log()[0]

    assert (line["error_type"], line["sqlstate"]) == ("IntegrityError", "23505")


async def test_operational_error_is_logged_with_its_sqlstate(app, anonymous_client, read_log):
    @app.get("/disk-full")
    async def raise_disk_full(session: SessionDependency):
        await session.execute(text("DO $$ BEGIN RAISE disk_full; END $$"))

    await anonymous_client.get("/disk-full")

    line = read_log()[0]
    assert (line["event"], line["sqlstate"]) == ("database_unavailable", "53100")


async def test_error_message_is_not_logged(failed_response, read_log):
    lines = read_log()

    assert [line["event"] for line in lines] == ["request_failed", "request"]
    assert EMAIL not in json.dumps(lines)


def test_error_from_a_library_logger_is_redacted(read_log):
    logging.getLogger("apscheduler").error("Job failed", exc_info=ValueError(EMAIL))

    [line] = read_log()
    assert line["error_type"] == "ValueError"
    assert EMAIL not in json.dumps(line)


async def test_account_data_is_not_cacheable(client):
    assert (await client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_oversized_stream_is_a_413_and_not_an_error(anonymous_client, read_log):
    async def generate_body():
        for _ in range(3):
            yield b" " * 1024 * 1024

    response = await anonymous_client.post("/auth/code", content=generate_body())

    assert response.status_code == 413
    assert [line["event"] for line in read_log()] == ["request"]
