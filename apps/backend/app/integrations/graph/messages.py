from datetime import datetime
from urllib.parse import quote, urlencode

import httpx
import stamina

from app.integrations.graph.client import GraphClient, build_message_path
from app.integrations.graph.errors import GraphRejectedError
from app.integrations.graph.resources import GraphMessage, GraphPage, format_timestamp

PAGE_SIZE = 50
# A delta round with $filter returns at most this many messages.
DELTA_MESSAGE_CAP = 5000
# Attachments are not expanded: delta ignores a nested $select and would return their content.
MESSAGE_FIELDS = (
    "receivedDateTime,isRead,conversationId,conversationIndex,internetMessageId,from,toRecipients,"
    "ccRecipients,bccRecipients,replyTo,subject,bodyPreview,body,hasAttachments,internetMessageHeaders"
)

MessagePage = GraphPage[GraphMessage]


def build_delta_path(folder_id: str, received_since: datetime) -> str:
    query = _encode_message_query({"$filter": f"receivedDateTime ge {format_timestamp(received_since)}"})
    return f"/me/mailFolders/{folder_id}/messages/delta?{query}"


def build_message_list_path(
    folder_id: str, received_since: datetime, received_until: datetime | None = None
) -> str:
    range_filter = f"receivedDateTime ge {format_timestamp(received_since)}"
    if received_until:
        range_filter += f" and receivedDateTime le {format_timestamp(received_until)}"
    query = _encode_message_query({"$filter": range_filter, "$top": str(PAGE_SIZE)})
    return f"/me/mailFolders/{folder_id}/messages?{query}"


async def fetch_message_page(graph: GraphClient, link: str) -> MessagePage:
    return await graph.get(link, MessagePage, headers={"Prefer": f"odata.maxpagesize={PAGE_SIZE}"})


def _is_update_conflict(error: BaseException) -> bool:
    return isinstance(error, GraphRejectedError) and error.status_code in (
        httpx.codes.CONFLICT,
        httpx.codes.PRECONDITION_FAILED,
    )


@stamina.retry(on=_is_update_conflict, attempts=3, wait_jitter=0.2)
async def update_read_state(graph: GraphClient, message_id: str, *, is_read: bool) -> None:
    await graph.request("PATCH", build_message_path(message_id), json={"isRead": is_read})


def _encode_message_query(options: dict[str, str]) -> str:
    all_options = {"$select": MESSAGE_FIELDS, **options, "$orderby": "receivedDateTime desc"}
    return urlencode(all_options, safe="$,:", quote_via=quote)
