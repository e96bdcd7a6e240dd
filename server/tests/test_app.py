import pytest

pytestmark = pytest.mark.anyio

PREVIEW_ORIGIN = "http://localhost:8090"


async def test_health_reports_ok(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_cors_is_off_by_default(client):
    response = await client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_configured_origin_may_send_a_token(create_client):
    client = await create_client(cors_origins=[PREVIEW_ORIGIN])

    response = await client.options(
        "/sync/push",
        headers={
            "Origin": PREVIEW_ORIGIN,
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "authorization,content-type",
        },
    )

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


async def test_configured_origin_may_read_retry_after(create_client):
    client = await create_client(cors_origins=[PREVIEW_ORIGIN])

    response = await client.get("/sync/pull", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
