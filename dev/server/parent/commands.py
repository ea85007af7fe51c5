"""Acts as the parent product: `python -m dev.server parent <command>`."""

import json
import time
from collections.abc import Sequence
from pathlib import Path

import click

from dev.server.parent.arguments import add_file_option, get_item
from dev.server.parent.client import ParentClient
from dev.server.parent.coursework_commands import COURSEWORK_COMMANDS
from dev.server.seed.accounts import DEMO_SCHOOL
from dev.server.seed.integration import get_demo_secret

POLL_INTERVAL_SECONDS = 1


@click.group("parent", commands=COURSEWORK_COMMANDS)
@click.option("--port", envvar="API_PORT", default=4000, show_default=True)
@click.option("--school", "school_code", default=DEMO_SCHOOL.code, show_default=True)
@click.option("--key", help="A key from the Admin Console. The default is the seeded one.")
@click.pass_context
def run_parent_command(
    context: click.Context, port: int, school_code: str, key: str | None
) -> None:
    """Call the development server as the parent product."""
    context.obj = ParentClient(f"http://127.0.0.1:{port}", key or get_demo_secret(school_code))


@run_parent_command.command("guardians")
@click.pass_obj
def print_guardians(client: ParentClient) -> None:
    """List the guardians with their students."""
    for guardian in client.list_guardians():
        students = (f"{item['fullName']} ({item['className']})" for item in guardian["students"])
        click.echo(f"{guardian['name']}: {', '.join(students)}")


@run_parent_command.command("send")
@click.argument("guardian_name")
@click.argument("staff_name")
@click.argument("text", default="")
@add_file_option
@click.pass_obj
def send_message(
    client: ParentClient, guardian_name: str, staff_name: str, text: str, paths: Sequence[Path]
) -> None:
    """Send a guardian's message to a staff member."""
    guardian = get_item(client.list_guardians(), "name", guardian_name)
    contacts = (
        contact
        for student in guardian["students"]
        for contact in client.list_contacts(guardian["id"], student["id"])
    )
    staff_member = get_item(contacts, "displayName", staff_name)
    message = client.send_message(guardian["id"], staff_member["id"], text, paths)
    click.echo(f"Sent message {message['sequence']} to {staff_name}.")


@run_parent_command.command("events")
@click.option("--cursor", default=0, help="The sequence of the last event already read.")
@click.option("--follow", is_flag=True, help="Keep polling for new events.")
@click.pass_obj
def print_events(client: ParentClient, cursor: int, follow: bool) -> None:
    """Print the event feed, one JSON object per line."""
    while True:
        page = client.list_events(cursor)
        cursor = page["nextCursor"]
        for entry in page["items"]:
            click.echo(json.dumps(entry, ensure_ascii=False))
        if not page["items"]:
            if not follow:
                return
            time.sleep(POLL_INTERVAL_SECONDS)
