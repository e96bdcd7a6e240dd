import multiprocessing
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import inspect

from hereabouts_server.database import create_database_engine
from hereabouts_server.migrations import migrate_database

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def migrate_after_barrier(database_url, barrier):
    engine = create_database_engine(database_url)
    barrier.wait()
    migrate_database(engine)


def test_migrations_match_the_models(engine, database_url, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", database_url)

    command.check(Config(ALEMBIC_CONFIG_PATH, stdout=sys.stdout))

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table(engine, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    command.downgrade(Config(ALEMBIC_CONFIG_PATH), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_processes_that_migrate_at_once_all_succeed(database_url):
    context = multiprocessing.get_context("spawn")
    barrier = context.Barrier(3)
    processes = [
        context.Process(target=migrate_after_barrier, args=(database_url, barrier))
        for _ in range(barrier.parties)
    ]

    for process in processes:
        process.start()
    for process in processes:
        process.join()

    assert [process.exitcode for process in processes] == [0, 0, 0]
