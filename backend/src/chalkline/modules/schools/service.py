from typing import IO

from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.infra.file_storage import delete_file_after_commit, save_file
from chalkline.infra.thread_pool import run_in_thread
from chalkline.modules.attachments.images import convert_to_webp
from chalkline.modules.schools.models import School
from chalkline.modules.schools.schemas import (
    BrandingImageKind,
    CreateSchoolRequest,
    UpdateSchoolRequest,
)

BRANDING_CATEGORY = "branding"
MAX_EDGE_PIXELS = {BrandingImageKind.LOGO: 512, BrandingImageKind.SPLASH: 2048}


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
    encoded_image = run_in_thread(lambda: convert_to_webp(stream, MAX_EDGE_PIXELS[kind]))
    if encoded_image is None:
        raise FieldError("file", "Choose a JPEG, PNG or WebP picture of up to 50 megapixels.")

    file_name = save_file(BRANDING_CATEGORY, encoded_image, suffix=".webp")
    if kind is BrandingImageKind.LOGO:
        previous_file_name, school.logo_file_name = school.logo_file_name, file_name
    else:
        previous_file_name, school.splash_file_name = school.splash_file_name, file_name
    if previous_file_name:
        delete_file_after_commit(BRANDING_CATEGORY, previous_file_name)
