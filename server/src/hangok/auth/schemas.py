from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from hangok.schemas import ApiModel

CODE_LENGTH = 6
MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form of `email`, or raise `ValueError`."""
    if "=?" in email:
        # The email package would decode it in the To header, line breaks included.
        raise ValueError("an address must not contain an RFC 2047 encoded word")
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


class CodeRequest(ApiModel):
    email: Annotated[
        str,
        StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
        AfterValidator(normalize_email),
        Field(json_schema_extra={"format": "email"}),
    ]
    request_id: str = Field(
        default="",
        pattern="^[0-9A-Za-z_-]{0,64}$",
        description=(
            "A random value that the client repeats when it verifies the code. Requests with "
            "another value can neither replace that code nor use its attempts."
        ),
    )


class CodeSubmission(CodeRequest):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")
    ]


class Credentials(ApiModel):
    token: str
    user_id: UUID
