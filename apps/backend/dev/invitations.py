from uuid import UUID

from sqlmodel import func, select

from app.context import AppContext
from app.database.transactions import Transaction
from app.models.users import Organization, User, UserRole, UserStatus
from app.services.invites import issue_invite
from app.services.organization_locks import lock_organization
from dev.fakes.directory import derive_tenant_id, get_email_domain


async def find_active_user(context: AppContext, email: str) -> User | None:
    async with context.database.open_session() as session:
        users = await session.exec(select(User).where(User.email == email, User.status == UserStatus.ACTIVE))
        return users.first()


async def ensure_organization(transaction: Transaction, email: str) -> Organization:
    """Returns the organization of the domain of `email`, which is created on first use."""
    domain = get_email_domain(email)
    tenant_id = UUID(derive_tenant_id(email))
    session = transaction.session
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(domain))))
    organization = (
        await session.exec(select(Organization).where(Organization.tenant_id == tenant_id))
    ).first()
    if organization is None:
        organization = Organization(name=domain.partition(".")[0].title(), tenant_id=tenant_id)
        session.add(organization)
        await session.flush()
    return organization


async def create_pending_invite(context: AppContext, email: str, role: UserRole) -> None:
    async with context.database.begin_transaction() as transaction:
        organization = await ensure_organization(transaction, email)
        await lock_organization(transaction, organization.id)
        await issue_invite(transaction, organization.id, email.lower(), role, invited_by=None)
