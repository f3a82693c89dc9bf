from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from renokira.database import Base


def test_migrations_and_models_agree(migrated_database_url):
    with create_engine(migrated_database_url, poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
