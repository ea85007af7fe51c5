import pytest

from chalkline.common.clock import get_current_time
from chalkline.modules.duties.models import Duty
from tests.support.database import list_records


def create_duty(client, officer, **values):
    body = {
        "officerId": str(officer.id),
        "date": str(get_current_time().date()),
        "place": "Main gate",
        "from": "07:45",
        "to": "08:15",
    }
    return client.post("/api/v1/duties", json=body | values)


def mark_done(client, duty):
    return client.put(f"/api/v1/duties/{duty['id']}/done", json={"done": True})


def list_duties(client):
    return client.get("/api/v1/duties").json["items"]


def test_weekly_duty_repeats_up_to_its_last_date(admin_client, officer):
    create_duty(admin_client, officer, date="2100-01-04", repeatUntil="2100-01-18")

    assert [duty["date"] for duty in list_duties(admin_client)] == [
        "2100-01-04",
        "2100-01-11",
        "2100-01-18",
    ]


def test_series_notifies_its_officer_once(admin_client, officer, officer_client):
    create_duty(admin_client, officer, date="2100-01-04", repeatUntil="2100-01-18")

    notices = officer_client.get("/api/v1/notices").json["items"]

    assert [notice["body"] for notice in notices] == ["Main gate, Mon 4 Jan, 07:45–08:15"]


@pytest.mark.parametrize(
    "values", [{"to": "07:45"}, {"repeatUntil": "2020-01-01"}, {"repeatUntil": "2150-01-01"}]
)
def test_invalid_value_is_reported_at_its_field(admin_client, officer, values):
    assert create_duty(admin_client, officer, **values).json["fields"].keys() == values.keys()


def test_duty_cannot_be_given_to_a_driver(admin_client, driver):
    assert list(create_duty(admin_client, driver).json["fields"]) == ["officerId"]


def test_officer_cannot_create_a_duty(officer_client, officer):
    assert create_duty(officer_client, officer).status_code == 403


def test_officer_marks_an_own_duty_done(admin_client, officer, officer_client):
    assert mark_done(officer_client, create_duty(admin_client, officer).json).json["done"] is True


def test_duty_of_a_later_date_cannot_be_done(admin_client, officer):
    duty = create_duty(admin_client, officer, date="2100-01-04").json

    assert mark_done(admin_client, duty).json["code"] == "duty_in_future"


def test_colleagues_duty_is_hidden_from_an_officer(admin_client, admin, officer_client):
    duty = create_duty(admin_client, admin).json

    assert (list_duties(officer_client), mark_done(officer_client, duty).status_code) == ([], 404)


@pytest.mark.parametrize(("includes_later_weeks", "expected_count"), [("false", 2), ("true", 1)])
def test_deleting_the_middle_of_a_series(
    admin_client, officer, includes_later_weeks, expected_count
):
    create_duty(admin_client, officer, date="2100-01-04", repeatUntil="2100-01-18")
    duty_id = list_duties(admin_client)[1]["id"]

    admin_client.delete(f"/api/v1/duties/{duty_id}?includesLaterWeeks={includes_later_weeks}")

    assert len(list_records(Duty)) == expected_count
