"""The server's clock and its conversion to a school's calendar."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from flask import g


def set_current_time_zone(time_zone: str) -> None:
    g.time_zone = ZoneInfo(time_zone)


def get_current_time_zone() -> ZoneInfo:
    """Return the time zone of the authenticated caller's school."""
    time_zone: ZoneInfo = g.time_zone
    return time_zone


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_to_school_time(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone))


def get_school_date(time_zone: str) -> date:
    """Return today's date in `time_zone`."""
    return convert_to_school_time(get_current_time(), time_zone).date()


def get_utc_offset_minutes(time_zone: str) -> int:
    offset = convert_to_school_time(get_current_time(), time_zone).utcoffset()
    return int(offset.total_seconds() // 60) if offset else 0
