import pytest
from pydantic import ValidationError

from hereabouts_server.settings import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_url_selects_the_installed_driver(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://user:p%40ss@localhost/lists?sslmode=require")

    expected = "postgresql+psycopg://user:p%40ss@localhost/lists?sslmode=require"
    assert Settings().database_url == expected


@pytest.mark.parametrize("url", ["lists.db", "mysql://localhost/lists", "sqlite://"])
def test_unsupported_database_url_is_refused(url):
    with pytest.raises(ValidationError, match="expected sqlite:///PATH or postgresql://"):
        Settings(database_url=url)


def test_empty_variable_keeps_the_default(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "")

    assert Settings().database_url == "sqlite:///hereabouts.db"


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8090, http://127.0.0.1:8090,")

    assert Settings().cors_origins == ["http://localhost:8090", "http://127.0.0.1:8090"]
