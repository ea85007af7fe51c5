"""Decodes uploaded pictures. These functions are CPU-bound and need no app context."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from typing import IO, TypeVar

from PIL import ExifTags, Image, ImageOps

Result = TypeVar("Result")

MAX_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 512
MAX_SOURCE_PIXEL_COUNT = 50_000_000
SUFFIXES_BY_FORMAT = {"JPEG": ".jpg", "PNG": ".png", "WEBP": ".webp"}


@dataclass(frozen=True)
class ProcessedImage:
    content: IO[bytes]
    suffix: str
    width: int
    height: int
    webp_thumbnail: IO[bytes]


def process_image(stream: IO[bytes]) -> ProcessedImage | None:
    """Return `stream` upright, within `MAX_EDGE_PIXELS` and without location data, if decodable."""
    return _decode_image(stream, lambda image: _process_open_image(image, stream))


def convert_to_webp(stream: IO[bytes], max_edge_pixels: int) -> BytesIO | None:
    """Return `stream` as an upright WebP within `max_edge_pixels`, if decodable."""
    return _decode_image(stream, lambda image: _encode_webp(image, max_edge_pixels))


def _decode_image(stream: IO[bytes], callback: Callable[[Image.Image], Result]) -> Result | None:
    """Return the result of `callback` for the image in `stream`.

    Return None unless it is a JPEG, PNG or WebP image of at most `MAX_SOURCE_PIXEL_COUNT` pixels.
    """
    try:
        with Image.open(stream, formats=list(SUFFIXES_BY_FORMAT)) as image:
            if image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
                return None
            return callback(image)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return None


def _process_open_image(image: Image.Image, content: IO[bytes]) -> ProcessedImage:
    # Pillow reports a camera's multi-picture JPEG as MPO.
    image_format = image.format if image.format in SUFFIXES_BY_FORMAT else "JPEG"
    if _requires_encoding(image):
        _normalize_image(image, MAX_EDGE_PIXELS)
        content = _encode_image(image, image_format)
    width, height = image.size
    thumbnail = _encode_webp(image, THUMBNAIL_EDGE_PIXELS)
    return ProcessedImage(content, SUFFIXES_BY_FORMAT[image_format], width, height, thumbnail)


def _requires_encoding(image: Image.Image) -> bool:
    """Return False for the app's own output, which a second encoding would only degrade."""
    exif = image.getexif()
    return (
        max(image.size) > MAX_EDGE_PIXELS
        or image.format not in SUFFIXES_BY_FORMAT
        or exif.get(ExifTags.Base.Orientation, 1) != 1
        or ExifTags.IFD.GPSInfo in exif
        or "xmp" in image.info
    )


def _normalize_image(image: Image.Image, max_edge_pixels: int) -> None:
    """Downscale `image` to `max_edge_pixels` and apply its EXIF orientation, in place."""
    image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)


def _encode_webp(image: Image.Image, max_edge_pixels: int) -> BytesIO:
    _normalize_image(image, max_edge_pixels)
    return _encode_image(image.convert("RGBA"), "WEBP")


def _encode_image(image: Image.Image, image_format: str) -> BytesIO:
    output = BytesIO()
    icc_profile = image.info.get("icc_profile")
    image.save(output, image_format, quality=85, exif=b"", xmp=b"", icc_profile=icc_profile)
    output.seek(0)
    return output
