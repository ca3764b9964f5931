import asyncio
import json
from contextlib import asynccontextmanager
from secrets import token_urlsafe

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlmodel import func, select, text
from websockets.asyncio.client import connect

from app.clock import get_utc_now
from app.models.mail_connections import MailConnection
from app.models.users import Organization
from dev.flows import APP_REDIRECT_URL, run_authorization
from tests.polling import wait_until

INVITEE = "lena@contoso.example"


def build_start_body(**overrides):
    code_challenge = create_s256_code_challenge(token_urlsafe(48))
    return {"codeChallenge": code_challenge, "redirectUrl": APP_REDIRECT_URL} | overrides


def advance_clock(time_machine, duration):
    time_machine.move_to(get_utc_now() + duration)


def get_error(response):
    return response.status_code, response.json().get("code")


async def attempt_sign_in(anonymous_client, email, decision="accept"):
    completion = await run_authorization(anonymous_client, "/auth/start", email, decision)
    return await anonymous_client.post("/auth/callback", json=completion)


async def attempt_mail_consent(client, email, decision="accept"):
    completion = await run_authorization(client, "/mail/connect", email, decision)
    return await client.post("/mail/connect/callback", json=completion)


async def create_invite(client, email=INVITEE, role="member"):
    response = await client.post("/invites", json={"email": email, "role": role})
    return response.raise_for_status().json()


async def get_invite(client, invite_id):
    invites = (await client.get("/invites")).json()["items"]
    return next(invite for invite in invites if invite["id"] == invite_id)


async def list_member_emails(client):
    return [member["email"] for member in (await client.get("/team")).json()["items"]]


async def count_rows(context, model):
    async with context.database.open_session() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def get_mail_connection(context, member):
    async with context.database.open_session() as session:
        return await session.get(MailConnection, member.user_id)


@asynccontextmanager
async def open_socket(api_url, token):
    async with connect(f"{api_url.replace('http', 'ws', 1)}/ws", proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        await socket.recv()
        yield socket


async def wait_for_lock_waiters(context, waiter_count):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    async def has_waiters():
        async with context.database.open_session() as session:
            return await session.scalar(query) >= waiter_count

    await wait_until(has_waiters)


async def queue_on_lock(context, requests):
    """Start each request only after the previous one waits for a lock, which fixes their order."""
    tasks = []
    for request in requests:
        tasks.append(asyncio.create_task(request))
        await wait_for_lock_waiters(context, len(tasks))
    return tasks


async def run_queued_on_organization_lock(context, *requests):
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(select(Organization).with_for_update())
        tasks = await queue_on_lock(context, requests)
    return await asyncio.gather(*tasks)


async def run_queued_on_counter_lock(context, user_id, *requests):
    async with context.database.begin_user_transaction(user_id):
        tasks = await queue_on_lock(context, requests)
    return await asyncio.gather(*tasks)
