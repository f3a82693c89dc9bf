from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.catalogue.models import MODELS
from renokira.catalogue.public_holidays import list_public_holidays
from renokira.catalogue.schemas import Catalogue


async def read_catalogue(session: AsyncSession, current_year: int) -> Catalogue:
    # One snapshot for all four queries, so that a concurrent load is seen whole or not at all.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    tables = {
        field: (
            await session.execute(select(model.__table__).order_by(model.order, model.id))
        ).all()
        for field, model in MODELS.items()
    }
    return Catalogue.model_validate(
        {**tables, "public_holidays": list_public_holidays(current_year)}
    )
