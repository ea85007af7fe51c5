from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.infra.file_storage import delete_file_after_commit, save_file
from chalkline.infra.thread_pool import run_in_thread
from chalkline.modules.schools.models import School
from chalkline.modules.schools.schemas import (
    BrandingImageKind,
    CreateSchoolRequest,
    UpdateSchoolRequest,
)

BRANDING_CATEGORY = "branding"
MAX_EDGE_PIXELS = {BrandingImageKind.LOGO: 512, BrandingImageKind.SPLASH: 2048}
MAX_SOURCE_PIXEL_COUNT = 50_000_000


def create_school(request: CreateSchoolRequest) -> School:
    school = School(**request.model_dump(by_alias=False))
    get_session().add(school)
    get_session().flush()
    return school


def update_school(school: School, request: UpdateSchoolRequest) -> None:
    first_weekday = request.school_weekdays[0]
    school.name = request.name
    school.country_code = request.country_code
    school.time_zone = request.time_zone
    school.school_weekdays = sorted(
        request.school_weekdays, key=lambda weekday: (weekday - first_weekday) % 7
    )


def replace_branding_image(school: School, kind: BrandingImageKind, stream: IO[bytes]) -> None:
    """Store `stream` under a new file name, so that no cache can serve the previous image."""
    encoded_image = run_in_thread(lambda: _encode_image(stream, MAX_EDGE_PIXELS[kind]))
    if encoded_image is None:
        raise FieldError("file", "Choose a JPEG, PNG or WebP picture of up to 50 megapixels.")

    file_name = save_file(BRANDING_CATEGORY, BytesIO(encoded_image), suffix=".webp")
    if kind is BrandingImageKind.LOGO:
        previous_file_name, school.logo_file_name = school.logo_file_name, file_name
    else:
        previous_file_name, school.splash_file_name = school.splash_file_name, file_name
    if previous_file_name:
        delete_file_after_commit(BRANDING_CATEGORY, previous_file_name)


def _encode_image(stream: IO[bytes], max_edge_pixels: int) -> bytes | None:
    """Return `stream` as WebP without metadata, or None if it is not a supported image."""
    output = BytesIO()
    try:
        with Image.open(stream, formats=["JPEG", "PNG", "WEBP"]) as image:
            if image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
                return None
            image.thumbnail((max_edge_pixels, max_edge_pixels))
            ImageOps.exif_transpose(image).convert("RGBA").save(output, "WEBP", quality=90)
    except (OSError, Image.DecompressionBombError):
        return None
    return output.getvalue()
