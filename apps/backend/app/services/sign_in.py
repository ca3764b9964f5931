"""Turns a verified work account into a session, for a member or an invitee only."""

from datetime import timedelta

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_utc_now
from app.context import AppContext
from app.database.database import lock_user
from app.database.transactions import Transaction
from app.errors import AppError
from app.integrations.id_tokens import EntraIdentity
from app.models.invites import Invite, InviteStatus
from app.models.users import Organization, User, UserStatus
from app.schemas.auth import AuthorizationCompletion, SignInResult, SignInStart
from app.schemas.team import normalize_email
from app.schemas.users import ProfilePublic
from app.services.authorization_flows import consume_flow, start_flow
from app.services.organization_locks import lock_organization
from app.services.profiles import get_active_user
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.sessions import Authentication, issue_session_token, revoke_sessions

# A whole office can share one client address.
SIGN_IN_RATE_LIMIT = RateLimit("sign_in", max_request_count=600, window=timedelta(minutes=1))


class InvitationRequiredError(AppError):
    status_code = 403
    code = "invitation_required"
    message = "You need an invitation to join a workspace"


async def start_sign_in(context: AppContext, start: SignInStart, client_address: str) -> str:
    await enforce_rate_limit(context, SIGN_IN_RATE_LIMIT, client_address)
    return await start_flow(
        context,
        start,
        lambda state: context.entra.create_authorization_request(state, start.login_hint),
        user_id=None,
    )


async def complete_sign_in(context: AppContext, completion: AuthorizationCompletion) -> SignInResult:
    flow = await consume_flow(context, completion, user_id=None)
    identity = await context.entra.redeem_authorization_response(flow.request_secrets, flow.provider_response)
    async with context.database.begin_transaction() as transaction:
        await _lock_account(transaction, identity)
        member = await _find_member(transaction.session, identity)
        if member is None:
            user = await _accept_invite(transaction, identity)
        else:
            user = await _refresh_profile(transaction, member, identity)
        token = issue_session_token(context, transaction, user.id)
    return SignInResult(token=token, user=ProfilePublic.model_validate(user), is_first_sign_in=member is None)


async def sign_out(context: AppContext, authentication: Authentication) -> None:
    async with context.database.begin_transaction() as transaction:
        await revoke_sessions(transaction, authentication.user.id, authentication.session_id)


async def _lock_account(transaction: Transaction, identity: EntraIdentity) -> None:
    """Serialize first sign-ins from two devices, when there is no user row to lock yet."""
    await transaction.session.exec(
        select(func.pg_advisory_xact_lock(func.hashtext(str(identity.account_id))))
    )


async def _find_member(session: AsyncSession, identity: EntraIdentity) -> User | None:
    return await session.scalar(
        select(User).where(
            User.external_auth_id == str(identity.account_id), User.status == UserStatus.ACTIVE
        )
    )


async def _refresh_profile(transaction: Transaction, member: User, identity: EntraIdentity) -> User:
    user_transaction = await lock_user(transaction, member.id)
    user = await get_active_user(transaction, member.id)
    organization = await transaction.session.get_one(Organization, user.org_id)
    user.display_name = identity.display_name
    email = _parse_email(identity)
    if email is not None and _is_email_trusted(identity, organization):
        user.email = email
    user_transaction.save_row(user)
    return user


async def _accept_invite(transaction: Transaction, identity: EntraIdentity) -> User:
    session = transaction.session
    invite = await _find_invite(session, identity)
    if invite is None:
        raise InvitationRequiredError
    await lock_organization(transaction, invite.org_id)
    await session.refresh(invite)
    if invite.status is not InviteStatus.PENDING:
        raise InvitationRequiredError
    invite.status = InviteStatus.ACCEPTED

    external_auth_id = str(identity.account_id)
    user = await session.scalar(
        select(User).where(User.org_id == invite.org_id, User.external_auth_id == external_auth_id)
    )
    if user is None:
        user = User(
            org_id=invite.org_id,
            external_auth_id=external_auth_id,
            email=invite.email,
            display_name=identity.display_name,
        )
        session.add(user)
        await session.flush()
    user_transaction = await lock_user(transaction, user.id)
    user.email = invite.email
    user.display_name = identity.display_name
    user.role = invite.role
    user.status = UserStatus.ACTIVE
    user_transaction.save_row(user)
    return user


async def _find_invite(session: AsyncSession, identity: EntraIdentity) -> Invite | None:
    """Prefer the organization of the account's own tenant, so that another cannot capture its invitee."""
    rows = await session.exec(
        select(Invite, Organization)
        .join(Organization)
        .where(
            Invite.email == _parse_email(identity),
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > get_utc_now(),
        )
        .order_by(
            (col(Organization.tenant_id) == identity.account_id.tenant_id).desc(),
            col(Invite.created_at).desc(),
        )
    )
    return next((invite for invite, organization in rows if _is_email_trusted(identity, organization)), None)


def _is_email_trusted(identity: EntraIdentity, organization: Organization) -> bool:
    """Any tenant's administrator can put any address in the email claim."""
    is_tenant_member = identity.account_id.tenant_id == organization.tenant_id and not identity.is_guest
    return identity.is_email_domain_verified or is_tenant_member


def _parse_email(identity: EntraIdentity) -> str | None:
    try:
        return normalize_email(identity.email)
    except ValueError:
        return None
