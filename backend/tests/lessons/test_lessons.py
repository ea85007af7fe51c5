import pytest

from chalkline.modules.attachments.models import Attachment
from chalkline.modules.lessons.models import Lesson
from tests.support.attachments import upload_image
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import create_class, create_slot

THIS_WEEK = "2027-01-11"
LAST_WEEK = "2027-01-04"
LESSON_BODY = {
    "date": THIS_WEEK,
    "subject": "Science",
    "title": "Friction",
    "notes": "",
    "attachments": [],
}


@pytest.fixture
def school_class(school, teacher):
    """A class in which `teacher` teaches only Science."""
    school_class = create_class(school)
    create_slot(school_class, teacher, subject="Science")
    return school_class


def build_plan_path(school_class, week_start=THIS_WEEK):
    return f"/api/v1/classes/{school_class.id}/lesson-plans/{week_start}"


def post_lesson(client, school_class, **values):
    return client.post(f"/api/v1/classes/{school_class.id}/lessons", json=LESSON_BODY | values)


def put_cell(client, school_class, week_start=THIS_WEEK, **values):
    body = {"weekday": 1, "subject": "Science", "text": "Forces"} | values
    return client.put(f"{build_plan_path(school_class, week_start)}/cell", json=body)


def copy_last_week(client, school_class):
    return client.post(f"{build_plan_path(school_class)}/copy-previous")


def list_cells(client, school_class, week_start=THIS_WEEK):
    cells = client.get(build_plan_path(school_class, week_start)).json["cells"]
    return [(cell["weekday"], cell["text"]) for cell in cells]


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_lesson_date_is_never_converted(teacher_client, school, school_class, time_zone):
    update_record(school, time_zone=time_zone)

    assert post_lesson(teacher_client, school_class).json["date"] == "2027-01-11"


def test_plan_lists_only_the_lessons_of_its_week(teacher_client, school_class):
    for day in [18, 17, 11, 10]:
        post_lesson(teacher_client, school_class, date=f"2027-01-{day}")

    lessons = teacher_client.get(build_plan_path(school_class)).json["lessons"]

    assert [lesson["date"] for lesson in lessons] == ["2027-01-11", "2027-01-17"]


def test_edit_keeps_the_lessons_teacher(teacher_client, admin_client, school_class):
    path = f"/api/v1/lessons/{post_lesson(teacher_client, school_class).json['id']}"

    lesson = admin_client.put(path, json=LESSON_BODY | {"title": "Levers"}).json

    assert (lesson["title"], lesson["teacherName"]) == ("Levers", "Nadia Karim")


def test_deleting_a_lesson_deletes_its_attachments(teacher_client, school_class):
    attachments = [upload_image(teacher_client)]
    lesson = post_lesson(teacher_client, school_class, attachments=attachments).json

    teacher_client.delete(f"/api/v1/lessons/{lesson['id']}")

    assert (list_records(Lesson), list_records(Attachment)) == ([], [])


def test_colleagues_subject_is_read_only(teacher_client, admin_client, school_class):
    path = f"/api/v1/lessons/{post_lesson(admin_client, school_class, subject='Art').json['id']}"

    responses = [
        teacher_client.get(path),
        teacher_client.put(path, json=LESSON_BODY),
        teacher_client.delete(path),
        post_lesson(teacher_client, school_class, subject="Art"),
        put_cell(teacher_client, school_class, subject="Art"),
    ]

    assert [response.status_code for response in responses] == [200, 403, 403, 403, 403]


@pytest.mark.parametrize(
    ("user_kind", "expected_status"),
    [("driver", 403), ("officer", 403), ("teacher", 404), ("other_school", 404)],
)
def test_plan_is_closed_to_a_user_who_does_not_teach_the_class(
    request, school, admin_client, user_kind, expected_status
):
    school_class = create_class(school)
    path = f"/api/v1/lessons/{post_lesson(admin_client, school_class).json['id']}"
    client = request.getfixturevalue(f"{user_kind}_client")

    responses = [
        client.get(path),
        client.put(path, json=LESSON_BODY),
        client.delete(path),
        client.get(build_plan_path(school_class)),
        post_lesson(client, school_class),
        put_cell(client, school_class),
        copy_last_week(client, school_class),
    ]

    assert {response.status_code for response in responses} == {expected_status}


@pytest.mark.parametrize(("text", "expected"), [("Levers", [(1, "Levers")]), (" ", [])])
def test_second_save_replaces_or_clears_the_cell(teacher_client, school_class, text, expected):
    put_cell(teacher_client, school_class)

    put_cell(teacher_client, school_class, subject="science", text=text)

    assert list_cells(teacher_client, school_class) == expected


def test_cell_keeps_its_date_in_a_week_that_starts_on_sunday(teacher_client, school_class):
    put_cell(teacher_client, school_class, weekday=2)

    assert list_cells(teacher_client, school_class, "2027-01-10") == [(2, "Forces")]


def test_copy_fills_only_empty_cells(teacher_client, school_class):
    put_cell(teacher_client, school_class, LAST_WEEK, weekday=1, text="Gravity")
    put_cell(teacher_client, school_class, LAST_WEEK, weekday=2, text="Magnets")
    put_cell(teacher_client, school_class, weekday=1, text="Levers")

    assert copy_last_week(teacher_client, school_class).json == {"copiedCount": 1}
    assert list_cells(teacher_client, school_class) == [(1, "Levers"), (2, "Magnets")]


def test_copy_skips_a_colleagues_subject(teacher_client, admin_client, school_class):
    put_cell(admin_client, school_class, LAST_WEEK, subject="Art")

    assert copy_last_week(teacher_client, school_class).json == {"copiedCount": 0}


@pytest.mark.parametrize("row_count", [1, 5])
def test_reading_a_plan_runs_a_fixed_number_of_statements(
    app, teacher_client, school_class, row_count
):
    for index in range(row_count):
        post_lesson(teacher_client, school_class)
        put_cell(teacher_client, school_class, weekday=index + 1)

    with capture_statements(app) as statements:
        teacher_client.get(build_plan_path(school_class))

    assert len(statements) == 4
