"""One real record of every kind, created through the API, for other users to aim requests at."""

from uuid import uuid4

from dev.fakes.exchange.message import Attachment
from dev.fakes.model import FakeToolCall, ScriptedResponse

# In every text that only its owner may read.
PRIVATE_MARKER = "zanzibar"
# In every name and address that the organization's admins may also read.
TEAM_MARKER = "timbuktu"

PRIVATE_TEXT = f"The {PRIVATE_MARKER} budget"
SENDER_ADDRESS = "maya@partner.example"


async def send_json(client, method, path, body):
    return (await client.request(method, path, json=body)).raise_for_status().json()


async def create_records(owner, teammate, fake_model):
    """Return each record's id under the name of the path parameter that takes it."""
    return {
        "user_id": str(teammate.user_id),
        **await create_mail(owner),
        **await create_failed_draft(owner),
        **await create_conversation(owner, fake_model),
        **await create_simple_records(owner.client),
    }


async def create_mail(owner):
    attachment = Attachment(
        name=f"{PRIVATE_MARKER}.txt", content=PRIVATE_TEXT.encode(), content_type="text/plain"
    )
    owner.mailbox.deliver_message(
        sender=SENDER_ADDRESS, subject=PRIVATE_TEXT, text=PRIVATE_TEXT, attachments=[attachment]
    )
    event = owner.mailbox.add_event(subject=PRIVATE_TEXT)
    await owner.sync_mail()
    [listed_email] = (await owner.client.get("/mail", params={"segment": "all"})).json()["items"]
    email = (await owner.client.get(f"/mail/{listed_email['id']}")).json()
    return {
        "email_id": email["id"],
        "thread_id": email["threadId"],
        "attachment_id": email["attachments"][0]["id"],
        "event_id": event.id,
    }


async def create_failed_draft(owner):
    draft_id, upload_id = str(uuid4()), str(uuid4())
    files = {"file": (f"{PRIVATE_MARKER}.txt", PRIVATE_TEXT)}
    (await owner.client.put(f"/uploads/{upload_id}", files=files)).raise_for_status()
    owner.mailbox.arm_fault("send_rejected")
    draft = {"id": draft_id, "to": [SENDER_ADDRESS], "subject": PRIVATE_TEXT, "bodyHtml": PRIVATE_TEXT}
    await send_json(owner.client, "POST", "/mail/send", draft | {"uploadIds": [upload_id]})
    await owner.jobs.run_pending()
    return {"draft_id": draft_id, "upload_id": upload_id}


async def create_conversation(owner, fake_model):
    conversation_id, message_id = str(uuid4()), str(uuid4())
    proposal = FakeToolCall(name="propose_note", arguments={"title": PRIVATE_TEXT, "body": PRIVATE_TEXT})
    fake_model.queue_responses(ScriptedResponse(task="chat", content=PRIVATE_TEXT, tool_calls=[proposal]))
    message = {"id": message_id, "content": PRIVATE_TEXT}
    exchange = await send_json(owner.client, "POST", f"/chats/{conversation_id}/messages", message)
    return {
        "conversation_id": conversation_id,
        "message_id": message_id,
        "proposal_id": exchange["reply"]["proposals"][0]["id"],
    }


async def create_simple_records(client):
    await send_json(client, "PATCH", "/me", {"signature": PRIVATE_TEXT})
    await send_json(
        client, "PUT", f"/sender-rules/{SENDER_ADDRESS}", {"triage": "fyi", "senderName": PRIVATE_TEXT}
    )
    memory = await send_json(client, "POST", "/memories", {"id": str(uuid4()), "fact": PRIVATE_TEXT})
    note = await send_json(
        client, "PUT", f"/notes/{uuid4()}", {"title": PRIVATE_TEXT, "bodyHtml": PRIVATE_TEXT}
    )
    feedback = await send_json(client, "POST", "/feedback", {"type": "idea", "text": PRIVATE_TEXT})
    invite = await send_json(client, "POST", "/invites", {"email": f"{TEAM_MARKER}.invitee@contoso.example"})
    return {
        "address": SENDER_ADDRESS,
        "memory_id": memory["id"],
        "note_id": note["id"],
        "feedback_id": feedback["id"],
        "invite_id": invite["id"],
    }
