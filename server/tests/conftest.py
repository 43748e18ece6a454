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
from hangok.settings import ENVIRONMENT_PREFIX, Settings
from tests.support.databases import create_temporary_database
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.import_driver import ImportDriver

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in list(os.environ):
        if name.startswith(ENVIRONMENT_PREFIX):
            monkeypatch.delenv(name)


@pytest.fixture(scope="session")
def template_database_url():
    """A database that each pytest worker migrates once."""
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        apply_migrations(engine)
        engine.dispose()
        yield database_url


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(template_database_url):
    """The URL of this test's own migrated database."""
    with create_temporary_database(template_database_url) as database_url:
        yield database_url


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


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
