import re
from pathlib import Path

import pytest

from renokira.settings import Settings
from renokira.startup import load_settings

EXAMPLE_PATH = Path(__file__).parent.parent / ".env.example"
VARIABLES = {name.upper() for name in Settings.model_fields}


@pytest.fixture
def read_errors(monkeypatch, capsys):
    def read_stderr(**environment):
        for variable in VARIABLES:
            monkeypatch.setenv(variable, environment.get(variable, ""))
        with pytest.raises(SystemExit):
            load_settings(Settings)
        return capsys.readouterr().err

    return read_stderr


def test_every_missing_setting_is_named(read_errors):
    assert read_errors().splitlines() == [
        "DATABASE_URL is not set",
        "SECRET_KEY is not set",
        "MEDIA_DIRECTORY is not set",
        "SMTP_HOST is not set",
        "MAIL_FROM is not set",
    ]


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SECRET_KEY", "tiny-secret"),
        ("DATABASE_URL", "mysql://renokira:password@localhost/renokira"),
        ("SMTP_SECURITY", "plaintext"),
        ("PASSKEY_ANDROID_FINGERPRINTS", "AA:BB"),
    ],
)
def test_invalid_setting_is_named_without_its_value(read_errors, variable, value):
    errors = read_errors(**{variable: value})

    assert f"{variable} is invalid" in errors
    assert value not in errors


def test_example_file_lists_every_setting():
    assert set(re.findall(r"^(\w+)=", EXAMPLE_PATH.read_text(), re.MULTILINE)) == VARIABLES
