"""Writes the body of GET /catalogue to the file that the app's tests import."""

import asyncio
from pathlib import Path

from dev.databases import create_temporary_database
from renokira.catalogue.loader import load_catalogue
from renokira.catalogue.service import read_catalogue
from renokira.database import create_database_engine, create_session_factory, migrate_database

CATALOGUE_PATH = Path(__file__).parents[2] / "test" / "catalogue.generated.json"
# The year of the tests' fake clocks. It selects the public holidays.
TEST_YEAR = 2027


async def write_catalogue(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with create_session_factory(engine)() as session:
        catalogue = await read_catalogue(session, TEST_YEAR)
    await engine.dispose()
    # One object a line keeps the diff of a rate change small.
    CATALOGUE_PATH.write_text(catalogue.model_dump_json().replace("},{", "},\n{") + "\n", "utf-8")


if __name__ == "__main__":
    with create_temporary_database() as temporary_database_url:
        migrate_database(temporary_database_url)
        load_catalogue(temporary_database_url)
        asyncio.run(write_catalogue(temporary_database_url))
