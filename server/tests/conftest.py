"""Shared fixtures. Override `settings` or `services` in a module to reconfigure `client`."""

import os
from dataclasses import replace

import hypothesis
import pytest
from fastapi.testclient import TestClient

from hangok.app import create_app
from hangok.database import create_database_engine, create_session_factory
from hangok.migrations.runner import apply_migrations
from hangok.services import create_production_services
from hangok.settings import ENVIRONMENT_PREFIX, DatabaseSettings, Settings
from tests.support.databases import create_temporary_schema
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.import_driver import ImportDriver

CONFIGURED_DATABASE_URL = DatabaseSettings().database_url

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in list(os.environ):
        if name.startswith(ENVIRONMENT_PREFIX):
            monkeypatch.delenv(name)


@pytest.fixture
def empty_database_url(tmp_path):
    """A database without tables: on PostgreSQL if HANGOK_DATABASE_URL names it, else SQLite."""
    if CONFIGURED_DATABASE_URL.startswith("postgresql"):
        with create_temporary_schema(CONFIGURED_DATABASE_URL) as schema_url:
            yield schema_url
    else:
        yield f"sqlite:///{tmp_path / 'test.sqlite3'}"


@pytest.fixture
def engine(empty_database_url):
    engine = create_database_engine(empty_database_url)
    apply_migrations(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(engine):
    """The URL of this test's migrated database."""
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def session_factory(engine):
    return create_session_factory(engine)


@pytest.fixture
def database(session_factory):
    """A session of its own. Commit it before `client` has to see its writes."""
    with session_factory() as session:
        yield session


@pytest.fixture
def importer(engine, tmp_path):
    return ImportDriver(engine, tmp_path)


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, jwt_secret="0123456789abcdef" * 2)


@pytest.fixture
def fake_clock():
    return FakeClock()


@pytest.fixture
def fake_mail_sender():
    return FakeMailSender()


@pytest.fixture
def services(settings, fake_clock, fake_mail_sender):
    production_services = create_production_services(settings)
    return replace(production_services, clock=fake_clock, mail_sender=fake_mail_sender)


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
