"""Sends every valid example with one id at a time replaced by that of another school's record."""

from sqlalchemy import select

from chalkline.infra.database import Model
from chalkline.modules.schools.models import School
from dev.server.examples.operations import RequestBuilder, find_value_key
from tests.access.support import build_example, list_examples, seed_example_school, send_example
from tests.support.database import list_records, session

# These fields treat another school's id like any unknown id, which is not an error.
TOLERANT_FIELDS = {
    # Filters, which then match nothing.
    "list_assignments:classId",
    "list_exam_schedules:classId",
    "list_exams:classId",
    "list_online_classes:classId",
    "list_safety_alerts:studentId",
    "list_slots:classId",
    "list_slots:teacherId",
    "list_students:classId",
    # Actions, which then change nothing.
    "leave:conversationId",
    "mark_notice_read:noticeId",
    "undo_trip_event:eventId",
    # Ids that only name a new record of the caller's own school.
    "create_assessment:id",
    "create_behaviour_entry:id",
    "create_course:lessons.id",
    "message:send:clientId",
    "record_trip_event:id",
    "update_course:lessons.id",
    "upload_attachment:attachmentId",
    "upload_guardian_attachment:attachmentId",
}


def dump_school(code):
    [school] = list_records(School, code=code)
    tables = [table for table in Model.metadata.sorted_tables if "school_id" in table.c]
    return {
        repr(row)
        for table in tables
        for row in session.execute(select(table).filter_by(school_id=school.id))
    }


def test_foreign_id_is_refused_and_changes_nothing_in_its_school(app, example_school):
    foreign_values = seed_example_school(app, "FOREIGN").values
    foreign_rows = dump_school("FOREIGN")
    id_fields = [
        (example.operation_id, field_path, location)
        for example in list_examples(RequestBuilder(app, example_school.values))
        for field_path, location in example.id_fields.items()
    ]

    # The requests that succeed come last, so that their records cannot affect the others.
    id_fields.sort(key=lambda id_field: ":".join(id_field[:2]) in TOLERANT_FIELDS)

    wrong_results = {}
    for operation_id, field_path, location in id_fields:
        key = f"{operation_id}:{field_path}"
        foreign_id = foreign_values[find_value_key(foreign_values, operation_id, field_path)]
        request = build_example(
            RequestBuilder(app, example_school.values | {key: foreign_id}), operation_id
        )
        status, body = send_example(app, request, example_school.get_token(request), commits=True)
        refusal_statuses = {404} if location == "path" else {404, 422}
        expected_statuses = {200, 204} if key in TOLERANT_FIELDS else refusal_statuses
        if status not in expected_statuses or (location == "query" and foreign_id in body):
            wrong_results[key] = status

    assert wrong_results == {}
    assert dump_school("FOREIGN") == foreign_rows
