from datetime import timedelta

import httpx
from prometheus_client.parser import text_string_to_metric_families
from sqlmodel import update

from app.clock import get_utc_now
from app.models.mail_connections import MailConnection
from dev.serving import LOOPBACK_ADDRESS
from tests.chat.helpers import Chat


async def scrape_metric(processes, name):
    """Returns the sum over all labels and `processes`, or None if none of them reports the metric."""
    async with httpx.AsyncClient(trust_env=False) as client:
        responses = [
            await client.get(f"http://{LOOPBACK_ADDRESS}:{process.metrics_port}/metrics")
            for process in processes
        ]
    values = [
        sample.value
        for response in responses
        for family in text_string_to_metric_families(response.raise_for_status().text)
        for sample in family.samples
        if sample.name == name
    ]
    return sum(values) if values else None


async def test_queue_age_rises_while_no_worker_runs(deployment, member):
    for worker in deployment.workers:
        worker.kill()
    await member.send_mail()

    first_age = await scrape_metric(deployment.apis[:1], "clearday_queue_age_seconds")
    second_age = await scrape_metric(deployment.apis[:1], "clearday_queue_age_seconds")

    assert 0 < first_age < second_age


async def test_sync_lag_is_the_age_of_the_oldest_sync(context, deployment, member):
    async with context.database.begin_transaction() as transaction:
        await transaction.session.exec(
            update(MailConnection)
            .filter_by(user_id=member.user_id)
            .values(last_sync_at=get_utc_now() - timedelta(hours=1))
        )

    lag_seconds = await scrape_metric(deployment.apis[:1], "clearday_sync_lag_seconds")

    assert lag_seconds >= 3600


async def test_api_counts_model_errors(deployment, fake_model, member):
    count_before = await scrape_metric(deployment.apis, "clearday_model_errors_total") or 0
    fake_model.fail_next_requests(1)

    await Chat(member.client).send_message("Hello")

    assert await scrape_metric(deployment.apis, "clearday_model_errors_total") == count_before + 1


async def test_worker_reports_the_model_calls_of_its_children(deployment, member):
    name = "clearday_model_request_duration_seconds_count"
    count_before = await scrape_metric(deployment.workers, name) or 0
    member.receive_update()

    await member.sync_mail()
    await member.wait_for_triage()

    assert await scrape_metric(deployment.workers, name) > count_before


async def test_sync_lag_is_reported_without_redis(deployment):
    deployment.redis.kill()

    assert await scrape_metric(deployment.apis[:1], "clearday_sync_lag_seconds") is not None


async def test_queue_age_is_reported_without_postgres(deployment):
    await deployment.postgres.crash()

    assert await scrape_metric(deployment.apis[:1], "clearday_queue_age_seconds") is not None
