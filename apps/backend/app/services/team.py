"""An admin's view of, and changes to, the organization's members."""

from uuid import UUID

from sqlmodel import col, func, literal, or_, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.database.database import lock_user
from app.errors import AppError, NotFoundError
from app.models.invites import Invite, InviteStatus
from app.models.users import User, UserRole, UserStatus
from app.schemas.base import Page, RequestModel
from app.schemas.team import MemberPublic
from app.services.chat.leases import interrupt_replies
from app.services.cursors import decode_cursor, encode_cursor
from app.services.mail_connections import erase_mailbox
from app.services.organization_locks import write_as_admin
from app.services.sessions import revoke_sessions

MEMBER_PAGE_SIZE = 200


class LastAdminError(AppError):
    status_code = 409
    code = "last_admin"
    message = "Assign another admin first"


class MemberCursor(RequestModel):
    display_name: str
    id: UUID


async def list_members(context: AppContext, org_id: UUID, cursor: str | None) -> Page[MemberPublic]:
    sort_key = (func.lower(User.display_name), col(User.id))
    query = select(User).where(User.org_id == org_id, User.status == UserStatus.ACTIVE).order_by(*sort_key)
    if cursor is not None:
        after = decode_cursor(MemberCursor, cursor)
        query = query.where(tuple_(*sort_key) > tuple_(func.lower(after.display_name), literal(after.id)))
    async with context.database.open_session() as session:
        users = (await session.exec(query.limit(MEMBER_PAGE_SIZE + 1))).all()
    page = Page[MemberPublic](items=[MemberPublic.model_validate(user) for user in users[:MEMBER_PAGE_SIZE]])
    if len(users) > MEMBER_PAGE_SIZE:
        page.next_cursor = encode_cursor(MemberCursor.model_validate(page.items[-1]))
    return page


async def change_role(context: AppContext, admin: User, user_id: UUID, role: UserRole) -> User:
    async with write_as_admin(context, admin) as transaction:
        member = await _get_member(transaction.session, admin.org_id, user_id)
        if role is not UserRole.ADMIN:
            await _require_another_admin(transaction.session, member)
        member_transaction = await lock_user(transaction, member.id)
        member.role = role
        member_transaction.save_row(member)
    return member


async def remove_member(context: AppContext, admin: User, user_id: UUID) -> None:
    async with write_as_admin(context, admin) as transaction:
        member = await _get_member(transaction.session, admin.org_id, user_id)
        await _require_another_admin(transaction.session, member)
        member_transaction = await lock_user(transaction, member.id)
        member.status = UserStatus.REMOVED
        member_transaction.save_row(member)
        await revoke_sessions(transaction, member.id)
        await interrupt_replies(member_transaction)
        await erase_mailbox(member_transaction)
        await transaction.session.exec(
            update(Invite)
            .filter_by(org_id=member.org_id, status=InviteStatus.PENDING)
            # An invite to the address that the member has since changed to would let them sign in again.
            .where(or_(col(Invite.invited_by) == member.id, col(Invite.email) == member.email))
            .values(status=InviteStatus.REVOKED)
        )


async def _get_member(session: AsyncSession, org_id: UUID, user_id: UUID) -> User:
    member = await session.get(User, user_id)
    if member is None or member.org_id != org_id or member.status is not UserStatus.ACTIVE:
        raise NotFoundError
    return member


async def _require_another_admin(session: AsyncSession, member: User) -> None:
    other_admin_id = await session.scalar(
        select(User.id).where(
            User.org_id == member.org_id,
            User.id != member.id,
            User.role == UserRole.ADMIN,
            User.status == UserStatus.ACTIVE,
        )
    )
    if other_admin_id is None:
        raise LastAdminError
