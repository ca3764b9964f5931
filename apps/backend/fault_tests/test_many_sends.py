"""100 sends on each transport, in rounds of concurrent sends that each meet a seeded fault."""

import asyncio
from collections import Counter
from contextlib import suppress
from random import Random

import httpx
import pytest

from app.services.sending.recovery import enqueue_due_drafts
from fault_tests.support.injection import fast_forward, kill_worker_at_hold
from fault_tests.support.members import build_draft, wait_until_healthy
from fault_tests.support.polling import wait_until
from fault_tests.support.providers import AFTER_PREPARATION, AFTER_SUBMISSION, BEFORE_SUBMISSION

SEED = 1
MEMBER_COUNT = 10
PROVIDER_FAULTS = [
    "send_delivered_then_504",
    "send_lost_then_504",
    "send_rejected",
    "send_throttled",
    "graph_unavailable",
    "access_token_rejected",
]
STEPS = [AFTER_PREPARATION, BEFORE_SUBMISSION, AFTER_SUBMISSION]


async def kill_worker(deployment, hold):
    await kill_worker_at_hold(deployment, hold)
    hold.drop()


async def kill_api(deployment, hold):
    deployment.apis[1].kill()
    hold.release()


async def restart_redis(deployment, hold):
    deployment.redis.kill()
    hold.release()


async def restart_postgres(deployment, hold):
    await deployment.postgres.crash()
    hold.release()


# Each round's fault strikes while one send is paused at the step and the others are under way.
ROUNDS = [
    *((kill_worker, step) for step in STEPS * 2),
    (kill_api, AFTER_PREPARATION),
    (restart_redis, BEFORE_SUBMISSION),
    (restart_postgres, AFTER_PREPARATION),
    (restart_postgres, AFTER_SUBMISSION),
]


async def post_until_accepted(client, draft):
    """Repeats the request as the app's outbox does."""

    async def is_accepted():
        with suppress(httpx.TransportError):
            response = await client.post("/mail/send", json=draft)
            return response.status_code != 503 and response.raise_for_status()

    await wait_until(is_accepted)


async def run_round(deployment, holds, members, inject_fault, step):
    hold = holds.add(step, members[0].email)
    async with asyncio.TaskGroup() as requests:
        for member in members:
            draft = build_draft()
            # Both API processes receive each draft, as after a lost response.
            for client in member.clients:
                requests.create_task(post_until_accepted(client, draft))
        await hold.wait_until_reached()
        await inject_fault(deployment, hold)
        await deployment.start()
    await wait_until_healthy(*members[0].clients)


async def list_outcomes(members):
    """Returns each draft's status in the change feed, with its number of deliveries."""
    outcomes = []
    for member in members:
        drafts = await member.read_feed("drafts")
        delivery_counts = member.count_deliveries_by_subject()
        outcomes += [(draft["status"], delivery_counts[draft["subject"]]) for draft in drafts]
    return outcomes


async def wait_until_settled(context, members):
    """Also ends the leases of live workers, so that two workers compete for one draft."""

    async def is_settled():
        outcomes = await list_outcomes(members)
        if any(status == "sending" or (status, count) == ("unconfirmed", 1) for status, count in outcomes):
            await fast_forward(context, enqueue_due_drafts, *members)
            return False
        return True

    await wait_until(is_settled, interval_seconds=1)


@pytest.mark.parametrize("mail_transport", ["graph", "smtp"])
async def test_no_send_is_delivered_twice_or_left_without_an_outcome(
    context, deployment, holds, create_member, mail_transport, capsys
):
    random = Random(f"{SEED} {mail_transport}")
    members = [await create_member() for _ in range(MEMBER_COUNT)]

    for inject_fault, step in random.sample(ROUNDS, len(ROUNDS)):
        # The first member's send has no provider fault, so that it always reaches the step.
        for member in members[1:]:
            member.mailbox.arm_fault(random.choice(PROVIDER_FAULTS))
        await run_round(deployment, holds, members, inject_fault, step)
        await wait_until_settled(context, members)

    outcomes = await list_outcomes(members)
    status_counts = Counter(status for status, _ in outcomes)
    duplicate_count = sum(count > 1 for _, count in outcomes)
    with capsys.disabled():
        print(
            f"\n{mail_transport}: {len(outcomes)} sends, {duplicate_count} duplicates, {dict(status_counts)}"
        )
    assert len(outcomes) == len(ROUNDS) * MEMBER_COUNT
    assert set(outcomes) <= {("sent", 1), ("failed", 0), ("unconfirmed", 0)}
