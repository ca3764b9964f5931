from uuid import uuid4

import pytest
from sqlmodel import col, select, update

from app.clock import get_utc_now
from app.models.activity import ActivityEvent, ActivityType
from app.models.drafts import Draft
from app.services.sending.recovery import enqueue_due_drafts


class Sender:
    """Sends one draft as the app does."""

    def __init__(self, context, member):
        self._context = context
        self._member = member
        self.draft_id = str(uuid4())

    async def post_draft(self, **fields):
        """Leaves the delivery job queued."""
        defaults = {
            "id": self.draft_id,
            "to": ["maya@partner.example"],
            "subject": "Budget",
            "bodyHtml": "<p>Approved.</p>",
        }
        return await self._member.client.post("/mail/send", json=defaults | fields)

    async def send_draft(self, **fields):
        """Runs the jobs that follow, and returns the draft as a replay reports it."""
        (await self.post_draft(**fields)).raise_for_status()
        await self._member.jobs.run_pending()
        return await self.get_draft()

    async def get_draft(self):
        return (await self.post_draft()).raise_for_status().json()

    async def upload_file(self, content, name="plan.pdf", upload_id=None):
        return await self._member.client.put(
            f"/uploads/{upload_id or uuid4()}", files={"file": (name, content)}
        )

    async def create_upload(self, content, name="plan.pdf"):
        return (await self.upload_file(content, name)).raise_for_status().json()["id"]

    async def discard_draft(self):
        return await self._member.client.post(f"/drafts/{self.draft_id}/discard")

    async def expire_lease(self):
        """Ends the draft's lease or backoff, as the passing of time would."""
        async with self._context.database.begin_transaction() as transaction:
            await transaction.session.exec(
                update(Draft).where(col(Draft.due_at).is_not(None)).values(due_at=get_utc_now())
            )

    async def run_recovery(self):
        await self.expire_lease()
        await enqueue_due_drafts(self._context)
        await self._member.jobs.run_pending()

    async def count_ai_draft_events(self):
        async with self._context.database.open_session() as session:
            events = await session.exec(
                select(ActivityEvent).where(ActivityEvent.type == ActivityType.AI_DRAFT_SENT)
            )
        return len(events.all())


@pytest.fixture
def sender(context, member):
    return Sender(context, member)


@pytest.fixture
def receive_email(member):
    async def receive_email(**fields):
        message = member.mailbox.deliver_message(**fields)
        await member.sync_mail()
        return message

    return receive_email
