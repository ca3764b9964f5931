import re
import time
from collections.abc import AsyncGenerator, Iterator, Sequence
from contextlib import contextmanager

import httpx
from httpx_sse import SSEError, aconnect_sse
from prometheus_client import Counter, Histogram
from pydantic import ValidationError

from app.ai.chat_completions.output import ToolCallAccumulator, VisibleTextFilter
from app.ai.chat_completions.requests import serialize_message, serialize_response_format, serialize_tool
from app.ai.chat_completions.responses import build_status_error, check_choice, parse_first_choice
from app.ai.errors import (
    ModelError,
    ModelOutputInvalidError,
    ModelOutputTruncatedError,
    ModelTimeoutError,
    ModelUnavailableError,
)
from app.ai.language_model import OutputT, PromptMessage, TextDelta, ToolCall, ToolDefinition
from app.config.settings import Settings

MAX_OUTPUT_TOKENS = 8192
CODE_FENCE_PATTERN = re.compile(r"\A```(?:json)?|```\Z")
ESCAPED_NUL_PATTERN = re.compile(r"(?<!\\)\\u0000")

REQUEST_DURATION = Histogram(
    "clearday_model_request_duration_seconds",
    "Duration of model requests",
    buckets=(0.25, 0.5, 1, 2, 5, 10, 20, 60, 120),
)
REQUEST_ERRORS = Counter("clearday_model_errors_total", "Failed model requests", ["code"])


class ChatCompletionsModel:
    """A `LanguageModel` on any OpenAI-compatible server, such as Azure OpenAI, vLLM, Ollama or llama.cpp."""

    def __init__(self, settings: Settings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._url = f"{settings.model_base_url.rstrip('/')}/chat/completions"

    @property
    def _max_output_tokens(self) -> int:
        return min(self._settings.model_context_tokens // 4, MAX_OUTPUT_TOKENS)

    @property
    def max_prompt_tokens(self) -> int:
        return self._settings.model_context_tokens - self._max_output_tokens

    async def generate_text(self, messages: Sequence[PromptMessage]) -> str:
        with _observe_request():
            return await self._request_text(self._build_body(messages))

    async def generate_object(self, messages: Sequence[PromptMessage], output_type: type[OutputT]) -> OutputT:
        body = self._build_body(messages) | {"response_format": serialize_response_format(output_type)}
        with _observe_request():
            text = await self._request_text(body)
            # A server that ignores `response_format` leaves the model free to fence its JSON.
            json_text = ESCAPED_NUL_PATTERN.sub("", CODE_FENCE_PATTERN.sub("", text))
            try:
                return output_type.model_validate_json(json_text)
            except ValidationError:
                # The validation error quotes the output, which must stay out of the logs.
                raise ModelOutputInvalidError(f"Output is not a valid {output_type.__name__}") from None

    async def stream_reply(
        self, messages: Sequence[PromptMessage], tools: Sequence[ToolDefinition] = ()
    ) -> AsyncGenerator[TextDelta | ToolCall, None]:
        body = self._build_body(messages) | {"stream": True}
        if tools:
            body["tools"] = [serialize_tool(tool) for tool in tools]
        text_filter = VisibleTextFilter()
        tool_calls = ToolCallAccumulator()
        is_finished = False

        with _observe_request():
            async with aconnect_sse(
                self._http_client,
                "POST",
                self._url,
                json=body,
                headers=self._build_headers(),
                timeout=self._settings.model_timeout_seconds,
            ) as event_source:
                await _check_status(event_source.response)
                async for event in event_source.aiter_sse():
                    choice = None if event.data in ("", "[DONE]") else parse_first_choice(event.data)
                    if choice is None:
                        continue
                    if choice.delta:
                        if text := text_filter.filter_fragment(choice.delta.content or ""):
                            yield TextDelta(text)
                        for fragment in choice.delta.tool_calls or ():
                            tool_calls.add_fragment(fragment)
                    check_choice(choice)
                    is_finished = is_finished or bool(choice.finish_reason)
            if not is_finished:
                raise ModelOutputTruncatedError("Stream ended without finish_reason")

        for call in tool_calls.calls:
            yield call

    async def _request_text(self, body: dict[str, object]) -> str:
        response = await self._http_client.post(
            self._url, json=body, headers=self._build_headers(), timeout=self._settings.model_timeout_seconds
        )
        await _check_status(response)
        choice = parse_first_choice(response.text)
        if choice is None:
            raise ModelOutputInvalidError("Response has no choices")
        check_choice(choice)
        content = choice.message.content if choice.message else None
        text = VisibleTextFilter().filter_fragment(content or "").rstrip()
        if not text:
            raise ModelOutputInvalidError("Response has no text")
        return text

    def _build_body(self, messages: Sequence[PromptMessage]) -> dict[str, object]:
        # No temperature: reasoning models reject the parameter.
        return {
            "model": self._settings.model_name,
            "messages": [serialize_message(message) for message in messages],
            self._settings.model_max_tokens_parameter: self._max_output_tokens,
        }

    def _build_headers(self) -> dict[str, str]:
        api_key = self._settings.model_api_key
        return {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}


async def _check_status(response: httpx.Response) -> None:
    if not response.is_success:
        await response.aread()
        raise build_status_error(response)


@contextmanager
def _observe_request() -> Iterator[None]:
    started_at = time.monotonic()
    try:
        with _translate_transport_errors():
            yield
    except ModelError as error:
        REQUEST_ERRORS.labels(error.code).inc()
        raise
    finally:
        REQUEST_DURATION.observe(time.monotonic() - started_at)


@contextmanager
def _translate_transport_errors() -> Iterator[None]:
    try:
        yield
    except httpx.TimeoutException as error:
        raise ModelTimeoutError(f"Model request failed with {type(error).__name__}") from error
    except SSEError as error:
        raise ModelOutputInvalidError("Response is not an event stream") from error
    except httpx.RequestError as error:
        raise ModelUnavailableError(f"Model request failed with {type(error).__name__}") from error
