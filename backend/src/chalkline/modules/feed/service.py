"""The ordered log of a school's events, which the parent product reads."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session, run_before_commit
from chalkline.modules.feed.models import FeedCounter, FeedEntry
from chalkline.modules.feed.schemas import FeedEvent


def _build_append_statement() -> Insert:
    """Return the statement that advances a school's counter and numbers `events` up to it."""
    event_count = bindparam("event_count", type_=BigInteger)
    counter = (
        insert(FeedCounter)
        .values(school_id=bindparam("feed_school_id"), last_sequence=event_count)
        .on_conflict_do_update(
            index_elements=[FeedCounter.school_id],
            set_={"last_sequence": FeedCounter.last_sequence + event_count},
        )
        .returning(FeedCounter.school_id, FeedCounter.last_sequence)
        .cte("counter")
    )
    events = (
        func.jsonb_array_elements(bindparam("events", type_=JSONB))
        .table_valued("event", with_ordinality="ordinal")
        .render_derived("events")
    )
    rows = select(
        counter.c.school_id,
        counter.c.last_sequence - event_count + events.c.ordinal,
        bindparam("now", type_=DateTime(timezone=True)),
        events.c.event,
    ).join_from(counter, events, true())
    return insert(FeedEntry).from_select(["school_id", "sequence", "created_at", "event"], rows)


APPEND_EVENTS = _build_append_statement()


def append_feed_events(school_id: UUID, events: Iterable[FeedEvent]) -> None:
    """Append `events`, in order, when the transaction commits.

    All calls of a transaction share one statement per school. It runs immediately before the
    commit, so the counter is always the last lock taken and is held only briefly.
    """
    pending_events = get_session().info.setdefault("feed_events", {})
    if school_id not in pending_events:
        pending_events[school_id] = []
        run_before_commit(partial(_store_pending_events, school_id))
    pending_events[school_id].extend(event.model_dump(mode="json") for event in events)


def _store_pending_events(school_id: UUID) -> None:
    if events := get_session().info["feed_events"].pop(school_id):
        parameters = {
            "feed_school_id": school_id,
            "events": events,
            "event_count": len(events),
            "now": get_current_time(),
        }
        get_session().connection().execute(APPEND_EVENTS, parameters)
