import pytest
from pydantic import TypeAdapter

from chalkline.common.clock import set_current_time_zone
from chalkline.common.schemas import SchoolTimestamp


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("2027-01-12T12:30", "2027-01-12T12:30:00+01:00"),
        ("2027-07-12T12:30", "2027-07-12T12:30:00+02:00"),
        ("2027-07-12T22:30:00Z", "2027-07-13T00:30:00+02:00"),
    ],
)
def test_value_gets_the_schools_offset_at_that_instant(app, value, expected):
    with app.app_context():
        set_current_time_zone("Europe/Paris")

        assert TypeAdapter(SchoolTimestamp).validate_python(value).isoformat() == expected
