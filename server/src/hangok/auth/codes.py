"""Mails and checks the one-time codes that prove control of an email address.

Nothing here reads the users table, so no response or timing depends on whether an account exists.
"""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from hangok.auth.code_mail import CodePurpose, build_code_mail
from hangok.auth.limits import (
    MAIL_BUDGET_NAME,
    MAX_ATTEMPTS_PER_CODE,
    build_attempt_limit,
    list_failure_quotas,
    list_request_quotas,
)
from hangok.auth.models import VerificationCode
from hangok.auth.schemas import CODE_LENGTH, CodeRequest, CodeSubmission
from hangok.database import upsert_row
from hangok.dependencies import (
    ClientAddress,
    CurrentTime,
    ServicesDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from hangok.errors import ApiError
from hangok.mail import MailUnavailableError
from hangok.rate_limits.service import (
    Quota,
    RateLimitedError,
    consume_quotas,
    enforce_rate_limit,
    refund_quotas,
)
from hangok.schemas import Language

CODE_LIFETIME_MINUTES = 10

logger = logging.getLogger(__name__)


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"

    def __init__(self, message: str = "The code is wrong, expired or already used") -> None:
        super().__init__(message)


class AttemptsExhaustedError(InvalidCodeError):
    reason = "attempts_exhausted"

    def __init__(self) -> None:
        super().__init__(f"The code had {MAX_ATTEMPTS_PER_CODE} wrong attempts; request a new code")


@dataclass(frozen=True)
class CodeVerifier:
    """A per-request dependency; FastAPI injects the fields."""

    settings: SettingsDependency
    services: ServicesDependency
    session_factory: SessionFactoryDependency
    client_address: ClientAddress
    now: CurrentTime

    async def send_code(
        self, request: CodeRequest, purpose: CodePurpose, language: Language
    ) -> None:
        """Mail a new code. If that fails, the previous code stays valid and no quota is used."""
        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        mail = build_code_mail(
            email=request.email,
            code=code,
            purpose=purpose,
            language=language,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
        )
        quotas = list_request_quotas(self.settings, request.email, self.client_address)
        await run_in_threadpool(self._consume_request_quotas, quotas)
        try:
            await self.services.mail_sender.send_mail(mail)
        except MailUnavailableError:
            await run_in_threadpool(self._refund_request_quotas, quotas)
            raise
        await run_in_threadpool(self._store_code, request, code, purpose)

    def consume_code(
        self, database: Session, submission: CodeSubmission, purpose: CodePurpose
    ) -> None:
        """Delete the matching code in the transaction of `database`, or raise an `ApiError`.

        The attempt is counted as a failure before the comparison. That locks the counters, so
        parallel guesses cannot exceed a limit.
        """
        attempt_limit = build_attempt_limit(self.settings)
        enforce_rate_limit(database, attempt_limit, key=self.client_address, now=self.now)

        stored_code = self._count_attempt(database, submission)
        failure_quotas = list_failure_quotas(submission, self.client_address)
        consume_quotas(database, failure_quotas, self.now)

        code_hash = self._hash_code(submission.email, submission.code, purpose)
        if not hmac.compare_digest(code_hash, stored_code.code_hash):
            database.commit()
            is_last_attempt = stored_code.attempt_count == MAX_ATTEMPTS_PER_CODE
            raise AttemptsExhaustedError if is_last_attempt else InvalidCodeError
        refund_quotas(database, failure_quotas)
        database.delete(stored_code)
        database.flush()

    def _count_attempt(self, database: Session, request: CodeRequest) -> VerificationCode:
        stored_code = database.scalar(
            update(VerificationCode)
            .filter_by(email=request.email, request_id=request.request_id)
            .where(VerificationCode.expires_at > self.now)
            .values(attempt_count=VerificationCode.attempt_count + 1)
            .returning(VerificationCode)
        )
        if stored_code is None:
            raise InvalidCodeError
        if stored_code.attempt_count > MAX_ATTEMPTS_PER_CODE:
            database.rollback()
            raise AttemptsExhaustedError
        return stored_code

    def _consume_request_quotas(self, quotas: list[Quota]) -> None:
        try:
            with self.session_factory.begin() as database:
                consume_quotas(database, quotas, self.now)
        except RateLimitedError as error:
            if error.limit.name != MAIL_BUDGET_NAME:
                raise
            # A 429 would tell this user that they had tried too often.
            message = f"HANGOK_MAIL_HOURLY_LIMIT={error.limit.max_count} is reached"
            logger.warning(message)
            raise MailUnavailableError(message, headers=error.headers) from error

    def _refund_request_quotas(self, quotas: list[Quota]) -> None:
        with self.session_factory.begin() as database:
            refund_quotas(database, quotas)

    def _store_code(self, request: CodeRequest, code: str, purpose: CodePurpose) -> None:
        with self.session_factory.begin() as database:
            upsert_row(
                database,
                VerificationCode,
                email=request.email,
                request_id=request.request_id,
                code_hash=self._hash_code(request.email, code, purpose),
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
