"""Alembic, run against the current app's database."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parents[3] / "pyproject.toml"


def create_alembic_config() -> Config:
    return Config(toml_file=PYPROJECT_PATH)


def upgrade_database(revision: str = "head") -> None:
    command.upgrade(create_alembic_config(), revision)
