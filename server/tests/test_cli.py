import shutil

import psycopg
import pytest

from dev.databases import create_temporary_database, replace_database_name
from renokira.catalogue.files import DEFAULT_DIRECTORY
from renokira.cli import main


@pytest.fixture
def run_cli(monkeypatch):
    def run_command(database_url, *arguments):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.argv", ["renokira", *map(str, arguments)])
        main()

    return run_command


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def catalogue_directory(tmp_path):
    return shutil.copytree(DEFAULT_DIRECTORY, tmp_path / "catalogue")


def fetch_value(database_url, query):
    with psycopg.connect(database_url) as connection:
        return connection.execute(query).fetchone()[0]


def test_migrate_prepares_an_empty_database(run_cli, empty_database_url):
    run_cli(empty_database_url, "migrate")

    assert fetch_value(empty_database_url, "SELECT count(*) FROM users") == 0


def test_migrate_accepts_an_up_to_date_database(run_cli, database_url, capsys):
    run_cli(database_url, "migrate")

    assert capsys.readouterr().out == "The database schema is up to date.\n"


def test_load_catalogue_defaults_to_the_packaged_files(run_cli, empty_database_url):
    run_cli(empty_database_url, "migrate")

    run_cli(empty_database_url, "load-catalogue")

    assert fetch_value(empty_database_url, "SELECT count(*) FROM property_types") == 17


def test_load_catalogue_names_a_missing_file(run_cli, database_url, catalogue_directory):
    (catalogue_directory / "items.csv").unlink()

    with pytest.raises(SystemExit, match=r"items\.csv"):
        run_cli(database_url, "load-catalogue", catalogue_directory)


def test_reset_sync_changes_the_epoch(run_cli, database_url):
    epoch = fetch_value(database_url, "SELECT id FROM sync_epoch")

    run_cli(database_url, "reset-sync")

    assert fetch_value(database_url, "SELECT id FROM sync_epoch") != epoch


def test_a_command_before_migrate_names_the_missing_table(run_cli, empty_database_url):
    with pytest.raises(SystemExit, match=r'^Database error: relation "sync_epoch" does not exist$'):
        run_cli(empty_database_url, "reset-sync")


@pytest.mark.parametrize("command", ["migrate", "load-catalogue", "reset-sync"])
def test_a_missing_database_is_reported_in_one_line(run_cli, database_url, command):
    missing_database_url = replace_database_name(database_url, "renokira_missing")

    with pytest.raises(SystemExit, match=r'^Database error: .*"renokira_missing" does not exist$'):
        run_cli(missing_database_url, command)


def test_a_missing_setting_is_named(run_cli, capsys):
    with pytest.raises(SystemExit):
        run_cli("", "migrate")

    assert capsys.readouterr().err == "DATABASE_URL is not set\n"
