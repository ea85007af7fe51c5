"""The parent client's commands for assignments, exams, schedules and online classes."""

import json
from collections.abc import Iterable, Sequence
from pathlib import Path

import click

from dev.server.parent.arguments import add_file_option, get_item, get_student
from dev.server.parent.client import JsonObject, ParentClient

PERIODS = ["upcoming", "past"]

add_period_option = click.option(
    "--period", type=click.Choice(PERIODS), default="upcoming", show_default=True
)


@click.command("assignments")
@click.argument("student_name")
@add_period_option
@click.pass_obj
def print_assignments(client: ParentClient, student_name: str, period: str) -> None:
    """List a student's assignments with their submissions."""
    _print_records(client.list_assignments(get_student(client, student_name), period))


@click.command("submit")
@click.argument("student_name")
@click.argument("title")
@click.argument("text", default="")
@add_file_option
@click.pass_obj
def submit_work(
    client: ParentClient, student_name: str, title: str, text: str, paths: Sequence[Path]
) -> None:
    """Submit a student's work for the assignment TITLE."""
    student = get_student(client, student_name)
    assignments = (item for period in PERIODS for item in client.list_assignments(student, period))
    assignment = get_item(assignments, "title", title)
    submission = client.submit_work(student, assignment["id"], text, paths)
    click.echo(f"Submitted {'late' if submission['isLate'] else 'on time'}.")


@click.command("exams")
@click.argument("student_name")
@add_period_option
@click.pass_obj
def print_exams(client: ParentClient, student_name: str, period: str) -> None:
    """List a student's exams with their results."""
    _print_records(client.list_exams(get_student(client, student_name), period))


@click.command("attempt")
@click.argument("student_name")
@click.argument("title")
@click.argument("answer_texts", metavar="[ANSWERS]...", nargs=-1)
@click.pass_obj
def run_attempt(
    client: ParentClient, student_name: str, title: str, answer_texts: Sequence[str]
) -> None:
    """Sit the exam TITLE. Prompts for each question that ANSWERS does not cover.

    An answer is a text or an option's number, from 1. An empty one skips its question.
    """
    student = get_student(client, student_name)
    exams = (item for period in PERIODS for item in client.list_exams(student, period))
    exam_id = get_item(exams, "title", title)["id"]
    attempt = client.start_attempt(student, exam_id)
    click.echo(f"The attempt ends at {attempt['endsAt']}.")

    answers = []
    for index, question in enumerate(attempt["questions"]):
        text = answer_texts[index] if index < len(answer_texts) else _prompt_answer(question)
        answers.append(_parse_answer(question, text))
        client.save_attempt(student, exam_id, answers, is_final=False)
    attempt = client.save_attempt(student, exam_id, answers, is_final=True)
    click.echo(f"Submitted with status {attempt['status']}.")


@click.command("schedules")
@click.argument("student_name")
@click.pass_obj
def print_exam_schedules(client: ParentClient, student_name: str) -> None:
    """List the exam schedules of a student's class."""
    _print_records(client.list_exam_schedules(get_student(client, student_name)))


@click.command("online-classes")
@click.argument("student_name")
@add_period_option
@click.pass_obj
def print_online_classes(client: ParentClient, student_name: str, period: str) -> None:
    """List a student's online classes."""
    _print_records(client.list_online_classes(get_student(client, student_name), period))


def _print_records(records: Iterable[JsonObject]) -> None:
    for record in records:
        click.echo(json.dumps(record, ensure_ascii=False))


def _prompt_answer(question: JsonObject) -> str:
    click.echo(f"\n{question['text']}")
    for number, option in enumerate(question["options"], start=1):
        click.echo(f"  {number}. {option}")
    text: str = click.prompt("Answer", default="", show_default=False)
    return text


def _parse_answer(question: JsonObject, text: str) -> JsonObject:
    if question["type"] == "short" or not text:
        return {"questionId": question["id"], "text": text}
    if not text.isdecimal():
        raise click.UsageError(f"An mcq answer must be an option's number, got {text!r}.")
    return {"questionId": question["id"], "selectedIndex": int(text) - 1}


COURSEWORK_COMMANDS = [
    print_assignments,
    submit_work,
    print_exams,
    run_attempt,
    print_exam_schedules,
    print_online_classes,
]
