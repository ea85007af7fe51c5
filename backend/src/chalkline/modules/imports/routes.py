from flask import Response

from chalkline.common.application import create_blueprint, limit_upload_size
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.setup_writes import define_setup_write
from chalkline.common.workbooks import XLSX_RESPONSE, send_workbook
from chalkline.modules.auth.access import require_roles
from chalkline.modules.imports import service
from chalkline.modules.imports.schemas import ImportForm, ImportPath, ImportQuery, ImportResponse
from chalkline.modules.imports.tables import MAX_FILE_BYTES

blueprint = create_blueprint("imports")


@blueprint.get("/imports/<kind>/template", responses={200: XLSX_RESPONSE})
@require_roles(Role.ADMIN)
def download_import_template(path: ImportPath) -> Response:
    return send_workbook(f"{path.kind}-template", service.build_template(path.kind))


@blueprint.post("/imports/<kind>/preview", responses={200: ImportResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
@limit_upload_size(MAX_FILE_BYTES)
def preview_import(path: ImportPath, query: ImportQuery, form: ImportForm) -> ImportResponse:
    """Report what `apply_import` would do with the same request, and change nothing."""
    return service.import_file(
        get_current_user(), path.kind, form.file.read(), query, is_preview=True
    )


@blueprint.post("/imports/<kind>", responses={200: ImportResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
@limit_upload_size(MAX_FILE_BYTES)
@define_setup_write
def apply_import(path: ImportPath, query: ImportQuery, form: ImportForm) -> ImportResponse:
    """Save every row that is not refused, in one transaction. A repetition changes nothing."""
    return service.import_file(
        get_current_user(), path.kind, form.file.read(), query, is_preview=False
    )
