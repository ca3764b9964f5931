from uuid import UUID

from sqlmodel import select

from app.context import AppContext
from app.models.invites import Invite
from app.models.users import Organization, UserRole
from app.schemas.team import normalize_email
from app.services.invites import issue_invite
from app.services.organization_locks import lock_organization


async def create_organization(context: AppContext, *, name: str, tenant_id: UUID, admin_email: str) -> Invite:
    """Invite an admin to the organization with this `name` and `tenant_id`, creating it if absent."""
    email = normalize_email(admin_email)
    async with context.database.begin_transaction() as transaction:
        organization = await transaction.session.scalar(
            select(Organization).where(Organization.tenant_id == tenant_id, Organization.name == name)
        )
        if organization is None:
            organization = Organization(name=name, tenant_id=tenant_id)
            transaction.session.add(organization)
            await transaction.session.flush()
        await lock_organization(transaction, organization.id)
        return await issue_invite(transaction, organization.id, email, UserRole.ADMIN, invited_by=None)
