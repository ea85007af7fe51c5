import pytest

from chalkline.modules.schools.schemas import TIME_ZONES
from tests.support.factories import create_class, create_school, create_slot, create_student

SETTINGS = {
    "name": "Al Noor School",
    "countryCode": "SA",
    "timeZone": "Asia/Riyadh",
    "schoolWeekdays": [7, 1, 2, 3, 4],
}


def test_settings_reach_every_account(admin_client, driver_client):
    admin_client.put("/api/v1/school", json=SETTINGS)

    school = driver_client.get("/api/v1/account").json["school"]

    assert {name: school[name] for name in SETTINGS} == SETTINGS


def test_weekdays_are_ordered_from_the_first(admin_client):
    response = admin_client.put(
        "/api/v1/school", json=SETTINGS | {"schoolWeekdays": [6, 2, 7, 2, 1]}
    )

    assert response.json["schoolWeekdays"] == [6, 7, 1, 2]


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"timeZone": "Mars/Olympus"}, {"timeZone": "Choose a time zone such as Europe/London."}),
        ({"schoolWeekdays": []}, {"schoolWeekdays": "Choose at least 1."}),
        ({"schoolWeekdays": [8]}, {"schoolWeekdays.0": "Enter 7 or less."}),
    ],
)
def test_invalid_settings_are_field_errors(admin_client, values, expected_fields):
    response = admin_client.put("/api/v1/school", json=SETTINGS | values)

    assert response.json["fields"] == expected_fields


def test_every_listed_time_zone_is_accepted(admin_client):
    countries = admin_client.get("/api/v1/countries").json["items"]

    assert {"code": "GB", "name": "United Kingdom", "timeZones": ["Europe/London"]} in countries
    assert {zone for country in countries for zone in country["timeZones"]} <= TIME_ZONES


def test_summary_counts_the_current_records_of_one_school(admin_client, school_class, rider):
    create_slot(school_class)
    create_student(school_class, is_active=False)
    other_class = create_class(create_school())
    create_slot(other_class)
    create_student(other_class)

    assert admin_client.get("/api/v1/school/summary").json == {
        "userCount": 3,
        "classCount": 1,
        "subjectCount": 1,
        "studentCount": 1,
        "slotCount": 1,
        "routeCount": 1,
    }
