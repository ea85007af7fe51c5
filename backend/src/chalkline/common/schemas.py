"""Base classes and shared field types of the API's schemas."""

from datetime import UTC, date, datetime
from functools import cache
from operator import attrgetter
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from chalkline.common.clock import get_current_time, get_current_time_zone

Item = TypeVar("Item")

# PostgreSQL cannot store U+0000 in text.
NO_NUL_PATTERN = r"^[^\x00]*$"


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Return the constraints of request text: trimmed, bounded and free of NUL characters."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


def remove_duplicates(items: list[Item]) -> list[Item]:
    """Return `items` with only the first occurrence of each value."""
    return list(dict.fromkeys(items))


def require_unique_items(*attribute_names: str, message: str) -> AfterValidator:
    """Return a list validator that raises `message` if two items have equal `attribute_names`."""
    get_key = attrgetter(*attribute_names)

    def validate_items(items: list[Item]) -> list[Item]:
        if len({get_key(item) for item in items}) < len(items):
            raise ValueError(message)
        return items

    return AfterValidator(validate_items)


def _validate_year(value: date) -> date:
    if not 1970 <= value.year <= 2200:
        raise ValueError("Choose a date between 1970 and 2200.")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    _validate_year(value)
    return value.astimezone(UTC)


def _convert_to_school_zone(value: datetime) -> datetime:
    time_zone = get_current_time_zone()
    return _convert_to_utc(value.replace(tzinfo=value.tzinfo or time_zone)).astimezone(time_zone)


def _clamp_to_now(value: datetime) -> datetime:
    return min(value, get_current_time())


Name = Annotated[str, constrain_text(min_length=1, max_length=120)]
CalendarDate = Annotated[date, AfterValidator(_validate_year)]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday.")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
# The time at which the user acted, which can precede the request by days.
ActionTime = Annotated[Timestamp, AfterValidator(_clamp_to_now)]
# A scheduled time. In a request, a value without an offset is the school's local time. In a
# response it has the school's offset at that instant, which can differ from today's.
SchoolTimestamp = Annotated[datetime, AfterValidator(_convert_to_school_zone)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Schema(BaseModel):
    """Base of request bodies, response bodies and socket payloads: camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """Base of request bodies. An unknown field is refused, so no input is dropped silently."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class PathSchema(BaseModel):
    """Base of path parameters, whose names match the URL rule's placeholders."""


class QuerySchema(Schema):
    """Base of query strings and multipart forms."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cache the JSON schema, which flask-openapi3 reads on every request."""
        return super().model_json_schema(*args, **kwargs)


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] = Field(description="Messages by field path, such as `stops.0.name`.")


class DeletionResponse(Schema):
    is_archived: bool = Field(description="True if the record has history, so it was archived.")
