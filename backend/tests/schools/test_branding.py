from io import BytesIO

import pytest
from PIL import Image, PngImagePlugin

from tests.support.attachments import create_image


def create_png_with_oversized_metadata():
    metadata = PngImagePlugin.PngInfo()
    metadata.add_text("Comment", "x" * (PngImagePlugin.MAX_TEXT_CHUNK * 2), zip=True)
    return create_image(image_format="PNG", pnginfo=metadata)


def upload_logo(client, content):
    return client.put("/api/v1/school/branding/logo", data={"file": (BytesIO(content), "logo.png")})


def test_public_lookup_returns_only_name_logo_and_splash(anonymous_client, school):
    response = anonymous_client.get("/api/v1/branding", query_string={"code": " maple "})

    assert response.json == {"name": "Maple Grove School", "logoUrl": None, "splashUrl": None}


def test_unknown_code_returns_404(anonymous_client):
    assert anonymous_client.get("/api/v1/branding?code=NOWHERE").status_code == 404


def test_uploaded_logo_is_public_and_resized(anonymous_client, admin_client):
    logo_url = upload_logo(admin_client, create_image((2000, 1000))).json["logoUrl"]

    response = anonymous_client.get(logo_url)

    assert Image.open(BytesIO(response.data)).size == (512, 256)


def test_second_upload_replaces_the_url(anonymous_client, admin_client):
    urls = [upload_logo(admin_client, create_image()).json["logoUrl"] for _ in range(2)]

    assert [anonymous_client.get(url).status_code for url in urls] == [404, 200]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg onload='alert(1)'/>", id="svg"),
        pytest.param(create_image(image_format="PNG")[:60], id="truncated"),
        pytest.param(create_png_with_oversized_metadata(), id="oversized_metadata"),
    ],
)
def test_upload_refuses_a_file_that_cannot_be_decoded(admin_client, content):
    response = upload_logo(admin_client, content)

    assert (response.status_code, list(response.json["fields"])) == (422, ["file"])


def test_teacher_cannot_upload_branding(teacher_client):
    assert upload_logo(teacher_client, create_image()).status_code == 403
