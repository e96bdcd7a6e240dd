import socket
from pathlib import Path

from sqlalchemy import text
from typer.testing import CliRunner

from hereabouts_server.cli import cli

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def run_command(*arguments, **environment):
    return CliRunner().invoke(cli, arguments, env=environment)


def test_committed_openapi_file_is_current():
    assert run_command("export-openapi").stdout == OPENAPI_PATH.read_text()


def test_export_openapi_creates_no_database(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    result = run_command("export-openapi")

    assert (result.exit_code, list(tmp_path.iterdir())) == (0, [])


def test_port_in_use_is_reported_in_one_line():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        result = run_command("serve", "--port", str(port))

    assert result.exit_code == 1
    assert result.stderr == (
        f"Error: cannot listen on 127.0.0.1:{port}: Address already in use. "
        "Pass another --host or --port.\n"
    )


def test_invalid_setting_is_named():
    result = run_command("serve", RATE_LIMIT_SYNC="fast")

    assert result.stderr == (
        "Error: RATE_LIMIT_SYNC is invalid: expected a rate such as '600/minute', got 'fast'\n"
    )


def test_invalid_database_url_is_reported_without_its_password():
    result = run_command("serve", DATABASE_URL="mysql://user:hunter2@localhost/lists")

    assert result.stderr.startswith("Error: DATABASE_URL is invalid")
    assert "hunter2" not in result.output


def test_file_that_is_not_a_database_is_reported_and_kept(tmp_path):
    path = tmp_path / "notes.txt"
    path.write_text("some notes")

    result = run_command("reset-generations", DATABASE_URL=f"sqlite:///{path}")

    assert result.stderr.endswith("DATABASE_URL: file is not a database\n")
    assert path.read_text() == "some notes"


def test_database_of_a_newer_server_is_reported(engine, database_url):
    with engine.begin() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    result = run_command("reset-generations", DATABASE_URL=database_url)

    assert result.stderr.endswith("Can't locate revision identified by '9999'\n")
