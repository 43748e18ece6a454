"""The privacy policy, which both stores require the app to link to."""

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from hangok.auth.language import RequestLanguage
from hangok.dependencies import ServicesDependency, SettingsDependency
from hangok.schemas import Language
from hangok.videos.provider_config import DEFAULT_MAX_AGE_DAYS

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Vary": "Accept-Language",
}

router = APIRouter(tags=["privacy"])
templates = Environment(
    loader=PackageLoader("hangok.privacy"), autoescape=True, undefined=StrictUndefined
)


# With `response_class=HTMLResponse`, OpenAPI would describe the JSON errors as HTML too.
@router.get("/privacy", response_class=Response, responses={200: {"content": {"text/html": {}}}})
async def get_privacy_page(
    settings: SettingsDependency,
    services: ServicesDependency,
    request_language: RequestLanguage,
    language: Language | None = None,
) -> HTMLResponse:
    """Return the privacy policy in `language`, or else in the language of Accept-Language."""
    platform = services.video_provider.config if services.video_provider else None
    html = templates.get_template(f"{language or request_language}.html").render(
        operator_name=settings.operator_name,
        operator_contact=settings.operator_contact,
        platform=platform,
        video_max_age_days=platform.max_age_days if platform else DEFAULT_MAX_AGE_DAYS,
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
