"""Exits with one line if the PostgreSQL server of DATABASE_URL refuses a connection."""

import sys

import psycopg

from dev.databases import connect_to_server, get_database_url


def check_database() -> None:
    try:
        connect_to_server(get_database_url()).close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it or set DATABASE_URL. ({cause})")


if __name__ == "__main__":
    check_database()
