from fastapi import APIRouter

from dev.fakes.exchange.message import MailFolderId
from dev.fakes.graph.access import Call
from dev.fakes.graph.errors import GraphError
from dev.fakes.graph.query import build_page, parse_filter
from dev.fakes.graph.serialization import serialize_message
from dev.fakes.schema import CamelCaseModel, JsonObject

router = APIRouter()


class MessageUpdate(CamelCaseModel):
    is_read: bool


class MessageMove(CamelCaseModel):
    destination_id: MailFolderId


@router.get("/me/mailFolders/{mail_folder_id}/messages")
async def list_messages(call: Call, mail_folder_id: MailFolderId) -> JsonObject:
    query = call.request.query_params
    messages = sorted(
        filter(parse_filter(query.get("$filter", "")), call.mailbox.list_messages(mail_folder_id)),
        key=lambda message: message.received_at,
        reverse=query.get("$orderby", "receivedDateTime desc").endswith(" desc"),
    )
    select, expand = query.get("$select", ""), query.get("$expand", "")
    return build_page(call, messages, lambda message: serialize_message(call, message, select, expand))


@router.get("/me/messages/{message_id}")
async def get_message(call: Call, message_id: str) -> JsonObject:
    query = call.request.query_params
    return serialize_message(
        call, call.get_message(message_id), query.get("$select", ""), query.get("$expand", "")
    )


@router.patch("/me/messages/{message_id}")
async def update_message(call: Call, message_id: str, update: MessageUpdate) -> JsonObject:
    message = call.get_message(message_id)
    if call.fakes.faults.consume("update_conflict", call.mailbox.account.email):
        raise GraphError(412, "ErrorIrresolvableConflict", "The change key does not match the current one.")
    call.mailbox.set_read_state(message, update.is_read)
    return serialize_message(call, message)


@router.post("/me/messages/{message_id}/move", status_code=201)
async def move_message(call: Call, message_id: str, move: MessageMove) -> JsonObject:
    message = call.get_message(message_id)
    call.mailbox.move_message(message, move.destination_id)
    return serialize_message(call, message)


@router.delete("/me/messages/{message_id}", status_code=204)
async def delete_message(call: Call, message_id: str) -> None:
    call.mailbox.purge_message(call.get_message(message_id))
