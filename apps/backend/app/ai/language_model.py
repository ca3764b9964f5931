"""The interface through which services use a language model."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol, TypeVar

from pydantic import BaseModel

OutputT = TypeVar("OutputT", bound=BaseModel)


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    arguments_type: type[BaseModel]


@dataclass(frozen=True)
class ToolCall:
    id: str
    name: str
    arguments_json: str


@dataclass(frozen=True)
class TextDelta:
    text: str


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant", "tool"]
    content: str
    tool_calls: tuple[ToolCall, ...] = ()
    tool_call_id: str | None = None


class LanguageModel(Protocol):
    """Every method makes one request, never retries, and raises only `ModelError` subclasses."""

    @property
    def max_prompt_tokens(self) -> int:
        """The context size minus the tokens that are reserved for the output."""

    async def generate_text(self, messages: Sequence[PromptMessage]) -> str: ...

    async def generate_object(self, messages: Sequence[PromptMessage], output_type: type[OutputT]) -> OutputT:
        """Request JSON that matches `output_type`, and validate it locally."""

    def stream_reply(
        self, messages: Sequence[PromptMessage], tools: Sequence[ToolDefinition] = ()
    ) -> AsyncGenerator[TextDelta | ToolCall, None]:
        """Yield text as it arrives, then each complete tool call."""
