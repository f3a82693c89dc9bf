import psycopg
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.databases import create_temporary_database
from renokira.database import Base, migrate_database


def test_migrations_and_models_agree(migrated_database_url):
    with create_engine(migrated_database_url, poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_removing_the_expiry_keeps_existing_deletion_markers():
    with create_temporary_database() as database_url:
        migrate_database(database_url, "0007")
        with psycopg.connect(database_url, autocommit=True) as connection:
            connection.execute("INSERT INTO deletion_markers VALUES ('digest', now())")

            migrate_database(database_url)

            assert connection.execute("SELECT * FROM deletion_markers").fetchall() == [(b"digest",)]
