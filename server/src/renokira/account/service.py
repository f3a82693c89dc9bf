from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.auth.codes import delete_codes
from renokira.auth.deletion_markers import add_deletion_marker
from renokira.records.user import User
from renokira.services import Services
from renokira.settings import Settings


async def delete_user(
    session: AsyncSession, settings: Settings, services: Services, email: str
) -> None:
    """Delete the address's codes, its user with every row that cascades, and the files. Commits."""
    await delete_codes(session, settings, email)
    user_id = await session.scalar(delete(User).where(User.email == email).returning(User.id))
    if user_id is None:
        await session.commit()
        return
    add_deletion_marker(session, user_id)
    await session.commit()
    # If this fails, the clean-up job deletes the files.
    await services.media_store.delete_user(user_id)
