from datetime import timedelta
from email.utils import formataddr
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlmodel import select

from app.clock import get_utc_now
from app.context import AppContext
from app.database.database import lock_user
from app.database.transactions import Transaction, UserTransaction
from app.integrations.id_tokens import AccountId
from app.models.invites import DeliveryStatus, Invite
from app.models.users import Organization, User, UserRole, UserStatus
from dev.fakes.directory import Directory
from dev.fakes.services import FakeServices
from dev.invitations import ensure_organization
from dev.seed.files import SeedModel, read_data_file
from dev.seed.workspace import seed_workspace
from dev.usage import UsageDay, record_usage

MAIN_LOGIN = "alex"
TEST_INVITE_LIFETIME = timedelta(days=365)
PENDING_INVITE_LIFETIME = timedelta(days=5, hours=1)


class Person(SeedModel):
    name: str
    email: str
    login_note: str | None = None
    """Makes the person a test login, and describes it in the account picker."""
    membership: Literal["first_sign_in", "active", "invited", "none"] = "none"
    role: UserRole = UserRole.MEMBER
    requires_admin_consent: bool = False
    daily_message_counts: list[int] = Field(default_factory=list)
    """Chat messages that the person wrote on each day, ending today."""

    @property
    def address(self) -> str:
        return formataddr((self.name, self.email))


class PeopleFile(SeedModel):
    people: dict[str, Person]


def load_people() -> dict[str, Person]:
    return read_data_file("people.toml", PeopleFile).people


def register_accounts(fakes: FakeServices, people: dict[str, Person]) -> None:
    for person in people.values():
        if person.login_note:
            account = fakes.directory.get_account(person.email)
            account.display_name = person.name
            account.picker_note = person.login_note
            account.requires_admin_consent = person.requires_admin_consent


async def seed_organization(context: AppContext, people: dict[str, Person]) -> None:
    async with context.database.begin_transaction() as transaction:
        organization = await ensure_organization(transaction, people[MAIN_LOGIN].email)
        if await transaction.session.scalar(select(Invite.id).where(Invite.org_id == organization.id)):
            return
        for person in people.values():
            if person.membership in ("first_sign_in", "invited"):
                transaction.session.add(build_invite(organization, person))
            if person.membership in ("first_sign_in", "active"):
                user_transaction = await seed_user(transaction, organization, person)
                if person is people[MAIN_LOGIN]:
                    seed_workspace(user_transaction)


def build_invite(organization: Organization, person: Person) -> Invite:
    lifetime = PENDING_INVITE_LIFETIME if person.membership == "invited" else TEST_INVITE_LIFETIME
    return Invite(
        org_id=organization.id,
        email=person.email,
        role=person.role,
        expires_at=get_utc_now() + lifetime,
        delivery_status=DeliveryStatus.SENT,
    )


async def seed_user(transaction: Transaction, organization: Organization, person: Person) -> UserTransaction:
    account = Directory().get_account(person.email)
    user = User(
        org_id=organization.id,
        external_auth_id=str(AccountId(UUID(account.tenant_id), UUID(account.object_id))),
        email=person.email,
        display_name=person.name,
        role=person.role,
        created_at=get_utc_now() - timedelta(days=len(person.daily_message_counts)),
        # A removed user with an invite has history, and still meets Mail Connect on signing in.
        status=UserStatus.ACTIVE if person.membership == "active" else UserStatus.REMOVED,
    )
    transaction.session.add(user)
    await transaction.session.flush()

    user_transaction = await lock_user(transaction, user.id)
    user_transaction.save_row(user)
    await record_usage(user_transaction, user.timezone, build_usage_days(person.daily_message_counts))
    return user_transaction


def build_usage_days(daily_message_counts: list[int]) -> list[UsageDay]:
    return [
        UsageDay(
            days_ago=days_ago,
            user_message_count=message_count,
            conversation_count=1 + message_count // 6,
            triaged_email_count=3 * message_count,
            ai_draft_count=message_count // 3,
            note_count=message_count // 7,
        )
        for days_ago, message_count in enumerate(reversed(daily_message_counts))
        if message_count > 0
    ]
