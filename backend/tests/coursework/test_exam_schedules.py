from chalkline.modules.attachments.models import Attachment
from tests.coursework.support import list_notice_titles
from tests.support.attachments import upload_file
from tests.support.database import list_records
from tests.support.factories import create_class

LIST_PATH = "/api/v1/exam-schedules"


def post_schedules(client, school_class, names=("Spring.pdf",)):
    attachments = [{"id": upload_file(client, name).json["id"]} for name in names]
    return client.post(
        LIST_PATH, json={"classId": str(school_class.id), "attachments": attachments}
    )


def create_schedule_path(client, school_class):
    return f"{LIST_PATH}/{post_schedules(client, school_class).json['items'][0]['id']}"


def test_each_file_becomes_a_schedule(teacher_client, school_class):
    post_schedules(teacher_client, school_class, ["Spring.pdf", "Summer.pdf"])

    items = teacher_client.get(LIST_PATH).json["items"]

    assert sorted(item["fileName"] for item in items) == ["Spring.pdf", "Summer.pdf"]


def test_upload_needs_a_file(teacher_client, school_class):
    response = post_schedules(teacher_client, school_class, [])

    assert response.json["fields"] == {"attachments": "Choose at least 1."}


def test_upload_sends_one_notice(admin_client, teacher, school_class):
    post_schedules(admin_client, school_class, ["Spring.pdf", "Summer.pdf"])

    assert list_notice_titles(teacher.id) == ["New exam schedule for 5B"]


def test_parent_downloads_only_their_class_schedule(
    admin_client, parent_client, student_path, school, school_class
):
    post_schedules(admin_client, school_class)
    post_schedules(admin_client, create_class(school, name="6A"))

    [schedule] = parent_client.get(f"{student_path}/exam-schedules").json["items"]

    assert parent_client.get(schedule["fileUrl"], buffered=True).data == b"%PDF-1.7"


def test_deletion_removes_the_file(teacher_client, school_class):
    response = teacher_client.delete(create_schedule_path(teacher_client, school_class))

    assert (response.status_code, list_records(Attachment)) == (204, [])


def test_subject_teacher_cannot_delete_a_colleagues_upload(
    teacher_client, admin_client, school_class
):
    response = teacher_client.delete(create_schedule_path(admin_client, school_class))

    assert response.status_code == 403


def test_another_class_is_hidden_from_a_teacher(teacher_client, admin_client, school):
    path = create_schedule_path(admin_client, create_class(school, name="6A"))

    assert teacher_client.get(LIST_PATH).json["items"] == []
    assert teacher_client.get(path).status_code == 404


def test_another_school_has_no_access(teacher_client, other_school_client, school_class):
    path = create_schedule_path(teacher_client, school_class)

    assert other_school_client.get(path).status_code == 404
    assert other_school_client.delete(path).status_code == 404
    assert post_schedules(other_school_client, school_class).status_code == 422
