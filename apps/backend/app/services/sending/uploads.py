"""Stores the files that a draft attaches, until it is sent."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import AppError
from app.integrations.outgoing_mail.message import OutgoingAttachment
from app.models.uploads import Upload, UploadChunk
from app.services.mail.file_names import sanitize_content_type, sanitize_file_name
from app.services.rate_limits import RateLimit, enforce_rate_limit

MEBIBYTE = 1024 * 1024
MAX_ATTACHMENT_BYTES = 25 * MEBIBYTE
MAX_STORED_BYTES_PER_USER = 500 * MEBIBYTE
CHUNK_BYTES = MEBIBYTE // 2
UPLOAD_RATE_LIMIT = RateLimit("upload", 120, timedelta(minutes=1))


class AttachmentsTooLargeError(AppError):
    status_code = 413
    code = "attachments_too_large"

    def __init__(self, size: int) -> None:
        super().__init__(f"The attachments have {size} bytes; the limit is {MAX_ATTACHMENT_BYTES} a message.")


class UploadStorageFullError(AppError):
    status_code = 413
    code = "upload_storage_full"
    message = f"Unsent attachments are limited to {MAX_STORED_BYTES_PER_USER} bytes a user."


async def store_upload(
    context: AppContext, user_id: UUID, upload_id: UUID, file: UploadFile, name: str
) -> Upload:
    """Store file, unless upload_id is stored already."""
    await enforce_rate_limit(context, UPLOAD_RATE_LIMIT, user_id)
    name = sanitize_file_name(name or file.filename or "")
    upload = Upload(
        user_id=user_id,
        id=upload_id,
        name=name,
        content_type=sanitize_content_type(file.content_type or "", name),
        size=file.size or 0,
    )
    if upload.size > MAX_ATTACHMENT_BYTES:
        raise AttachmentsTooLargeError(upload.size)

    async with context.database.begin_transaction() as transaction:
        session = transaction.session
        inserted_id = await session.scalar(
            insert(Upload).values(upload.model_dump()).on_conflict_do_nothing().returning(col(Upload.id))
        )
        if inserted_id is None:
            return await session.get_one(Upload, (user_id, upload_id))
        stored_bytes = await session.scalar(select(func.sum(Upload.size)).where(Upload.user_id == user_id))
        if (stored_bytes or 0) > MAX_STORED_BYTES_PER_USER:
            raise UploadStorageFullError
        for byte_offset in range(0, upload.size, CHUNK_BYTES):
            chunk = {"user_id": user_id, "upload_id": upload_id, "byte_offset": byte_offset}
            await session.exec(insert(UploadChunk), params=chunk | {"content": await file.read(CHUNK_BYTES)})
    return upload


async def list_uploads(session: AsyncSession, user_id: UUID, upload_ids: Sequence[UUID]) -> list[Upload]:
    """Return the uploads that exist, in the order of upload_ids."""
    uploads = await session.exec(
        select(Upload).where(Upload.user_id == user_id, col(Upload.id).in_(upload_ids))
    )
    return sorted(uploads, key=lambda upload: upload_ids.index(upload.id))


async def read_upload(session: AsyncSession, upload: Upload) -> OutgoingAttachment:
    chunks = await session.exec(
        select(UploadChunk.content)
        .where(UploadChunk.user_id == upload.user_id, UploadChunk.upload_id == upload.id)
        .order_by(col(UploadChunk.byte_offset))
    )
    return OutgoingAttachment(upload.name, upload.content_type, b"".join(chunks))


async def delete_uploads(session: AsyncSession, user_id: UUID, upload_ids: Sequence[UUID]) -> None:
    await session.exec(delete(Upload).where(col(Upload.user_id) == user_id, col(Upload.id).in_(upload_ids)))
