from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from tests.imports.support import list_errors, list_student_names, send_file
from tests.support.database import capture_statements, list_records, reload_record, update_record
from tests.support.factories import create_class, create_guardian, create_school, create_student

GUARDIAN_HEADER = "name,class,guardian name,guardian email"


def list_guardian_names():
    return sorted(guardian.name for guardian in list_records(Guardian))


def test_file_without_a_class_column_asks_for_a_class(admin_client):
    preview = send_file(admin_client, "name\nAnn Lee\n", operation="students/preview").json

    assert (preview["needsClass"], preview["rows"]) == (True, [])


def test_first_and_last_name_go_into_the_chosen_class(admin_client, school_class):
    send_file(admin_client, "last_name,first_name\nLee,Ann\n", classId=school_class.id)

    assert [(student.full_name, student.class_id) for student in list_records(Student)] == [
        ("Ann Lee", school_class.id)
    ]


def test_id_matches_a_renamed_student(admin_client, rider):
    update_record(rider, external_id="7")

    send_file(admin_client, "id,name,class\n7,Adam Reid,6A\n")

    assert list_student_names() == ["Adam Reid"]


def test_id_matches_a_student_whose_class_is_not_in_the_file(admin_client, rider):
    update_record(rider, external_id="00417")

    response = send_file(admin_client, "id,name,class\n00417,Adam Reed,6A\n")

    assert (response.json["counts"]["updated"], list_student_names()) == (1, ["Adam Reed"])


def test_moved_student_keeps_the_previous_class_through_a_second_import(
    admin_client, school_class, rider
):
    update_record(rider, external_id="00417")

    for name in ["Adam Reed", "Adam Reid"]:
        send_file(admin_client, f"id,name,class\n00417,{name},6A\n")

    assert reload_record(rider).previous_class_id == school_class.id


def test_name_and_class_match_a_student_and_empty_cells_clear_nothing(admin_client, rider, stop):
    send_file(admin_client, "id,name,class,route,stop\n7,adam reed,5b,,\n")

    assert (reload_record(rider).external_id, rider.stop_id) == ("7", stop.id)


def test_id_never_matches_another_schools_student(admin_client):
    student = create_student(create_class(create_school()), external_id="7")

    send_file(admin_client, "id,name,class\n7,Ann Lee,5B\n")

    assert reload_record(student).full_name == "Adam Reed"


def test_ambiguous_name_is_refused(admin_client, school_class, rider):
    create_student(school_class, "Adam Reed")

    response = send_file(admin_client, "name,class\nAdam Reed,5B\n")

    assert list_errors(response) == [
        (2, "name", "This class has more than one Adam Reed. Give each a student ID.")
    ]


def test_one_id_for_two_students_refuses_the_second(admin_client):
    response = send_file(admin_client, "id,name,class\n7,Ann,5B\n\n7,Ben,5B\n")

    assert list_errors(response) == [(4, "id", "Row 2 has the same ID with other details.")]


def test_route_and_stop_match_by_name(admin_client, stop):
    send_file(admin_client, "name,class,route,stop\nAnn,5B,north loop,ORCHARD WAY\n")

    assert [student.stop_id for student in list_records(Student)] == [stop.id]


def test_stop_name_alone_selects_its_route(admin_client, stop):
    send_file(admin_client, "name,class,stop\nAnn,5B,orchard way\n")

    [student] = list_records(Student)
    assert (student.route_id, student.stop_id) == (stop.route_id, stop.id)


def test_refused_row_creates_neither_its_class_nor_its_guardian(admin_client, stop):
    response = send_file(admin_client, "name,class,route,stop,parent\nAnn,9Z,North Loop,Moon,Pat\n")

    assert list_errors(response) == [(2, "stop", "North Loop has no stop called Moon.")]
    assert (response.json["newClassNames"], list_guardian_names()) == ([], [])


def test_invalid_email_gets_the_forms_message(admin_client):
    response = send_file(admin_client, f"{GUARDIAN_HEADER}\nAnn,5B,Pat,pat\n")

    assert list_errors(response) == [
        (2, "guardian email", "Enter an email address such as name@example.org.")
    ]


def test_siblings_share_a_guardian_by_email(admin_client):
    send_file(
        admin_client, f"{GUARDIAN_HEADER}\nAnn,5B,,pat@example.org\nBen,5B,Pat,PAT@example.org\n"
    )

    assert (list_guardian_names(), len(list_records(StudentGuardian))) == (["Pat"], 2)


def test_email_matches_a_stored_guardian_of_another_class_in_any_case(admin_client, rider):
    create_guardian(rider, name="Chloé", email="CHLOÉ@example.org")

    send_file(admin_client, f"{GUARDIAN_HEADER}\nBen,6A,Chloé,chloé@Example.org\n")

    assert (list_guardian_names(), len(list_records(StudentGuardian))) == (["Chloé"], 2)


def test_guardian_with_only_an_email_takes_it_as_the_name(admin_client):
    send_file(admin_client, f"{GUARDIAN_HEADER}\nAnn,5B,,pat@example.org\n")

    assert list_guardian_names() == ["pat@example.org"]


def test_guardian_name_matches_only_among_the_students_own(admin_client, rider):
    create_guardian(rider, name="Pat")

    send_file(admin_client, f"{GUARDIAN_HEADER}\nAdam Reed,5B,Pat,\nBen,5B,Pat,\n")

    assert list_guardian_names() == ["Pat", "Pat"]


def test_guardian_id_matches_before_the_email(admin_client, rider):
    create_guardian(rider, name="Pat", external_id="G1", email="old@example.org")

    send_file(admin_client, f"{GUARDIAN_HEADER},guardian id\nBen,5B,Patricia,new@example.org,G1\n")

    assert list_guardian_names() == ["Patricia"]


def test_second_import_of_shared_and_inconsistent_guardians_changes_nothing(admin_client):
    content = (
        f"{GUARDIAN_HEADER},guardian 2 name,guardian 2 email\n"
        "Ann,5B,Pat,home@example.org,Sam,home@example.org\n"
        "Ben,5B,Jo Lee,jo@example.org,,\n"
        "Cai,5B,Joanna Lee,jo@example.org,,\n"
    )
    send_file(admin_client, content)

    assert send_file(admin_client, content).json["counts"]["unchanged"] == 3
    assert list_guardian_names() == ["Jo Lee", "Pat", "Sam"]


def test_statement_count_is_independent_of_row_count(app, admin_client):
    statement_counts = []
    for row_count in [2, 200]:
        rows = "".join(
            f"Student {index},Class {row_count},Parent {index},\n" for index in range(row_count)
        )
        with capture_statements(app) as statements:
            assert (
                send_file(admin_client, f"{GUARDIAN_HEADER}\n{rows}").json["counts"]["created"]
                == row_count
            )
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
