from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from werkzeug.formparser import FormDataParser

from chalkline.modules.attachments.models import Attachment
from tests.support.attachments import create_image, upload_file
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import list_records

MEGABYTE = 1024 * 1024


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def count_stored_files(app):
    return len(list(app.extensions["settings"].upload_directory.glob("attachments/*")))


def test_upload_requires_sign_in(anonymous_client):
    assert upload_file(anonymous_client).status_code == 401


def test_file_of_25_mb_is_accepted(teacher_client):
    response = upload_file(teacher_client, content=bytes(25 * MEGABYTE))

    assert response.json["sizeBytes"] == 25 * MEGABYTE


def test_file_one_byte_over_25_mb_is_refused(teacher_client):
    response = upload_file(teacher_client, content=bytes(25 * MEGABYTE + 1))

    assert response.status_code == 422
    assert response.json["fields"] == {"file": "Choose a file of up to 25 MB."}


def test_file_of_26_mb_returns_413(teacher_client):
    response = upload_file(teacher_client, content=bytes(26 * MEGABYTE))

    assert (response.status_code, list_records(Attachment)) == (413, [])


def test_empty_file_is_refused(teacher_client):
    assert upload_file(teacher_client, content=b"").json["message"] == "This file is empty."


def test_body_is_read_without_a_database_connection(app, teacher_client, monkeypatch):
    pool = app.extensions["engine"].pool
    connection_counts = []
    parse_form = FormDataParser.parse

    def record_connection_count(*arguments, **options):
        connection_counts.append(pool.checkedout())
        return parse_form(*arguments, **options)

    monkeypatch.setattr(FormDataParser, "parse", record_connection_count)

    upload_file(teacher_client)

    assert connection_counts == [0]


def test_concurrent_retries_store_one_file(app, teacher):
    attachment_id = uuid4()
    clients = [create_user_client(app, teacher) for _ in range(4)]
    initial_file_count = count_stored_files(app)

    responses = run_concurrently(
        [
            lambda client=client: upload_file(client, attachment_id=attachment_id)
            for client in clients
        ]
    )

    assert [response.json["id"] for response in responses] == [str(attachment_id)] * 4
    assert count_stored_files(app) == initial_file_count + 1


def test_another_users_attachment_id_is_refused(teacher_client, driver_client):
    attachment_id = upload_file(teacher_client).json["id"]

    response = upload_file(driver_client, attachment_id=attachment_id)

    assert (response.status_code, response.json["code"]) == (422, "attachment_id_reused")


def test_same_id_in_another_school_is_a_separate_file(teacher_client, other_school_client):
    attachment_id = upload_file(teacher_client, content=b"first").json["id"]

    response = upload_file(other_school_client, content=b"second", attachment_id=attachment_id)

    assert other_school_client.get(response.json["url"]).data == b"second"


@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [
        ("Trip%20%C3%89mile.pdf", "Trip Émile.pdf"),
        ("../../notes.txt", "notes.txt"),
        ("a%0D%0A%00b.txt", "ab.txt"),
        ("..", "File"),
    ],
)
def test_file_name_is_normalized(teacher_client, client_name, expected_name):
    assert upload_file(teacher_client, client_name).json["name"] == expected_name


def test_large_photo_becomes_2048_pixels_with_a_matching_name_and_mime(teacher_client):
    content = create_image((4032, 3024))

    attachment = upload_file(teacher_client, "IMG_0042.HEIC", content, "image/heic").json

    assert (attachment["name"], attachment["mime"]) == ("IMG_0042.jpg", "image/jpeg")
    assert download_image(teacher_client, attachment["url"]).size == (2048, 1536)


def test_image_gets_a_thumbnail(teacher_client):
    attachment = upload_file(teacher_client, "a.jpg", create_image((2048, 1536))).json

    assert download_image(teacher_client, attachment["thumbnailUrl"]).size == (512, 384)


def test_compressed_image_is_stored_unchanged(teacher_client):
    content = create_image()

    attachment = upload_file(teacher_client, "a.jpg", content).json

    assert teacher_client.get(attachment["url"]).data == content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_keeps_no_location(teacher_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    response = upload_file(teacher_client, "a", create_image(image_format=image_format, exif=exif))

    assert dict(download_image(teacher_client, response.json["url"]).getexif()) == {}


def test_exif_orientation_is_applied(teacher_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    attachment = upload_file(teacher_client, "a.jpg", create_image((80, 60), exif=exif)).json

    assert (attachment["width"], attachment["height"]) == (60, 80)


@pytest.mark.parametrize(
    "content", [b"<html>", create_image((800, 600))[:900]], ids=["html", "cut"]
)
def test_damaged_picture_is_refused(teacher_client, content):
    response = upload_file(teacher_client, "a.jpg", content)

    assert response.json["fields"] == {"file": "This picture is damaged or over 50 megapixels."}
