import asyncio
from contextlib import asynccontextmanager

from dev.fakes.model.exchange import ScriptedResponse
from tests.polling import wait_until

REQUEST_TEXT = "Can you approve the budget?"


def script_triage(fake_model, **output):
    fake_model.queue_responses(
        ScriptedResponse(task="triage", content={"group": "needs_action", "reason": "A reason.", **output})
    )


async def get_email(member, message):
    return (await member.client.get(f"/mail/{message.id}")).raise_for_status().json()


async def sync_one_email(member, **fields):
    message = member.mailbox.deliver_message(**fields)
    await member.sync_mail()
    return await get_email(member, message)


@asynccontextmanager
async def hold_triage_call(member, fake_model, **output):
    """Sync, and run the block while the model call, which will answer FYI, is in flight."""
    content = {"group": "fyi", "reason": "Held.", **output}
    fake_model.queue_responses(ScriptedResponse(task="triage", content=content, content_after_resume=""))
    sync_task = asyncio.create_task(member.sync_mail())
    await wait_until(lambda: fake_model.find_requests("triage"))
    yield
    fake_model.resume_responses()
    await sync_task
