"""A sender chooses an attachment's name and type, so neither is used in a path or a header as received."""

import mimetypes
import re
import unicodedata
from pathlib import PurePosixPath
from urllib.parse import quote

DEFAULT_FILE_NAME = "attachment"
DEFAULT_CONTENT_TYPE = "application/octet-stream"
# File systems allow 255 bytes; the rest is left for a prefix that the app adds.
MAX_FILE_NAME_BYTES = 200
MAX_SUFFIX_LENGTH = 12
RESERVED_CHARACTERS = re.compile(r'[/\\:*?"<>|]')
CONTENT_TYPE_PATTERN = re.compile(r"[a-z0-9][a-z0-9.+_-]{0,99}/[a-z0-9][a-z0-9.+_-]{0,99}")


def sanitize_file_name(name: str) -> str:
    # Category C includes line breaks and the bidirectional overrides that disguise an extension.
    visible_name = "".join(
        character
        for character in unicodedata.normalize("NFC", name)
        if not unicodedata.category(character).startswith("C")
    )
    safe_name = RESERVED_CHARACTERS.sub("_", " ".join(visible_name.split())).strip("._ ")
    if not safe_name:
        return DEFAULT_FILE_NAME
    suffix = PurePosixPath(safe_name).suffix
    if len(suffix) > MAX_SUFFIX_LENGTH:
        suffix = ""
    stem_bytes = safe_name.removesuffix(suffix).encode()[: MAX_FILE_NAME_BYTES - len(suffix.encode())]
    return stem_bytes.decode(errors="ignore") + suffix


def sanitize_content_type(content_type: str, file_name: str) -> str:
    """Falls back to the type of the file's extension, since a phone picks the viewer by type."""
    media_type = content_type.partition(";")[0].strip().lower()
    if CONTENT_TYPE_PATTERN.fullmatch(media_type) and media_type != DEFAULT_CONTENT_TYPE:
        return media_type
    return mimetypes.guess_type(file_name)[0] or DEFAULT_CONTENT_TYPE


def build_download_headers(file_name: str, content_type: str) -> dict[str, str]:
    """Headers that keep a browser from running an attached HTML file on the API's origin."""
    return {
        "Content-Type": content_type,
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Content-Security-Policy": "sandbox",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store",
    }
