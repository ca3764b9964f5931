"""The change feed: every row that changed after a cursor, in (version, source, id) order."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal,
    tuple_,
    union_all,
)
from sqlmodel import SQLModel, col, delete, inspect, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.errors import AppError
from app.models.changes import ChangeCounter, Deletion
from app.models.conversations import Conversation, Message
from app.models.drafts import Draft
from app.models.emails import EmailItem
from app.models.events import CalendarEvent
from app.models.mail_connections import MailConnection
from app.models.memories import Memory
from app.models.notes import Note
from app.models.triage import SenderRule, ThreadSummary
from app.models.users import User
from app.schemas.base import RequestModel, SyncedResponse
from app.schemas.changes import ChangePage, DeletionPublic
from app.schemas.conversations import ConversationPublic, MessagePublic
from app.schemas.drafts import DraftPublic
from app.schemas.emails import EmailItemPublic
from app.schemas.events import CalendarEventPublic
from app.schemas.mail_connections import MailConnectionPublic
from app.schemas.memories import MemoryPublic
from app.schemas.notes import NotePublic
from app.schemas.triage import SenderRulePublic, ThreadSummaryPublic
from app.schemas.users import ProfilePublic
from app.services.cursors import decode_cursor, encode_cursor

RowQuery = Select[*tuple[Any, ...]]

PAGE_SIZE = 200
DELETION_RETENTION = timedelta(days=60)


class CursorExpiredError(AppError):
    status_code = 410
    code = "cursor_expired"
    message = "cursor is outside the retained changes; reload without a cursor."


class FeedCursor(RequestModel):
    version: int = 0
    source: str = ""
    key: str = ""
    # The device cannot hold a row deleted at or before this version, so pruning those deletions is harmless.
    initial_version: int | None = None


@dataclass(frozen=True)
class FeedSource:
    """One list of a ChangePage and the table that fills it."""

    name: str
    model: type[SQLModel]
    schema: type[SyncedResponse]
    owner_column: str = "user_id"


FEED_SOURCES = {
    source.name: source
    for source in (
        FeedSource("deletions", Deletion, DeletionPublic),
        FeedSource("profiles", User, ProfilePublic, owner_column="id"),
        FeedSource("mail_connections", MailConnection, MailConnectionPublic),
        FeedSource("emails", EmailItem, EmailItemPublic),
        FeedSource("events", CalendarEvent, CalendarEventPublic),
        FeedSource("drafts", Draft, DraftPublic),
        FeedSource("sender_rules", SenderRule, SenderRulePublic),
        FeedSource("thread_summaries", ThreadSummary, ThreadSummaryPublic),
        FeedSource("conversations", Conversation, ConversationPublic),
        FeedSource("messages", Message, MessagePublic),
        FeedSource("notes", Note, NotePublic),
        FeedSource("memories", Memory, MemoryPublic),
    )
}


def _build_key(source: FeedSource) -> ColumnElement[str]:
    columns = inspect(source.model).columns
    # Two resources can share an id: a thread summary has the id of its thread.
    key = func.concat(columns.resource, "/", columns.id) if source.model is Deletion else columns.id
    return cast(key, Text)


def _select_after_cursor(source: FeedSource, *selected: ColumnElement[Any]) -> RowQuery:
    columns = inspect(source.model).columns
    position = tuple_(columns.version, literal(source.name, Text), _build_key(source))
    return (
        Select(*selected)
        .where(
            columns[source.owner_column] == bindparam("user_id"),
            columns.version >= bindparam("version"),
            position > tuple_(bindparam("version"), bindparam("source"), bindparam("key")),
        )
        .order_by(columns.version, _build_key(source))
        .limit(bindparam("row_count"))
    )


def _select_positions(source: FeedSource) -> RowQuery:
    version = inspect(source.model).columns.version
    return _select_after_cursor(
        source, version, literal(source.name, Text).label("source"), _build_key(source).label("key")
    )


def _select_rows(source: FeedSource) -> RowQuery:
    columns = inspect(source.model).columns
    return _select_after_cursor(source, *(columns[name] for name in source.schema.model_fields))


POSITIONS_QUERY = (
    union_all(*map(_select_positions, FEED_SOURCES.values()))
    .order_by("version", "source", "key")
    .limit(bindparam("row_count"))
)
ROW_QUERIES = {name: _select_rows(source) for name, source in FEED_SOURCES.items()}


async def get_change_page(context: AppContext, user_id: UUID, encoded_cursor: str | None) -> ChangePage:
    cursor = decode_cursor(FeedCursor, encoded_cursor) if encoded_cursor else FeedCursor()
    parameters = {"user_id": user_id, "version": cursor.version, "source": cursor.source, "key": cursor.key}
    async with context.database.open_snapshot_session() as session:
        counter = await session.get(ChangeCounter, user_id) or ChangeCounter(user_id=user_id, version=0)
        initial_version = counter.version if cursor.initial_version is None else cursor.initial_version
        _check_cursor_range(cursor, initial_version, counter)
        if cursor.version > counter.version:
            # The usual request: the device is up to date, so no table needs to be read.
            return ChangePage(next_cursor=encode_cursor(cursor), has_more=False)
        connection = await session.connection()
        positions = (await connection.execute(POSITIONS_QUERY, {**parameters, "row_count": PAGE_SIZE})).all()
        rows_by_source = {}
        for name, row_count in Counter(position.source for position in positions).items():
            rows = await connection.execute(ROW_QUERIES[name], {**parameters, "row_count": row_count})
            rows_by_source[name] = [row._asdict() for row in rows]

    has_more = len(positions) == PAGE_SIZE
    next_position = positions[-1]._asdict() if has_more else {"version": counter.version + 1}
    next_cursor = encode_cursor(FeedCursor(**next_position, initial_version=initial_version))
    return ChangePage.model_validate({**rows_by_source, "next_cursor": next_cursor, "has_more": has_more})


def _check_cursor_range(cursor: FeedCursor, initial_version: int, counter: ChangeCounter) -> None:
    has_missed_deletions = max(cursor.version - 1, initial_version) < counter.pruned_deletion_version
    # A cursor ahead of the counter was issued before the database was restored from a backup.
    is_ahead_of_counter = cursor.version > counter.version + 1
    if has_missed_deletions or is_ahead_of_counter:
        raise CursorExpiredError


async def prune_deletions(context: AppContext) -> None:
    is_expired = col(Deletion.deleted_at) < get_utc_now() - DELETION_RETENTION
    async with context.database.open_session() as session:
        user_ids = await session.exec(select(Deletion.user_id).where(is_expired).distinct())
    for user_id in user_ids:
        async with context.database.begin_transaction() as transaction:
            result = await transaction.session.exec(
                delete(Deletion)
                .where(col(Deletion.user_id) == user_id, is_expired)
                .returning(col(Deletion.version))
            )
            pruned_version = func.greatest(
                ChangeCounter.pruned_deletion_version, max(result.scalars(), default=0)
            )
            await transaction.session.exec(
                update(ChangeCounter)
                .where(col(ChangeCounter.user_id) == user_id)
                .values(pruned_deletion_version=pruned_version)
            )
