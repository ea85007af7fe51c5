"""Resolves the names on the command line to records."""

from collections.abc import Iterable
from pathlib import Path

import click

from dev.server.parent.client import JsonObject, LinkedStudent, ParentClient

add_file_option = click.option(
    "--file", "paths", multiple=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)


def get_item(items: Iterable[JsonObject], field_name: str, value: str) -> JsonObject:
    """Return the first of `items` whose `field_name` equals `value`, ignoring case."""
    for item in items:
        if item[field_name].casefold() == value.casefold():
            return item
    raise click.UsageError(f"No available record has {field_name} {value!r}.")


def get_student(client: ParentClient, student_name: str) -> LinkedStudent:
    """Return the student named `student_name`, with their first guardian."""
    students = (
        student | {"guardianId": guardian["id"]}
        for guardian in client.list_guardians()
        for student in guardian["students"]
    )
    student = get_item(students, "fullName", student_name)
    return LinkedStudent(student["guardianId"], student["id"])
