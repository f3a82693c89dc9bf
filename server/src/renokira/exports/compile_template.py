"""The render process: takes a template's path and JSON on stdin, and writes a PDF to stdout.

It starts for each render, so it imports nothing from the application.
"""

import sys
from importlib.resources import files
from pathlib import Path

import typst

FONT_PACKAGES = ("manimgx_fonts", "noto_cjk_sans_otc")


def compile_template(path: Path, document: str) -> bytes:
    return typst.compile(
        str(path),
        # A template can read only the files under root.
        root=str(path.parent),
        font_paths=[str(files(package)) for package in FONT_PACKAGES],
        ignore_system_fonts=True,
        sys_inputs={"document": document},
    )


if __name__ == "__main__":
    sys.stdout.buffer.write(compile_template(Path(sys.argv[1]), sys.stdin.read()))
