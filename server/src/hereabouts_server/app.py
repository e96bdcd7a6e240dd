"""Builds the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from hereabouts_server.database import create_database_engine
from hereabouts_server.errors import add_error_handlers
from hereabouts_server.jobs import schedule_jobs
from hereabouts_server.places.router import router as places_router
from hereabouts_server.rate_limits import RateLimiter
from hereabouts_server.schemas import HealthResponse
from hereabouts_server.settings import Settings
from hereabouts_server.sync.notifier import ChangeNotifier, listen_to_other_processes
from hereabouts_server.sync.router import router as sync_router
from hereabouts_server.write_queue import WriteQueue

MAX_BODY_BYTES = 1024 * 1024


async def get_health() -> HealthResponse:
    """Report that the process is serving. The database is not queried."""
    return HealthResponse(status="ok")


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    async with listen_to_other_processes(state.engine, state.notifier):
        with schedule_jobs(state.write_queue):
            yield
    state.write_queue.close()
    state.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    """Build the application for a migrated database. Nothing connects until it starts."""
    app = FastAPI(
        title="Hereabouts",
        version=version("hereabouts-server"),
        lifespan=manage_lifespan,
        # The documentation pages load scripts from a third party. /openapi.json stays.
        docs=None,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # A trace would record the query string of /places, which holds a position.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.engine = create_database_engine(settings.database_url)
    app.state.write_queue = WriteQueue(app.state.engine)
    app.state.notifier = ChangeNotifier()
    app.state.sync_limiter = RateLimiter(settings.rate_limit_sync, "sync requests")
    app.state.new_list_limiter = RateLimiter(settings.rate_limit_new_lists, "new lists")
    app.state.places_limiter = RateLimiter(settings.rate_limit_places, "store lookups")

    app.add_api_route("/health", get_health, tags=["health"])
    app.include_router(places_router)
    app.include_router(sync_router)
    add_error_handlers(app)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    return app
