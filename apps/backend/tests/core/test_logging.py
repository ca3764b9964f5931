import json
import logging

import pytest
import structlog

from app.config.logging import configure_logging
from dev.fakes.model import ScriptedResponse


@pytest.fixture
def read_logs(capsys, monkeypatch):
    """Also restores the logging configuration that the test replaces."""
    previous_configuration = structlog.get_config()
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    yield lambda: [json.loads(line) for line in capsys.readouterr().err.splitlines()]
    structlog.configure(**previous_configuration)
    logging.captureWarnings(False)


async def test_request_is_logged_with_the_id_in_its_response(client, read_logs):
    configure_logging()

    response = await client.get("/me")

    assert [entry["request_id"] for entry in read_logs()] == [response.headers["X-Request-Id"]]


async def test_request_log_omits_the_path_and_query(client, read_logs):
    configure_logging()

    await client.get("/mail/secret-id", params={"q": "secret words"})

    assert "secret" not in json.dumps(read_logs())


async def test_retry_is_logged_without_its_arguments(member, fake_model, read_logs):
    configure_logging()
    fake_model.queue_responses(ScriptedResponse(task="triage", status_code=429))
    member.mailbox.deliver_message(text="secret mail text")

    await member.sync_mail()

    [entry] = [entry for entry in read_logs() if "retry" in entry["event"]]
    assert "secret" not in json.dumps(entry)


def test_exception_is_logged_without_its_message(read_logs):
    configure_logging()

    structlog.get_logger().error("job_failed", exc_info=ValueError("secret mail text"))

    [entry] = read_logs()
    assert entry["exception_type"] == "ValueError"
    assert "secret" not in json.dumps(entry)
