"""Decodes uploaded pictures. These functions are CPU-bound and need no app context."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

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
    """Return `stream` upright, within `MAX_EDGE_PIXELS` and without location data.

    Return None unless it is a JPEG, PNG or WebP image of at most `MAX_SOURCE_PIXEL_COUNT` pixels.
    """
    try:
        with Image.open(stream, formats=list(SUFFIXES_BY_FORMAT)) as image:
            if image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
                return None
            return _process_open_image(image, stream)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return None


def _process_open_image(image: Image.Image, content: IO[bytes]) -> ProcessedImage:
    # Pillow reports a camera's multi-picture JPEG as MPO.
    image_format = image.format if image.format in SUFFIXES_BY_FORMAT else "JPEG"
    if _requires_encoding(image):
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        content = _encode_image(image, image_format)
    width, height = image.size
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS), reducing_gap=1)
    thumbnail = _encode_image(image.convert("RGBA"), "WEBP")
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


def _encode_image(image: Image.Image, image_format: str) -> BytesIO:
    output = BytesIO()
    icc_profile = image.info.get("icc_profile")
    image.save(output, image_format, quality=85, exif=b"", xmp=b"", icc_profile=icc_profile)
    return output
