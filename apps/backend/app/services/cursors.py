"""Opaque keyset cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from pydantic import BaseModel

from app.errors import InvalidCursorError

Cursor = TypeVar("Cursor", bound=BaseModel)


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(cursor_class: type[Cursor], encoded_cursor: str) -> Cursor:
    try:
        return cursor_class.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise InvalidCursorError from error
