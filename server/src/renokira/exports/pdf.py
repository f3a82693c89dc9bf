"""Renders a Typst template. Users' text travels as JSON, so it is never parsed as markup."""

import json
import sys
from collections.abc import Mapping
from importlib.resources import files
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from anyio import CapacityLimiter, fail_after, run_process, to_thread

TEMPLATE_DIRECTORY = files(__package__) / "templates"
COMPILER_COMMAND = (sys.executable, "-m", "renokira.exports.compile_template")
RENDER_TIMEOUT_SECONDS = 120
# A render can use several hundred megabytes, so each API worker runs one at a time.
RENDER_LIMITER = CapacityLimiter(1)


def write_input_files(directory: Path, images: Mapping[str, bytes]) -> None:
    templates = {path.name: path.read_bytes() for path in TEMPLATE_DIRECTORY.iterdir()}
    for file_name, content in {**templates, **images}.items():
        (directory / file_name).write_bytes(content)


async def render_pdf(
    name: str, document: Mapping[str, Any], images: Mapping[str, bytes] | None = None
) -> bytes:
    """images maps the file names that the document uses to their content.

    Each render has its own process, whose exit frees the memory. A pooled worker
    (anyio.to_process) would keep it, and would first import the server's whole main module.
    """
    async with RENDER_LIMITER:
        with TemporaryDirectory() as directory, fail_after(RENDER_TIMEOUT_SECONDS):
            await to_thread.run_sync(write_input_files, Path(directory), images or {})
            process = await run_process(
                [*COMPILER_COMMAND, str(Path(directory, name))], input=json.dumps(document).encode()
            )
    return process.stdout
