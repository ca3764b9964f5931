"""Redis and PostgreSQL crash and return. No Clearday process is restarted."""

import re

import pytest

from app.services.sending.recovery import enqueue_due_drafts
from fault_tests.support.injection import fast_forward
from fault_tests.support.members import wait_until_healthy
from fault_tests.support.polling import wait_until
from fault_tests.support.providers import AFTER_SUBMISSION
from fault_tests.support.sockets import open_socket, receive_event
from tests.chat.helpers import Chat, create_note


async def test_scheduler_delivers_a_send_that_was_accepted_without_redis(deployment, member):
    deployment.redis.kill()
    await member.send_mail()

    await deployment.redis.start()

    await member.wait_for_draft_status("sent")
    assert len(member.mailbox.deliveries) == 1


def count_received_jobs(worker, job_name=r"\w+"):
    return len(re.findall(rf"Task {job_name}\[.*\] received", worker.read_current_log()))


@pytest.fixture
async def delayed_job(deployment, member):
    """A worker holds the extraction job in memory until the conversation's idle period ends."""

    def count_extraction_jobs():
        return sum(count_received_jobs(worker, "extract_memories") for worker in deployment.workers)

    count_before = count_extraction_jobs()
    await Chat(member.client).send_message("Hello")
    await wait_until(lambda: count_extraction_jobs() > count_before)


async def test_each_worker_takes_jobs_again_after_redis_restarts(deployment, member, delayed_job):
    deployment.redis.kill()
    counts_before = {worker: count_received_jobs(worker) for worker in deployment.workers}

    await deployment.redis.start()

    async def has_each_worker_received_a_job():
        await member.send_mail()
        return all(count_received_jobs(worker) > count for worker, count in counts_before.items())

    await wait_until(has_each_worker_received_a_job, interval_seconds=0.5)


async def test_chat_replies_without_redis(deployment, member):
    deployment.redis.kill()

    reply = await Chat(member.client).send_message("Hello")

    assert reply["status"] == "sent"


async def test_api_is_live_but_not_ready_without_postgres(deployment, member):
    await deployment.postgres.crash()

    responses = [await member.client.get(path) for path in ("/health/live", "/health")]

    assert [response.status_code for response in responses] == [200, 503]


async def test_request_without_postgres_is_told_to_retry(deployment, member):
    await deployment.postgres.crash()

    response = await member.client.get("/changes")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_first_request_after_postgres_restarts_succeeds(deployment, member):
    await deployment.postgres.crash()
    await deployment.postgres.start()

    response = await member.client.get("/changes")

    assert response.status_code == 200


async def test_send_whose_result_postgres_missed_is_delivered_once(context, deployment, holds, member):
    hold = holds.add(AFTER_SUBMISSION, member.email)
    await member.send_mail()
    worker = deployment.find_worker(await hold.wait_until_reached())
    failure_count = worker.count_log_events("job_failed", job="deliver_draft")

    await deployment.postgres.crash()
    hold.release()
    await wait_until(lambda: worker.count_log_events("job_failed", job="deliver_draft") > failure_count)
    await deployment.postgres.start()
    await wait_until_healthy(*member.clients)
    await fast_forward(context, enqueue_due_drafts, member)

    await member.wait_for_draft_status("sent")
    assert len(member.mailbox.deliveries) == 1


async def test_socket_receives_changes_after_postgres_restarts(deployment, member):
    async with open_socket(deployment.apis[1], member) as socket:
        await deployment.postgres.crash()
        await deployment.postgres.start()
        await wait_until_healthy(*member.clients)
        # The API sends this event on reconnecting, in case it missed a change.
        await receive_event(socket, "changes_available")

        await create_note(member.client, "Plan", "Call Maya")

        assert await receive_event(socket, "changes_available")
