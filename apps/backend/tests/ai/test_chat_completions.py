import json
from collections.abc import Callable
from types import SimpleNamespace

import httpx
import pytest
from pydantic import BaseModel, Field, SecretStr

from app.ai import errors
from app.ai.chat_completions import ChatCompletionsModel
from app.ai.language_model import PromptMessage, TextDelta, ToolCall

PROMPT = [PromptMessage("user", "Hello")]


class Verdict(BaseModel):
    reason: str = Field(max_length=40)
    deadline: str | None = None


def create_model(handler: Callable[[httpx.Request], httpx.Response], **overrides) -> ChatCompletionsModel:
    defaults = {
        "model_base_url": "http://model.example/v1/",
        "model_name": "example",
        "model_api_key": SecretStr("key"),
        "model_context_tokens": 8000,
        "model_timeout_seconds": 5,
        "model_max_tokens_parameter": "max_completion_tokens",
    }
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handler))
    return ChatCompletionsModel(SimpleNamespace(**defaults | overrides), http_client)


def build_completion(content: str | None, finish_reason: str = "stop") -> httpx.Response:
    choice = {
        "index": 0,
        "finish_reason": finish_reason,
        "message": {"role": "assistant", "content": content},
    }
    return httpx.Response(200, json={"choices": [choice]})


def build_chunk(finish_reason: str | None = None, **delta) -> dict:
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "delta": delta}]}


def build_stream(*chunks: dict) -> httpx.Response:
    events = [f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n" for chunk in chunks]
    return httpx.Response(
        200, text="".join([*events, "data: [DONE]\n\n"]), headers={"content-type": "text/event-stream"}
    )


async def collect_stream(response: httpx.Response) -> list[TextDelta | ToolCall]:
    return [event async for event in create_model(lambda _: response).stream_reply(PROMPT)]


async def capture_request(**overrides) -> httpx.Request:
    requests = []

    def record_request(request: httpx.Request) -> httpx.Response:
        requests.append(request)
        return build_completion('{"reason": "Asks for approval"}')

    await create_model(record_request, **overrides).generate_object(PROMPT, Verdict)
    return requests[0]


async def test_request_carries_api_key():
    request = await capture_request()

    assert request.headers["authorization"] == "Bearer key"


async def test_request_uses_configured_token_limit_parameter():
    request = await capture_request(model_max_tokens_parameter="max_tokens")

    assert json.loads(request.content)["max_tokens"] == 2000


async def test_request_schema_fits_strict_mode():
    request = await capture_request()

    assert json.loads(request.content)["response_format"]["json_schema"]["schema"] == {
        "type": "object",
        "properties": {
            "reason": {"type": "string", "description": "(maxLength: 40)"},
            "deadline": {"anyOf": [{"type": "string"}, {"type": "null"}]},
        },
        "required": ["reason", "deadline"],
        "additionalProperties": False,
    }


@pytest.mark.parametrize(
    "content",
    [
        '{"reason" :"Approval" }  ',
        '```json\n{"reason": "Approval"}\n```',
        '<think>Is it urgent?</think>\n{"reason": "Approval"}',
        '{"reason": "Appro\\u0000val"}',
    ],
)
async def test_generate_object_parses_output(content):
    model = create_model(lambda _: build_completion(content))

    assert await model.generate_object(PROMPT, Verdict) == Verdict(reason="Approval")


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_completion("{", "length"), errors.ModelOutputTruncatedError),
        (build_completion(None, "content_filter"), errors.ModelContentFilteredError),
        (build_completion("Certainly!"), errors.ModelOutputInvalidError),
        (build_completion('{"deadline": null}'), errors.ModelOutputInvalidError),
        (build_completion(None), errors.ModelOutputInvalidError),
        (httpx.Response(200, json={"choices": []}), errors.ModelOutputInvalidError),
        (httpx.Response(200, html="<h1>Proxy sign-in</h1>"), errors.ModelOutputInvalidError),
    ],
)
async def test_generate_object_rejects_unusable_output(response, expected_error):
    with pytest.raises(expected_error):
        await create_model(lambda _: response).generate_object(PROMPT, Verdict)


STATUS_FAILURES = [
    (503, {"type": "unavailable_error", "message": "Loading model"}, errors.ModelUnavailableError),
    (400, {"type": "exceed_context_size_error", "code": 400}, errors.ModelContextOverflowError),
    (400, {"code": "context_length_exceeded"}, errors.ModelContextOverflowError),
    (400, {"message": "This model's maximum context length is 4096"}, errors.ModelContextOverflowError),
    (400, {"code": "content_filter"}, errors.ModelContentFilteredError),
    (401, {"code": "invalid_api_key"}, errors.ModelRequestRejectedError),
    (429, {"code": "429"}, errors.ModelRateLimitedError),
]


