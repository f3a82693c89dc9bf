"""Development entry point: prepares the database, then serves the API with stand-ins."""

import argparse
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.stand_ins import create_dev_services, create_dev_settings
from renokira.app import create_app
from renokira.database import migrate_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--preview-port", type=int, default=5173)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    return parser.parse_args()


def serve(arguments: argparse.Namespace, database_url: str, media_directory: Path | None) -> None:
    migrate_database(database_url)
    settings = create_dev_settings(
        database_url, media_directory=media_directory, preview_port=arguments.preview_port
    )
    app = CORSMiddleware(
        create_app(settings, create_dev_services(settings)),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After"],
    )
    uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False)


def main() -> None:
    arguments = parse_arguments()
    # uvicorn raises SIGTERM again after its shutdown; exiting lets the ExitStack unwind.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        media_directory = None
        try:
            if arguments.temporary:
                database_url = stack.enter_context(create_temporary_database())
                media_directory = Path(stack.enter_context(TemporaryDirectory()))
            else:
                database_url = get_database_url()
                create_database_if_missing(database_url)
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            sys.exit(f"PostgreSQL is not available at DATABASE_URL (see README.md): {cause}")
        serve(arguments, database_url, media_directory)


if __name__ == "__main__":
    main()
