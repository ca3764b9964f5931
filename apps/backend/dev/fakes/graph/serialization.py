from base64 import b64encode

from dev.fakes.exchange.message import Attachment, Message, Recipient
from dev.fakes.graph.access import GraphCall
from dev.fakes.graph.query import apply_select
from dev.fakes.schema import JsonObject

CONTENT_ID_PROPERTY = "microsoft.graph.fileAttachment/contentId"
MESSAGE_SUBTYPES = {
    None: "message",
    "meetingRequest": "eventMessageRequest",
    "meetingCancelled": "eventMessage",
}


def serialize_recipient(recipient: Recipient) -> JsonObject:
    return {"emailAddress": {"name": recipient.name, "address": recipient.address}}


def serialize_message(call: GraphCall, message: Message, select: str = "", expand: str = "") -> JsonObject:
    resource = apply_select(build_message_properties(call, message), select)
    omits_headers = call.mailbox.behavior.omits_sent_headers and message.mail_folder_id == "sentitems"
    if not select or omits_headers:
        resource.pop("internetMessageHeaders", None)
    if not select and message.meeting_message_type:
        resource["meetingMessageType"] = message.meeting_message_type
    if message.sender is None:
        resource.pop("from", None)
    if expand.startswith("attachments"):
        # Delta ignores a nested $select, so the content is always included.
        resource["attachments"] = [serialize_attachment(attachment) for attachment in message.attachments]
    subtype = MESSAGE_SUBTYPES.get(message.meeting_message_type, "eventMessageResponse")
    return {"@odata.type": f"#microsoft.graph.{subtype}", **resource}


def build_message_properties(call: GraphCall, message: Message) -> JsonObject:
    received_at = f"{message.received_at:%Y-%m-%dT%H:%M:%SZ}"
    return {
        "id": call.format_message_id(message.id, message.mail_folder_id),
        "parentFolderId": message.mail_folder_id,
        "conversationId": message.conversation_id,
        "conversationIndex": b64encode(message.conversation_index).decode(),
        "internetMessageId": message.internet_message_id,
        "receivedDateTime": received_at,
        "sentDateTime": received_at,
        "from": serialize_recipient(message.sender) if message.sender else None,
        "toRecipients": [serialize_recipient(recipient) for recipient in message.to],
        "ccRecipients": [serialize_recipient(recipient) for recipient in message.cc],
        "bccRecipients": [serialize_recipient(recipient) for recipient in message.bcc],
        "replyTo": [serialize_recipient(recipient) for recipient in message.reply_to],
        "subject": message.subject,
        "bodyPreview": message.preview,
        "body": {"contentType": "html", "content": message.body_html},
        "hasAttachments": any(attachment.content_id is None for attachment in message.attachments),
        "isRead": message.is_read,
        "isDraft": message.is_draft,
        "inferenceClassification": "focused",
        "internetMessageHeaders": [{"name": name, "value": value} for name, value in message.headers],
    }


def serialize_attachment(attachment: Attachment, select: str = "") -> JsonObject:
    properties: JsonObject = {
        "id": attachment.id,
        "name": attachment.name,
        "contentType": attachment.content_type,
        "size": len(attachment.content),
        "isInline": attachment.content_id is not None,
        # Only a file attachment has a content id, so selecting it needs the type cast.
        CONTENT_ID_PROPERTY: attachment.content_id,
    }
    resource = apply_select(properties, select)
    content_id = resource.pop(CONTENT_ID_PROPERTY, None)
    if attachment.is_cloud_link:
        return {"@odata.type": "#microsoft.graph.referenceAttachment", **resource}
    if attachment.content_type == "message/rfc822":
        return {"@odata.type": "#microsoft.graph.itemAttachment", **resource}
    if not select:
        resource["contentBytes"] = b64encode(attachment.content).decode()
    return {"@odata.type": "#microsoft.graph.fileAttachment", **resource, "contentId": content_id}
