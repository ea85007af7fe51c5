"""Links uploads to records. The caller has already authorized access to each record."""

from collections.abc import Sequence
from dataclasses import asdict
from typing import Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.datastructures import FileStorage

from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.attachments.models import Attachment
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse
from chalkline.modules.attachments.signing import create_signed_url
from chalkline.modules.attachments.storage import (
    delete_files_after_commit,
    discard_stored_file,
    store_upload,
)


class Record(Protocol):
    """A model with a UUID `id`."""

    __tablename__: str

    @property
    def id(self) -> UUID: ...


def create_attachment(
    attachment_id: UUID, upload: FileStorage, *, school_id: UUID, uploader_id: UUID
) -> Attachment:
    """Store `upload`. A repeat by the same uploader returns the first upload unchanged."""
    session = get_session()
    key = {"school_id": school_id, "id": attachment_id}
    stored_file = store_upload(upload)
    attachment = session.scalar(
        insert(Attachment)
        .values(**key, **asdict(stored_file), uploader_id=uploader_id)
        .on_conflict_do_nothing()
        .returning(Attachment)
    )
    if attachment is None:
        discard_stored_file(stored_file)
        attachment = session.get_one(Attachment, key)
    if attachment.uploader_id != uploader_id:
        raise ValidationError(
            f"attachment_id {attachment_id} belongs to another uploader.",
            code="attachment_id_reused",
        )
    return attachment


def set_attachments(
    record: Record,
    references: AttachmentReferences,
    *,
    uploader_id: UUID,
    field_name: str = "attachments",
    images_only: bool = False,
) -> None:
    """Make `references` the attachments of the flushed `record`, and delete its others.

    Each must be on `record` already or be an unattached upload of `uploader_id`. Otherwise raise
    `FieldError` for the request field `field_name`.
    """
    is_unattached_upload = and_(
        Attachment.id.in_([reference.id for reference in references]),
        Attachment.uploader_id == uploader_id,
        Attachment.record_id.is_(None),
    )
    # The lock keeps two records from claiming one upload.
    statement = (
        select(Attachment)
        .where(or_(_match_records(type(record), [record.id]), is_unattached_upload))
        .order_by(Attachment.id)
        .with_for_update()
    )
    candidates = {attachment.id: attachment for attachment in get_session().scalars(statement)}

    for order, reference in enumerate(references):
        attachment = candidates.pop(reference.id, None)
        if attachment is None:
            raise FieldError(
                field_name, "A file is no longer available. Remove it and add it again."
            )
        if images_only and attachment.thumbnail_file_name is None:
            raise FieldError(field_name, "Only pictures can be added here.")
        attachment.record_table = record.__tablename__
        attachment.record_id = record.id
        attachment.order = order
        attachment.description = reference.description or None

    for attachment in candidates.values():
        get_session().delete(attachment)
        delete_files_after_commit(attachment.file_name, attachment.thumbnail_file_name)


def serialize_attachments(
    model: type[Record], record_ids: Sequence[UUID]
) -> dict[UUID, list[AttachmentResponse]]:
    """Return the attachments of each of `record_ids`, with signed URLs, from one statement."""
    responses: dict[UUID, list[AttachmentResponse]] = {record_id: [] for record_id in record_ids}
    statement = (
        select(Attachment).where(_match_records(model, record_ids)).order_by(Attachment.order)
    )
    for attachment in get_session().scalars(statement):
        if attachment.record_id:
            responses[attachment.record_id].append(serialize_attachment(attachment))
    return responses


def serialize_attachment(attachment: Attachment) -> AttachmentResponse:
    thumbnail_name = attachment.thumbnail_file_name
    return AttachmentResponse(
        id=attachment.id,
        url=create_signed_url(attachment.file_name, attachment.name),
        thumbnail_url=thumbnail_name and create_signed_url(thumbnail_name, "thumbnail.webp"),
        name=attachment.name,
        mime=attachment.mime,
        size_bytes=attachment.size_bytes,
        width=attachment.width,
        height=attachment.height,
        description=attachment.description,
    )


def delete_attachments(model: type[Record], record_ids: Sequence[UUID]) -> None:
    """Delete the attachments of records that are being deleted; no foreign key does so."""
    delete_matching_attachments(_match_records(model, record_ids))


def delete_matching_attachments(*conditions: ColumnElement[bool]) -> None:
    rows = get_session().execute(
        delete(Attachment)
        .where(*conditions)
        .returning(Attachment.file_name, Attachment.thumbnail_file_name)
    )
    for file_name, thumbnail_file_name in rows:
        delete_files_after_commit(file_name, thumbnail_file_name)


def _match_records(model: type[Record], record_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return and_(
        Attachment.record_table == model.__tablename__,
        build_any_condition(Attachment.record_id, record_ids),
    )
