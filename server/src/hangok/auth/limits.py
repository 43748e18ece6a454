"""The limits on code requests and wrong codes.

One client reaches its own limit for an email address before the limit of all clients together, so
the address's owner can still sign in. A requester is a client address with one `request_id`.
"""

from datetime import timedelta

from hangok.auth.schemas import CodeRequest
from hangok.rate_limits.service import Quota, RateLimit
from hangok.settings import Settings

MAX_ATTEMPTS_PER_CODE = 5

REQUEST_WINDOW = timedelta(minutes=15)
REQUESTS_PER_EMAIL_AND_CLIENT = RateLimit("code_requests_per_email_and_client", 5, REQUEST_WINDOW)
REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", 10, REQUEST_WINDOW)

FAILURE_WINDOW = timedelta(days=1)
FAILURES_PER_REQUESTER = RateLimit("code_failures_per_requester", 15, FAILURE_WINDOW)
FAILURES_PER_EMAIL_AND_CLIENT = RateLimit("code_failures_per_email_and_client", 30, FAILURE_WINDOW)
FAILURES_PER_EMAIL = RateLimit("code_failures_per_email", 100, FAILURE_WINDOW)

MAIL_BUDGET_NAME = "mail_budget"


def list_request_quotas(settings: Settings, email: str, client_address: str) -> list[Quota]:
    hour = timedelta(hours=1)
    client_limit = RateLimit(
        "code_requests_per_client", settings.sign_in_hourly_limit_per_client, hour
    )
    return [
        Quota(client_limit, client_address),
        Quota(REQUESTS_PER_EMAIL_AND_CLIENT, f"{email} {client_address}"),
        Quota(REQUESTS_PER_EMAIL, email),
        Quota(RateLimit(MAIL_BUDGET_NAME, settings.mail_hourly_limit, hour), key="all"),
    ]


def list_failure_quotas(request: CodeRequest, client_address: str) -> list[Quota]:
    return [
        Quota(FAILURES_PER_REQUESTER, f"{request.email} {client_address} {request.request_id}"),
        Quota(FAILURES_PER_EMAIL_AND_CLIENT, f"{request.email} {client_address}"),
        Quota(FAILURES_PER_EMAIL, request.email),
    ]


def build_attempt_limit(settings: Settings) -> RateLimit:
    """Return the limit on one client's attempts for all email addresses together."""
    max_count = settings.sign_in_hourly_limit_per_client * MAX_ATTEMPTS_PER_CODE
    return RateLimit("code_attempts_per_client", max_count, timedelta(hours=1))
