"""Operator commands. Each reads DATABASE_URL."""

import argparse
import asyncio
import sys
from pathlib import Path

from sqlalchemy.exc import DBAPIError

from renokira.catalogue.csv_reader import CatalogueError
from renokira.catalogue.files import DEFAULT_DIRECTORY
from renokira.catalogue.loader import load_catalogue
from renokira.database import create_database_engine, create_session_factory, migrate_database
from renokira.records.sync_state import reset_sync
from renokira.services import get_system_time
from renokira.settings import DatabaseSettings
from renokira.startup import load_settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="renokira", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database schema")
    load_command = commands.add_parser("load-catalogue", help="validate and load the CSV files")
    load_command.add_argument("directory", nargs="?", type=Path, default=DEFAULT_DIRECTORY)
    commands.add_parser("reset-sync", help="after a restore, make every device push its records")
    return parser.parse_args()


async def start_sync_epoch(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine)() as session:
            await reset_sync(session, get_system_time())
    finally:
        await engine.dispose()


def run_command(arguments: argparse.Namespace, database_url: str) -> str:
    """Run the command and return its one-line result."""
    if arguments.command == "migrate":
        migrate_database(database_url)
        return "The database schema is up to date."
    if arguments.command == "load-catalogue":
        catalogue = load_catalogue(database_url, arguments.directory)
        return f"Loaded {len(catalogue.benchmarks)} benchmarks."
    asyncio.run(start_sync_epoch(database_url))
    return "Every device pushes its records again at its next sync."


def main() -> None:
    arguments = parse_arguments()
    database_url = load_settings(DatabaseSettings).database_url
    try:
        print(run_command(arguments, database_url))
    except CatalogueError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        sys.exit(f"Database error: {str(error.orig).splitlines()[0]}")
