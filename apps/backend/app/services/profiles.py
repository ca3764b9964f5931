from uuid import UUID

from app.context import AppContext
from app.database.transactions import Transaction
from app.models.users import User, UserStatus
from app.schemas.users import ProfileUpdate
from app.services.sessions import UserRemovedError


async def get_active_user(transaction: Transaction, user_id: UUID) -> User:
    """Reload the user after taking a lock, since a removal may have committed after authentication."""
    user = await transaction.session.get_one(User, user_id, populate_existing=True)
    if user.status is UserStatus.REMOVED:
        raise UserRemovedError
    return user


async def update_profile(context: AppContext, user_id: UUID, changes: ProfileUpdate) -> User:
    async with context.database.begin_user_transaction(user_id) as transaction:
        user = await get_active_user(transaction, user_id)
        user.sqlmodel_update(changes.model_dump(exclude_none=True))
        transaction.save_row(user)
    return user
