from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from app.api import MAX_REQUEST_BYTES
from app.services.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit

LIMIT = RateLimit("test", 1, timedelta(minutes=1))


@pytest.fixture
async def clock(context):
    """Twenty seconds into a window whose one request has been used."""
    with time_machine.travel(datetime(2027, 1, 11, 9, 0, 20, tzinfo=UTC), tick=False) as clock:
        await enforce_rate_limit(context, LIMIT, "alex")
        yield clock


async def is_allowed(context, subject):
    try:
        await enforce_rate_limit(context, LIMIT, subject)
    except RateLimitedError:
        return False
    return True


async def test_request_past_the_rate_limit_says_when_to_retry(context, clock):
    with pytest.raises(RateLimitedError) as error:
        await enforce_rate_limit(context, LIMIT, "alex")

    assert error.value.retry_after_seconds == 40


async def test_rate_limit_resets_in_the_next_window(context, clock):
    clock.shift(40)

    assert await is_allowed(context, "alex")


async def test_rate_limit_is_counted_per_subject(context, clock):
    assert await is_allowed(context, "maya")


async def test_oversized_request_is_refused_as_json(client):
    response = await client.patch("/me", json={"signature": "x" * MAX_REQUEST_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_characters_that_postgresql_cannot_store_are_removed(client):
    response = await client.patch(
        "/me", content=r'{"signature": "Al\u0000e\ud800x"}', headers={"Content-Type": "application/json"}
    )

    assert response.json()["signature"] == "Alex"


async def test_nul_character_in_a_path_is_refused(client):
    response = await client.post("/mail/threads/a%00b/summary")

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
