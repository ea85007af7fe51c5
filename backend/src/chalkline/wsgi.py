"""Production entry point for gunicorn."""

from chalkline.app import create_app, start_jobs
from chalkline.infra.request_log import configure_logging

configure_logging()
app = create_app()
start_jobs(app)
