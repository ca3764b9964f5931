"""Replaces cid: image references with data: URIs, which need no token and stay readable offline."""

import asyncio
import re
from base64 import b64encode
from collections.abc import Iterable, Mapping
from html import unescape
from urllib.parse import unquote

from app.integrations.graph.attachments import download_attachment
from app.integrations.graph.client import GraphClient
from app.integrations.graph.resources import GraphAttachment
from app.services.mail.file_names import sanitize_content_type

MAX_INLINE_IMAGE_COUNT = 30
MAX_INLINE_IMAGE_BYTES = 5 * 1024 * 1024
# SVG is excluded because it can carry scripts and remote references.
INLINE_CONTENT_TYPES = {"image/bmp", "image/gif", "image/jpeg", "image/jpg", "image/png", "image/webp"}
IMAGE_SOURCE_PATTERN = re.compile(r"""\bsrc=["']?cid:([^"'\s>]+)""", re.IGNORECASE)
SANITIZED_SOURCE_PATTERN = re.compile(r'(<img\b[^<>]*? src=")cid:([^"]+)"', re.IGNORECASE)


def has_inline_images(sanitized_html: str) -> bool:
    return SANITIZED_SOURCE_PATTERN.search(sanitized_html) is not None


def select_inline_images(attachments: Iterable[GraphAttachment], html: str) -> list[GraphAttachment]:
    """Return the images that `html` references, up to the limits. The rest are listed as attachments."""
    content_ids = {_decode_reference(reference) for reference in IMAGE_SOURCE_PATTERN.findall(html)}
    images: list[GraphAttachment] = []
    byte_count = 0
    for attachment in attachments:
        is_referenced = _get_content_id(attachment) in content_ids
        fits = len(images) < MAX_INLINE_IMAGE_COUNT and byte_count + attachment.size <= MAX_INLINE_IMAGE_BYTES
        if is_referenced and fits and _get_content_type(attachment) in INLINE_CONTENT_TYPES:
            images.append(attachment)
            byte_count += attachment.size
    return images


async def download_data_uris(
    graph: GraphClient, message_id: str, images: list[GraphAttachment]
) -> dict[str, str]:
    """Return each image as a data: URI, keyed by content id."""
    contents = await asyncio.gather(*(download_attachment(graph, message_id, image.id) for image in images))
    return {
        _get_content_id(image): f"data:{_get_content_type(image)};base64,{b64encode(content).decode()}"
        for image, content in zip(images, contents, strict=True)
    }


def embed_data_uris(sanitized_html: str, data_uris: Mapping[str, str]) -> str:
    # A message can reference one image thousands of times, so the total is limited, not only the files.
    remaining_length = 2 * MAX_INLINE_IMAGE_BYTES

    def replace_source(match: re.Match[str]) -> str:
        nonlocal remaining_length
        data_uri = data_uris.get(_decode_reference(match[2]))
        if data_uri is None or len(data_uri) > remaining_length:
            return match[0]
        remaining_length -= len(data_uri)
        return f'{match[1]}{data_uri}"'

    return SANITIZED_SOURCE_PATTERN.sub(replace_source, sanitized_html)


def _decode_reference(reference: str) -> str:
    return unquote(unescape(reference)).lower()


def _get_content_id(attachment: GraphAttachment) -> str:
    return attachment.content_id.strip("<>").lower()


def _get_content_type(attachment: GraphAttachment) -> str:
    return sanitize_content_type(attachment.content_type, attachment.name)
