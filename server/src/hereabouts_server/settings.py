"""Configuration, read from environment variables."""

from typing import Annotated

import limits
from pydantic import AfterValidator, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DRIVER_BY_SCHEME = {
    "sqlite": "sqlite",
    "postgres": "postgresql+psycopg",
    "postgresql": "postgresql+psycopg",
    "postgresql+psycopg": "postgresql+psycopg",
}
DATABASE_URL_HINT = "expected sqlite:///PATH or postgresql://USER:PASSWORD@HOST/DATABASE"


def normalize_database_url(value: str) -> str:
    """Return `value` with the scheme of the installed driver."""
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise ValueError(DATABASE_URL_HINT) from None
    if url.drivername not in DRIVER_BY_SCHEME:
        raise ValueError(DATABASE_URL_HINT)
    if url.drivername == "sqlite" and url.database in (None, "", ":memory:"):
        raise ValueError(f"an in-memory database is not durable; {DATABASE_URL_HINT}")
    url = url.set(drivername=DRIVER_BY_SCHEME[url.drivername])
    return url.render_as_string(hide_password=False)


def validate_rate_limit(value: str) -> str:
    try:
        limits.parse(value)
    except ValueError:
        raise ValueError(f"expected a rate such as '600/minute', got {value!r}") from None
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
CommaSeparated = Annotated[list[str], NoDecode]


class Settings(BaseSettings):
    # DATABASE_URL can hold a password, which a validation error must not print.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(normalize_database_url)] = "sqlite:///hereabouts.db"
    cors_origins: CommaSeparated = []
    trusted_proxies: CommaSeparated = ["127.0.0.1", "::1"]
    rate_limit_sync: RateLimit = "6000/minute"
    rate_limit_places: RateLimit = "1200/minute"
    rate_limit_new_lists: RateLimit = "200/hour"

    @field_validator("cors_origins", "trusted_proxies", mode="before")
    @classmethod
    def split_commas(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, str):
            return [part.strip() for part in value.split(",") if part.strip()]
        return value
