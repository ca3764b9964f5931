from typing import Literal

from dev.fakes.exchange.composition import format_recipient
from dev.fakes.exchange.conversion import convert_mime
from dev.fakes.exchange.mailbox import Mailbox
from dev.fakes.exchange.message import Delivery, Message, parse_mime
from dev.fakes.services import FakeServices

SubmissionOutcome = Literal["accepted", "rejected", "throttled", "timed_out"]


def submit_message(
    fakes: FakeServices, mailbox: Mailbox, delivery: Delivery, draft: Message | None = None
) -> SubmissionOutcome:
    """Sends for `mailbox` unless a fault is armed, and returns what the client is told."""
    email = mailbox.account.email
    if fakes.faults.consume("send_rejected", email):
        return "rejected"
    if fakes.faults.consume("send_throttled", email):
        return "throttled"
    if fakes.faults.consume("send_lost_then_504", email):
        return "timed_out"

    store_sent_copy(mailbox, delivery.raw_mime, draft)
    outgoing_delivery = Delivery(
        raw_mime=prepare_outgoing_mime(mailbox, delivery.raw_mime), recipients=delivery.recipients
    )
    mailbox.deliveries.append(outgoing_delivery)
    deliver_to_local_mailboxes(fakes, outgoing_delivery)
    return "timed_out" if fakes.faults.consume("send_delivered_then_504", email) else "accepted"


def store_sent_copy(mailbox: Mailbox, raw_mime: bytes, draft: Message | None) -> None:
    queued_message = convert_mime(raw_mime, "outbox")
    queued_message.sender = mailbox.owner
    if draft:
        queued_message.id = draft.id
        queued_message.conversation_id = draft.conversation_id
        queued_message.conversation_index = draft.conversation_index
        queued_message.is_draft = True
        mailbox.purge_message(draft)
    mailbox.add_message(queued_message)
    if not mailbox.behavior.delays_sent_copy:
        mailbox.release_sent_copies()


def prepare_outgoing_mime(mailbox: Mailbox, raw_mime: bytes) -> bytes:
    mime = parse_mime(raw_mime)
    del mime["Bcc"]
    if "From" not in mime:
        mime["From"] = format_recipient(mailbox.owner)
    return mime.as_bytes()


def deliver_to_local_mailboxes(fakes: FakeServices, delivery: Delivery) -> None:
    for email in {recipient.lower() for recipient in delivery.recipients}:
        if email in fakes.directory.accounts:
            fakes.get_mailbox(email).add_message(convert_mime(delivery.raw_mime, "inbox"))
