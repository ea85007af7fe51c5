from datetime import date, datetime

import pytest

from chalkline.modules.attendance.late_rule import is_late_allowed
from tests.attendance.support import (
    MONDAY,
    get_sheet_url,
    list_statuses,
    record_late_arrival,
    submit_sheet,
    submit_status,
)
from tests.support.factories import create_slot
from tests.support.rule_cases import load_rule_cases

ARRIVAL_TIME = f"{MONDAY}T08:20:00Z"


@pytest.mark.parametrize("case", load_rule_cases("lateRule"))
def test_late_rule(case):
    local_time = datetime.fromisoformat(f"{case['now']['date']}T{case['now']['time']}")

    assert (
        is_late_allowed(date.fromisoformat(case["sheetDate"]), case["firstStart"], local_time)
        is case["isAllowed"]
    )


@pytest.mark.parametrize("is_gate", [False, True])
@pytest.mark.parametrize(("taken_time", "expected_status"), [("07:59", 422), ("08:01", 200)])
def test_late_depends_on_when_the_sheet_was_taken(
    officer_client, school_class, teacher, rider, is_gate, taken_time, expected_status
):
    create_slot(school_class, teacher)
    sheet_key = "gate" if is_gate else school_class.id

    response = submit_sheet(
        officer_client, sheet_key, {rider: "late"}, taken_at=f"{MONDAY}T{taken_time}:00Z"
    )

    assert response.status_code == expected_status


def test_late_arrival_amends_a_submitted_absence(teacher_client, officer_client, rider):
    submit_status(teacher_client, rider, "absent", taken_at=f"{MONDAY}T08:05:00Z")

    record_late_arrival(officer_client, rider, ARRIVAL_TIME)

    sheet = officer_client.get(get_sheet_url(rider.class_id, MONDAY)).json
    assert [(record["status"], record["arrivedAt"]) for record in sheet["records"]] == [
        ("late", ARRIVAL_TIME)
    ]
    assert sheet["submittedByName"] == "Nadia Karim"


@pytest.mark.parametrize(
    ("status", "taken_time", "expected_status"),
    [("absent", "08:05", "late"), ("present", "08:30", "late"), ("absent", "08:30", "absent")],
)
def test_only_a_later_absence_overwrites_a_late_arrival(
    teacher_client, officer_client, rider, status, taken_time, expected_status
):
    record_late_arrival(officer_client, rider, ARRIVAL_TIME)

    response = submit_status(teacher_client, rider, status, taken_at=f"{MONDAY}T{taken_time}:00Z")

    assert [record["status"] for record in response.json["records"]] == [expected_status]


def test_late_arrival_also_amends_the_gate(officer_client, rider):
    submit_sheet(officer_client, "gate", {rider: "absent"})

    record_late_arrival(officer_client, rider)

    assert list_statuses(officer_client, "gate") == {"Adam Reed": "late"}


def test_teacher_cannot_record_a_late_arrival(teacher_client, rider):
    assert record_late_arrival(teacher_client, rider).status_code == 403
