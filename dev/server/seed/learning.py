"""The demo school's staff courses and its staff's progress through them."""

import tomllib
from pathlib import Path

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.learning.awards import award_certificate, issue_earned_awards
from chalkline.modules.learning.models import Course, CourseProgress
from chalkline.modules.learning.progress import update_completion
from chalkline.modules.learning.schemas import SaveCourseRequest
from chalkline.modules.learning.service import create_course
from chalkline.modules.users.models import User
from dev.server.seed.demo_school import DemoSchool

COURSES = tomllib.loads(Path(__file__).with_name("courses.toml").read_text("utf-8"))["courses"]


def seed_learning(demo: DemoSchool) -> None:
    courses = [create_course(SaveCourseRequest.model_validate(course)) for course in COURSES]
    for course in courses:
        course.first_published_at = get_current_time()

    bus_course, safeguarding_course, register_course = courses
    for username in ["nadia.karim", "sam.ortiz", "mei.lin", "grace.okafor"]:
        _add_progress(safeguarding_course, demo.users[username], lesson_count=2, quiz_score=100)
    _add_progress(bus_course, demo.users["dina.haddad"], lesson_count=3, quiz_score=100)
    _add_progress(bus_course, demo.users["joy.mensah"], lesson_count=3, quiz_score=33.3)
    _add_progress(bus_course, demo.users["sam.ortiz"], lesson_count=1)
    _add_progress(register_course, demo.users["nadia.karim"], lesson_count=1)
    issue_earned_awards(demo.school.plan)
    award_certificate(demo.users["nadia.karim"], "Leading the Year 5 science fair")


def _add_progress(
    course: Course, user: User, *, lesson_count: int, quiz_score: float | None = None
) -> None:
    progress = CourseProgress(
        course_id=course.id,
        user_id=user.id,
        completed_lesson_ids=[lesson.id for lesson in course.lessons[:lesson_count]],
        quiz_score=quiz_score,
    )
    update_completion(course, progress)
    get_session().add(progress)
