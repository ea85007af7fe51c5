"""The writes that change a school's staff, classes, students, routes or timetable.

Their rules span rows (the last admin, no student in an archived class), so no constraint can hold
them. These writes are rare, so one lock serializes them. It blocks no read and no other write.
"""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from sqlalchemy import func, select

from chalkline.common.current_user import get_current_user
from chalkline.common.school_events import emit_school_change
from chalkline.infra.database import get_session

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def define_setup_write(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Hold the school's set-up lock from `view` until the commit, then emit `school:changed`."""

    @wraps(view)
    def run_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        lock_key = func.hashtextextended(f"setup:{get_current_user().school_id}", 0)
        get_session().execute(select(func.pg_advisory_xact_lock(lock_key)))
        emit_school_change()
        return view(*args, **kwargs)

    return run_view
