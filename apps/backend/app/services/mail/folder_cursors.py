"""How a folder's cursor moves from one page to the next."""

from datetime import timedelta
from uuid import UUID, uuid4

from app.integrations.graph.errors import GraphUnavailableError
from app.integrations.graph.messages import (
    DELTA_MESSAGE_CAP,
    MessagePage,
    build_delta_path,
    build_message_list_path,
)
from app.models.emails import MailFolder
from app.models.mail_sync import FolderCursor
from app.services.mail.retention import get_retention_cutoff


def start_enumeration(user_id: UUID, folder: MailFolder) -> FolderCursor:
    received_since = get_retention_cutoff()
    return FolderCursor(
        user_id=user_id,
        folder=folder,
        link=build_delta_path(folder, received_since),
        enumeration_id=uuid4(),
        enumerated_since=received_since,
        oldest_received_at=None,
        deferred_delta_link=None,
    )


def advance_cursor(cursor: FolderCursor, page: MessagePage) -> FolderCursor:
    """Return the cursor that follows `page`; `cursor` is unchanged."""
    next_cursor = FolderCursor(**cursor.model_dump())
    if not cursor.has_more:
        # The previous round is complete, so this page belongs to an incremental round.
        next_cursor.enumeration_id = None
    if next_cursor.enumeration_id and not cursor.deferred_delta_link:
        _record_enumerated_messages(next_cursor, page)

    if page.next_link:
        next_cursor.link, next_cursor.has_more = page.next_link, True
    elif cursor.deferred_delta_link:
        next_cursor.link, next_cursor.has_more = cursor.deferred_delta_link, False
        next_cursor.deferred_delta_link = None
    elif not page.delta_link:
        raise GraphUnavailableError("A delta page has neither @odata.nextLink nor @odata.deltaLink")
    elif next_cursor.enumeration_id and next_cursor.message_count >= DELTA_MESSAGE_CAP:
        _continue_from_message_list(next_cursor, page.delta_link)
    else:
        next_cursor.link, next_cursor.has_more = page.delta_link, False
    return next_cursor


def _record_enumerated_messages(cursor: FolderCursor, page: MessagePage) -> None:
    received_times = [entry.received_date_time for entry in page.value if entry.received_date_time]
    cursor.message_count += len(received_times)
    if cursor.oldest_received_at:
        received_times.append(cursor.oldest_received_at)
    cursor.oldest_received_at = min(received_times, default=None)


def _continue_from_message_list(cursor: FolderCursor, delta_link: str) -> None:
    assert cursor.oldest_received_at is not None
    # Graph reports whole seconds and compares fractions, so the bound is rounded up.
    boundary = cursor.oldest_received_at + timedelta(seconds=1)
    cursor.link = build_message_list_path(cursor.folder, cursor.enumerated_since, boundary)
    cursor.deferred_delta_link = delta_link
    # The list pages by offset and can skip a message, so a message missing from it is not removed.
    cursor.enumerated_since = boundary
