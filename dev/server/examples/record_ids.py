"""Finds or creates the record that each id field of an example request refers to."""

from uuid import uuid4

from sqlalchemy import select

from chalkline.common.clock import get_current_time, get_school_date
from chalkline.infra.database import Model, get_session
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.exam_attempts.service import start_attempt
from chalkline.modules.exams.models import Exam
from chalkline.modules.learning.schemas import SaveCourseRequest
from chalkline.modules.learning.service import create_course
from chalkline.modules.marks.models import Assessment
from chalkline.modules.reminders.models import Approval, Reminder
from chalkline.modules.subjects.access import resolve_subject_name
from chalkline.modules.trips.models import Trip, TripDirection, TripStatus
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.learning import COURSES

USERNAME = "nadia.karim"


def prepare_record_ids(demo: DemoSchool) -> dict[str, object]:
    ids = {
        **_select_seeded_ids(demo),
        **_create_deletable_records(demo),
        **_create_own_records(demo),
        **_prepare_exams(demo),
    }
    return {key: str(record_id) for key, record_id in ids.items()}


def _find_id(demo: DemoSchool, table_name: str, **filters: object) -> object:
    table = Model.metadata.tables[table_name]
    statement = select(table.c.id).filter_by(school_id=demo.school.id, **filters)
    return get_session().scalars(statement.limit(1)).one()


def _select_seeded_ids(demo: DemoSchool) -> dict[str, object]:
    user_id, class_id = demo.users[USERNAME].id, demo.classes["5B"].id
    student = demo.students["Adam Reed"]
    colleague_id = demo.users["mei.lin"].id
    return {
        **dict.fromkeys(["studentId", "studentIds", "addedStudentIds"], student.id),
        **dict.fromkeys(["userId", "memberIds", "homeroomTeacherId", "teacherId"], colleague_id),
        **dict.fromkeys(["guardianId", "guardians.id"], demo.guardians["Adam Reed"][0].id),
        **dict.fromkeys(["driverId", "officerId", "staffId"], user_id),
        "removedStudentIds": demo.students["Zoe Hart"].id,
        "approverId": demo.users["grace.okafor"].id,
        "classId": class_id,
        "routeId": student.route_id,
        "stopId": student.stop_id,
        "alertId": _find_id(demo, "safety_alerts"),
        "assignmentId": _find_id(demo, "assignments", title="Fractions worksheet"),
        "certificateId": _find_id(demo, "certificates", user_id=user_id),
        "conversationId": _find_id(demo, "conversations", kind="group", creator_id=user_id),
        "dutyId": _find_id(demo, "duties", done=True),
        "entryId": _find_id(demo, "behaviour_entries"),
        "lessonId": _find_id(demo, "lessons"),
        "noticeId": _find_id(demo, "notices", user_id=user_id),
        "onlineClassId": _find_id(demo, "online_classes", title="Meet the author"),
        "scheduleId": _find_id(demo, "exam_schedules"),
        "slotId": _find_id(demo, "timetable_slots"),
    }


def _create_deletable_records(demo: DemoSchool) -> dict[str, object]:
    """The seeded records have students or history, which forbids some operations."""
    session = get_session()
    school_class = SchoolClass(name="Unused", homeroom_teacher_id=demo.users[USERNAME].id)
    route = Route(name="Unused")
    session.add_all([school_class, route])
    session.flush()
    stop = Stop(route_id=route.id, name="Unused", lat=1, lng=1, order=0)
    assessment = Assessment(
        class_id=demo.classes["5B"].id, subject="Mathematics", title="Unused", max_score=20
    )
    session.add_all([stop, assessment])
    course = create_course(
        SaveCourseRequest.model_validate(COURSES[0] | {"questions": COURSES[0]["questions"][:1]})
    )
    return {
        **dict.fromkeys(["delete_class:classId", "set_class_status:classId"], school_class.id),
        **dict.fromkeys(["delete_route:routeId", "reorder_stops:routeId"], route.id),
        **dict.fromkeys(["delete_stop:stopId", "stopIds"], stop.id),
        **dict.fromkeys(["complete_course_lesson:lessonId", "lessons.id"], course.lessons[0].id),
        "assessmentId": assessment.id,
        "courseId": course.id,
        "subjectId": _find_id(
            demo, "subjects", name=resolve_subject_name(demo.school.id, "Unused")
        ),
    }


def _create_own_records(demo: DemoSchool) -> dict[str, object]:
    user_id, route = demo.users[USERNAME].id, demo.routes["North Loop"]
    route.driver_id = user_id
    trip = Trip(
        route_id=route.id,
        date=get_school_date(demo.school.time_zone),
        direction=TripDirection.AM,
        status=TripStatus.ACTIVE,
        started_at=get_current_time(),
        started_by=user_id,
    )
    reminder = Reminder(
        owner_id=user_id,
        text="Example",
        due_at=get_current_time(),
        approval=Approval.PENDING,
        approver_id=user_id,
    )
    get_session().add_all([trip, reminder])
    get_session().flush()
    return {
        "tripId": trip.id,
        "reminderId": reminder.id,
        **dict.fromkeys(["id", "clientId", "eventId"], uuid4()),
    }


def _prepare_exams(demo: DemoSchool) -> dict[str, object]:
    closed_id, open_id, scheduled_id = (
        _find_id(demo, "exams", title=title)
        for title in ["Fractions check-up", "Mental arithmetic", "Angles and shapes"]
    )
    start_attempt(get_session().get_one(Exam, open_id), demo.students["Adam Reed"])
    return {
        **dict.fromkeys(["start_exam_attempt:examId", "save_exam_attempt:examId"], open_id),
        **dict.fromkeys(
            ["get_exam_results:examId", "grade_exam_answer:examId", "add_exam_to_marks:examId"],
            closed_id,
        ),
        "examId": scheduled_id,
        "attemptId": _find_id(demo, "exam_attempts", exam_id=closed_id),
        "questionId": _find_id(demo, "exam_questions", exam_id=closed_id, type="short"),
        "answers.questionId": _find_id(demo, "exam_questions", exam_id=open_id, type="short"),
    }
