"""Mail tokens at rest: the first of TOKEN_ENCRYPTION_KEYS encrypts, and any of them decrypts."""

from dataclasses import dataclass

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from sqlmodel import col, select

from app.config.settings import Settings
from app.context import AppContext
from app.models.mail_connections import MailConnection


@dataclass
class RotationResult:
    rotated_count: int = 0
    undecryptable_count: int = 0


def create_token_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in settings.token_encryption_keys])


async def rotate_token_encryption(context: AppContext) -> RotationResult:
    """Re-encrypt every refresh token with the first key, and drop the cached access tokens."""
    cipher = create_token_cipher(context.settings)
    async with context.database.open_session() as session:
        user_ids = await session.exec(
            select(MailConnection.user_id).where(col(MailConnection.encrypted_refresh_token).is_not(None))
        )
    result = RotationResult()
    for user_id in user_ids:
        async with context.database.begin_transaction() as transaction:
            connection = await transaction.session.get_one(MailConnection, user_id, with_for_update=True)
            if connection.encrypted_refresh_token is None:
                continue
            try:
                connection.encrypted_refresh_token = cipher.rotate(connection.encrypted_refresh_token)
            except InvalidToken:
                result.undecryptable_count += 1
            else:
                connection.encrypted_access_tokens = None
                result.rotated_count += 1
    return result
