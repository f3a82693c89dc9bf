"""Development entry point: prepares the database, then serves the API with stand-ins."""

import argparse
import asyncio
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.check_database import check_database
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.demo_account import seed_demo_account
from dev.stand_ins import create_dev_services, create_dev_settings
from renokira.app import create_app
from renokira.catalogue.loader import load_catalogue
from renokira.database import migrate_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--preview-port", type=int, default=5173)
    parser.add_argument("--seed", action="store_true", help="create the demo account if missing")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and delete both on exit",
    )
    return parser.parse_args()


def serve_api(
    arguments: argparse.Namespace, database_url: str, media_directory: Path | None
) -> None:
    migrate_database(database_url)
    load_catalogue(database_url)
    settings = create_dev_settings(
        database_url, media_directory=media_directory, preview_port=arguments.preview_port
    )
    services = create_dev_services(settings)
    if arguments.seed:
        asyncio.run(seed_demo_account(create_app(settings, services)))
    app = CORSMiddleware(
        create_app(settings, services),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False)


def main() -> None:
    arguments = parse_arguments()
    check_database()
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    if arguments.temporary:
        # uvicorn raises SIGTERM again after its shutdown; exiting lets the context managers unwind.
        signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
        with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
            serve_api(arguments, database_url, Path(media_directory))
    else:
        create_database_if_missing(get_database_url())
        serve_api(arguments, get_database_url(), None)


if __name__ == "__main__":
    main()
