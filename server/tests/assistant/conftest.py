import json
from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.fakes.chat_completions_server import start_chat_completions_server


@dataclass
class Answer:
    status_code: int
    events: list[tuple[str, dict]]

    def get_names(self):
        return [name for name, _ in self.events]

    def get_text(self):
        return "".join(data["text"] for name, data in self.events if name == "delta")


@pytest.fixture
def ask_question(client, project):
    """Posts a question and reads its whole stream."""

    async def post_question(text="Is my plan OK?", *, id=None, client=client, project=project):
        body = {"id": id or str(uuid4()), "text": text}
        async with client.sse(f"/projects/{project['id']}/chat", method="POST", json=body) as sse:
            if not sse.response.is_success:
                return Answer(sse.response.status_code, [])
            return Answer(200, [(event.event, json.loads(event.data)) async for event in sse])

    return post_question


@pytest.fixture
def get_remaining_count(client):
    async def read_quota():
        return (await client.get("/assistant/quota")).json()["remainingCount"]

    return read_quota


@pytest.fixture
async def upstream():
    async with start_chat_completions_server() as server:
        yield server
