import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chalkline.common.schemas import (
    ActionTime,
    CalendarDate,
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
    SchoolTimestamp,
)
from chalkline.modules.attendance.models import AttendanceStatus, SheetStatus
from chalkline.modules.trips.models import TripDirection, TripEventKind

GATE: Literal["gate"] = "gate"
MAX_RECORD_COUNT = 12_000

SheetKey = Annotated[UUID | Literal["gate"], Field(description='A class\'s id, or "gate".')]


class DatePath(PathSchema):
    date: CalendarDate


class SheetPath(DatePath):
    class_id: SheetKey


class MonthQuery(QuerySchema):
    date: CalendarDate = Field(description="Any date of the month to list.")


class AttendanceRecordRequest(RequestSchema):
    student_id: UUID
    status: AttendanceStatus


class SubmitAttendanceRequest(RequestSchema):
    taken_at: ActionTime
    records: list[AttendanceRecordRequest] = Field(min_length=1, max_length=MAX_RECORD_COUNT)


class LateArrivalRequest(RequestSchema):
    student_id: UUID
    arrived_at: ActionTime


class AttendanceClassResponse(Schema):
    id: UUID
    name: str
    can_submit: bool
    first_starts: list[str | None] = Field(description="The first slot's start, Monday to Sunday.")


class AttendanceStudentResponse(Schema):
    student_id: UUID
    full_name: str
    class_id: UUID


class AttendanceRosterResponse(Schema):
    classes: list[AttendanceClassResponse]
    students: list[AttendanceStudentResponse] = Field(description="In alphabetical order.")


class AttendanceRecordResponse(AttendanceStudentResponse):
    status: AttendanceStatus
    arrived_at: SchoolTimestamp | None = Field(description="Set by a recorded late arrival.")


class BusHintResponse(Schema):
    student_id: UUID
    has_boarded: bool = Field(description="False if marked absent for the morning bus.")


class SheetFields(Schema):
    class_id: SheetKey
    name: str
    status: SheetStatus
    submitted_at: SchoolTimestamp | None
    submitted_by_name: str | None


class AttendanceSheetResponse(SheetFields):
    records: list[AttendanceRecordResponse] = Field(description="In alphabetical order.")
    bus_hints: list[BusHintResponse]


class AttendanceCounts(Schema):
    present: int = 0
    absent: int = 0
    late: int = 0
    excused: int = 0


class SheetSummaryResponse(SheetFields):
    counts: AttendanceCounts


class AttendanceOverviewResponse(Schema):
    sheets: list[SheetSummaryResponse]
    exceptions: list[AttendanceRecordResponse] = Field(
        description="Class records that are not Present, each with its sheet's class."
    )


class StudentDayResponse(Schema):
    date: dt.date
    status: AttendanceStatus


class StudentAttendanceResponse(Schema):
    counts: AttendanceCounts = Field(description="Over all dates.")
    rate: int | None = Field(description="Present and Late as a percentage of all dates.")
    days: list[StudentDayResponse]


class StudentBusEventResponse(Schema):
    kind: TripEventKind
    at: dt.datetime
    direction: TripDirection
    route_name: str
    stop_name: str | None
    recorded_by_name: str


class StudentRegisterEventResponse(Schema):
    status: AttendanceStatus
    at: dt.datetime
    class_name: str | None = Field(description="Null for the gate.")
    is_late_arrival: bool
    recorded_by_name: str


class StudentTodayResponse(Schema):
    bus_events: list[StudentBusEventResponse]
    register_events: list[StudentRegisterEventResponse]


class RiderAbsencesResponse(Schema):
    student_ids: list[UUID]
