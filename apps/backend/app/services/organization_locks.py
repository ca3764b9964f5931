"""Every change to an organization's members or invites holds its lock, taken before any user's counter."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel import select

from app.context import AppContext
from app.database.transactions import Transaction
from app.errors import NotFoundError
from app.models.users import Organization, User, UserRole
from app.services.profiles import get_active_user


async def lock_organization(transaction: Transaction, org_id: UUID) -> None:
    await transaction.session.exec(
        select(Organization.id).where(Organization.id == org_id).with_for_update(key_share=True)
    )


@asynccontextmanager
async def write_as_admin(context: AppContext, admin: User) -> AsyncIterator[Transaction]:
    """Lock the organization, then recheck `admin`, whom a concurrent request may have demoted or removed."""
    async with context.database.begin_transaction() as transaction:
        await lock_organization(transaction, admin.org_id)
        current_admin = await get_active_user(transaction, admin.id)
        if current_admin.role is not UserRole.ADMIN:
            raise NotFoundError
        yield transaction
