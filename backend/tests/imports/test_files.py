from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from chalkline.modules.students.models import Student
from tests.imports.support import create_workbook, list_errors, list_student_names, send_file
from tests.support.database import list_records

CLEAN_TEXT = "name,class\nÉmile Roux,5B\nSofia O’Neill,5B\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_TEXT, id="clean"),
        pytest.param(CLEAN_TEXT.encode("utf-8-sig"), id="bom"),
        pytest.param(CLEAN_TEXT.encode("cp1252"), id="windows-1252"),
        pytest.param(CLEAN_TEXT.replace(",", "\t").encode("utf-16"), id="utf-16-with-tabs"),
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="carriage-returns"),
        pytest.param(CLEAN_TEXT.replace("\n", ",,\r\n"), id="trailing-delimiters"),
        pytest.param(f"{CLEAN_TEXT},,\n", id="empty-last-row"),
        pytest.param(f"Class list, spring\n\n{CLEAN_TEXT}", id="title"),
        pytest.param(CLEAN_TEXT.replace("name,class", "FULL_NAME, Class Name"), id="headings"),
        pytest.param(f"{CLEAN_TEXT}name,class\n", id="repeated-header"),
    ],
)
def test_saved_variant_gives_the_students_of_the_clean_file(admin_client, content):
    response = send_file(admin_client, content)

    assert (list_student_names(), list_errors(response)) == (["Sofia O’Neill", "Émile Roux"], [])


def test_ids_stay_text_and_a_second_import_creates_nobody(admin_client):
    ids = ["00417", "417", "12e345", 5021]
    content = create_workbook(
        Students=[["id", "name", "class"], *([value, "Ann Lee", "5B"] for value in ids)]
    )
    send_file(admin_client, content)

    response = send_file(admin_client, content)

    assert {student.external_id for student in list_records(Student)} == {
        "00417",
        "417",
        "12e345",
        "5021",
    }
    assert response.json["counts"] == {"created": 0, "updated": 0, "unchanged": 4, "refused": 0}


@pytest.mark.parametrize(("query", "expected_name"), [({}, "Ann"), ({"sheetIndex": 2}, "Ben")])
def test_sheet_defaults_to_the_first_with_known_headings(admin_client, query, expected_name):
    header = ["name", "class"]
    content = create_workbook(
        Notes=[["Read me"]], First=[header, ["Ann", "5B"]], Second=[header, ["Ben", "6A"]]
    )

    send_file(admin_client, content, **query)

    assert list_student_names() == [expected_name]


def test_row_with_an_unquoted_comma_is_refused(admin_client):
    response = send_file(admin_client, "name,class\nReed, Adam,5B\n")

    assert list_errors(response) == [(2, None, "This row has more cells than there are headings.")]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param("", "is empty", id="empty"),
        pytest.param('name,class\n"Ann,5B\nBen,5B\n', "quotation mark", id="open-quote"),
        pytest.param(b"PK\x03\x04damaged", "Save it as CSV or xlsx", id="damaged-xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(500), "Save it as CSV or xlsx", id="xls"),
        pytest.param("name,class\n" + "Ann,5B\n" * 20_001, "more than 20,000 rows", id="rows"),
        pytest.param("x" * (10 * 1024 * 1024 + 1), "larger than 10 MB", id="bytes"),
    ],
)
def test_unreadable_file_gets_a_message_with_the_cause(admin_client, content, expected_text):
    response = send_file(admin_client, content)

    assert response.status_code == 422
    assert expected_text in response.json["message"]


def test_workbook_over_100_mb_unpacked_is_refused(admin_client):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", bytes(100 * 1024 * 1024 + 1))

    assert "100 MB" in send_file(admin_client, stream.getvalue()).json["message"]


@pytest.mark.parametrize("kind", ["students", "staff", "timetable"])
def test_template_imports_without_errors(admin_client, kind):
    template = admin_client.get(f"/api/v1/imports/{kind}/template").data

    assert send_file(admin_client, template, operation=kind).json["counts"]["created"] == 2


def test_preview_saves_nothing(admin_client):
    response = send_file(admin_client, CLEAN_TEXT, operation="students/preview")

    assert (response.json["counts"]["created"], response.json["newClassNames"]) == (2, ["5B"])
    assert list_student_names() == []


def test_corrected_matching_replaces_the_automatic_one(admin_client):
    send_file(
        admin_client,
        "name,Élève,class\nMs Reed,Adam,5B\n",
        fields=["ignored", "fullName", "class.name"],
    )

    assert list_student_names() == ["Adam"]


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [
        ("first name,class", "Match a column to Full name, or to First name and Last name."),
        ("name,class,name", "Two columns are matched to Full name. Keep one of them."),
        ("name,surname,class", "A column is matched to Last name, so match one to First name too."),
    ],
)
def test_incomplete_or_ambiguous_matching_is_reported(admin_client, header, expected_message):
    response = send_file(admin_client, f"{header}\nAnn,Lee\n", operation="students/preview")

    assert response.json["matchingError"] == expected_message
