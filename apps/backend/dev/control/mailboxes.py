from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Request
from pydantic import AwareDatetime

from dev.fakes.driver import MailboxDriver
from dev.fakes.exchange.composition import MessageFields
from dev.fakes.exchange.event import EventFields
from dev.fakes.exchange.mailbox import MailboxBehavior
from dev.fakes.exchange.message import Delivery, MailFolderId
from dev.fakes.schema import CamelCaseModel, JsonObject
from dev.fakes.services import Fakes
from dev.generated_mail import GenerationOptions, generate_mail

router = APIRouter(prefix="/mailboxes/{email}", tags=["mailboxes"])


class CreatedItem(CamelCaseModel):
    id: str


class MessageChange(CamelCaseModel):
    is_read: bool | None = None
    mail_folder_id: MailFolderId | None = None


class Reply(CamelCaseModel):
    text: str = "Thanks, that works for me."


async def open_mailbox(fakes: Fakes, email: str) -> MailboxDriver:
    return MailboxDriver(fakes, email)


async def validate_message_id(fakes: Fakes, email: str, message_id: str) -> str:
    if message_id not in fakes.get_mailbox(email).messages:
        raise HTTPException(404, f"The mailbox of {email} has no message {message_id}.")
    return message_id


Driver = Annotated[MailboxDriver, Depends(open_mailbox)]
MessageId = Annotated[str, Depends(validate_message_id)]
FolderQuery = Annotated[MailFolderId, Query(alias="mailFolderId")]


def serialize_deliveries(deliveries: list[Delivery]) -> JsonObject:
    items = [
        {"rawMime": delivery.raw_mime.decode(errors="replace"), "recipients": delivery.recipients}
        for delivery in deliveries
    ]
    return {"items": items}


@router.post("/messages")
async def add_mime_message(
    mailbox: Driver,
    request: Request,
    mail_folder_id: FolderQuery = "inbox",
    received_at: Annotated[AwareDatetime | None, Query(alias="receivedAt")] = None,
) -> CreatedItem:
    """The request body is one RFC 5322 message."""
    return CreatedItem(id=mailbox.deliver_mime(await request.body(), mail_folder_id, received_at).id)


@router.post("/composed-messages")
async def add_composed_message(
    mailbox: Driver, fields: MessageFields, mail_folder_id: FolderQuery = "inbox"
) -> CreatedItem:
    add_message = mailbox.add_sent if mail_folder_id == "sentitems" else mailbox.deliver_message
    return CreatedItem(id=add_message(**fields).id)


@router.post("/generated-messages", status_code=204)
async def add_generated_messages(fakes: Fakes, email: str, options: GenerationOptions) -> None:
    generate_mail(fakes.get_mailbox(email), options)


@router.get("/messages")
async def list_messages(mailbox: Driver, mail_folder_id: FolderQuery = "inbox") -> JsonObject:
    items = [
        {"id": message.id, "subject": message.subject, "isRead": message.is_read}
        for message in mailbox.list_messages(mail_folder_id)
    ]
    return {"items": items}


@router.patch("/messages/{message_id}", status_code=204)
async def change_message(mailbox: Driver, message_id: MessageId, change: MessageChange) -> None:
    """Acts as the user in Outlook. Archiving and deleting are moves to `archive` and `deleteditems`."""
    if change.is_read is not None:
        mailbox.mark_read(message_id, change.is_read)
    if change.mail_folder_id is not None:
        mailbox.move_message(message_id, change.mail_folder_id)


@router.post("/messages/{message_id}/reply")
async def reply_to_message(mailbox: Driver, message_id: MessageId, reply: Reply) -> CreatedItem:
    return CreatedItem(id=mailbox.reply_to_message(message_id, reply.text).id)


@router.post("/events")
async def add_event(mailbox: Driver, fields: EventFields) -> CreatedItem:
    return CreatedItem(id=mailbox.add_event(**fields).id)


@router.get("/deliveries")
async def list_deliveries(fakes: Fakes, email: str) -> JsonObject:
    return serialize_deliveries(fakes.get_mailbox(email).deliveries)


@router.get("/requests")
async def list_graph_requests(mailbox: Driver) -> JsonObject:
    return {"items": mailbox.requests}


@router.delete("/requests", status_code=204)
async def clear_graph_requests(mailbox: Driver) -> None:
    mailbox.clear_requests()


@router.put("/behavior", status_code=204)
async def set_behavior(fakes: Fakes, email: str, behavior: MailboxBehavior) -> None:
    mailbox = fakes.get_mailbox(email)
    mailbox.behavior = behavior
    if not behavior.delays_sent_copy:
        mailbox.release_sent_copies()
