"""Configuration, read from `HANGOK_*` environment variables."""

from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from hangok.purchase.settings import PurchaseSettings

ENVIRONMENT_PREFIX = "HANGOK_"
MIN_JWT_SECRET_LENGTH = 32
DRIVER_BY_BACKEND = {
    "sqlite": "sqlite",
    "postgres": "postgresql+psycopg",
    "postgresql": "postgresql+psycopg",
}


class DatabaseSettings(BaseSettings):
    """The only settings that `hangok migrate` and `hangok import` need."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, frozen=True, hide_input_in_errors=True
    )

    database_url: str = Field(default="sqlite:///hangok.sqlite3", repr=False)

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError as error:
            raise ValueError("expected sqlite:///PATH or postgresql://HOST/DATABASE") from error
        backend = url.get_backend_name()
        if backend not in DRIVER_BY_BACKEND:
            raise ValueError(f"expected a sqlite or postgresql URL, got backend={backend!r}")
        if backend == "sqlite" and (url.host or url.database in (None, "", ":memory:")):
            raise ValueError("expected sqlite:///PATH, with three slashes and the path of a file")
        _, location = database_url.split("://", maxsplit=1)
        return f"{DRIVER_BY_BACKEND[backend]}://{location}"


class ServiceSettings(DatabaseSettings, PurchaseSettings):
    """Every setting but the secret, which `hangok status` does not need."""

    trusted_proxies: Annotated[list[str], NoDecode] = ["127.0.0.1", "::1"]
    # Mobile carriers put hundreds of phones behind one IPv4 address, which counts as one client.
    sign_in_hourly_limit_per_client: Annotated[int, Field(ge=1)] = 1000
    # Per worker.
    max_websocket_connections: Annotated[int, Field(ge=0)] = 5000

    smtp_host: str | None = None
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_sender: str | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_hourly_limit: Annotated[int, Field(ge=1)] = 5000

    # Shown on the privacy page.
    operator_name: str | None = None
    operator_contact: str | None = None

    video_provider_file: Path | None = None
    video_search_hourly_limit_per_client: Annotated[int, Field(ge=1)] = 6000

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def parse_networks(cls, value: str | list[str]) -> list[str]:
        if value == "none":
            return []
        networks = value.replace(",", " ").split() if isinstance(value, str) else value
        for network in networks:
            try:
                ip_network(network)
            except ValueError as error:
                raise ValueError(
                    f"expected IP addresses or networks such as 10.0.0.0/8, or none; {error}"
                ) from error
        return networks

    @model_validator(mode="after")
    def require_complete_smtp_settings(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("HANGOK_SMTP_HOST requires HANGOK_SMTP_SENDER")
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("HANGOK_SMTP_USERNAME and HANGOK_SMTP_PASSWORD must be set together")
        return self


class Settings(ServiceSettings):
    jwt_secret: SecretStr

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, secret: SecretStr) -> SecretStr:
        if len(secret) < MIN_JWT_SECRET_LENGTH:
            raise ValueError(f"expected at least {MIN_JWT_SECRET_LENGTH} characters")
        return secret
