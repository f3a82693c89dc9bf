import sys
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings
from uvicorn.config import STARTUP_FAILURE

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            variable = str(detail["loc"][0]).upper() if detail["loc"] else "Configuration"
            cause = "is not set" if detail["type"] == "missing" else f"is invalid: {detail['msg']}"
            print(f"{variable} {cause}", file=sys.stderr)
        # uvicorn restarts a worker that exits with any other status.
        sys.exit(STARTUP_FAILURE)
