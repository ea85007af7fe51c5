from io import BytesIO

from openpyxl import Workbook

from chalkline.modules.students.models import Student
from tests.support.database import list_records


def send_file(client, content, *, operation="students", **query):
    """Import `content`, which is bytes or the text of a CSV file."""
    stream = BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post(
        f"/api/v1/imports/{operation}", data={"file": (stream, "upload")}, query_string=query
    )


def create_workbook(**sheets):
    workbook = Workbook(write_only=True)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def list_student_names():
    return sorted(student.full_name for student in list_records(Student))


def list_errors(response):
    return [
        (row["row"], row["column"], row["message"])
        for row in response.json["rows"]
        if row["outcome"] == "refused"
    ]
