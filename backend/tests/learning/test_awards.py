from functools import partial

import pytest

from chalkline.common.current_user import Plan, Role
from chalkline.modules.learning.models import Badge, Certificate
from tests.learning.support import (
    complete_course,
    complete_lesson,
    complete_lessons,
    create_course,
    list_certificate_titles,
    list_earned_badge_codes,
    submit_quiz,
)
from tests.support.clients import run_concurrently
from tests.support.database import list_records, update_record
from tests.support.factories import create_school, create_user


def award_certificate(client, user):
    return client.post(
        "/api/v1/certificates", json={"userId": str(user.id), "title": "Science fair"}
    )


def test_concurrent_completions_issue_one_certificate_and_one_badge(teacher_client, course):
    steps = [
        partial(complete_lesson, teacher_client, course, lesson) for lesson in course["lessons"]
    ]

    responses = run_concurrently([*steps, partial(submit_quiz, teacher_client, course)] * 3)

    assert {response.status_code for response in responses} == {200}
    assert (len(list_records(Certificate)), len(list_records(Badge))) == (1, 1)


@pytest.mark.parametrize(
    ("course_count", "expected_codes"),
    [(0, []), (1, ["first_course"]), (4, ["first_course"]), (5, ["first_course", "five_courses"])],
)
def test_course_badges_start_at_their_thresholds(
    admin_client, teacher_client, course_count, expected_codes
):
    for _ in range(course_count):
        complete_course(teacher_client, create_course(admin_client))

    assert list_earned_badge_codes(teacher_client) == expected_codes


def test_five_concurrently_completed_courses_earn_the_badge(admin_client, teacher_client):
    courses = [create_course(admin_client) for _ in range(5)]
    for course in courses:
        complete_lessons(teacher_client, course)

    run_concurrently([partial(submit_quiz, teacher_client, course) for course in courses])

    assert list_earned_badge_codes(teacher_client) == ["first_course", "five_courses"]


def test_free_school_completes_a_course_without_awards(school, teacher_client, course):
    update_record(school, plan=Plan.FREE)

    step = complete_course(teacher_client, course).json["step"]

    assert (step["completesCourse"], list_records(Certificate), list_records(Badge)) == (
        True,
        [],
        [],
    )


def test_purchase_issues_the_awards_earned_on_the_free_plan(
    school, admin_client, teacher_client, course
):
    update_record(school, plan=Plan.FREE)
    complete_course(teacher_client, course)

    admin_client.post(
        "/api/v1/subscription/receipts", json={"receipt": f"fake-receipt:{school.id}"}
    )

    assert list_certificate_titles(teacher_client) == ["Bus safety"]
    assert list_earned_badge_codes(teacher_client) == ["first_course"]


def test_set_plan_issues_the_awards_earned_on_the_free_plan(app, school, teacher_client, course):
    update_record(school, plan=Plan.FREE)
    complete_course(teacher_client, course)

    app.test_cli_runner().invoke(args=["set-plan", "--code=MAPLE", "--plan=plus"])

    assert list_certificate_titles(teacher_client) == ["Bus safety"]


def test_downgrade_and_upgrade_keep_the_same_certificate(app, teacher_client, course):
    certificate_id = complete_course(teacher_client, course).json["step"]["certificateId"]

    for plan in ["free", "plus"]:
        app.test_cli_runner().invoke(args=["set-plan", "--code=MAPLE", f"--plan={plan}"])

    assert [str(certificate.id) for certificate in list_records(Certificate)] == [certificate_id]


def test_admin_awards_a_certificate_for_an_achievement(admin_client, teacher, teacher_client):
    award_certificate(admin_client, teacher)

    assert list_certificate_titles(teacher_client) == ["Science fair"]


def test_certificate_cannot_be_awarded_to_another_schools_user(admin_client):
    assert (
        award_certificate(admin_client, create_user(create_school(), Role.TEACHER)).status_code
        == 404
    )


def test_certificate_is_private_to_its_holder(admin_client, teacher, driver_client):
    certificate_id = award_certificate(admin_client, teacher).json["id"]

    assert driver_client.get(f"/api/v1/certificates/{certificate_id}").status_code == 404
