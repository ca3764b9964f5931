"""The jobs that deliver invite emails."""

from datetime import timedelta
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select, update

from app.clock import get_utc_now
from app.context import AppContext
from app.integrations.smtp_relay import RELAY_ERRORS, send_through_relay
from app.models.invites import DeliveryStatus, Invite, InviteStatus
from app.models.users import Organization, User, UserRole
from app.services.templates import render_template

DELIVERY_LEASE = timedelta(minutes=5)
ROLE_PHRASES = {UserRole.ADMIN: "an admin", UserRole.MEMBER: "a member"}

logger = structlog.get_logger()


async def send_invite_email(context: AppContext, invite_id: UUID) -> None:
    async with context.database.begin_transaction() as transaction:
        invite = await transaction.session.scalar(
            update(Invite)
            .where(col(Invite.id) == invite_id, _build_deliverable_condition())
            .values(delivery_leased_until=get_utc_now() + DELIVERY_LEASE)
            .returning(Invite)
        )
        if invite is None:
            return
        organization = await transaction.session.get_one(Organization, invite.org_id)
        inviter = await transaction.session.get(User, invite.invited_by) if invite.invited_by else None

    message = _build_message(context.settings.smtp_sender, invite, organization, inviter)
    try:
        await send_through_relay(context.settings, message)
    except RELAY_ERRORS as error:
        logger.error("invite_not_delivered", invite_id=str(invite_id), exc_info=error)
        delivery_status = DeliveryStatus.FAILED
    else:
        delivery_status = DeliveryStatus.SENT

    async with context.database.begin_transaction() as transaction:
        # Resend clears the lease, and its own job reports that delivery.
        await transaction.session.exec(
            update(Invite)
            .where(
                col(Invite.id) == invite_id, col(Invite.delivery_leased_until) == invite.delivery_leased_until
            )
            .values(delivery_status=delivery_status, external_invite_id=str(message["Message-ID"]))
        )


async def enqueue_undelivered_invites(context: AppContext) -> None:
    async with context.database.begin_transaction() as transaction:
        for invite_id in await transaction.session.exec(
            select(Invite.id).where(_build_deliverable_condition())
        ):
            transaction.enqueue_job(send_invite_email, invite_id)


def _build_deliverable_condition() -> ColumnElement[bool]:
    leased_until = col(Invite.delivery_leased_until)
    return and_(
        Invite.status == InviteStatus.PENDING,
        Invite.delivery_status == DeliveryStatus.QUEUED,
        Invite.expires_at > get_utc_now(),
        or_(leased_until.is_(None), leased_until < get_utc_now()),
    )


def _build_message(
    sender: str, invite: Invite, organization: Organization, inviter: User | None
) -> EmailMessage:
    opening = f"{inviter.display_name} invited you" if inviter else "You have been invited"
    role = ROLE_PHRASES[invite.role]
    values = {
        "title": f"Join {organization.name} on Clearday",
        "introduction": f"{opening} to join {organization.name} on Clearday as {role}.",
        "email": invite.email,
        "expiry_date": f"{invite.expires_at.day} {invite.expires_at:%B %Y}",
    }
    # 7-bit transfer encodings pass through a relay that lacks 8BITMIME.
    message = EmailMessage(policy.SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = invite.email
    message["Subject"] = " ".join(values["title"].split())
    message["Date"] = format_datetime(get_utc_now())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("invite_email.txt", **values))
    message.add_alternative(render_template("invite_email.html", **values), subtype="html")
    return message
