from pathlib import Path
from typing import Self

from cryptography.x509 import load_der_x509_certificate
from pydantic import BaseModel, FilePath, PositiveInt, field_validator, model_validator

from hangok.purchase.google_play import parse_public_key


class PurchaseSettings(BaseModel):
    """Validated at startup, so that a store with unusable keys is never reported as available."""

    # The iOS bundle ID and the Android package name.
    application_id: str = "app.hangok"
    app_store_apple_id: PositiveInt | None = None
    app_store_root_certificate_file: FilePath | None = None
    google_play_public_key: str | None = None

    @field_validator("app_store_root_certificate_file")
    @classmethod
    def require_der_certificate(cls, certificate_path: Path | None) -> Path | None:
        if certificate_path is not None:
            try:
                load_der_x509_certificate(certificate_path.read_bytes())
            except ValueError as error:
                raise ValueError(f"expected a DER certificate in {certificate_path}") from error
        return certificate_path

    @field_validator("google_play_public_key")
    @classmethod
    def require_rsa_public_key(cls, base64_key: str | None) -> str | None:
        if base64_key is not None:
            parse_public_key(base64_key)
        return base64_key

    @model_validator(mode="after")
    def require_complete_app_store_settings(self) -> Self:
        if bool(self.app_store_apple_id) != bool(self.app_store_root_certificate_file):
            raise ValueError(
                "HANGOK_APP_STORE_APPLE_ID and HANGOK_APP_STORE_ROOT_CERTIFICATE_FILE "
                "must be set together"
            )
        return self
