from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.attachments.service import delete_attachments, set_attachments
from chalkline.modules.behaviour.models import BehaviourEntry
from chalkline.modules.behaviour.schemas import BehaviourEntryRequest


def save_entry(entry: BehaviourEntry, user: CurrentUser, request: BehaviourEntryRequest) -> None:
    entry.kind = request.kind
    entry.category = request.category
    entry.note = request.note
    get_session().add(entry)
    get_session().flush()
    set_attachments(
        entry, request.images, uploader_id=user.id, field_name="images", images_only=True
    )


def delete_entry(entry: BehaviourEntry) -> None:
    delete_attachments(BehaviourEntry, [entry.id])
    get_session().delete(entry)
