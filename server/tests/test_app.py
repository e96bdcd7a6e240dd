import pytest

pytestmark = pytest.mark.anyio


async def test_health_reports_ok(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
