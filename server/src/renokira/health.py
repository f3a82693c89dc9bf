from typing import Literal

from fastapi import APIRouter

from renokira.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")
