"""Installs the package outside the checkout and runs it.

It downloads the dependencies, so pytest runs it only when this file is named.
"""

import subprocess
import venv
from pathlib import Path

import httpx
import pytest

from hereabouts_server.places.bundled import read_bundled_stores
from tests.sync.device import Device, create_record

pytestmark = pytest.mark.anyio

SERVER_DIRECTORY = Path(__file__).parents[1]


def build_wheel(output_directory):
    subprocess.run(
        ["poetry", "-P", SERVER_DIRECTORY, "build", "-f", "wheel", "-o", output_directory],
        check=True,
    )
    return next(output_directory.glob("*.whl"))


def build_git_url(_output_directory):
    """The URL of the last commit; uncommitted changes are not part of it."""
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


@pytest.fixture(params=[build_wheel, build_git_url], ids=["wheel", "git"])
def installed_executable(request, tmp_path):
    requirement = request.param(tmp_path)
    venv.create(tmp_path / "venv", with_pip=True, symlinks=True)
    subprocess.run([tmp_path / "venv/bin/pip", "install", requirement], cwd=tmp_path, check=True)
    return tmp_path / "venv/bin/hereabouts-server"


async def test_clean_install_migrates_loads_stores_and_serves(installed_executable, start_server):
    server = start_server(installed_executable)
    box = (await read_bundled_stores())[0].box
    record = create_record()

    async with httpx.AsyncClient(base_url=server.url, trust_env=False) as client:
        lookup = await client.get("/places", params={"lat": box.lat, "lon": box.lon, "r": 50})
        device = Device(client)
        await device.push(record)

        assert lookup.json()["stores"] != []
        assert await device.pull_records() == [record]
