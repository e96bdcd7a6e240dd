from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
from typer.testing import CliRunner

from hereabouts_server.cli import cli
from hereabouts_server.places.importer import replace_region
from tests.places.factories import build_node, build_store, write_extract
from tests.places.queries import find_store_names

FILE_NAME = "town.osm.pbf"


@pytest.fixture
def run_import(database_url):
    return lambda *arguments: CliRunner().invoke(
        cli, ["import-stores", *map(str, arguments)], env={"DATABASE_URL": database_url}
    )


@pytest.fixture
def extract_path(tmp_path):
    return write_extract(tmp_path / FILE_NAME, [build_node(1, shop="bakery", name="Bakery")])


@pytest.fixture
def download_server_url(extract_path):
    """A loopback server. The first path segment selects how it serves the extract."""
    content = extract_path.read_bytes()
    length_header = {"Content-Length": str(len(content))}
    responses = {
        "complete": (200, length_header, content),
        "unknown-length": (200, {}, content),
        "redirect": (302, {"Location": "/complete/dated.osm.pbf"}, b""),
        "missing": (404, {}, b""),
        "interrupted": (200, length_header, content[:-10]),
    }

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            status_code, headers, body = responses[self.path.split("/")[1]]
            self.send_response(status_code)
            for name, value in headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(body)

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_stores_of_a_file_can_be_looked_up(run_import, extract_path, engine):
    result = run_import(extract_path)

    assert (result.exit_code, find_store_names(engine)) == (0, ["Bakery"])


def test_counts_by_category_are_printed(run_import, extract_path):
    nodes = [build_node(1, shop="deli"), build_node(2, shop="farm"), build_node(3, amenity="bank")]

    result = run_import(write_extract(extract_path, nodes))

    counts = dict(line.split() for line in result.stdout.splitlines()[1:])
    assert counts == {
        "grocery": "2",
        "pharmacy": "0",
        "hardware": "0",
        "bank": "1",
        "post_office": "0",
    }


def test_progress_is_shown(run_import, extract_path):
    assert "Stores read: 1" in run_import(extract_path).stderr


def test_region_defaults_to_the_file_name(run_import, extract_path, engine):
    replace_region(engine, FILE_NAME, [build_store("Old")])

    run_import(extract_path)

    assert find_store_names(engine) == ["Bakery"]


def test_region_option_names_the_region_to_replace(run_import, extract_path, engine):
    replace_region(engine, "home", [build_store("Old")])

    run_import(extract_path, "--region", "home")

    assert find_store_names(engine) == ["Bakery"]


def test_empty_region_is_refused(run_import, extract_path):
    result = run_import(extract_path, "--region", " ")

    assert (result.exit_code, "Pass --region NAME" in result.stderr) == (1, True)


def test_missing_file_is_refused(run_import, tmp_path):
    result = run_import(tmp_path / "absent.osm.pbf")

    assert (result.exit_code, "neither a file nor" in result.stderr) == (1, True)


def test_truncated_file_changes_nothing(run_import, extract_path, engine):
    replace_region(engine, FILE_NAME, [build_store("Old")])
    extract_path.write_bytes(extract_path.read_bytes()[:-10])

    result = run_import(extract_path)

    assert (result.exit_code, find_store_names(engine)) == (1, ["Old"])
    assert "corrupt, truncated" in result.stderr


@pytest.mark.parametrize("behaviour", ["complete", "unknown-length", "redirect"])
def test_url_replaces_the_region_of_its_file_name(
    run_import, download_server_url, engine, behaviour
):
    replace_region(engine, FILE_NAME, [build_store("Old")])

    result = run_import(f"{download_server_url}/{behaviour}/{FILE_NAME}?mirror=1")

    assert (result.exit_code, find_store_names(engine)) == (0, ["Bakery"])


@pytest.mark.parametrize(
    ("behaviour", "expected_message"),
    [("missing", "HTTP 404 Not Found"), ("interrupted", "the download failed")],
)
def test_failed_download_changes_nothing(
    run_import, download_server_url, engine, behaviour, expected_message
):
    replace_region(engine, FILE_NAME, [build_store("Old")])

    result = run_import(f"{download_server_url}/{behaviour}/{FILE_NAME}")

    assert (result.exit_code, find_store_names(engine)) == (1, ["Old"])
    assert expected_message in result.stderr


def test_malformed_url_is_refused(run_import):
    result = run_import(f"http://[/{FILE_NAME}")

    assert (result.exit_code, "not a valid URL" in result.stderr) == (1, True)
