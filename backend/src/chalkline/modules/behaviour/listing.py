"""Reads behaviour entries together with their authors' names and their images."""

from typing import Any

from sqlalchemy import func, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import build_any_condition, fetch_rows, get_session
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.behaviour.models import BehaviourEntry
from chalkline.modules.behaviour.schemas import (
    BehaviourCountResponse,
    BehaviourEntryPage,
    BehaviourEntryResponse,
    RecentBehaviourResponse,
)
from chalkline.modules.classes.access import build_own_class_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.users.models import User

# The app stores these in one AsyncStorage value, which Android limits to 2 MB.
RECENT_ENTRY_COUNT = 300
SELECT_ENTRIES = select(
    BehaviourEntry.id,
    BehaviourEntry.student_id,
    BehaviourEntry.author_id,
    User.display_name.label("author_name"),
    BehaviourEntry.kind,
    BehaviourEntry.category,
    BehaviourEntry.note,
    BehaviourEntry.at,
).join_from(BehaviourEntry, User)


def list_entries(student: Student, query: PageQuery) -> BehaviourEntryPage:
    statement = SELECT_ENTRIES.where(BehaviourEntry.student_id == student.id)
    page = fetch_page(statement, query, [BehaviourEntry.at, BehaviourEntry.id], is_descending=True)
    return BehaviourEntryPage(items=_serialize_rows(page.items), next_cursor=page.next_cursor)


def load_recent_behaviour(user: CurrentUser) -> RecentBehaviourResponse:
    class_ids = list(
        get_session().scalars(select(SchoolClass.id).where(build_own_class_condition(user)))
    )
    # With a subquery instead of ids, the planner scans the entries of the whole school.
    student_ids = get_session().scalars(select(Student.id).where(Student.class_id.in_(class_ids)))
    is_own_student = build_any_condition(BehaviourEntry.student_id, student_ids)
    rows = fetch_rows(
        SELECT_ENTRIES.where(is_own_student)
        .order_by(BehaviourEntry.at.desc(), BehaviourEntry.id.desc())
        .limit(RECENT_ENTRY_COUNT)
    )
    is_listed = build_any_condition(BehaviourEntry.id, (row["id"] for row in rows))
    count_rows = fetch_rows(
        select(BehaviourEntry.student_id, BehaviourEntry.kind, func.count().label("entry_count"))
        .where(is_own_student, ~is_listed)
        .group_by(BehaviourEntry.student_id, BehaviourEntry.kind)
    )
    return RecentBehaviourResponse(
        class_ids=class_ids,
        entries=_serialize_rows(rows),
        older_counts=[BehaviourCountResponse.model_validate(row) for row in count_rows],
    )


def serialize_entry(entry: BehaviourEntry) -> BehaviourEntryResponse:
    return _serialize_rows(fetch_rows(SELECT_ENTRIES.where(BehaviourEntry.id == entry.id)))[0]


def _serialize_rows(rows: list[dict[str, Any]]) -> list[BehaviourEntryResponse]:
    images = serialize_attachments(BehaviourEntry, [row["id"] for row in rows])
    return [BehaviourEntryResponse(**row, images=images[row["id"]]) for row in rows]
