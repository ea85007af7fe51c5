"""Production entry point for gunicorn."""

from chalkline.app import create_app, start_jobs

app = create_app()
start_jobs(app)
