from flask import Response, send_from_directory

from chalkline.common.access_rules import allow_public
from chalkline.common.application import create_blueprint, limit_upload_size
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.errors import NotFoundError
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.school_events import emit_school_change
from chalkline.infra.file_storage import get_storage_directory
from chalkline.modules.attachments.storage import MAX_FILE_BYTES
from chalkline.modules.auth.access import require_roles
from chalkline.modules.schools import access, regions, service, summary
from chalkline.modules.schools.schemas import (
    BrandingFilePath,
    BrandingImageForm,
    BrandingImagePath,
    BrandingResponse,
    CountryPage,
    SchoolCodeQuery,
    SchoolResponse,
    SchoolSummaryResponse,
    UpdateSchoolRequest,
)

BRANDING_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

blueprint = create_blueprint("schools")


@blueprint.get("/branding", responses={200: BrandingResponse})
@allow_public
def get_branding(query: SchoolCodeQuery) -> BrandingResponse:
    """Look up a school's name, logo and splash image by its code."""
    school = access.find_school_by_code(query.code)
    if school is None:
        message = "No school has this code. Check it with your administrator."
        raise NotFoundError(message, fields={"code": message})
    return BrandingResponse.model_validate(school)


@blueprint.get("/branding/<file_name>", responses={200: {"content": {"image/webp": {}}}})
@allow_public
def download_branding_image(path: BrandingFilePath) -> Response:
    directory = get_storage_directory(service.BRANDING_CATEGORY)
    return send_from_directory(
        directory, path.file_name, mimetype="image/webp", max_age=BRANDING_MAX_AGE_SECONDS
    )


@blueprint.put("/school/branding/<kind>", responses={200: SchoolResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
@limit_upload_size(MAX_FILE_BYTES)
def upload_branding_image(path: BrandingImagePath, form: BrandingImageForm) -> SchoolResponse:
    school = access.get_school(get_current_user().school_id)
    service.replace_branding_image(school, path.kind, form.file.stream)
    emit_school_change()
    return SchoolResponse.model_validate(school)


@blueprint.put("/school", responses={200: SchoolResponse})
@require_roles(Role.ADMIN)
def update_school(body: UpdateSchoolRequest) -> SchoolResponse:
    school = access.get_school(get_current_user().school_id)
    service.update_school(school, body)
    emit_school_change()
    return SchoolResponse.model_validate(school)


@blueprint.get("/school/summary", responses={200: SchoolSummaryResponse})
@require_roles(Role.ADMIN)
def get_school_summary() -> SchoolSummaryResponse:
    return summary.get_school_summary()


@blueprint.get("/countries", responses={200: CountryPage})
@require_roles(Role.ADMIN)
def list_countries() -> CountryPage:
    """List every country with its time zones, in one page."""
    return CountryPage(items=regions.list_countries())
