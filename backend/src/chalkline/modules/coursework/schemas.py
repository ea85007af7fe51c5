from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery
from chalkline.common.schemas import Name, RequestSchema, Schema
from chalkline.common.search import SearchQuery

Duration = Annotated[int, Field(ge=1, le=480, description="In minutes.")]


class PeriodQuery(PageQuery):
    period: Literal["upcoming", "past"] = Field(
        default="upcoming",
        description="`upcoming` has not ended, soonest first. `past` has ended, latest first.",
    )


class CourseworkQuery(PeriodQuery, SearchQuery):
    class_id: UUID | None = Field(default=None, description="Defaults to the caller's classes.")


class CourseworkRequest(RequestSchema):
    class_id: UUID
    subject: Name
    title: Name


class CourseworkResponse(Schema):
    id: UUID
    class_id: UUID
    class_name: str
    subject: str
    title: str
    author_name: str
