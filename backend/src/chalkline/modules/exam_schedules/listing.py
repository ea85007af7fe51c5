"""Reads exam schedules with their files."""

from sqlalchemy import ColumnElement, select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.exam_schedules.models import ExamSchedule
from chalkline.modules.exam_schedules.schemas import ExamSchedulePage, ExamScheduleResponse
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


def serialize_schedule(schedule: ExamSchedule) -> ExamScheduleResponse:
    [response] = list_schedules(PageQuery(), ExamSchedule.id == schedule.id).items
    return response
