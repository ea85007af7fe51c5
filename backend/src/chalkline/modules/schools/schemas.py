from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from flask_openapi3 import FileStorage
from pydantic import AfterValidator, Field, StringConstraints

from chalkline.common.current_user import Plan
from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    Name,
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
    Weekday,
    remove_duplicates,
)

TIME_ZONES = available_timezones()


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("Choose a time zone such as Europe/London.")
    return time_zone


SchoolCode = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_upper=True,
        min_length=3,
        max_length=20,
        pattern=r"^[A-Za-z0-9-]+$",
    ),
]
CountryCode = Annotated[
    str, StringConstraints(to_upper=True, min_length=2, max_length=2, pattern=r"^[A-Za-z]+$")
]
TimeZone = Annotated[Name, AfterValidator(_validate_time_zone)]


class BrandingImageKind(StrEnum):
    LOGO = "logo"
    SPLASH = "splash"


class CreateSchoolRequest(RequestSchema):
    name: Name
    code: SchoolCode
    country_code: CountryCode
    time_zone: TimeZone


class UpdateSchoolRequest(RequestSchema):
    name: Name
    country_code: CountryCode
    time_zone: TimeZone
    school_weekdays: Annotated[
        list[Weekday],
        Field(min_length=1, max_length=7, description="The first one starts the week."),
        AfterValidator(remove_duplicates),
    ]


class SchoolCodeQuery(QuerySchema):
    code: Name


class BrandingFilePath(PathSchema):
    file_name: str


class BrandingImagePath(PathSchema):
    kind: BrandingImageKind


class BrandingImageForm(QuerySchema):
    file: FileStorage


class BrandingResponse(Schema):
    name: str
    logo_url: str | None = Field(description="Relative to the server's address.")
    splash_url: str | None = Field(description="Relative to the server's address.")


class SchoolResponse(BrandingResponse):
    id: UUID
    code: str
    country_code: str
    time_zone: str
    utc_offset_minutes: int
    school_weekdays: list[int]
    plan: Plan


class SchoolSummaryResponse(Schema):
    """Counts of active users and students, and of records that are not archived."""

    user_count: int
    class_count: int
    subject_count: int
    student_count: int
    slot_count: int
    route_count: int


class CountryResponse(Schema):
    code: str
    name: str
    time_zones: list[str]


class CountryPage(PageResponse[CountryResponse]):
    pass
