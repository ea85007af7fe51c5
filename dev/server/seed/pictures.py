"""Draws the demo school's photos and attaches them to records."""

from functools import cache
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw
from werkzeug.datastructures import FileStorage

from chalkline.modules.attachments.schemas import AttachmentReference
from chalkline.modules.attachments.service import Record, create_attachment, set_attachments
from chalkline.modules.users.models import User

PICTURE_SIZE = (1200, 900)


def attach_pictures(record: Record, uploader: User, pictures: dict[str, bytes]) -> None:
    """Attach `pictures`, which maps each description to its JPEG content."""
    references = []
    for index, (description, content) in enumerate(pictures.items()):
        upload = FileStorage(BytesIO(content), f"IMG_{index + 41:04}.jpg")
        attachment = create_attachment(
            uuid4(), upload, school_id=uploader.school_id, uploader_id=uploader.id
        )
        references.append(AttachmentReference(id=attachment.id, description=description))
    set_attachments(record, references, uploader_id=uploader.id)


@cache
def draw_museum() -> bytes:
    image = _draw_landscape()
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((270, 360, 930, 660), fill="#B9A58A")
    canvas.polygon([(220, 350), (600, 160), (980, 350)], fill="#F3E9D7")
    canvas.circle((600, 275), 36, fill="#B9A58A")
    canvas.rectangle((235, 350, 965, 385), fill="#E2D4BC")
    canvas.rounded_rectangle((560, 490, 640, 680), 36, fill="#5B4636")
    for left in (280, 380, 480, 670, 770, 870):
        canvas.rectangle((left, 385, left + 50, 650), fill="#FBF5E9")
    for index, color in enumerate(["#F3E9D7", "#E2D4BC", "#D3C3A8"]):
        offset = index * 30
        canvas.rectangle((240 - offset, 650 + offset, 960 + offset, 680 + offset), fill=color)
    return _encode_jpeg(image)


@cache
def draw_coach() -> bytes:
    image = _draw_landscape()
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 680, 1200, 850), fill="#52607A")
    canvas.rounded_rectangle((170, 370, 1030, 710), 56, fill="#FCC93B")
    canvas.rectangle((170, 580, 1030, 604), fill="#2A2060")
    for left in range(215, 900, 158):
        canvas.rounded_rectangle((left, 415, left + 135, 545), 18, fill="#DFF1FC")
    for center in (360, 840):
        canvas.circle((center, 710), 72, fill="#16203B")
        canvas.circle((center, 710), 30, fill="#E4E8F2")
    return _encode_jpeg(image)


def _draw_landscape() -> Image.Image:
    image = Image.new("RGB", PICTURE_SIZE, "#A9DCF8")
    canvas = ImageDraw.Draw(image)
    canvas.circle((1030, 140), 70, fill="#FFF3C4")
    canvas.rounded_rectangle((90, 130, 350, 195), 32, fill="white")
    canvas.circle((210, 130), 52, fill="white")
    canvas.ellipse((-300, 500, 700, 1100), fill="#7CC99A")
    canvas.ellipse((300, 540, 1600, 1200), fill="#5DB783")
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=88)
    return output.getvalue()
