"""A worker is killed at each step of a send: preparation, send marker, submission and recording."""

import pytest

from app.services.sending.recovery import enqueue_due_drafts
from fault_tests.support.injection import fast_forward, kill_worker_at_hold, kill_worker_at_next_write
from fault_tests.support.providers import (
    AFTER_PREPARATION,
    AFTER_SUBMISSION,
    BEFORE_PREPARATION,
    BEFORE_SUBMISSION,
)

pytestmark = pytest.mark.parametrize("mail_transport", ["graph", "smtp"])


@pytest.mark.parametrize(
    "step",
    [BEFORE_PREPARATION, AFTER_PREPARATION, AFTER_SUBMISSION],
    ids=["before preparation", "after preparation", "after submission"],
)
async def test_kill_during_a_provider_call_delivers_once(context, deployment, holds, member, step):
    hold = holds.add(step, member.email)
    await member.send_mail()

    await kill_worker_at_hold(deployment, hold)
    await fast_forward(context, enqueue_due_drafts, member)

    await member.wait_for_draft_status("sent")
    assert len(member.mailbox.deliveries) == 1


@pytest.mark.parametrize("step", [AFTER_PREPARATION, AFTER_SUBMISSION], ids=["send marker", "sent status"])
async def test_kill_during_a_write_delivers_once(context, deployment, holds, member, step):
    hold = holds.add(step, member.email)
    await member.send_mail()

    await kill_worker_at_next_write(context, deployment, member, hold)
    await fast_forward(context, enqueue_due_drafts, member)

    await member.wait_for_draft_status("sent")
    assert len(member.mailbox.deliveries) == 1


async def test_kill_before_the_provider_accepts_ends_unconfirmed(context, deployment, holds, member):
    hold = holds.add(BEFORE_SUBMISSION, member.email)
    await member.send_mail()

    await kill_worker_at_hold(deployment, hold)
    await fast_forward(context, enqueue_due_drafts, member)

    await member.wait_for_draft_status("unconfirmed")
    assert member.mailbox.deliveries == []
