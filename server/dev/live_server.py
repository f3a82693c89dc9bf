"""Runs the API under uvicorn on loopback, for tests and benchmarks that need a real server."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx2
import structlog
from fastapi import FastAPI

from dev.databases import create_temporary_database, get_database_url
from dev.stand_ins import SIGN_IN_CODE, create_dev_services, create_dev_settings
from renokira.app import create_app
from renokira.catalogue.loader import load_catalogue
from renokira.database import migrate_database

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class LiveServer:
    url: str
    database_url: str
    process_id: int

    def sign_in(self) -> httpx2.Client:
        """Return a client of a new user."""
        client = httpx2.Client(base_url=self.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)
        email = f"{uuid4().hex}@example.com"
        client.post("/auth/code", json={"email": email}).raise_for_status()
        response = client.post("/auth/verify", json={"email": email, "code": SIGN_IN_CODE})
        client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
        return client


def create_live_app() -> FastAPI:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    settings = create_dev_settings(get_database_url())
    return create_app(settings, create_dev_services(settings))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_healthy(url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx2.TransportError):
            httpx2.get(f"{url}/health", trust_env=False).raise_for_status()
            return
        time.sleep(0.1)
    raise RuntimeError(f"uvicorn did not start at {url}.")


@contextmanager
def run_live_server(
    factory: str = "dev.live_server:create_live_app",
    *,
    worker_count: int = 1,
    llm_base_url: str = "",
) -> Iterator[LiveServer]:
    """Serve a temporary database. Without llm_base_url, the language model is the canned one."""
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        migrate_database(database_url)
        load_catalogue(database_url)
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "--factory", factory, "--log-level=warning"]
        environment = {
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": media_directory,
            "LLM_BASE_URL": llm_base_url,
        }
        with subprocess.Popen(
            [*command, "--host=127.0.0.1", f"--port={port}", f"--workers={worker_count}"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=subprocess.DEVNULL,
        ) as process:
            try:
                server = LiveServer(f"http://127.0.0.1:{port}", database_url, process.pid)
                wait_until_healthy(server.url, process)
                yield server
            finally:
                process.terminate()
