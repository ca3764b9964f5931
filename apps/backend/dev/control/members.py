from ipaddress import IPv6Network
from typing import Annotated
from uuid import UUID

import httpx
from fastapi import APIRouter, HTTPException
from pydantic import StringConstraints

from app.context import AppContext
from app.models.users import UserRole
from app.routes.dependencies import Context
from dev.fakes.directory import Account
from dev.fakes.schema import CamelCaseModel
from dev.fakes.services import Fakes, FakeServices
from dev.flows import connect_mailbox, sign_in
from dev.invitations import create_pending_invite, find_active_user
from dev.usage import UsageDay, record_usage

DOCUMENTATION_NETWORK = IPv6Network("2001:db8::/32")
FLOW_TIMEOUT_SECONDS = 60

router = APIRouter(tags=["members"])

Email = Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[^@]+@[^@]+$")]


class AccountRequest(CamelCaseModel):
    """Only the fields that are present change the account."""

    email: Email
    display_name: str = ""
    tenant_id: str = ""
    email_claim: str | None = None
    is_email_verified: bool = True
    is_guest: bool = False
    requires_admin_consent: bool = False


class InviteRequest(AccountRequest):
    role: UserRole = UserRole.MEMBER


class MemberRequest(InviteRequest):
    is_connected: bool = True


class MemberSession(CamelCaseModel):
    token: str
    user_id: str


class UsageRequest(CamelCaseModel):
    days: list[UsageDay]


@router.post("/accounts")
async def create_account(fakes: Fakes, body: AccountRequest) -> Account:
    """Adds a work account to the picker, without inviting it."""
    return register_account(fakes, body)


@router.post("/invites")
async def create_invite(fakes: Fakes, context: Context, body: InviteRequest) -> Account:
    """Invites a work account, without signing it in."""
    await create_pending_invite(context, body.email, body.role)
    return register_account(fakes, body)


@router.post("/members")
async def create_member(fakes: Fakes, context: Context, body: MemberRequest) -> MemberSession:
    """Invites, signs in and connects the mailbox. An existing member is signed in again."""
    account = register_account(fakes, body)
    if await find_active_user(context, body.email) is None:
        await create_pending_invite(context, body.email, body.role)
    async with create_device_client(context, account) as api_client:
        try:
            user = await sign_in(api_client, body.email)
            if body.is_connected:
                await connect_mailbox(api_client, body.email, user.token)
        except httpx.HTTPStatusError as error:
            raise HTTPException(502, f"{error.request.url.path} failed: {error.response.text}") from error
    return MemberSession(token=user.token, user_id=user.user_id)


@router.post("/members/{email}/usage", status_code=204)
async def add_usage(context: Context, email: Email, body: UsageRequest) -> None:
    user = await find_active_user(context, email)
    if user is None:
        raise HTTPException(404, f"{email} is not a member.")
    async with context.database.begin_user_transaction(user.id) as transaction:
        await record_usage(transaction, user.timezone, body.days)


def register_account(fakes: FakeServices, body: AccountRequest) -> Account:
    account = fakes.directory.get_account(body.email)
    for name in body.model_fields_set & Account.model_fields.keys():
        setattr(account, name, getattr(body, name))
    account.picker_note = account.picker_note or "Added through the control API"
    return account


def create_device_client(context: AppContext, account: Account) -> httpx.AsyncClient:
    # Sign-in is limited per client address, and each member stands for a phone of their own.
    address = DOCUMENTATION_NETWORK[UUID(account.object_id).node]
    return httpx.AsyncClient(
        base_url=context.settings.public_url,
        headers={"X-Forwarded-For": str(address)},
        timeout=FLOW_TIMEOUT_SECONDS,
        # The API speaks plain HTTP, so the client skips loading the certificate store.
        verify=False,
    )
