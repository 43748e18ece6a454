"""Mails and checks the one-time codes that prove control of an email address.

Nothing here reads the users table, so no response or timing depends on whether an account exists.
"""

import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from hangok.auth.code_mail import CodePurpose, build_code_mail
from hangok.auth.models import VerificationCode
from hangok.auth.schemas import CODE_LENGTH
from hangok.database import upsert_row
from hangok.dependencies import (
    ClientAddress,
    CurrentTime,
    ServicesDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from hangok.errors import ApiError
from hangok.rate_limits.service import RateLimit, enforce_rate_limit, reset_rate_limit
from hangok.schemas import Language

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", 5, timedelta(minutes=15))
FAILURES_PER_ADDRESS = RateLimit("code_failures_per_address", 15, timedelta(days=1))


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("The code is wrong, expired or already used")


@dataclass(frozen=True)
class CodeVerifier:
    """A per-request dependency; FastAPI injects the fields."""

    settings: SettingsDependency
    services: ServicesDependency
    session_factory: SessionFactoryDependency
    client_address: ClientAddress
    now: CurrentTime

    async def send_code(self, email: str, purpose: CodePurpose, language: Language) -> None:
        """Mail a new code. The previous one stays valid if the mail cannot be sent."""
        await run_in_threadpool(self._enforce_request_limits, email)
        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        mail = build_code_mail(
            email=email,
            code=code,
            purpose=purpose,
            language=language,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
        )
        await self.services.mail_sender.send_mail(mail)
        await run_in_threadpool(self._store_code_hash, email, self._hash_code(email, code, purpose))

    def consume_code(self, database: Session, email: str, code: str, purpose: CodePurpose) -> None:
        """Delete the matching code in the transaction of `database`, or raise `InvalidCodeError`.

        The attempt is committed before the comparison, so parallel guesses cannot exceed a limit.
        """
        client_limit = RateLimit(
            "code_attempts_per_client",
            self.settings.sign_in_hourly_limit_per_client * MAX_ATTEMPTS_PER_CODE,
            timedelta(hours=1),
        )
        enforce_rate_limit(database, client_limit, key=self.client_address, now=self.now)

        count_attempt = (
            update(VerificationCode)
            .where(
                VerificationCode.email == email,
                VerificationCode.expires_at > self.now,
                VerificationCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
            )
            .values(attempt_count=VerificationCode.attempt_count + 1)
        )
        if database.scalar(count_attempt.returning(VerificationCode.email)) is None:
            raise InvalidCodeError
        enforce_rate_limit(database, FAILURES_PER_ADDRESS, key=email, now=self.now)

        delete_match = delete(VerificationCode).filter_by(
            email=email, code_hash=self._hash_code(email, code, purpose)
        )
        if database.scalar(delete_match.returning(VerificationCode.email)) is None:
            raise InvalidCodeError
        reset_rate_limit(database, FAILURES_PER_ADDRESS, key=email)

    def _enforce_request_limits(self, email: str) -> None:
        client_limit = RateLimit(
            "code_requests_per_client",
            self.settings.sign_in_hourly_limit_per_client,
            timedelta(hours=1),
        )
        with self.session_factory() as database:
            enforce_rate_limit(database, client_limit, key=self.client_address, now=self.now)
            enforce_rate_limit(database, REQUESTS_PER_ADDRESS, key=email, now=self.now)

    def _store_code_hash(self, email: str, code_hash: str) -> None:
        with self.session_factory.begin() as database:
            upsert_row(
                database,
                VerificationCode,
                email=email,
                code_hash=code_hash,
                attempt_count=0,
                expires_at=self.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )

    def _hash_code(self, email: str, code: str, purpose: CodePurpose) -> str:
        # An unkeyed hash of six digits can be reversed by enumeration.
        key = self.settings.jwt_secret.get_secret_value().encode()
        return hmac.digest(key, f"{purpose}:{code}:{email}".encode(), "sha256").hex()


CodeVerifierDependency = Annotated[CodeVerifier, Depends()]


def delete_expired_codes(database: Session, now: datetime) -> None:
    database.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
