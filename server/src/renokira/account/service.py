from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.codes import delete_codes
from renokira.records.user import User
from renokira.services import Services
from renokira.settings import Settings


async def delete_user(
    session: AsyncSession, settings: Settings, services: Services, email: str
) -> None:
    """Delete the address's codes, its user with every row that cascades, and the files. Commits."""
    await delete_codes(session, settings, email)
    user_id = await session.scalar(delete(User).where(User.email == email).returning(User.id))
    await session.commit()
    if user_id is not None:
        # If this fails, the clean-up job deletes the files, because no row refers to them.
        await services.media_store.delete_user(user_id)
