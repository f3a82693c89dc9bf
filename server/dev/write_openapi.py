"""Writes openapi.json from the routes."""

import json
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL
from dev.stand_ins import create_dev_services, create_dev_settings
from renokira.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    settings = create_dev_settings(DEFAULT_DATABASE_URL)
    document = create_app(settings, create_dev_services(settings)).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
