"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    upload_directory: Path
    redis_url: str | None = Field(default=None, repr=False)
    push_relay_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    ios_bundle_id: str = "app.chalkline.staff"
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)


def load_settings() -> Settings:
    """Read `Settings` from the environment, or exit with one line per invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"Environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
