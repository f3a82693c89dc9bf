"""Creates databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from renokira.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///renokira_dev"


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return DatabaseSettings(database_url=database_url).database_url


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it on exit."""
    name = f"renokira_temporary_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
