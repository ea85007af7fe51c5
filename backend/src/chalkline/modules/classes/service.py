"""Changes classes. Callers hold the set-up lock."""

from sqlalchemy import delete

from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.current_user import CurrentUser
from chalkline.common.schemas import DeletionResponse
from chalkline.infra.database import get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.classes.schemas import ClassRequest
from chalkline.modules.students.access import assert_no_students
from chalkline.modules.students.models import Student
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.access import get_assignable_teacher


def save_class(school_class: SchoolClass, admin: CurrentUser, request: ClassRequest) -> None:
    teacher_id = request.homeroom_teacher_id or admin.id
    teacher = get_assignable_teacher(teacher_id, field="homeroomTeacherId")
    school_class.name = request.name
    school_class.homeroom_teacher_id = teacher.id
    get_session().add(school_class)
    get_session().flush()


def archive_class(school_class: SchoolClass) -> None:
    """Archive an empty class and delete its slots, which frees its name and its teachers."""
    assert_no_students(school_class.name, Student.class_id == school_class.id)
    get_session().execute(delete(TimetableSlot).where(TimetableSlot.class_id == school_class.id))
    school_class.is_archived = True


def restore_class(school_class: SchoolClass) -> None:
    school_class.is_archived = False


def delete_class(school_class: SchoolClass) -> DeletionResponse:
    """Delete an empty class. One with history stays, archived."""
    archive_class(school_class)
    return DeletionResponse(is_archived=not delete_unless_referenced(school_class))
