"""Session tokens: a signed JWT that names a row in user_sessions."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import and_, bindparam, col, delete, select

from app.clock import get_utc_now
from app.context import AppContext
from app.database.events import ACCESS_CHANGED, publish_event
from app.database.transactions import Transaction
from app.errors import AppError
from app.models.sessions import UserSession
from app.models.users import User, UserStatus

SESSION_LIFETIME = timedelta(days=90)
SIGNING_ALGORITHM = "HS256"

USER_AND_SESSION_QUERY = (
    select(User, UserSession.id)
    .outerjoin(UserSession, and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id")))
    .where(User.id == bindparam("user_id"))
)


class InvalidTokenError(AppError):
    status_code = 401
    code = "invalid_token"
    message = "The bearer token is missing, invalid, expired or revoked."


class UserRemovedError(AppError):
    status_code = 403
    code = "user_removed"
    message = "The user was removed from the organization."


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID


def _load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.session_secret.get_secret_value(), algorithm=SIGNING_ALGORITHM)


def issue_session_token(context: AppContext, transaction: Transaction, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id, expires_at=get_utc_now() + SESSION_LIFETIME)
    transaction.session.add(user_session)
    claims = {"sub": str(user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, _load_signing_key(context), SIGNING_ALGORITHM)


async def authenticate_token(context: AppContext, token: str) -> Authentication:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(context),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    async with context.database.open_session() as session:
        parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["jti"])}
        row = (await session.exec(USER_AND_SESSION_QUERY, params=parameters)).first()
    if row is None:
        raise InvalidTokenError
    user, session_id = row
    # Removal also revokes the sessions. It is checked first, because the app erases its data only on 403.
    if user.status is UserStatus.REMOVED:
        raise UserRemovedError
    if session_id is None:
        raise InvalidTokenError
    return Authentication(user, session_id)


async def revoke_sessions(transaction: Transaction, user_id: UUID, session_id: UUID | None = None) -> None:
    """Revoke one session, or all of the user's when session_id is None, and close their sockets."""
    statement = delete(UserSession).where(col(UserSession.user_id) == user_id)
    if session_id is not None:
        statement = statement.where(col(UserSession.id) == session_id)
    await transaction.session.exec(statement)
    await publish_event(transaction.session, user_id, ACCESS_CHANGED)


async def prune_sessions(context: AppContext) -> None:
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(delete(UserSession).where(col(UserSession.expires_at) < get_utc_now()))
