from collections.abc import Sequence
from functools import partial
from urllib.parse import quote

import httpx

from app.integrations.graph.client import (
    GraphClient,
    build_message_path,
    build_prefer_header,
    parse_response,
    retry_read,
)
from app.integrations.graph.resources import GraphAttachment, GraphPage, GraphResource

MAX_BATCH_SIZE = 20
# `contentId` exists only on file attachments; without the type cast Graph rejects the request.
ATTACHMENT_FIELDS = "id,name,contentType,size,isInline,microsoft.graph.fileAttachment/contentId"

AttachmentPage = GraphPage[GraphAttachment]


class BatchItem(GraphResource):
    id: int
    body: AttachmentPage | None = None


class BatchResult(GraphResource):
    responses: list[BatchItem]


async def fetch_attachments(graph: GraphClient, message_id: str) -> list[GraphAttachment]:
    attachments: list[GraphAttachment] = []
    link: str | None = _build_list_path(message_id)
    while link:
        page = await graph.get(link, AttachmentPage)
        attachments += page.value
        link = page.next_link
    return attachments


async def fetch_attachments_in_batches(
    graph: GraphClient, message_ids: Sequence[str]
) -> dict[str, list[GraphAttachment]]:
    """Returns attachments by message id, omitting each message whose list Graph did not return in full."""
    attachments_by_message_id: dict[str, list[GraphAttachment]] = {}
    for offset in range(0, len(message_ids), MAX_BATCH_SIZE):
        batch_ids = message_ids[offset : offset + MAX_BATCH_SIZE]
        for item in await retry_read(partial(_send_batch, graph, batch_ids)):
            if item.body is not None and item.body.next_link is None:
                attachments_by_message_id[batch_ids[item.id]] = item.body.value
    return attachments_by_message_id


async def open_attachment_stream(graph: GraphClient, message_id: str, attachment_id: str) -> httpx.Response:
    return await graph.open_stream(_build_content_path(message_id, attachment_id))


async def download_attachment(graph: GraphClient, message_id: str, attachment_id: str) -> bytes:
    response = await retry_read(partial(graph.request, "GET", _build_content_path(message_id, attachment_id)))
    return response.content


async def _send_batch(graph: GraphClient, message_ids: Sequence[str]) -> list[BatchItem]:
    headers = {"Prefer": build_prefer_header()}
    requests = [
        {"id": str(index), "method": "GET", "url": _build_list_path(message_id), "headers": headers}
        for index, message_id in enumerate(message_ids)
    ]
    response = await graph.request("POST", "/$batch", json={"requests": requests})
    return parse_response(response, BatchResult).responses


def _build_list_path(message_id: str) -> str:
    return f"{build_message_path(message_id)}/attachments?$select={ATTACHMENT_FIELDS}"


def _build_content_path(message_id: str, attachment_id: str) -> str:
    return f"{build_message_path(message_id)}/attachments/{quote(attachment_id, safe='')}/$value"
