from datetime import time

import pytest

from chalkline.modules.timetable.models import TimetableSlot
from tests.imports.support import create_workbook, list_errors, send_file
from tests.support.database import list_records
from tests.support.factories import create_slot

HEADER = "class,day,start,end,subject,teacher"


def import_slots(client, *rows):
    return send_file(client, "\n".join([HEADER, *rows]), operation="timetable")


def list_slot_times():
    return [(slot.weekday, slot.start, slot.end) for slot in list_records(TimetableSlot)]


@pytest.mark.parametrize(
    "cells", ["Monday,08:00,13:00", "Mon,8:00,13:00:00", "MON.,8:00 AM,1:00 PM", "mo,8.00,1pm"]
)
def test_day_and_time_spellings_give_the_same_slot(admin_client, cells):
    import_slots(admin_client, f"5B,{cells},Art,")

    assert list_slot_times() == [(1, time(8), time(13))]


def test_workbook_time_cells_are_read(admin_client):
    content = create_workbook(Week=[HEADER.split(","), ["5B", "Tue", time(8), time(8, 45), "Art"]])

    send_file(admin_client, content, operation="timetable")

    assert list_slot_times() == [(2, time(8), time(8, 45))]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_message"),
    [
        ("5B,Mon,1:30,14:00,Art,", "start", "1:30 could be morning or afternoon. Add AM or PM."),
        ("5B,1,08:00,09:00,Art,", "day", "Write the day’s name, such as Monday or Mon."),
        ("5B,Mon,09:00,08:00,Art,", "end", "The end must be later than the start."),
        (
            "5B,Mon,08:00,09:00,Art,Bob",
            "teacher",
            "No teacher is called Bob. Add them to Staff first.",
        ),
    ],
)
def test_invalid_cell_is_named(admin_client, row, expected_column, expected_message):
    assert list_errors(import_slots(admin_client, row)) == [(2, expected_column, expected_message)]


def test_overlap_within_the_file_names_the_other_slot(admin_client):
    response = import_slots(admin_client, "5B,Mon,08:00,08:45,Art,", "5B,Mon,08:44,09:30,Music,")

    assert list_errors(response) == [(3, "start", "5B already has Art at 08:00–08:45.")]


def test_later_row_can_free_the_teacher_of_an_earlier_one(admin_client, school_class):
    create_slot(school_class)

    response = import_slots(
        admin_client, "6A,Mon,08:00,08:45,Art,Nadia Karim", "5B,Mon,08:00,08:45,Art,grace.okafor"
    )

    assert response.json["counts"] == {"created": 1, "updated": 1, "unchanged": 0, "refused": 0}


def test_second_import_changes_nothing(admin_client):
    rows = ["5B,Mon,08:00,08:45,Art,", "5B,Tue,08:00,08:45,ART,"]
    import_slots(admin_client, *rows)

    assert import_slots(admin_client, *rows).json["counts"]["unchanged"] == 2


def test_teachers_stored_slot_in_a_class_outside_the_file_is_an_overlap(admin_client, school_class):
    create_slot(school_class)

    response = import_slots(admin_client, "6A,Mon,08:00,08:45,Art,Nadia Karim")

    assert list_errors(response) == [
        (2, "start", "Nadia Karim already teaches Mathematics to 5B at 08:00–08:45.")
    ]
