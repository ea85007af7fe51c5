"""Stores an upload. The suffix of the stored file decides how it is served."""

import re
from dataclasses import dataclass
from io import SEEK_END
from pathlib import PurePosixPath
from typing import IO
from urllib.parse import unquote

from flask import Response, send_from_directory
from werkzeug.datastructures import FileStorage

from chalkline.common.errors import FieldError
from chalkline.infra.file_storage import delete_file_after_commit, get_storage_directory, save_file
from chalkline.infra.thread_pool import run_in_thread
from chalkline.modules.attachments.images import ProcessedImage, process_image
from chalkline.modules.attachments.signing import URL_LIFETIME_SECONDS

CATEGORY = "attachments"
MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_NAME_LENGTH = 200
BINARY_MIME = "application/octet-stream"
IMAGE_MIMES = {".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp"}
# By suffix, the types that a browser may display. Any other file is served as a download.
INLINE_MIMES = IMAGE_MIMES | {
    ".pdf": "application/pdf",
    ".aac": "audio/aac",
    ".m4a": "audio/mp4",
    ".mp3": "audio/mpeg",
    ".ogg": "audio/ogg",
    ".wav": "audio/wav",
    ".weba": "audio/webm",
}
INLINE_SUFFIXES = {mime: suffix for suffix, mime in INLINE_MIMES.items()}


@dataclass(frozen=True)
class StoredFile:
    name: str
    mime: str
    size_bytes: int
    file_name: str
    thumbnail_file_name: str | None = None
    width: int | None = None
    height: int | None = None


def store_upload(upload: FileStorage) -> StoredFile:
    size_bytes = _measure_stream(upload.stream)
    if size_bytes == 0:
        raise FieldError("file", "This file is empty.")
    if size_bytes > MAX_FILE_BYTES:
        raise FieldError("file", "Choose a file of up to 25 MB.")

    name = _normalize_name(upload.filename or "")
    if image := run_in_thread(lambda: process_image(upload.stream)):
        return _store_image(image, name)

    mime = _select_mime(name, upload.mimetype)
    if mime in IMAGE_MIMES.values():
        raise FieldError("file", "This picture is damaged or over 50 megapixels.")
    file_name = _save_stream(upload.stream, INLINE_SUFFIXES.get(mime, ".bin"))
    return StoredFile(name, mime, size_bytes, file_name)


def create_file_response(file_name: str, download_name: str) -> Response:
    """Return a response that streams `file_name` and honours Range requests."""
    inline_mime = INLINE_MIMES.get(PurePosixPath(file_name).suffix)
    response = send_from_directory(
        get_storage_directory(CATEGORY),
        file_name,
        mimetype=inline_mime or BINARY_MIME,
        as_attachment=inline_mime is None,
        download_name=download_name,
    )
    response.headers["Cache-Control"] = f"private, max-age={URL_LIFETIME_SECONDS}"
    return response


def discard_stored_file(stored_file: StoredFile) -> None:
    """Delete at once the files of an upload that has no row."""
    for file_name in filter(None, [stored_file.file_name, stored_file.thumbnail_file_name]):
        (get_storage_directory(CATEGORY) / file_name).unlink()


def delete_files_after_commit(*file_names: str | None) -> None:
    for file_name in filter(None, file_names):
        delete_file_after_commit(CATEGORY, file_name)


def _store_image(image: ProcessedImage, name: str) -> StoredFile:
    return StoredFile(
        name=PurePosixPath(name).stem + image.suffix,
        mime=IMAGE_MIMES[image.suffix],
        size_bytes=_measure_stream(image.content),
        file_name=_save_stream(image.content, image.suffix),
        thumbnail_file_name=_save_stream(image.webp_thumbnail, ".webp"),
        width=image.width,
        height=image.height,
    )


def _save_stream(stream: IO[bytes], suffix: str) -> str:
    stream.seek(0)
    return save_file(CATEGORY, stream, suffix=suffix)


def _measure_stream(stream: IO[bytes]) -> int:
    return stream.seek(0, SEEK_END)


def _normalize_name(client_name: str) -> str:
    """Decode `client_name`, which phones percent-encode; drop its path and control characters."""
    base_name = re.split(r"[/\\]", unquote(client_name))[-1]
    name = re.sub(r"[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]", "", base_name).strip(". ")
    return name[-MAX_NAME_LENGTH:] or "File"


def _select_mime(name: str, client_mime: str) -> str:
    """Prefer a known suffix of `name`: phones label one format with several MIME types."""
    if mime := INLINE_MIMES.get(PurePosixPath(name).suffix.lower()):
        return mime
    is_valid = re.fullmatch(r"[a-z]{1,20}/[a-z0-9.+-]{1,100}", client_mime)
    return client_mime if is_valid else BINARY_MIME
