"""Tenant scope: restricts a session's ORM statements to one school.

The scope does not reach Core statements or upserts. Load every id from a request through its
access function before using it in one.
"""

from functools import lru_cache
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import Executable, ForeignKey, event
from sqlalchemy.orm import (
    LoaderCriteriaOption,
    Mapped,
    ORMExecuteState,
    Session,
    mapped_column,
    with_loader_criteria,
)

from chalkline.infra.database import Model, get_session

# Each statement's scoped copies, by school id. SQLAlchemy computes a cache key once per statement
# object, so a module-level statement saves that work only if its copy is reused too.
_scoped_statements: WeakKeyDictionary[Executable, dict[UUID, Executable]] = WeakKeyDictionary()


class TenantModel(Model):
    """Base of every table whose rows belong to one school."""

    __abstract__ = True

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))


def set_tenant(school_id: UUID) -> None:
    """Scope the current session to `school_id`, which new rows also inherit."""
    get_session().info["school_id"] = school_id


@lru_cache(maxsize=1024)
def _create_tenant_criteria(school_id: UUID) -> LoaderCriteriaOption:
    return with_loader_criteria(
        TenantModel, lambda model: model.school_id == school_id, include_aliases=True
    )


@event.listens_for(Session, "do_orm_execute")
def _apply_tenant_criteria(state: ORMExecuteState) -> None:
    school_id = state.session.info.get("school_id")
    if school_id and state.is_orm_statement and not state.is_insert:
        copies = _scoped_statements.setdefault(state.statement, {})
        if school_id not in copies:
            copies[school_id] = state.statement.options(_create_tenant_criteria(school_id))
        state.statement = copies[school_id]


@event.listens_for(Session, "transient_to_pending")
def _assign_tenant(session: Session, instance: object) -> None:
    if isinstance(instance, TenantModel) and "school_id" in session.info:
        instance.school_id = session.info["school_id"]
