"""Error responses, and their descriptions in the OpenAPI document."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc

from hereabouts_server.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
DATABASE_RETRY_AFTER_SECONDS = 2
MAX_REPORTED_VALIDATION_ERRORS = 20
NO_STORE = {"Cache-Control": "no-store"}

ERROR_DESCRIPTIONS = {
    400: "The request body cannot be decoded.",
    401: "The bearer token is missing or malformed.",
    409: "The list is full. Changes to existing records are still accepted.",
    413: "The request body is larger than 1 MiB.",
    429: "A rate limit or the stream limit is exceeded.",
    503: "The database is locked or unreachable.",
}
RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds to wait.", "schema": {"type": "integer"}}
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can reply with `status_codes`."""
    return {
        status_code: {
            "model": ErrorResponse,
            "description": ERROR_DESCRIPTIONS[status_code],
            **({"headers": RETRY_AFTER_HEADER} if status_code in (429, 503) else {}),
        }
        for status_code in status_codes
    }


def summarize_database_error(error: Exception) -> str:
    """Return the first line of the driver's message; later lines can quote row values."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    return str(cause).partition("\n")[0]


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", summarize_database_error(error))
    return JSONResponse(
        {"detail": ERROR_DESCRIPTIONS[503]},
        status_code=503,
        headers={"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS), **NO_STORE},
    )


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Reply as FastAPI does, without the rejected input, which may be large or not valid JSON."""
    details = [
        {"loc": detail["loc"], "msg": detail["msg"], "type": detail["type"]}
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    ]
    return JSONResponse({"detail": details}, status_code=422, headers=NO_STORE)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
