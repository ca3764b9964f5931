"""Message delta. A link carries its whole cursor, so it can be replayed and survives a restart."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime

from fastapi import APIRouter, Response
from pydantic import BaseModel

from dev.fakes.exchange.message import MailFolderId, Message
from dev.fakes.graph.access import Call, GraphCall
from dev.fakes.graph.errors import GraphError, InvalidQueryError
from dev.fakes.graph.query import parse_filter
from dev.fakes.graph.serialization import serialize_message
from dev.fakes.schema import JsonObject

router = APIRouter()


class DeltaCursor(BaseModel):
    change_log_id: str
    select: str
    expand: str
    filter: str
    is_descending: bool
    round_version: int
    """The mailbox version up to which the client holds every message when this round ends or begins."""
    page_version: int | None = None
    """The last change that was returned; `None` during the initial round."""
    last_sort_key: tuple[datetime, str] | None = None
    enumerated_count: int = 0


@router.get("/me/mailFolders/{mail_folder_id}/messages/delta")
async def get_message_delta(call: Call, mail_folder_id: MailFolderId) -> Response:
    cursor = read_cursor(call)
    if mail_folder_id == "inbox" and call.mailbox.scripted_delta_pages:
        page = build_intermediate_page(call, call.mailbox.scripted_delta_pages.pop(0), cursor)
    elif cursor.page_version is None:
        page = build_initial_page(call, mail_folder_id, cursor)
    else:
        page = build_change_page(call, mail_folder_id, cursor, cursor.page_version)

    if mail_folder_id == "inbox" and call.mailbox.delta_holds:
        hold = call.mailbox.delta_holds.pop(0)
        hold.reached.set()
        await hold.released.wait()
    # FastAPI's serializer rejects a lone surrogate, which Graph can send as an escape.
    return Response(json.dumps(page), media_type="application/json")


def read_cursor(call: GraphCall) -> DeltaCursor:
    query = call.request.query_params
    token = query.get("$skiptoken") or query.get("$deltatoken")
    if token is None:
        return create_initial_cursor(call)

    cursor = DeltaCursor.model_validate_json(urlsafe_b64decode(token))
    change_log = call.mailbox.change_log
    is_lost = cursor.change_log_id != change_log.id or cursor.round_version > change_log.version
    # Scripted pages come first, so that a test can end them with an expiry.
    is_expired = not call.mailbox.scripted_delta_pages and call.fakes.faults.consume(
        "delta_expired", call.mailbox.account.email
    )
    if is_lost or is_expired:
        location = str(call.request.url.replace(query=""))
        raise GraphError(410, "SyncStateNotFound", "The sync state is not found.", {"Location": location})
    return cursor


def create_initial_cursor(call: GraphCall) -> DeltaCursor:
    query = call.request.query_params
    date_filter = query.get("$filter", "")
    if date_filter and (not date_filter.startswith("receivedDateTime g") or " and " in date_filter):
        raise InvalidQueryError("Delta supports only a lower bound on receivedDateTime in $filter.")
    if query.get("$orderby") not in (None, "receivedDateTime desc") or "$search" in query:
        raise InvalidQueryError("Delta supports only receivedDateTime desc in $orderby, and no $search.")
    return DeltaCursor(
        change_log_id=call.mailbox.change_log.id,
        select=query.get("$select", ""),
        expand=query.get("$expand", ""),
        filter=date_filter,
        is_descending="$orderby" in query,
        round_version=call.mailbox.change_log.version,
    )


def get_sort_key(message: Message) -> tuple[datetime, str]:
    return message.received_at, message.id


def list_remaining_messages(
    call: GraphCall, mail_folder_id: MailFolderId, cursor: DeltaCursor
) -> list[Message]:
    matches_filter = parse_filter(cursor.filter)
    messages = [
        message
        for message in call.mailbox.list_messages(mail_folder_id)
        if message.arrival_version <= cursor.round_version and matches_filter(message)
    ]
    if (last_key := cursor.last_sort_key) and cursor.is_descending:
        messages = [message for message in messages if get_sort_key(message) < last_key]
    elif last_key:
        messages = [message for message in messages if get_sort_key(message) > last_key]
    messages.sort(key=get_sort_key, reverse=cursor.is_descending)
    return (
        messages[: call.mailbox.behavior.delta_cap - cursor.enumerated_count] if cursor.filter else messages
    )


def build_initial_page(call: GraphCall, mail_folder_id: MailFolderId, cursor: DeltaCursor) -> JsonObject:
    remaining_messages = list_remaining_messages(call, mail_folder_id, cursor)
    messages = remaining_messages[: call.page_size]
    entries = [serialize_message(call, message, cursor.select, cursor.expand) for message in messages]
    if len(messages) == len(remaining_messages):
        return build_final_page(call, entries, cursor)
    cursor.last_sort_key = get_sort_key(messages[-1])
    cursor.enumerated_count += len(messages)
    return build_intermediate_page(call, entries, cursor)


def build_change_page(
    call: GraphCall, mail_folder_id: MailFolderId, cursor: DeltaCursor, page_version: int
) -> JsonObject:
    entries_by_version = collect_changes(call, mail_folder_id, cursor, page_version)
    versions = sorted(entries_by_version)[: call.page_size]
    entries = [entries_by_version[version] for version in versions]
    if len(entries) == len(entries_by_version):
        cursor.round_version = call.mailbox.change_log.version
        return build_final_page(call, entries, cursor)
    cursor.page_version = versions[-1]
    return build_intermediate_page(call, entries, cursor)


def collect_changes(
    call: GraphCall, mail_folder_id: MailFolderId, cursor: DeltaCursor, page_version: int
) -> dict[int, JsonObject]:
    """Read changes and removals bypass the filter, so the client can receive ids that it never saw."""
    matches_filter = parse_filter(cursor.filter)
    messages = {message.id: message for message in call.mailbox.list_messages(mail_folder_id)}
    entries: dict[int, JsonObject] = {}
    for message in messages.values():
        if message.version <= page_version:
            continue
        if message.arrival_version <= cursor.round_version:
            entries[message.version] = serialize_message(call, message, "isRead,parentFolderId")
        elif matches_filter(message):
            entries[message.version] = serialize_message(call, message, cursor.select, cursor.expand)
    for removal in call.mailbox.change_log.removals:
        is_absent = removal.mail_folder_id == mail_folder_id and removal.message_id not in messages
        if is_absent and removal.version > page_version:
            graph_id = call.format_message_id(removal.message_id, mail_folder_id)
            entries[removal.version] = {"id": graph_id, "@removed": {"reason": "deleted"}}
    return entries


def build_intermediate_page(call: GraphCall, entries: list[JsonObject], cursor: DeltaCursor) -> JsonObject:
    return {"value": entries, "@odata.nextLink": build_link(call, "$skiptoken", cursor)}


def build_final_page(call: GraphCall, entries: list[JsonObject], cursor: DeltaCursor) -> JsonObject:
    cursor.page_version = cursor.round_version
    return {"value": entries, "@odata.deltaLink": build_link(call, "$deltatoken", cursor)}


def build_link(call: GraphCall, token_name: str, cursor: DeltaCursor) -> str:
    token = urlsafe_b64encode(cursor.model_dump_json().encode()).decode()
    return str(call.request.url.replace(query=f"{token_name}={token}"))
