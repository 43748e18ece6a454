"""Bearer tokens: signed JWTs, each naming a session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hangok.auth.models import User, UserSession
from hangok.dependencies import CurrentTime, SessionFactoryDependency, SettingsDependency
from hangok.errors import ApiError

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"

    def __init__(self) -> None:
        super().__init__(
            "The Bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


@dataclass(frozen=True)
class Principal:
    session_id: UUID
    user_id: UUID
    email: str


def issue_token(database: Session, user_id: UUID, *, secret: SecretStr, now: datetime) -> str:
    session = UserSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    database.add(session)
    listing_counts = {"sub": str(user_id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(listing_counts, _load_key(secret), JWT_ALGORITHM)


def authenticate_request(
    authorization: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    now: CurrentTime,
) -> Principal:
    if authorization is None:
        raise InvalidTokenError
    session_id = _decode_session_id(authorization.credentials, settings.jwt_secret)
    # `DatabaseDependency` would hold its connection for the whole of a slow upload.
    with session_factory() as database:
        user = database.scalar(
            select(User)
            .join(UserSession)
            .where(UserSession.id == session_id, UserSession.expires_at > now)
        )
    if user is None:
        raise InvalidTokenError
    return Principal(session_id=session_id, user_id=user.id, email=user.email)


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


def revoke_session(database: Session, session_id: UUID) -> None:
    database.execute(delete(UserSession).filter_by(id=session_id))


def delete_expired_sessions(database: Session, now: datetime) -> None:
    database.execute(delete(UserSession).where(UserSession.expires_at <= now))


def _decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        # Expiry is checked on the session row, against the injected clock.
        listing_counts = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(listing_counts["jti"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)
