"""Issuing, renewing and revoking invites. Sign-in accepts them."""

from datetime import timedelta
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.context import AppContext
from app.database.transactions import Transaction
from app.errors import AppError, NotFoundError
from app.models.invites import DeliveryStatus, Invite, InviteStatus
from app.models.users import User, UserRole, UserStatus
from app.schemas.base import Page, RequestModel
from app.schemas.team import InviteCreate, InvitePublic
from app.services.cursors import decode_cursor, encode_cursor
from app.services.invite_emails import send_invite_email
from app.services.organization_locks import write_as_admin
from app.services.rate_limits import RateLimit, enforce_rate_limit

INVITE_LIFETIME = timedelta(days=7)
INVITE_PAGE_SIZE = 200
ORGANIZATION_RATE_LIMIT = RateLimit("invite", max_request_count=1_000, window=timedelta(days=1))
RECIPIENT_RATE_LIMIT = RateLimit("invite_recipient", max_request_count=10, window=timedelta(hours=1))


class AlreadyMemberError(AppError):
    status_code = 409
    code = "already_member"
    message = "A member of the organization already has this email address."


class AlreadyInvitedError(AppError):
    status_code = 409
    code = "already_invited"
    message = "This email address already has a pending invite."


class InviteClosedError(AppError):
    status_code = 409
    code = "invite_closed"
    message = "The invite was already accepted or revoked."


class InviteCursor(RequestModel):
    created_at: AwareDatetime
    id: UUID


async def list_invites(context: AppContext, org_id: UUID, cursor: str | None) -> Page[InvitePublic]:
    query = select(Invite).where(Invite.org_id == org_id)
    if cursor is not None:
        before = decode_cursor(InviteCursor, cursor)
        query = query.where(tuple_(col(Invite.created_at), col(Invite.id)) < (before.created_at, before.id))
    query = query.order_by(col(Invite.created_at).desc(), col(Invite.id).desc()).limit(INVITE_PAGE_SIZE + 1)
    async with context.database.open_session() as session:
        invites = (await session.exec(query)).all()
    page = Page[InvitePublic](items=[_describe_invite(invite) for invite in invites[:INVITE_PAGE_SIZE]])
    if len(invites) > INVITE_PAGE_SIZE:
        page.next_cursor = encode_cursor(InviteCursor.model_validate(page.items[-1]))
    return page


async def create_invite(context: AppContext, admin: User, request: InviteCreate) -> InvitePublic:
    await _enforce_invite_limits(context, admin.org_id, request.email)
    async with write_as_admin(context, admin) as transaction:
        pending_invite = await _find_pending_invite(transaction.session, admin.org_id, request.email)
        if pending_invite is not None and not _is_expired(pending_invite):
            raise AlreadyInvitedError
        invite = await issue_invite(
            transaction, admin.org_id, request.email, request.role, invited_by=admin.id
        )
    return _describe_invite(invite)


async def resend_invite(context: AppContext, admin: User, invite_id: UUID) -> InvitePublic:
    async with context.database.open_session() as session:
        invite = await _get_invite(session, admin.org_id, invite_id)
    await _enforce_invite_limits(context, admin.org_id, invite.email)
    async with write_as_admin(context, admin) as transaction:
        invite = await _get_invite(transaction.session, admin.org_id, invite_id)
        if invite.status is not InviteStatus.PENDING:
            raise InviteClosedError
        invite = await issue_invite(transaction, admin.org_id, invite.email, invite.role, invited_by=admin.id)
    return _describe_invite(invite)


async def revoke_invite(context: AppContext, admin: User, invite_id: UUID) -> None:
    async with write_as_admin(context, admin) as transaction:
        invite = await _get_invite(transaction.session, admin.org_id, invite_id)
        if invite.status is InviteStatus.ACCEPTED:
            raise InviteClosedError
        invite.status = InviteStatus.REVOKED


async def issue_invite(
    transaction: Transaction, org_id: UUID, email: str, role: UserRole, *, invited_by: UUID | None
) -> Invite:
    """Create or renew the invite for `email` and queue its delivery. Needs the organization lock."""
    member_id = await transaction.session.scalar(
        select(User.id).where(User.org_id == org_id, User.email == email, User.status == UserStatus.ACTIVE)
    )
    if member_id is not None:
        raise AlreadyMemberError
    expires_at = get_utc_now() + INVITE_LIFETIME
    invite = await _find_pending_invite(transaction.session, org_id, email)
    if invite is None:
        invite = Invite(org_id=org_id, email=email, role=role, invited_by=invited_by, expires_at=expires_at)
        transaction.session.add(invite)
    else:
        # The delivery job writes this row without the organization lock.
        await transaction.session.refresh(invite, with_for_update=True)
        invite.role = role
        invite.invited_by = invited_by
        invite.expires_at = expires_at
        invite.delivery_status = DeliveryStatus.QUEUED
        invite.delivery_leased_until = None
    transaction.enqueue_job(send_invite_email, invite.id)
    return invite


async def _enforce_invite_limits(context: AppContext, org_id: UUID, email: str) -> None:
    await enforce_rate_limit(context, ORGANIZATION_RATE_LIMIT, org_id)
    await enforce_rate_limit(context, RECIPIENT_RATE_LIMIT, f"{org_id}:{email}")


async def _get_invite(session: AsyncSession, org_id: UUID, invite_id: UUID) -> Invite:
    invite = await session.get(Invite, invite_id)
    if invite is None or invite.org_id != org_id:
        raise NotFoundError
    return invite


async def _find_pending_invite(session: AsyncSession, org_id: UUID, email: str) -> Invite | None:
    return await session.scalar(
        select(Invite).where(
            Invite.org_id == org_id, Invite.email == email, Invite.status == InviteStatus.PENDING
        )
    )


def _is_expired(invite: Invite) -> bool:
    return invite.status is InviteStatus.PENDING and invite.expires_at <= get_utc_now()


def _describe_invite(invite: Invite) -> InvitePublic:
    description = InvitePublic.model_validate(invite)
    if _is_expired(invite):
        description.status = InviteStatus.EXPIRED
    return description
