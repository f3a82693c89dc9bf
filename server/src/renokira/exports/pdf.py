"""Renders a Typst template. Users' text travels as JSON, so it is never parsed as markup.

The render process imports this module, so it imports nothing else from the application.
"""

import json
from collections.abc import Mapping
from importlib.resources import files
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typst
from anyio import CapacityLimiter, to_process

TEMPLATE_DIRECTORY = files(__package__) / "templates"
FONT_PACKAGES = ("manimgx_fonts", "noto_cjk_sans_otc")
# A render can use several hundred megabytes, so each API worker runs one at a time.
RENDER_LIMITER = CapacityLimiter(1)


def compile_template(name: str, document: str, images: Mapping[str, bytes]) -> bytes:
    templates = {path.name: path.read_bytes() for path in TEMPLATE_DIRECTORY.iterdir()}
    # A template can read only the files under root.
    with TemporaryDirectory() as root:
        for file_name, content in {**templates, **images}.items():
            Path(root, file_name).write_bytes(content)
        return typst.compile(
            str(Path(root, name)),
            root=root,
            font_paths=[str(files(package)) for package in FONT_PACKAGES],
            ignore_system_fonts=True,
            sys_inputs={"document": document},
        )


async def render_pdf(
    name: str, document: Mapping[str, Any], images: Mapping[str, bytes] | None = None
) -> bytes:
    """images maps the file names that the document uses to their content."""
    return await to_process.run_sync(
        compile_template, name, json.dumps(document), images or {}, limiter=RENDER_LIMITER
    )
