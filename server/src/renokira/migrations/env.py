from alembic import context
from sqlalchemy import NullPool, create_engine

# The routers import every model, which registers its table in Base.metadata.
import renokira.app  # noqa: F401
from renokira.database import Base
from renokira.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
