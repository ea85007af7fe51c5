from datetime import timedelta

import pytest
import time_machine

from chalkline.common.clock import get_current_time
from tests.support.attachments import upload_file


def test_signed_url_serves_a_pdf_inline_without_a_token(teacher_client, anonymous_client):
    response = anonymous_client.get(upload_file(teacher_client).json["url"])

    assert (response.data, response.mimetype) == (b"%PDF-1.7", "application/pdf")
    assert response.headers["Content-Disposition"] == "inline; filename=Consent.pdf"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_recording_is_served_by_range(teacher_client):
    url = upload_file(teacher_client, "voice.m4a", b"recording", "audio/x-m4a").json["url"]

    response = teacher_client.get(url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.mimetype, response.data) == (206, "audio/mp4", b"re")
    assert ".m4a?" in url


@pytest.mark.parametrize(("name", "mime"), [("a.html", "text/html"), ("a.svg", "image/svg+xml")])
def test_other_types_are_served_as_downloads(teacher_client, name, mime):
    response = teacher_client.get(upload_file(teacher_client, name, b"<svg/>", mime).json["url"])

    assert response.mimetype == "application/octet-stream"
    assert response.headers["Content-Disposition"] == f"attachment; filename={name}"


@pytest.mark.parametrize("prefix", ["/files/", "name=", "expires=", "signature="])
def test_tampered_url_is_refused(teacher_client, prefix):
    url = upload_file(teacher_client).json["url"]

    response = teacher_client.get(url.replace(prefix, f"{prefix}1"))

    assert (response.status_code, response.json["code"]) == (403, "invalid_signature")


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (60, 403)])
def test_url_expires_after_an_hour(teacher_client, minutes, expected_status):
    url = upload_file(teacher_client).json["url"]

    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        assert teacher_client.get(url).status_code == expected_status
