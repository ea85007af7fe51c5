from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import build_teaching_condition, get_writable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.coursework.models import Coursework
from chalkline.modules.students.models import Student

Record = TypeVar("Record", bound=Coursework)


def get_readable_coursework(user: CurrentUser, model: type[Record], record_id: UUID) -> Record:
    record = get_session().scalar(
        select(model).where(model.id == record_id, build_teaching_condition(user, model.class_id))
    )
    if record is None:
        raise NotFoundError
    return record


def lock_writable_coursework(user: CurrentUser, model: type[Record], record_id: UUID) -> Record:
    record = get_session().get(model, record_id, with_for_update=True)
    if record is None:
        raise NotFoundError
    get_writable_class(user, record.class_id, record.subject)
    return record


def lock_student_coursework(student: Student, model: type[Record], record_id: UUID) -> Record:
    """Return a record of the student's class. Its shared lock blocks staff, not other students."""
    record = get_session().get(model, record_id, with_for_update={"read": True})
    if record is None or record.class_id != student.class_id:
        raise NotFoundError(f"Record {record_id} is not in the class of student_id {student.id}.")
    return record


def get_requested_class(user: CurrentUser, class_id: UUID) -> SchoolClass:
    """Return the class in the request field `classId`: a current one that `user` teaches."""
    school_class = get_session().scalar(
        select(SchoolClass).where(
            SchoolClass.id == class_id,
            ~SchoolClass.is_archived,
            build_teaching_condition(user, SchoolClass.id),
        )
    )
    if school_class is None:
        raise FieldError("classId", "Choose one of your current classes.")
    return school_class
