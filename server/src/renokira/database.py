from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any, ClassVar

from alembic import command
from alembic.config import Config
from fastapi import Depends, Request
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "renokira:migrations")
    command.upgrade(config, revision)


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session


# The function scope returns the connection to the pool before a response starts streaming.
# A handler commits explicitly, so that success is never reported before the commit.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
