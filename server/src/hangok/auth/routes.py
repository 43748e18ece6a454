from fastapi import APIRouter, status

from hangok.auth import deletion_form
from hangok.auth.codes import CodeVerifierDependency, InvalidCodeError
from hangok.auth.language import RequestLanguage
from hangok.auth.schemas import CodeRequest, CodeSubmission, Credentials
from hangok.auth.sessions import CurrentPrincipal, InvalidTokenError, issue_token, revoke_session
from hangok.auth.users import delete_user, get_or_create_user_id
from hangok.dependencies import CurrentTime, DatabaseDependency, SettingsDependency
from hangok.errors import DatabaseUnavailableError, document_errors
from hangok.mail import MailUnavailableError
from hangok.rate_limits.service import RateLimitedError

router = APIRouter(tags=["auth"])
router.include_router(deletion_form.router)


@router.post(
    "/auth/request",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(RateLimitedError, MailUnavailableError, DatabaseUnavailableError),
)
async def request_sign_in_code(
    body: CodeRequest, verifier: CodeVerifierDependency, language: RequestLanguage
) -> None:
    """Mail a six-digit code that works once, for 10 minutes."""
    await verifier.send_code(body, "sign_in", language)


@router.post("/auth/verify", responses=document_errors(InvalidCodeError, RateLimitedError))
def verify_sign_in_code(
    body: CodeSubmission,
    verifier: CodeVerifierDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    now: CurrentTime,
) -> Credentials:
    """Exchange a code for a token. The first sign-in creates the account."""
    verifier.consume_code(database, body, "sign_in")
    user_id = get_or_create_user_id(database, body.email, now)
    token = issue_token(database, user_id, secret=settings.jwt_secret, now=now)
    return Credentials(token=token, user_id=user_id)


@router.post(
    "/auth/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(InvalidTokenError),
)
def revoke_token(principal: CurrentPrincipal, database: DatabaseDependency) -> None:
    """Revoke the request's token. The user's other devices stay signed in."""
    revoke_session(database, principal.session_id)


@router.delete(
    "/account", status_code=status.HTTP_204_NO_CONTENT, responses=document_errors(InvalidTokenError)
)
def delete_account(principal: CurrentPrincipal, database: DatabaseDependency) -> None:
    """Delete the account and its backup, and revoke all of its tokens."""
    delete_user(database, principal.email)
