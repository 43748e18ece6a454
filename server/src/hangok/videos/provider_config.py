"""The TOML file, named by HANGOK_VIDEO_PROVIDER_FILE, that describes a video platform."""

import re
import tomllib
from pathlib import Path
from typing import Annotated
from urllib.parse import quote

import httpx
import jmespath
from pydantic import BaseModel, ConfigDict, Field, JsonValue, field_validator

QUERY_PLACEHOLDER = "{query}"
VIDEO_ID_PLACEHOLDER = "{videoId}"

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
    if not re.fullmatch(r"https?://[\w.:\[\]-]+", origin):
        raise ValueError("must start with http:// or https:// and a fixed host")
    return template


class _ConfigModel(BaseModel):
    # The search URL and headers can contain the API key, which must not appear in an error.
    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)


class SearchConfig(_ConfigModel):
    url: str = Field(repr=False)
    headers: dict[HeaderName, HeaderValue] = Field(default={}, repr=False)
    mapping: str
    # The app abandons a request after 15 s; a stale cache entry must reach it before then.
    timeout_seconds: float = Field(default=5, gt=0, le=10)

    @field_validator("url")
    @classmethod
    def validate_url(cls, template: str) -> str:
        return _validate_url_template(template, QUERY_PLACEHOLDER)

    @field_validator("mapping")
    @classmethod
    def validate_mapping(cls, expression: str) -> str:
        jmespath.compile(expression)
        return expression

    def build_url(self, query: str) -> str:
        return self.url.replace(QUERY_PLACEHOLDER, quote(query, safe=""))


class PlayerConfig(_ConfigModel):
    embed_url: str
    watch_url: str
    subscribe_messages: list[str | dict[str, JsonValue]] = []
    unavailable_pattern: str | None = Field(default=None, min_length=1)

    @field_validator("embed_url", "watch_url")
    @classmethod
    def validate_url(cls, template: str) -> str:
        return _validate_url_template(template, VIDEO_ID_PLACEHOLDER)

    @field_validator("unavailable_pattern")
    @classmethod
    def validate_pattern(cls, pattern: str) -> str:
        """Accept only syntax that Python shares with JavaScript, which evaluates `pattern`."""
        try:
            re.compile(pattern)
        except re.error as error:
            raise ValueError(f"is not a valid regular expression: {error}") from None
        if match := NON_PORTABLE_REGEX_SYNTAX.search(pattern):
            raise ValueError(f"uses {match.group()!r}, which not every WebView supports")
        return pattern

    def build_embed_url(self, video_id: str) -> str:
        return self.embed_url.replace(VIDEO_ID_PLACEHOLDER, video_id)

    def build_watch_url(self, video_id: str) -> str:
        return self.watch_url.replace(VIDEO_ID_PLACEHOLDER, video_id)


class ProviderConfig(_ConfigModel):
    search: SearchConfig
    player: PlayerConfig


def load_provider_config(path: Path) -> ProviderConfig:
    try:
        return ProviderConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (OSError, ValueError) as error:
        raise ProviderConfigError(f"Video provider file {path} is invalid: {error}") from None
