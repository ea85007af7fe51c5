from uuid import UUID

from sqlalchemy import ColumnElement, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import get_session
from chalkline.modules.attachments.schemas import AttachmentReferences
from chalkline.modules.attachments.service import (
    delete_attachments,
    serialize_attachments,
    set_attachments,
)
from chalkline.modules.classes.access import build_teaching_condition, list_class_teacher_ids
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.exam_schedules.models import ExamSchedule
from chalkline.modules.exam_schedules.schemas import ExamSchedulePage, ExamScheduleResponse
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.users.models import User

SELECT_SCHEDULES = (
    select(
        ExamSchedule.id,
        ExamSchedule.class_id,
        SchoolClass.name.label("class_name"),
        ExamSchedule.uploader_id,
        User.display_name.label("uploader_name"),
        ExamSchedule.uploaded_at,
    )
    .join_from(ExamSchedule, SchoolClass)
    .join(User, User.id == ExamSchedule.uploader_id)
)


def list_schedules(query: PageQuery, *conditions: ColumnElement[bool]) -> ExamSchedulePage:
    """Return one page of the schedules that meet `conditions`, newest first."""
    sort_columns = [ExamSchedule.uploaded_at, ExamSchedule.id]
    page = fetch_page(SELECT_SCHEDULES.where(*conditions), query, sort_columns, is_descending=True)
    attachments = serialize_attachments(ExamSchedule, [row["id"] for row in page.items])
    items = [
        ExamScheduleResponse(
            **row, file_name=attachment.name, file_url=attachment.url, attachment=attachment
        )
        for row in page.items
        for attachment in attachments[row["id"]]
    ]
    return ExamSchedulePage(items=items, next_cursor=page.next_cursor)


def load_readable_schedule(user: CurrentUser, schedule_id: UUID) -> ExamScheduleResponse:
    is_readable = build_teaching_condition(user, ExamSchedule.class_id)
    schedules = list_schedules(PageQuery(), ExamSchedule.id == schedule_id, is_readable).items
    if not schedules:
        raise NotFoundError
    return schedules[0]


def create_schedules(
    school_class: SchoolClass, user: CurrentUser, references: AttachmentReferences
) -> ExamSchedulePage:
    """Create one schedule per reference, and send the class's teachers one notice for all."""
    schedules = [ExamSchedule(class_id=school_class.id, uploader_id=user.id) for _ in references]
    get_session().add_all(schedules)
    get_session().flush()
    for schedule, reference in zip(schedules, references, strict=True):
        set_attachments(schedule, [reference], uploader_id=user.id)

    page = list_schedules(PageQuery(), ExamSchedule.id.in_([item.id for item in schedules]))
    send_notice(
        list_class_teacher_ids(school_class),
        category=NoticeCategory.ACADEMIC,
        title=f"New exam schedule for {school_class.name}",
        body=", ".join(item.file_name for item in page.items),
        deep_link=DeepLink("exam-schedule", page.items[0].id),
        actor_id=user.id,
    )
    return page


def delete_schedule(schedule: ExamSchedule) -> None:
    delete_attachments(ExamSchedule, [schedule.id])
    get_session().delete(schedule)
