"""Development commands: `python -m dev.server <command>`."""

import json
import signal
import socket
import sys
from tempfile import TemporaryDirectory

import click
from alembic import command
from sqlalchemy import make_url
from tzlocal import get_localzone_name

from chalkline.app import create_app
from chalkline.infra.database import commit_transaction
from chalkline.infra.migrations import create_alembic_config
from chalkline.modules.schools.access import find_school_by_code
from dev.server.databases import create_temporary_database, drop_database, prepare_database
from dev.server.gunicorn_process import run_gunicorn
from dev.server.parent.commands import run_parent_command
from dev.server.seed.accounts import DEMO_SCHOOL, EMPTY_SCHOOL
from dev.server.seed.schools import create_demo_school, create_empty_school
from dev.server.settings import BACKEND_DIRECTORY, create_dev_settings, get_database_url
from dev.server.simulator.commands import simulate_buses


@click.group()
def main() -> None:
    # SystemExit unwinds the context managers that stop gunicorn and drop temporary databases.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit(0))


@main.command("prepare")
def prepare_dev_database() -> None:
    """Create and migrate the development database, and seed the schools that it lacks."""
    prepare_database(get_database_url())
    app = create_app(create_dev_settings())
    for code, create_school in [
        (DEMO_SCHOOL.code, create_demo_school),
        (EMPTY_SCHOOL.code, create_empty_school),
    ]:
        with app.app_context():
            if find_school_by_code(code) is None:
                create_school(code, get_localzone_name() or "UTC")
                commit_transaction()


@main.command("drop-database")
def drop_dev_database() -> None:
    """Drop the development database, so that the next `npm run dev` seeds it for today."""
    click.confirm(f"Drop {make_url(get_database_url())}?", abort=True)
    drop_database(get_database_url())


@main.command("serve")
@click.option("--port", type=int, required=True)
def serve_dev_app(port: int) -> None:
    """Serve the development database on all interfaces, so that phones can reach it."""
    listener = _open_listener("0.0.0.0", port)
    with run_gunicorn("dev.server.app:create_dev_app()", listener, {}, ["--reload"]) as process:
        sys.exit(process.wait())


@main.command("serve-tests")
def serve_test_app() -> None:
    """Serve a temporary database on a free loopback port, and print that port."""
    with create_temporary_database() as database_url, TemporaryDirectory() as upload_directory:
        environment = {"DATABASE_URL": database_url, "UPLOAD_DIRECTORY": upload_directory}
        listener = _open_listener("127.0.0.1", 0)
        with run_gunicorn("dev.server.app:create_test_app()", listener, environment) as process:
            click.echo(listener.getsockname()[1])
            sys.exit(process.wait())


@main.command("write-openapi")
def write_openapi_file() -> None:
    """Write backend/openapi.json."""
    document = json.dumps(create_app(create_dev_settings()).api_doc, indent=2, sort_keys=True)
    (BACKEND_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


@main.command("write-migration")
@click.argument("revision_id")
@click.argument("message")
def write_migration(revision_id: str, message: str) -> None:
    """Write a migration for the difference between the existing migrations and the models."""
    with create_temporary_database() as url, create_app(create_dev_settings(url)).app_context():
        command.revision(create_alembic_config(), message, autogenerate=True, rev_id=revision_id)


def _open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {port}: {error}. Set API_PORT.") from None


main.add_command(run_parent_command)
main.add_command(simulate_buses)
main()
