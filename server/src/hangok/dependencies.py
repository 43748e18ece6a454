"""`Annotated` aliases for what routes, WebSocket routes included, receive from the application."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from hangok.rate_limits.client_address import normalize_client_address
from hangok.services import Services
from hangok.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    return cast(sessionmaker[Session], connection.app.state.session_factory)


async def get_client_address(connection: HTTPConnection) -> str:
    return normalize_client_address(connection.client.host if connection.client else "")


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ServicesDependency = Annotated[Services, Depends(get_services)]
SessionFactoryDependency = Annotated[sessionmaker[Session], Depends(get_session_factory)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_current_time(services: ServicesDependency) -> datetime:
    return services.clock.get_current_time()


async def reserve_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for pool capacity on the event loop.

    Requests that wait in worker threads can occupy all of them, and the requests that hold the
    connections then have no thread in which to finish.
    """
    async with connection.app.state.pool_semaphore:
        yield


def open_session(
    session_factory: SessionFactoryDependency,
    _reservation: Annotated[None, Depends(reserve_connection, scope="function")],
) -> Iterator[Session]:
    """Commit before the response is sent, or roll back if the route raises."""
    with session_factory() as session:
        yield session
        session.commit()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
DatabaseDependency = Annotated[Session, Depends(open_session, scope="function")]
