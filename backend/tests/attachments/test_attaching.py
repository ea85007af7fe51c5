from datetime import timedelta

import pytest
import time_machine

from chalkline.common.clock import get_current_time
from chalkline.infra.scheduler import run_job
from chalkline.modules.attachments.jobs import purge_unattached_uploads
from chalkline.modules.attachments.models import Attachment
from tests.reminders.support import post_reminder, put_reminder
from tests.support.attachments import upload_file, upload_image
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import list_records

UNAVAILABLE_FIELDS = {"images": "A file is no longer available. Remove it and add it again."}


def test_attachments_keep_their_order_and_descriptions(teacher_client):
    images = [upload_image(teacher_client) | {"description": text} for text in "ABC"]

    reminder = post_reminder(teacher_client, images=images[::-1]).json

    assert [image["description"] for image in reminder["images"]] == ["C", "B", "A"]


def test_eleventh_file_is_refused(teacher_client):
    images = [upload_image(teacher_client) for _ in range(11)]

    response = post_reminder(teacher_client, images=images)

    assert response.json["fields"] == {"images": "Choose at most 10."}


def test_duplicate_reference_is_refused(teacher_client):
    response = post_reminder(teacher_client, images=[upload_image(teacher_client)] * 2)

    assert response.json["fields"] == {"images": "The same file is attached twice."}


@pytest.mark.parametrize("uploader", ["driver_client", "other_school_client"])
def test_another_users_upload_is_refused(request, teacher_client, uploader):
    image = upload_image(request.getfixturevalue(uploader))

    assert post_reminder(teacher_client, images=[image]).json["fields"] == UNAVAILABLE_FIELDS


def test_only_one_of_two_records_gets_an_upload(app, teacher, teacher_client):
    image = upload_image(teacher_client)
    clients = [create_user_client(app, teacher) for _ in range(2)]

    responses = run_concurrently(
        [lambda client=client: post_reminder(client, images=[image]) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_images_only_field_refuses_a_document(teacher_client):
    document = {"id": upload_file(teacher_client).json["id"]}

    response = post_reminder(teacher_client, images=[document])

    assert response.json["fields"] == {"images": "Only pictures can be added here."}


def test_edit_deletes_only_the_omitted_file(teacher_client):
    images = [upload_image(teacher_client), upload_image(teacher_client)]
    reminder = post_reminder(teacher_client, images=images).json

    put_reminder(teacher_client, reminder["id"], images=images[:1])

    statuses = [teacher_client.get(image["url"]).status_code for image in reminder["images"]]
    assert statuses == [200, 404]


def test_deleting_the_record_deletes_its_files(teacher_client):
    reminder = post_reminder(teacher_client, images=[upload_image(teacher_client)]).json

    teacher_client.delete(f"/api/v1/reminders/{reminder['id']}")

    assert teacher_client.get(reminder["images"][0]["thumbnailUrl"]).status_code == 404


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 2), (8, 1)])
def test_unattached_upload_is_purged_after_7_days(app, teacher_client, day_count, expected_count):
    post_reminder(teacher_client, images=[upload_image(teacher_client)])
    upload_image(teacher_client)

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        run_job(app, purge_unattached_uploads)

    assert len(list_records(Attachment)) == expected_count
    assert len(list_records(Attachment, record_table="reminders")) == 1
