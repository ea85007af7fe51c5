import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import PathSchema, SchoolTimestamp, constrain_text
from chalkline.modules.coursework.schemas import CourseworkRequest, CourseworkResponse, Duration

INVALID_URL_MESSAGE = "Enter the full https:// link."


def _normalize_meeting_url(url: str) -> str:
    if not re.fullmatch(r"https://\S+", url, re.IGNORECASE):
        raise ValueError(INVALID_URL_MESSAGE)
    try:
        return str(HttpUrl(url))
    except ValidationError:
        raise ValueError(INVALID_URL_MESSAGE) from None


class OnlineClassPath(PathSchema):
    online_class_id: UUID


class OnlineClassRequest(CourseworkRequest):
    starts_at: SchoolTimestamp
    duration_min: Duration
    meeting_url: Annotated[
        str, constrain_text(max_length=2000), AfterValidator(_normalize_meeting_url)
    ]


class OnlineClassResponse(CourseworkResponse):
    starts_at: SchoolTimestamp
    ends_at: SchoolTimestamp
    duration_min: int
    meeting_url: str | None = Field(description="Null if the class is cancelled.")
    is_cancelled: bool


class OnlineClassPage(PageResponse[OnlineClassResponse]):
    pass
