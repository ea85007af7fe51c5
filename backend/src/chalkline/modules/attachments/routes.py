from flask import Response

from chalkline.common.access_rules import allow_public
from chalkline.common.application import create_blueprint, limit_upload_size
from chalkline.common.current_user import get_current_user
from chalkline.common.idempotency import skip_idempotency
from chalkline.modules.attachments import service, storage
from chalkline.modules.attachments.schemas import (
    AttachmentForm,
    AttachmentPath,
    AttachmentResponse,
    FilePath,
    FileQuery,
)
from chalkline.modules.attachments.signing import verify_signed_url
from chalkline.modules.auth.access import require_staff

blueprint = create_blueprint("attachments")


@blueprint.put("/attachments/<uuid:attachment_id>", responses={200: AttachmentResponse})
@require_staff
@skip_idempotency
@limit_upload_size(storage.MAX_FILE_BYTES)
def upload_attachment(path: AttachmentPath, form: AttachmentForm) -> AttachmentResponse:
    """Upload a file under an id that the client generates. Repeating it changes nothing."""
    user = get_current_user()
    attachment = service.create_attachment(
        path.attachment_id, form.file, school_id=user.school_id, uploader_id=user.id
    )
    return service.serialize_attachment(attachment)


@blueprint.get("/files/<file_name>", responses={200: {"content": {storage.BINARY_MIME: {}}}})
@allow_public
def download_file(path: FilePath, query: FileQuery) -> Response:
    """Serve the signed `url` or `thumbnailUrl` of an attachment."""
    verify_signed_url(path.file_name, query)
    return storage.create_file_response(path.file_name, query.name)
