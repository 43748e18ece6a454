"""The web form that deletes an account without the app, which Google Play requires."""

from dataclasses import dataclass
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, status
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError

from hangok.auth.codes import CodeVerifierDependency, InvalidCodeError
from hangok.auth.deletion_form_text import TEXT_BY_LANGUAGE
from hangok.auth.language import RequestLanguage
from hangok.auth.schemas import CodeRequest, CodeSubmission
from hangok.auth.users import delete_user
from hangok.database import AVAILABILITY_ERRORS, log_database_failure
from hangok.dependencies import DatabaseDependency
from hangok.errors import ApiError, DatabaseUnavailableError, InvalidRequestError

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

router = APIRouter(include_in_schema=False)
templates = Environment(
    loader=PackageLoader("hangok.auth"), autoescape=True, undefined=StrictUndefined
)


class InvalidEmailError(InvalidRequestError):
    code = "invalid_email"


@dataclass(frozen=True)
class DeletionPage:
    language: RequestLanguage

    def render_step(
        self,
        step: Literal["email", "code", "deleted"],
        email: str = "",
        error: ApiError | None = None,
    ) -> HTMLResponse:
        text = TEXT_BY_LANGUAGE[self.language]
        html = templates.get_template("delete_account.html").render(
            language=self.language,
            text=text,
            step=step,
            email=email,
            error_message=text[error.reason or error.code] if error else None,
        )
        if error is None:
            return HTMLResponse(html, status.HTTP_200_OK, PAGE_HEADERS)
        return HTMLResponse(html, error.status_code, {**PAGE_HEADERS, **(error.headers or {})})


PageDependency = Annotated[DeletionPage, Depends()]
FormField = Annotated[str, Form()]


@router.get("/account/delete")
def show_deletion_form(page: PageDependency) -> HTMLResponse:
    return page.render_step("email")


@router.post("/account/delete")
async def request_deletion_code(
    page: PageDependency, verifier: CodeVerifierDependency, email: FormField = ""
) -> HTMLResponse:
    try:
        await verifier.send_code(CodeRequest(email=email), "delete_account", page.language)
    except ValidationError:
        return page.render_step("email", email, InvalidEmailError("email is not an address"))
    except ApiError as error:
        return page.render_step("email", email, error)
    except AVAILABILITY_ERRORS as error:
        log_database_failure(error)
        return page.render_step("email", email, DatabaseUnavailableError())
    return page.render_step("code", email)


@router.post("/account/confirm-deletion")
def confirm_deletion(
    page: PageDependency,
    verifier: CodeVerifierDependency,
    database: DatabaseDependency,
    email: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    try:
        submission = CodeSubmission(email=email, code=code)
        verifier.consume_code(database, submission, "delete_account")
        delete_user(database, submission.email)
        database.commit()
    except ValidationError:
        return page.render_step("code", email, InvalidCodeError())
    except ApiError as error:
        return page.render_step("code", email, error)
    except AVAILABILITY_ERRORS as error:
        database.rollback()
        log_database_failure(error)
        return page.render_step("code", email, DatabaseUnavailableError())
    return page.render_step("deleted", submission.email)
