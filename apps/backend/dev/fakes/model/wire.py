"""Writes a response in the chat completions format, with the irregularities of real servers."""

import asyncio
import json
import re
from collections.abc import AsyncIterator, Iterator
from uuid import uuid4

from fastapi.responses import JSONResponse, Response, StreamingResponse
from pydantic import JsonValue

from dev.fakes.model.exchange import ScriptedResponse
from dev.fakes.model.state import PendingResponse

TOKEN_PATTERN = re.compile(r"\s*\S+|\s+")


def build_error_response(script: ScriptedResponse) -> Response:
    error = {
        "code": script.error_code,
        "type": script.error_code,
        "message": "The fake model refused the request",
    }
    headers = {"Retry-After": "1"} if script.status_code == 429 else None
    return JSONResponse({"error": error}, script.status_code, headers)


async def build_whole_response(response: PendingResponse) -> Response:
    script = response.script
    content = _serialize_value(script.content)
    if script.content_after_resume is not None:
        await response.resumed.wait()
        content += script.content_after_resume
    choice = {
        "index": 0,
        "message": {"role": "assistant", "content": content},
        "finish_reason": script.finish_reason,
    }
    return JSONResponse({"object": "chat.completion", "choices": [choice]})


def build_stream_response(response: PendingResponse, chunk_interval_seconds: float) -> Response:
    return StreamingResponse(
        _generate_events(response, chunk_interval_seconds), media_type="text/event-stream"
    )


async def _generate_events(response: PendingResponse, chunk_interval_seconds: float) -> AsyncIterator[str]:
    script = response.script
    yield _format_chunk([])
    yield _format_delta({"role": "assistant", "content": None})
    for token in TOKEN_PATTERN.findall(_serialize_value(script.content)):
        yield _format_delta({"content": token})
        await asyncio.sleep(chunk_interval_seconds)
    if script.content_after_resume is not None:
        await response.resumed.wait()
        yield _format_delta({"content": script.content_after_resume})
    for fragment in _split_tool_calls(script):
        yield _format_delta({"tool_calls": [fragment]})
    if script.finish_reason is not None:
        is_tool_round = script.tool_calls and script.finish_reason == "stop"
        yield _format_delta({}, "tool_calls" if is_tool_round else script.finish_reason)
        yield _format_chunk([])
        yield "data: [DONE]\n\n"


def _split_tool_calls(script: ScriptedResponse) -> Iterator[JsonValue]:
    for index, call in enumerate(script.tool_calls):
        arguments = _serialize_value(call.arguments)
        midpoint = len(arguments) // 2
        yield {
            "index": index,
            "id": f"call_{uuid4().hex[:12]}",
            "type": "function",
            "function": {"name": call.name, "arguments": arguments[:midpoint]},
        }
        yield {"index": index, "function": {"arguments": arguments[midpoint:]}}


def _serialize_value(value: JsonValue) -> str:
    return value if isinstance(value, str) else json.dumps(value)


def _format_delta(delta: JsonValue, finish_reason: str | None = None) -> str:
    return _format_chunk([{"index": 0, "delta": delta, "finish_reason": finish_reason}])


def _format_chunk(choices: list[JsonValue]) -> str:
    return f"data: {json.dumps({'object': 'chat.completion.chunk', 'choices': choices})}\n\n"
