"""Files under `UPLOAD_DIRECTORY`. The server generates every file name."""

from pathlib import Path
from shutil import copyfileobj
from typing import IO
from uuid import uuid4

from chalkline.infra.database import run_after_commit
from chalkline.settings import get_settings


def get_storage_directory(category: str) -> Path:
    return get_settings().upload_directory.resolve() / category


def save_file(category: str, stream: IO[bytes], *, suffix: str) -> str:
    """Copy `stream` to a new file in `category` and return the file's name."""
    directory = get_storage_directory(category)
    directory.mkdir(parents=True, exist_ok=True)
    file_name = f"{uuid4().hex}{suffix}"
    with (directory / file_name).open("xb") as file:
        copyfileobj(stream, file)
    return file_name


def delete_file_after_commit(category: str, file_name: str) -> None:
    path = get_storage_directory(category) / file_name
    run_after_commit(lambda: path.unlink(missing_ok=True))
