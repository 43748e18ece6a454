import secrets
from pathlib import Path

from pydantic import SecretStr

from dev.ports import LOOPBACK_HOST
from hangok.settings import Settings

# Parallel end-to-end tests all connect from the loopback address.
HOURLY_LIMIT = 1_000_000


def create_dev_settings(
    data_directory: Path, *, smtp_port: int, google_play_public_key: str, video_provider_file: Path
) -> Settings:
    """Return settings whose database and mail server ignore the environment."""
    return Settings(
        database_url=f"sqlite:///{data_directory / 'hangok-dev.sqlite3'}",
        jwt_secret=_load_jwt_secret(data_directory / "jwt-secret"),
        sign_in_hourly_limit_per_client=HOURLY_LIMIT,
        mail_hourly_limit=HOURLY_LIMIT,
        google_play_public_key=google_play_public_key,
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_sender="Hangok <no-reply@example.com>",
        smtp_username=None,
        smtp_password=None,
        operator_name="Hangok Development",
        operator_contact="privacy@example.com",
        video_provider_file=video_provider_file,
        video_search_hourly_limit_per_client=HOURLY_LIMIT,
    )


def _load_jwt_secret(secret_path: Path) -> SecretStr:
    """Generate the secret on the first run and keep it, so that sessions survive a restart."""
    if not secret_path.exists():
        secret_path.write_text(secrets.token_hex())
    return SecretStr(secret_path.read_text())
