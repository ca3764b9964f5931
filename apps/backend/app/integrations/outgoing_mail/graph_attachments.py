"""Adds an attachment to a Graph draft."""

from base64 import b64encode

import httpx

from app.integrations.graph.client import REQUEST_TIMEOUT, GraphClient, build_message_path, parse_response
from app.integrations.graph.errors import GraphUnavailableError, create_response_error
from app.integrations.graph.resources import GraphResource
from app.integrations.outgoing_mail.message import OutgoingAttachment

# Graph accepts a single POST only below this size, and an upload session only from it.
UPLOAD_SESSION_MIN_BYTES = 3 * 1024 * 1024
# Each range must stay under 4 MB.
UPLOAD_RANGE_BYTES = 3 * 1024 * 1024


class UploadSession(GraphResource):
    upload_url: str


async def add_attachment(graph: GraphClient, draft_id: str, attachment: OutgoingAttachment) -> None:
    path = f"{build_message_path(draft_id)}/attachments"
    size = len(attachment.content)
    properties: dict[str, object] = {"name": attachment.name, "contentType": attachment.content_type}
    if attachment.content_id:
        properties |= {"isInline": True, "contentId": attachment.content_id}

    if size < UPLOAD_SESSION_MIN_BYTES:
        properties |= {
            "@odata.type": "#microsoft.graph.fileAttachment",
            "contentBytes": b64encode(attachment.content).decode(),
        }
        await graph.request("POST", path, json=properties)
        return

    properties |= {"attachmentType": "file", "size": size}
    response = await graph.request("POST", f"{path}/createUploadSession", json={"AttachmentItem": properties})
    upload_url = parse_response(response, UploadSession).upload_url
    for offset in range(0, size, UPLOAD_RANGE_BYTES):
        await _upload_range(graph.http_client, upload_url, attachment.content, offset)


async def _upload_range(http_client: httpx.AsyncClient, upload_url: str, content: bytes, offset: int) -> None:
    range_content = content[offset : offset + UPLOAD_RANGE_BYTES]
    # The URL carries its own credential; Outlook rejects a request that also has an Authorization header.
    headers = {
        "Content-Type": "application/octet-stream",
        "Content-Range": f"bytes {offset}-{offset + len(range_content) - 1}/{len(content)}",
    }
    try:
        response = await http_client.put(
            upload_url, content=range_content, headers=headers, timeout=REQUEST_TIMEOUT
        )
    except httpx.RequestError as error:
        raise GraphUnavailableError(
            f"The upload failed at offset={offset}: {type(error).__name__}"
        ) from error
    if not response.is_success:
        raise create_response_error(response)
