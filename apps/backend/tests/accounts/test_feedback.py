from uuid import uuid4

import pytest

from app.models.feedback import Feedback
from tests.accounts.helpers import count_rows


@pytest.mark.parametrize("text", ["x" * 10, "🙂" * 2_000], ids=["shortest", "longest"])
async def test_text_within_the_limits_is_accepted(client, text):
    response = await client.post("/feedback", json={"type": "idea", "text": text})

    assert response.status_code == 201


@pytest.mark.parametrize("text", ["x" * 9, "   short      ", "x" * 2_001], ids=["short", "padded", "long"])
async def test_text_outside_the_limits_is_refused(client, text):
    response = await client.post("/feedback", json={"type": "idea", "text": text})

    assert response.status_code == 422


async def test_replayed_submission_is_stored_once(context, client):
    body = {"id": str(uuid4()), "type": "bug", "text": "The chart is empty."}

    for _ in range(2):
        (await client.post("/feedback", json=body)).raise_for_status()

    assert await count_rows(context, Feedback) == 1
