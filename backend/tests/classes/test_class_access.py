from contextlib import contextmanager

import pytest

from chalkline.common.current_user import Role
from chalkline.common.errors import ForbiddenError, NotFoundError, ValidationError
from chalkline.modules.auth.access import authenticate_user
from chalkline.modules.auth.service import create_auth_session
from chalkline.modules.classes import access
from chalkline.modules.students.access import get_teaching_student
from tests.support.clients import create_user_client
from tests.support.database import update_record
from tests.support.factories import create_class, create_slot, create_user


@pytest.fixture
def art_teacher(school, school_class):
    """A teacher who has Art with 5B, whose homeroom teacher has Mathematics."""
    user = create_user(school, Role.TEACHER)
    create_slot(school_class)
    create_slot(school_class, user, subject="Art", weekday=2)
    return user


@contextmanager
def authenticate_as(app, user):
    with app.app_context():
        auth_session, _refresh_token = create_auth_session(user)
        yield authenticate_user(auth_session.id)


def test_teacher_lists_homeroom_and_slot_classes(teacher_client, school, teacher, school_class):
    create_slot(create_class(school, name="6A"), teacher)
    create_class(school, name="3A")

    classes = teacher_client.get("/api/v1/classes").json["items"]

    assert [item["name"] for item in classes] == ["5B", "6A"]


def test_class_of_another_teacher_returns_404(teacher_client, school):
    assert teacher_client.get(f"/api/v1/classes/{create_class(school).id}").status_code == 404


@pytest.mark.parametrize(
    ("user_fixture", "expected_permissions"),
    [
        ("teacher", (True, ["Art", "Mathematics"], True)),
        ("admin", (True, ["Art", "Mathematics"], True)),
        ("art_teacher", (True, ["Art"], False)),
        ("officer", (False, [], False)),
    ],
)
def test_class_reports_the_callers_permissions(
    request, app, school_class, art_teacher, user_fixture, expected_permissions
):
    client = create_user_client(app, request.getfixturevalue(user_fixture))

    body = client.get(f"/api/v1/classes/{school_class.id}").json

    assert body["subjects"] == ["Art", "Mathematics"]
    permissions = (body["isTeaching"], body["writableSubjects"], body["canWriteAllSubjects"])
    assert permissions == expected_permissions


def test_officer_has_no_teaching_access_to_a_class(app, officer, school_class):
    with authenticate_as(app, officer) as user, pytest.raises(NotFoundError):
        access.get_teaching_class(user, school_class.id)


def test_officer_has_no_teaching_access_to_a_student(app, officer, rider):
    with authenticate_as(app, officer) as user, pytest.raises(NotFoundError):
        get_teaching_student(user, rider.id)


def test_losing_the_teacher_role_ends_teaching_access(app, teacher, school_class):
    update_record(teacher, roles=[Role.OFFICER])

    with authenticate_as(app, teacher) as user, pytest.raises(NotFoundError):
        access.get_teaching_class(user, school_class.id)


@pytest.mark.parametrize(
    ("user_fixture", "subject"), [("teacher", "Art"), ("admin", "Latin"), ("art_teacher", "ART")]
)
def test_subject_is_writable(request, app, school_class, art_teacher, user_fixture, subject):
    with authenticate_as(app, request.getfixturevalue(user_fixture)) as user:
        access.assert_subject_writable(user, school_class, subject)


def test_subject_of_a_colleague_is_not_writable(app, school_class, art_teacher):
    with authenticate_as(app, art_teacher) as user, pytest.raises(ForbiddenError) as error_info:
        access.assert_subject_writable(user, school_class, "Mathematics")

    assert error_info.value.fields == {"subject": "You don’t teach Mathematics to 5B."}


def test_archived_class_is_not_writable(app, school_class, admin):
    update_record(school_class, is_archived=True)

    with (
        authenticate_as(app, admin) as user,
        pytest.raises(ValidationError, match="5B is archived"),
    ):
        access.assert_subject_writable(user, school_class, "Art")


def test_class_teachers_exclude_deactivated_users(app, school, school_class, teacher, art_teacher):
    create_slot(school_class, create_user(school, Role.TEACHER, is_active=False), weekday=3)

    with app.app_context():
        teacher_ids = access.list_class_teacher_ids(school_class)

    assert sorted(teacher_ids) == sorted([teacher.id, art_teacher.id])
