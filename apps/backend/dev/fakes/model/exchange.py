"""What the fake model receives and returns."""

import json
import re
from dataclasses import dataclass

from pydantic import BaseModel, ConfigDict, Json, JsonValue
from pydantic.alias_generators import to_camel

TASK_PATTERN = re.compile(r"# Task: (\w+)")
BLOCK_PATTERN = re.compile(r"<untrusted (kind=[^\n]*)>\n(.*?)\n</untrusted>", re.DOTALL)
ATTRIBUTE_PATTERN = re.compile(r'(\w+)=("(?:[^"\\]|\\.)*")')


@dataclass(frozen=True)
class UntrustedBlock:
    attributes: dict[str, str]
    text: str


def parse_blocks(text: str, kind: str) -> list[UntrustedBlock]:
    blocks = [
        UntrustedBlock({name: json.loads(value) for name, value in ATTRIBUTE_PATTERN.findall(header)}, body)
        for header, body in BLOCK_PATTERN.findall(text)
    ]
    return [block for block in blocks if block.attributes["kind"] == kind]


class RequestFunction(BaseModel):
    # As on llama.cpp, a request fails if its history has arguments that are not JSON.
    arguments: Json[dict[str, JsonValue]]


class RequestToolCall(BaseModel):
    function: RequestFunction


class RequestMessage(BaseModel):
    role: str
    content: str | None = None
    tool_calls: list[RequestToolCall] = []


class ModelRequest(BaseModel):
    model: str
    messages: list[RequestMessage]
    stream: bool = False
    tools: list[JsonValue] = []

    @property
    def text(self) -> str:
        return "\n\n".join(message.content or "" for message in self.messages)

    @property
    def last_user_text(self) -> str:
        return next(
            (message.content or "" for message in reversed(self.messages) if message.role == "user"), ""
        )

    @property
    def task(self) -> str | None:
        match = TASK_PATTERN.match(self.text)
        return match[1] if match else None

    def find_blocks(self, kind: str) -> list[UntrustedBlock]:
        """Return what the prompt passed through the `untrusted` filter with this `kind`."""
        return parse_blocks(self.text, kind)


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")


class FakeToolCall(ControlModel):
    name: str
    # A string is sent verbatim, so that a test can send invalid JSON.
    arguments: JsonValue = {}


class FakeReply(ControlModel):
    # Anything but a string is sent as JSON, for structured output.
    content: JsonValue = ""
    tool_calls: list[FakeToolCall] = []


class ScriptedResponse(FakeReply):
    """Answers the next request that has this `task` and contains `match_text`."""

    task: str | None = None
    match_text: str = ""
    status_code: int = 200
    error_code: str = "server_error"
    # None ends the stream without a finish reason.
    finish_reason: str | None = "stop"
    # If set, the response pauses after `content`, and sends this text once it is resumed.
    content_after_resume: str | None = None

    def matches_request(self, request: ModelRequest) -> bool:
        return self.task in (None, request.task) and self.match_text in request.text
