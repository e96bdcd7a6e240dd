import httpx
import pytest
from sqlalchemy import text

from hereabouts_server.places.geometry import compute_cell_ranges
from hereabouts_server.places.importer import replace_region
from tests.places.factories import ORIGIN, build_store

pytestmark = pytest.mark.anyio

QUERY = {"lat": ORIGIN.lat, "lon": ORIGIN.lon, "r": 100}


async def test_response_describes_each_store(client, engine):
    store = build_store("Аптека №1", ["pharmacy"], distance_m=40.04, place_id="node/7")
    replace_region(engine, "region", [store])

    response = await client.get("/places", params=QUERY)

    assert response.json() == {
        "stores": [
            {
                "name": "Аптека №1",
                "category": "pharmacy",
                "lat": store.box.lat,
                "lon": store.box.lon,
                "distanceM": 40.0,
                "providerPlaceId": "node/7",
            }
        ]
    }


async def test_position_without_stores_gives_an_empty_list(client):
    response = await client.get("/places", params=QUERY)

    assert (response.status_code, response.json()) == (200, {"stores": []})


@pytest.mark.parametrize(
    "query", [{"lat": 90, "lon": 180, "r": 500}, {"lat": -90, "lon": -180, "r": 1}]
)
async def test_limits_of_each_range_are_accepted(client, query):
    response = await client.get("/places", params=query)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("lat", "90.0001"),
        ("lat", "-90.0001"),
        ("lat", "nan"),
        ("lat", "north"),
        ("lon", "180.0001"),
        ("lon", "-180.0001"),
        ("lon", "-inf"),
        ("lon", ""),
        ("r", "0"),
        ("r", "501"),
        ("r", "1e999"),
    ],
)
async def test_invalid_value_gets_422_that_names_the_parameter(client, parameter, value):
    response = await client.get("/places", params={**QUERY, parameter: value})

    assert response.status_code == 422
    assert [error["loc"] for error in response.json()["detail"]] == [["query", parameter]]


@pytest.mark.parametrize("parameter", QUERY)
async def test_missing_parameter_gets_422(client, parameter):
    query = {name: value for name, value in QUERY.items() if name != parameter}

    response = await client.get("/places", params=query)

    assert response.status_code == 422


@pytest.mark.parametrize("query", [QUERY, {**QUERY, "r": 0}], ids=["valid", "invalid"])
async def test_response_forbids_caching(client, query):
    response = await client.get("/places", params=query)

    assert response.headers["Cache-Control"] == "no-store"


def test_server_log_holds_no_position_or_client_address(start_server, engine):
    server = start_server()
    client_address = "203.0.113.9"

    with httpx.Client(base_url=server.url, headers={"X-Forwarded-For": client_address}) as client:
        responses = [
            client.get("/places", params=QUERY),
            client.get("/places", params={**QUERY, "r": 0}),
            client.post("/places", params=QUERY),
            client.get(
                "/places", params=QUERY, headers={"Connection": "Upgrade", "Upgrade": "websocket"}
            ),
        ]
        with engine.begin() as connection:
            connection.execute(text("DROP TABLE stores"))
        database_error_response = client.get("/places", params=QUERY)
    server.stop()

    log = server.read_log()
    assert [response.status_code for response in responses] == [200, 422, 405, 200]
    assert database_error_response.is_server_error
    assert "stores" in log, "the database error was not logged"
    # The query's parameters are latitudes within 0.001 degrees of the position, and grid cells.
    first_cell = compute_cell_ranges(ORIGIN, 2 * QUERY["r"])[0].first_cell
    for secret in ("48.12", "11.65", str(first_cell), "lat=", client_address):
        assert secret not in log
