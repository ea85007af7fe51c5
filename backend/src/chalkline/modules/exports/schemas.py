from uuid import UUID

from pydantic import Field

from chalkline.common.schemas import CalendarDate, QuerySchema


class DateRangeQuery(QuerySchema):
    first_date: CalendarDate
    last_date: CalendarDate = Field(
        description="Inclusive, and at most 366 days after `firstDate`."
    )


class MarksExportQuery(QuerySchema):
    class_id: UUID
