"""Reads a school's feed for the parent product."""

from sqlalchemy import select

from chalkline.infra.database import fetch_rows
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.chat.models import Message
from chalkline.modules.feed.models import FeedEntry
from chalkline.modules.feed.schemas import FeedEntryResponse, FeedPage, FeedQuery, MessageFeedEvent


def list_feed_entries(query: FeedQuery) -> FeedPage:
    rows = fetch_rows(
        select(FeedEntry.sequence, FeedEntry.created_at, FeedEntry.event)
        .where(FeedEntry.sequence > query.cursor)
        .order_by(FeedEntry.sequence)
        .limit(query.limit)
    )
    entries = [FeedEntryResponse.model_validate(row) for row in rows]
    # Signed URLs expire, so a stored event has no attachments.
    messages = [item.event.message for item in entries if isinstance(item.event, MessageFeedEvent)]
    attachments = serialize_attachments(Message, [message.id for message in messages])
    for message in messages:
        message.attachments = attachments[message.id]
    return FeedPage(items=entries, next_cursor=entries[-1].sequence if entries else query.cursor)
