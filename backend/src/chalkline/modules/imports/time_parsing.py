"""Parses weekdays and times as people type them."""

import re

from chalkline.common.errors import FieldError

WEEKDAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?[0-9]|2[0-3])(?:[:.h]?(?P<minute>[0-5][0-9])(?::00)?)?"
    r" ?(?:(?P<half>[ap])\.?m\.?)?",
    re.IGNORECASE,
)
# In a timetable, "1:30" most likely means 13:30, but it does not say so.
AMBIGUOUS_HOURS = {"1", "2", "3", "4", "5"}


def parse_weekday(text: str) -> int:
    """Return the ISO weekday of an English name or an abbreviation of two or more letters."""
    prefix = text.rstrip(".").capitalize()
    for weekday, name in enumerate(WEEKDAY_NAMES, start=1):
        if len(prefix) >= 2 and name.startswith(prefix):
            return weekday
    raise FieldError("weekday", "Write the day’s name, such as Monday or Mon.")


def parse_time(text: str, *, field: str) -> str:
    """Return `text` as `HH:mm`."""
    match = TIME_PATTERN.fullmatch(text)
    if (
        match is None
        or not (match["minute"] or match["half"])
        or (match["half"] and not 1 <= int(match["hour"]) <= 12)
    ):
        raise FieldError(field, "Write a time such as 08:00 or 8:00 AM.")
    hour = int(match["hour"])
    if match["half"]:
        hour = hour % 12 + (12 if match["half"].lower() == "p" else 0)
    elif match["hour"] in AMBIGUOUS_HOURS:
        raise FieldError(field, f"{text} could be morning or afternoon. Add AM or PM.")
    return f"{hour:02}:{match['minute'] or '00'}"
