"""Creates the demo account through the API."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2
from fastapi import FastAPI

from dev.demo_photos import draw_demo_photos
from dev.demo_records import build_renovation_in_planning, build_renovation_in_progress
from dev.stand_ins import SIGN_IN_CODE

DEMO_EMAIL = "demo@example.com"
DAYS_BETWEEN_PHOTOS = 3


async def raise_for_status(response: httpx2.Response) -> None:
    response.raise_for_status()


async def upload_photos(client: httpx2.AsyncClient, project_id: str) -> None:
    for index, photo in enumerate(reversed(draw_demo_photos())):
        taken_at = datetime.now(UTC) - timedelta(days=index * DAYS_BETWEEN_PHOTOS)
        await client.post(
            f"/projects/{project_id}/photos",
            files={"file": ("photo.jpg", photo.content, "image/jpeg")},
            data={
                "id": str(uuid4()),
                "kind": photo.kind,
                "source": photo.source,
                "caption": photo.caption,
                "takenAt": taken_at.isoformat(),
            },
        )


async def seed_demo_account(app: FastAPI) -> None:
    """Do nothing if the account already has records."""
    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app),
            base_url="http://localhost",
            event_hooks={"response": [raise_for_status]},
        ) as client,
    ):
        await client.post("/auth/code", json={"email": DEMO_EMAIL})
        session = await client.post(
            "/auth/verify", json={"email": DEMO_EMAIL, "code": SIGN_IN_CODE}
        )
        client.headers["Authorization"] = f"Bearer {session.json()['token']}"
        if (await client.post("/sync", json={"cursor": 0})).json()["records"]:
            return

        catalogue = (await client.get("/catalogue")).json()
        today = datetime.now().astimezone().date()
        active_project = build_renovation_in_progress(catalogue, today)
        for project in (build_renovation_in_planning(catalogue, today), active_project):
            response = await client.post("/sync", json={"cursor": 0, "changes": project.changes})
            if rejections := response.json()["rejections"]:
                raise RuntimeError(f"The demo records were rejected: {rejections}")
        await upload_photos(client, active_project.id)
