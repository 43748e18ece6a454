"""The TOML file, named by HANGOK_VIDEO_PROVIDER_FILE, that describes a video platform."""

import re
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Annotated, Self
from urllib.parse import quote
from zoneinfo import ZoneInfo

import httpx
import jmespath
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    JsonValue,
    model_validator,
)

QUERY_PLACEHOLDER = "{query}"
VIDEO_ID_PLACEHOLDER = "{videoId}"
DEFAULT_MAX_AGE_DAYS = 30
ORIGIN_PATTERN = r"^https?://[\w.:\[\]-]+$"

# Groups other than (?:, (?= and (?!, the anchors \A and \Z, and possessive quantifiers.
NON_PORTABLE_REGEX_SYNTAX = re.compile(r"(?<!\\)(\(\?[^:=!]|\\[AZ]|[*+?]\+)")

HeaderName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$")]
HeaderValue = Annotated[str, Field(pattern=r"^[!-~]([ -~]*[!-~])?$")]


class ProviderConfigError(ValueError):
    """The provider file is unreadable or invalid."""


def get_origin(url: str) -> str:
    """Return the scheme, host and port of `url`, without credentials, path or query."""
    parsed_url = httpx.URL(url)
    return f"{parsed_url.scheme}://{parsed_url.netloc.decode()}"


def _validate_url_template(template: str, placeholder: str) -> str:
    if set(re.findall(r"\{\w*\}", template)) != {placeholder}:
        raise ValueError(f"must contain {placeholder} and no other placeholder")
    try:
        origin = get_origin(template)
    except httpx.InvalidURL:
        raise ValueError("is not a valid URL") from None
    if not re.fullmatch(ORIGIN_PATTERN, origin):
        raise ValueError("must start with http:// or https:// and a fixed host")
    return template


def _validate_mapping(expression: str) -> str:
    jmespath.compile(expression)
    return expression


def _validate_message_pattern(pattern: str) -> str:
    """Accept only syntax that Python shares with JavaScript, which evaluates `pattern`."""
    try:
        re.compile(pattern)
    except re.error as error:
        raise ValueError(f"is not a valid regular expression: {error}") from None
    if match := NON_PORTABLE_REGEX_SYNTAX.search(pattern):
        raise ValueError(f"uses {match.group()!r}, which not every WebView supports")
    return pattern


QueryUrl = Annotated[
    str, AfterValidator(lambda url: _validate_url_template(url, QUERY_PLACEHOLDER))
]
VideoUrl = Annotated[
    str, AfterValidator(lambda url: _validate_url_template(url, VIDEO_ID_PLACEHOLDER))
]
Origin = Annotated[str, Field(pattern=ORIGIN_PATTERN), AfterValidator(get_origin)]
MappingExpression = Annotated[str, AfterValidator(_validate_mapping)]
MessagePattern = Annotated[str, Field(min_length=1), AfterValidator(_validate_message_pattern)]


class _ConfigModel(BaseModel):
    # The API's URLs and headers can contain the API key, which must not appear in an error.
    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)


class EndpointConfig(_ConfigModel):
    """One JSON endpoint of the platform's API."""

    url: str = Field(repr=False)
    headers: dict[HeaderName, HeaderValue] = Field(default={}, repr=False)
    mapping: MappingExpression
    # The app abandons a request after 15 s; a stale cache entry must reach it before then.
    timeout_seconds: float = Field(default=5, gt=0, le=10)


class SearchConfig(EndpointConfig):
    url: QueryUrl = Field(repr=False)

    def build_url(self, query: str) -> str:
        return self.url.replace(QUERY_PLACEHOLDER, quote(query, safe=""))


class LookupConfig(EndpointConfig):
    url: VideoUrl = Field(repr=False)

    def build_url(self, video_id: str) -> str:
        return self.url.replace(VIDEO_ID_PLACEHOLDER, video_id)


class BudgetConfig(_ConfigModel):
    daily_searches: int = Field(ge=1)
    reserved_searches: int | None = Field(default=None, ge=0)
    timezone: ZoneInfo | None = None

    @model_validator(mode="after")
    def require_reserve_within_budget(self) -> Self:
        if (self.reserved_searches or 0) > self.daily_searches:
            raise ValueError("reserved_searches must not exceed daily_searches")
        return self

    @property
    def max_automatic_searches(self) -> int:
        if self.reserved_searches is None:
            return self.daily_searches // 2
        return self.daily_searches - self.reserved_searches


class PlayerConfig(_ConfigModel):
    embed_url: VideoUrl
    watch_url: VideoUrl
    redirect_origins: list[Origin] = []
    subscribe_messages: list[str | dict[str, JsonValue]] = []
    unavailable_pattern: MessagePattern | None = None
    ended_pattern: MessagePattern | None = None

    @property
    def origins(self) -> list[str]:
        """The origins from which the embedded player may load."""
        return [get_origin(self.embed_url), *self.redirect_origins]

    def build_embed_url(self, video_id: str) -> str:
        return self.embed_url.replace(VIDEO_ID_PLACEHOLDER, video_id)

    def build_watch_url(self, video_id: str) -> str:
        return self.watch_url.replace(VIDEO_ID_PLACEHOLDER, video_id)


class ProviderConfig(_ConfigModel):
    name: str | None = Field(default=None, min_length=1, max_length=40)
    terms_url: HttpUrl | None = None
    search_page_url: QueryUrl | None = None
    max_age_days: int = Field(default=DEFAULT_MAX_AGE_DAYS, ge=1, le=365)
    search: SearchConfig
    budget: BudgetConfig | None = None
    lookup: LookupConfig | None = None
    player: PlayerConfig

    @property
    def display_name(self) -> str:
        return self.name or httpx.URL(self.player.watch_url).host.removeprefix("www.")

    @property
    def max_age(self) -> timedelta:
        return timedelta(days=self.max_age_days)


def load_provider_config(path: Path) -> ProviderConfig:
    try:
        return ProviderConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (OSError, ValueError) as error:
        raise ProviderConfigError(f"Video provider file {path} is invalid: {error}") from None
