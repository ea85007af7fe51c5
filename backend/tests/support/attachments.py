from io import BytesIO
from uuid import uuid4

from PIL import Image


def create_image(size=(80, 60), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def upload_file(client, name="Consent.pdf", content=b"%PDF-1.7", mime=None, attachment_id=None):
    file = (BytesIO(content), name, mime or "application/octet-stream")
    return client.put(f"/api/v1/attachments/{attachment_id or uuid4()}", data={"file": file})


def upload_image(client):
    """Upload a JPEG and return its reference for a request body."""
    return {"id": upload_file(client, "photo.jpg", create_image()).json["id"]}
