from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Executable, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.common.text import truncate_text
from chalkline.infra.database import build_any_condition, fetch_unscoped_rows, get_session
from chalkline.infra.socket_server import emit_after_commit, get_user_room
from chalkline.modules.notices.listing import RESPONSE_COLUMNS
from chalkline.modules.notices.models import Notice, NoticeCategory, NoticePreferences
from chalkline.modules.notices.preferences import is_silenced, serialize_preferences
from chalkline.modules.notices.schemas import NoticeEvent, NoticeResponse
from chalkline.modules.schools.models import School
from chalkline.modules.users.models import User

# These bounds leave room for a long `url` in the 4,096 bytes of a push.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 240


@dataclass(frozen=True)
class DeepLink:
    """`screen` is the `deepLink` name of one of the app's screens."""

    screen: str
    record_id: UUID | str | None = None

    def __str__(self) -> str:
        return f"app://{self.screen}/{self.record_id}" if self.record_id else f"app://{self.screen}"


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    school_id: UUID
    is_silenced: bool


def _build_upsert_statement() -> Executable:
    """Return the statement that stores one notice per element of the recipients' arrays."""
    columns = Notice.__table__.c
    recipient_names = ["school_id", "user_id", "push_at"]
    content_names = [column.key for column in columns if column.key not in {"id", *recipient_names}]
    values = {
        "id": func.gen_random_uuid(),
        **{name: bindparam(f"new_{name}", type_=columns[name].type) for name in content_names},
        **{
            name: func.unnest(bindparam(f"new_{name}", type_=ARRAY(columns[name].type)))
            for name in recipient_names
        },
    }
    statement = insert(Notice).from_select(list(values), select(*values.values()))
    return statement.on_conflict_do_update(
        index_elements=[Notice.user_id, Notice.collapse_key],
        set_={name: statement.excluded[name] for name in [*content_names, "push_at"]},
    ).returning(*RESPONSE_COLUMNS, Notice.user_id, Notice.push_at)


UPSERT_NOTICES = _build_upsert_statement()


def send_notice(
    recipient_ids: Iterable[UUID],
    *,
    category: NoticeCategory,
    title: str,
    body: str,
    deep_link: DeepLink,
    actor_id: UUID | None,
    url: str | None = None,
    collapse_key: str | None = None,
    is_list_only: bool = False,
) -> None:
    """List, emit and push a notice for each active user in `recipient_ids` except `actor_id`.

    Runs two statements, and needs no tenant or current user. The notice replaces a recipient's
    earlier one with the same `collapse_key`. With `is_list_only` no phone shows it.
    """
    if url is not None and not url.lower().startswith("https://"):
        raise ValueError(f"url must start with https://, got {url!r}")
    recipients = list_recipients(set(recipient_ids) - {actor_id}, category)
    if not recipients:
        return

    now = get_current_time()
    values = {
        "category": category,
        "title": truncate_text(title, MAX_TITLE_LENGTH),
        "body": truncate_text(body, MAX_BODY_LENGTH),
        "deep_link": str(deep_link),
        "url": url,
        "collapse_key": collapse_key,
        "created_at": now,
        "is_read": False,
        "push_attempt_count": 0,
        "school_id": [recipient.school_id for recipient in recipients],
        "user_id": [recipient.user_id for recipient in recipients],
        "push_at": [
            None if is_list_only or recipient.is_silenced else now for recipient in recipients
        ],
    }
    parameters = {f"new_{name}": value for name, value in values.items()}
    for row in fetch_unscoped_rows(UPSERT_NOTICES, parameters):
        event = NoticeEvent(
            notice=NoticeResponse.model_validate(row), is_silent=row["push_at"] is None
        )
        emit_after_commit("notice:new", event, [get_user_room(row["user_id"])])


def list_recipients(user_ids: Iterable[UUID], category: NoticeCategory) -> list[Recipient]:
    """Return the active users in `user_ids`, ordered by id so that upserts cannot deadlock."""
    now = get_current_time()
    rows = get_session().execute(
        select(User.id, User.school_id, School.time_zone, NoticePreferences)
        .join_from(User, School, School.id == User.school_id)
        .outerjoin(NoticePreferences, NoticePreferences.user_id == User.id)
        .where(build_any_condition(User.id, user_ids), User.is_active)
        .order_by(User.id)
    )
    return [
        Recipient(
            user_id,
            school_id,
            is_silenced(serialize_preferences(preferences), category, at=now, time_zone=time_zone),
        )
        for user_id, school_id, time_zone, preferences in rows
    ]


def mark_notices_read(user_id: UUID, condition: ColumnElement[bool]) -> None:
    """Mark the notices of `user_id` that match `condition` as read, and cancel their pushes."""
    get_session().execute(
        update(Notice)
        .where(Notice.user_id == user_id, ~Notice.is_read, condition)
        .values(is_read=True, push_at=None)
    )
