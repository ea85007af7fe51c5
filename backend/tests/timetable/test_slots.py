from datetime import time
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from chalkline.common.current_user import Role
from chalkline.common.error_handlers import convert_to_api_error
from chalkline.modules.subjects.models import Subject
from chalkline.modules.timetable.models import TimetableSlot
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import list_records
from tests.support.factories import create_class, create_school, create_slot, create_user

SLOTS_PATH = "/api/v1/timetable/slots"


def create_body(school_class, **values):
    body = {
        "classId": school_class.id,
        "subject": "Art",
        "weekday": 1,
        "start": "08:00",
        "end": "08:45",
    }
    return body | values


def post_slot(client, school_class, **values):
    return client.post(SLOTS_PATH, json=create_body(school_class, **values))


def test_slot_defaults_to_the_creator_and_creates_its_subject(admin_client, school_class):
    slot = post_slot(admin_client, school_class).json

    assert (slot["teacherName"], slot["start"], slot["end"]) == ("Grace Okafor", "08:00", "08:45")
    assert admin_client.get(SLOTS_PATH).json["items"] == [slot]
    assert [subject.name for subject in list_records(Subject)] == ["Art"]


def test_subject_takes_its_stored_spelling(admin_client, school_class):
    create_slot(school_class, weekday=2)

    assert (
        post_slot(admin_client, school_class, subject=" MATHEMATICS").json["subject"]
        == "Mathematics"
    )


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [
        ("08:45", "09:30", 200),
        ("07:15", "08:00", 200),
        ("08:44", "09:30", 422),
        ("08:10", "08:20", 422),
        ("07:00", "10:00", 422),
    ],
)
def test_slots_are_half_open(admin_client, school_class, start, end, expected_status):
    create_slot(school_class)

    assert (
        post_slot(admin_client, school_class, start=start, end=end).status_code == expected_status
    )


def test_slot_does_not_overlap_itself(admin_client, school_class):
    slot = create_slot(school_class)

    admin_client.put(f"{SLOTS_PATH}/{slot.id}", json=create_body(school_class, room="Lab 2"))

    assert admin_client.get(f"{SLOTS_PATH}/{slot.id}").json["room"] == "Lab 2"


def test_class_overlap_names_the_other_slot(admin_client, school_class):
    create_slot(school_class)

    assert post_slot(admin_client, school_class).json["fields"] == {
        "start": "5B already has Mathematics at 08:00–08:45."
    }


def test_teacher_overlap_names_the_other_slot(admin_client, school, teacher, school_class):
    create_slot(school_class)

    response = post_slot(admin_client, create_class(school, name="6A"), teacherId=teacher.id)

    assert response.json["fields"] == {
        "start": "Nadia Karim already teaches Mathematics to 5B at 08:00–08:45."
    }


@pytest.mark.parametrize("end", ["08:00", "07:59"])
def test_end_must_be_later_than_start(admin_client, school_class, end):
    assert post_slot(admin_client, school_class, end=end).json["fields"] == {
        "end": "The end must be later than the start."
    }


def test_exactly_one_of_two_concurrent_overlapping_slots_is_saved(app, admin, school_class):
    responses = run_concurrently(
        [
            partial(post_slot, create_user_client(app, admin), school_class, start=start)
            for start in ["08:00", "08:30"]
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert len(list_records(TimetableSlot)) == 1


def test_database_refuses_a_class_overlap(school_class, admin):
    create_slot(school_class)

    with pytest.raises(IntegrityError) as error_info:
        create_slot(school_class, admin, start=time(8, 44))

    assert convert_to_api_error(error_info.value).fields == {
        "start": "This class already has a lesson at this time."
    }


def test_database_refuses_a_teacher_overlap(school, school_class, teacher):
    create_slot(create_class(school, name="6A"), teacher)

    with pytest.raises(IntegrityError) as error_info:
        create_slot(school_class, teacher)

    assert convert_to_api_error(error_info.value).fields == {
        "start": "This teacher already has a lesson at this time."
    }


def test_class_of_another_school_is_a_field_error(other_school_client, school_class):
    assert post_slot(other_school_client, school_class).json["fields"] == {
        "classId": "Choose a current class."
    }


def test_teacher_of_another_school_is_a_field_error(admin_client, school_class):
    response = post_slot(
        admin_client, school_class, teacherId=create_user(create_school(), Role.TEACHER).id
    )

    assert response.json["fields"] == {"teacherId": "Choose an active teacher or administrator."}


def test_slots_filter_by_class_or_teacher(teacher_client, school, teacher, school_class):
    other_class = create_class(school, name="6A")
    create_slot(school_class, subject="Art")
    create_slot(other_class, subject="Music")

    def list_subjects(query):
        return [
            slot["subject"] for slot in teacher_client.get(f"{SLOTS_PATH}?{query}").json["items"]
        ]

    assert list_subjects(f"teacherId={teacher.id}") == ["Art"]
    assert list_subjects(f"classId={other_class.id}") == ["Music"]


def test_slots_page_by_weekday_and_start(teacher_client, school_class):
    create_slot(school_class, weekday=2)
    create_slot(school_class, start=time(13), end=time(14))

    first_page = teacher_client.get(f"{SLOTS_PATH}?limit=1").json
    last_page = teacher_client.get(
        SLOTS_PATH, query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [slot["start"] for slot in first_page["items"] + last_page["items"]] == [
        "13:00",
        "08:00",
    ]


def test_delete_removes_the_slot(admin_client, school_class):
    admin_client.delete(f"{SLOTS_PATH}/{create_slot(school_class).id}")

    assert list_records(TimetableSlot) == []
