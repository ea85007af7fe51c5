"""Periodic jobs. Every process runs every job, so a job must be idempotent."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.gevent import GeventScheduler
from flask import Flask

from chalkline.infra.database import commit_transaction


@dataclass(frozen=True)
class Job:
    """Calls `function` every `interval`, in one transaction without a tenant scope."""

    function: Callable[[], None]
    interval: timedelta


def run_job(app: Flask, function: Callable[[], None]) -> None:
    with app.app_context():
        function()
        commit_transaction()


def start_scheduler(app: Flask, jobs: Iterable[Job]) -> None:
    scheduler = GeventScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job.function),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
        )
    scheduler.start()
