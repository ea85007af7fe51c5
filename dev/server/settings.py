"""Settings of the development server."""

import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from chalkline.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
BACKEND_DIRECTORY = REPOSITORY_DIRECTORY / "backend"
OUTPUT_DIRECTORY = REPOSITORY_DIRECTORY / "output"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql://localhost/chalkline_dev"


def create_dev_settings(
    database_url: str | None = None, upload_directory: Path | None = None
) -> Settings:
    """Return settings that default to the environment, then to development values."""
    return Settings(
        database_url=database_url or get_database_url(),
        # A restart invalidates access tokens, and the app refreshes them.
        secret_key=SecretStr(os.environ.get("SECRET_KEY") or secrets.token_hex(32)),
        upload_directory=upload_directory
        or Path(os.environ.get("UPLOAD_DIRECTORY") or OUTPUT_DIRECTORY / "uploads"),
        bcrypt_rounds=4,
    )