@pytest.mark.parametrize(("status_code", "error", "expected_error"), STATUS_FAILURES)
async def test_generate_text_maps_error_status(status_code, error, expected_error):
    with pytest.raises(expected_error):
        await create_model(lambda _: httpx.Response(status_code, json={"error": error})).generate_text(PROMPT)


@pytest.mark.parametrize(("status_code", "error", "expected_error"), STATUS_FAILURES)
async def test_stream_maps_error_status(status_code, error, expected_error):
    with pytest.raises(expected_error):
        await collect_stream(httpx.Response(status_code, json={"error": error}))


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [({"retry-after": "7"}, 7), ({"retry-after-ms": "1500"}, 1.5), ({}, None)],
)
async def test_rate_limit_error_carries_retry_delay(headers, expected_seconds):
    with pytest.raises(errors.ModelRateLimitedError) as raised:
        await create_model(lambda _: httpx.Response(429, headers=headers)).generate_text(PROMPT)

    assert raised.value.retry_after_seconds == expected_seconds


@pytest.mark.parametrize(
    ("transport_error", "expected_error"),
    [
        (httpx.ReadTimeout(""), errors.ModelTimeoutError),
        (httpx.ConnectError(""), errors.ModelUnavailableError),
    ],
)
async def test_transport_failure_maps_to_model_error(transport_error, expected_error):
    def raise_error(_: httpx.Request) -> httpx.Response:
        raise transport_error

    with pytest.raises(expected_error):
        await create_model(raise_error).generate_text(PROMPT)


async def test_stream_skips_chunks_without_text():
    response = build_stream(
        {"choices": [], "prompt_filter_results": []},
        build_chunk(role="assistant", content=None),
        build_chunk(reasoning_content="The user greets me"),
        build_chunk(content="Hi"),
        {"choices": [{"index": 0, "content_filter_results": {}}]},
        build_chunk("stop"),
        {"choices": [], "usage": {"total_tokens": 9}},
    )

    assert await collect_stream(response) == [TextDelta("Hi")]


async def test_stream_hides_reasoning_block_split_across_chunks():
    chunks = [build_chunk(content=text) for text in ("<th", "ink>A greeting</thi", "nk>\n\nHi", " there")]

    events = await collect_stream(build_stream(*chunks, build_chunk("stop")))

    assert events == [TextDelta("Hi"), TextDelta(" there")]


async def test_stream_preserves_unicode_line_separator():
    events = await collect_stream(build_stream(build_chunk("stop", content="a\u2028b")))

    assert events == [TextDelta("a\u2028b")]


async def test_stream_joins_tool_call_fragments_by_index():
    response = build_stream(
        build_chunk(tool_calls=[{"index": 0, "id": "a", "function": {"name": "first", "arguments": '{"x"'}}]),
        build_chunk(tool_calls=[{"index": 1, "id": "b", "function": {"name": "second", "arguments": "{}"}}]),
        build_chunk(tool_calls=[{"index": 0, "function": {"arguments": ": 1}"}}]),
        build_chunk("tool_calls"),
    )

    assert await collect_stream(response) == [
        ToolCall("a", "first", '{"x": 1}'),
        ToolCall("b", "second", "{}"),
    ]


async def test_stream_separates_tool_calls_that_share_an_index():
    response = build_stream(
        build_chunk(tool_calls=[{"index": 0, "id": "a", "function": {"name": "first", "arguments": "{}"}}]),
        build_chunk(tool_calls=[{"index": 0, "id": "b", "function": {"name": "second", "arguments": "{}"}}]),
        build_chunk("tool_calls"),
    )

    assert await collect_stream(response) == [ToolCall("a", "first", "{}"), ToolCall("b", "second", "{}")]


@pytest.mark.parametrize(
    ("last_chunk", "expected_error"),
    [
        (build_chunk(content=" there"), errors.ModelOutputTruncatedError),
        (build_chunk("length"), errors.ModelOutputTruncatedError),
        (build_chunk("content_filter"), errors.ModelContentFilteredError),
        ({"error": {"message": "Engine stopped", "code": 500}}, errors.ModelUnavailableError),
    ],
)
async def test_stream_fails_when_it_ends_abnormally(last_chunk, expected_error):
    with pytest.raises(expected_error):
        await collect_stream(build_stream(build_chunk(content="Hi"), last_chunk))
