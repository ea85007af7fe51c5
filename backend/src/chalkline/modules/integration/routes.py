from uuid import uuid4

from chalkline.common.application import create_blueprint, limit_upload_size
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.errors import FieldError
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.pagination import PageQuery
from chalkline.modules.attachments.schemas import AttachmentForm, AttachmentResponse
from chalkline.modules.attachments.service import create_attachment, serialize_attachment
from chalkline.modules.attachments.storage import MAX_FILE_BYTES
from chalkline.modules.auth.access import require_roles
from chalkline.modules.chat.conversations import open_guardian_threads
from chalkline.modules.chat.schemas import MessageResponse
from chalkline.modules.chat.service import Sender, post_message
from chalkline.modules.feed.listing import list_feed_entries
from chalkline.modules.feed.schemas import FeedPage, FeedQuery
from chalkline.modules.integration import access, listing, service
from chalkline.modules.integration.access import require_integration_key
from chalkline.modules.integration.schemas import (
    GUARDIAN_RULE,
    GUARDIAN_STUDENT_RULE,
    GuardianAttachmentPath,
    GuardianMessageRequest,
    GuardianPath,
    GuardianStudentPath,
    IntegrationSecretResponse,
    IntegrationStatusResponse,
    LinkedGuardianPage,
)
from chalkline.modules.students.contacts import can_message_guardian
from chalkline.modules.users.schemas import StaffPage

KEY_RULE = "/school/integration-key"

blueprint = create_blueprint("integration")


@blueprint.get(KEY_RULE, responses={200: IntegrationStatusResponse})
@require_roles(Role.ADMIN)
def get_integration_status() -> IntegrationStatusResponse:
    return IntegrationStatusResponse.model_validate({"key": service.find_key()})


@blueprint.post(KEY_RULE, responses={200: IntegrationSecretResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
def create_integration_key() -> IntegrationSecretResponse:
    """Create the school's key. The previous one stops working."""
    secret = service.generate_secret()
    service.replace_key(get_current_user().school_id, secret)
    return IntegrationSecretResponse(secret=secret)


@blueprint.delete(KEY_RULE, responses={204: None})
@require_roles(Role.ADMIN)
def revoke_integration_key() -> None:
    service.revoke_key(get_current_user().school_id)


@blueprint.get("/integration/guardians", responses={200: LinkedGuardianPage})
@require_integration_key
def list_linked_guardians(query: PageQuery) -> LinkedGuardianPage:
    """List the guardians who have an enrolled student, with those students."""
    return listing.list_guardians(query)


@blueprint.get(f"{GUARDIAN_STUDENT_RULE}/contacts", responses={200: StaffPage})
@require_integration_key
def list_student_contacts(path: GuardianStudentPath, query: PageQuery) -> StaffPage:
    """List the staff members whom the guardian may message about the student."""
    student = access.get_linked_student(path.guardian_id, path.student_id)
    return listing.list_student_contacts(student, query)


@blueprint.put(
    f"{GUARDIAN_RULE}/attachments/<uuid:attachment_id>", responses={200: AttachmentResponse}
)
@require_integration_key
@skip_idempotency
@limit_upload_size(MAX_FILE_BYTES)
def upload_guardian_attachment(
    path: GuardianAttachmentPath, form: AttachmentForm
) -> AttachmentResponse:
    """Upload a guardian's file under an id that the client generates."""
    guardian = access.get_linked_guardian(path.guardian_id)
    attachment = create_attachment(
        path.attachment_id, form.file, school_id=guardian.school_id, uploader_id=guardian.id
    )
    return serialize_attachment(attachment)


@blueprint.post(f"{GUARDIAN_RULE}/messages", responses={200: MessageResponse})
@require_integration_key
def send_guardian_message(path: GuardianPath, body: GuardianMessageRequest) -> MessageResponse:
    """Send a guardian's message to a staff member, creating their thread if it is missing."""
    guardian = access.get_linked_guardian(path.guardian_id)
    if not can_message_guardian(body.staff_id, guardian.id):
        raise FieldError(
            "staffId", f"staffId {body.staff_id} is not a contact of guardian_id {guardian.id}."
        )
    [thread] = open_guardian_threads(guardian.school_id, body.staff_id, [guardian.id])
    return post_message(thread, Sender(guardian.id, guardian.name), body, uuid4())


@blueprint.get("/integration/events", responses={200: FeedPage})
@require_integration_key
def list_feed_events(query: FeedQuery) -> FeedPage:
    """List the school's events after `cursor`, oldest first."""
    return list_feed_entries(query)
