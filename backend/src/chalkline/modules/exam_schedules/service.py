from chalkline.common.current_user import CurrentUser
from chalkline.common.pagination import PageQuery
from chalkline.infra.database import get_session
from chalkline.modules.attachments.schemas import AttachmentReferences
from chalkline.modules.attachments.service import delete_attachments, set_attachments
from chalkline.modules.classes.access import list_class_teacher_ids
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.exam_schedules.listing import list_schedules
from chalkline.modules.exam_schedules.models import ExamSchedule
from chalkline.modules.exam_schedules.schemas import ExamSchedulePage
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice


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
