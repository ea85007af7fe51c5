"""Prepares a demo school so that one user can call every operation, and lists what to send."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID, uuid4

from PIL import Image
from werkzeug.datastructures import FileStorage

from chalkline.common.clock import get_current_time, get_school_date
from chalkline.common.current_user import Role
from chalkline.modules.attachments.schemas import AttachmentResponse
from chalkline.modules.attachments.service import create_attachment, serialize_attachment
from chalkline.modules.auth.service import create_auth_session
from chalkline.modules.auth.tokens import create_access_token
from chalkline.modules.integration.service import generate_secret, replace_key
from dev.server.examples.operations import ExampleRequest
from dev.server.examples.record_ids import USERNAME, prepare_record_ids
from dev.server.seed.accounts import DEMO_PASSWORD
from dev.server.seed.demo_school import DemoSchool

GUARDIAN_UPLOAD_KEYS = [
    "upload_guardian_attachment:attachmentId",
    "send_guardian_message:attachments.id",
    "save_submission:attachments.id",
]


@dataclass(frozen=True)
class ExampleSchool:
    access_token: str
    integration_key: str
    values: dict[str, object]

    def get_token(self, request: ExampleRequest) -> str:
        is_integration = request.path.startswith("/api/v1/integration/")
        return self.integration_key if is_integration else self.access_token


def create_example_file(request: ExampleRequest) -> bytes:
    return _create_class_list() if "/imports/" in request.path else _create_image()


def prepare_example_school(demo: DemoSchool) -> ExampleSchool:
    """`demo` is a seeded demo school in the current tenant scope."""
    user = demo.users[USERNAME]
    user.roles = list(Role)
    auth_session, _refresh_token = create_auth_session(user)
    integration_key = generate_secret()
    replace_key(demo.school.id, integration_key)

    values = prepare_record_ids(demo) | _list_plain_values(demo) | _create_uploads(demo)
    return ExampleSchool(create_access_token(auth_session.id), integration_key, values)


def _create_uploads(demo: DemoSchool) -> dict[str, object]:
    def upload_image(uploader_id: UUID) -> AttachmentResponse:
        file = FileStorage(BytesIO(_create_image()), "Example.png")
        return serialize_attachment(
            create_attachment(uuid4(), file, school_id=demo.school.id, uploader_id=uploader_id)
        )

    image = upload_image(demo.users[USERNAME].id)
    guardian_image = upload_image(demo.guardians["Adam Reed"][0].id)
    url = urlsplit(image.url)
    return {
        **dict.fromkeys(["attachmentId", "attachments.id"], str(image.id)),
        **dict.fromkeys(GUARDIAN_UPLOAD_KEYS, str(guardian_image.id)),
        "images.id": str(upload_image(demo.users[USERNAME].id).id),
        **{f"download_file:{name}": value for name, value in parse_qsl(url.query)},
        "download_file:fileName": url.path.split("/")[-1],
        "download_branding_image:fileName": demo.school.logo_file_name,
    }


def _list_plain_values(demo: DemoSchool) -> dict[str, object]:
    now = get_current_time()
    return {
        "format:date": str(get_school_date(demo.school.time_zone)),
        "format:date-time": now.isoformat(),
        "arrivedAt": f"{now.date() - timedelta(days=1)}T12:00:00Z",
        **dict.fromkeys(["start", "from", "quietFrom"], "20:00"),
        **dict.fromkeys(["end", "to", "quietTo"], "21:00"),
        **dict.fromkeys(["code", "schoolCode"], demo.school.code),
        **dict.fromkeys(["password", "currentPassword"], DEMO_PASSWORD),
        "sign_in:username": USERNAME,
        "newPassword": "another password",
        "refreshToken": create_auth_session(demo.users[USERNAME])[1],
        "receipt": f"fake-receipt:{demo.school.id}",
        "upload_branding_image:kind": "splash",
        "countryCode": "GB",
        "timeZone": "UTC",
        "email": "julia@example.org",
        "correctIndex": 0,
        **dict.fromkeys(["previousScore", "selectedIndex", "voice"], None),
        **dict.fromkeys(["opensAt", "startsAt"], (now + timedelta(days=1)).isoformat()),
        "closesAt": (now + timedelta(days=2)).isoformat(),
        "meetingUrl": "https://meet.example.org/5b",
        "minutes": 10,
        "reopen_attendance:date": str(now.date() - timedelta(days=2)),
        "year": now.year,
    }


def _create_class_list() -> bytes:
    rows = [
        f"E{number},Pupil {number},North Loop,Orchard Way,Parent {number},p{number}@example.org"
        for number in range(30)
    ]
    return "\n".join(["Student ID,Name,Route,Stop,Guardian name,Guardian email", *rows]).encode()


def _create_image() -> bytes:
    content = BytesIO()
    Image.new("RGB", (64, 64)).save(content, "PNG")
    return content.getvalue()
