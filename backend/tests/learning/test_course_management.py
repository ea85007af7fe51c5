from chalkline.infra.scheduler import run_job
from chalkline.modules.learning.jobs import announce_new_courses
from tests.learning.support import (
    complete_course,
    complete_lesson,
    create_course,
    list_certificate_titles,
    submit_quiz,
    update_course,
)
from tests.support.database import capture_statements


def test_draft_is_hidden_from_learners(admin_client, teacher_client):
    course = create_course(admin_client, isPublished=False)

    assert teacher_client.get("/api/v1/courses").json["items"] == []
    assert teacher_client.get(f"/api/v1/courses/{course['id']}").status_code == 404


def test_course_without_a_quiz_cannot_be_published(admin_client):
    assert create_course(admin_client, questions=[])["code"] == "course_incomplete"


def test_only_the_first_publication_notifies_staff(app, admin_client, teacher_client):
    course = create_course(admin_client, isPublished=False)
    for is_published in [True, False, True]:
        update_course(admin_client, course, isPublished=is_published)
        run_job(app, announce_new_courses)

    notices = teacher_client.get("/api/v1/notices").json["items"]

    assert [notice["deepLink"] for notice in notices] == [f"app://course/{course['id']}"]


def test_publication_notifies_neither_its_admin_nor_another_school(
    app, admin_client, other_school_client
):
    create_course(admin_client)

    run_job(app, announce_new_courses)

    assert admin_client.get("/api/v1/notices").json["items"] == []
    assert other_school_client.get("/api/v1/notices").json["items"] == []


def test_teacher_cannot_read_the_answer_key(teacher_client, course):
    assert teacher_client.get(f"/api/v1/managed-courses/{course['id']}").status_code == 403


def test_reordering_lessons_keeps_their_ids(admin_client, course):
    reversed_lessons = course["lessons"][::-1]

    assert (
        update_course(admin_client, course, lessons=reversed_lessons).json["lessons"]
        == reversed_lessons
    )


def test_removing_the_only_unread_lesson_completes_the_course(admin_client, teacher_client, course):
    complete_lesson(teacher_client, course, course["lessons"][0])
    submit_quiz(teacher_client, course)

    update_course(admin_client, course, lessons=course["lessons"][:1])

    assert list_certificate_titles(teacher_client) == ["Bus safety"]


def test_staff_progress_lists_every_active_user(admin_client, teacher_client, course):
    complete_course(teacher_client, course)

    items = admin_client.get(f"/api/v1/managed-courses/{course['id']}/progress").json["items"]

    assert [(item["displayName"], item["progress"]["quizScore"]) for item in items] == [
        ("Grace Okafor", None),
        ("Nadia Karim", 100),
    ]


def test_unstarted_course_can_be_deleted(admin_client, course):
    admin_client.delete(f"/api/v1/managed-courses/{course['id']}")

    assert admin_client.get("/api/v1/managed-courses").json["items"] == []


def test_started_course_cannot_be_deleted(admin_client, teacher_client, course):
    submit_quiz(teacher_client, course)

    assert (
        admin_client.delete(f"/api/v1/managed-courses/{course['id']}").json["code"]
        == "course_in_use"
    )


def test_course_list_takes_3_statements(app, admin_client, teacher_client):
    for _ in range(5):
        complete_course(teacher_client, create_course(admin_client))

    with capture_statements(app) as statements:
        teacher_client.get("/api/v1/courses")

    assert len(statements) == 3
