"""Parses chat completions responses, and maps each failure to a `ModelError`."""

import re

import httpx
from pydantic import BaseModel, ValidationError

from app.ai.errors import (
    ModelContentFilteredError,
    ModelContextOverflowError,
    ModelError,
    ModelOutputInvalidError,
    ModelOutputTruncatedError,
    ModelRateLimitedError,
    ModelRequestRejectedError,
    ModelUnavailableError,
)

# OpenAI and Azure set `code`, llama.cpp sets `type`, and vLLM only describes it in `message`.
CONTEXT_OVERFLOW_PATTERN = re.compile(
    r"context_length_exceeded|exceed_context_size_error|maximum context length"
)


class FunctionFragment(BaseModel):
    name: str | None = None
    arguments: str | None = None


class ToolCallFragment(BaseModel):
    index: int = 0
    id: str | None = None
    function: FunctionFragment = FunctionFragment()


class OutputMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None
    tool_calls: list[ToolCallFragment] | None = None


class Choice(BaseModel):
    message: OutputMessage | None = None
    delta: OutputMessage | None = None
    finish_reason: str | None = None


class Completion(BaseModel):
    """A whole response, or one chunk of a stream."""

    choices: list[Choice] = []
    error: object = None


def parse_first_choice(body: str) -> Choice | None:
    """Return None for the filter and usage chunks that have no choice."""
    try:
        completion = Completion.model_validate_json(body)
    except ValidationError:
        raise ModelOutputInvalidError("Response body is not a chat completion") from None
    if completion.error:
        raise _find_prompt_error(body) or ModelUnavailableError("Response with status 200 contains an error")
    return completion.choices[0] if completion.choices else None


def check_choice(choice: Choice) -> None:
    output = choice.message or choice.delta
    if choice.finish_reason == "content_filter" or (output and output.refusal):
        raise ModelContentFilteredError("The provider filtered or refused the output")
    if choice.finish_reason == "length":
        raise ModelOutputTruncatedError("Output reached the token limit")
    if choice.finish_reason in ("error", "abort"):
        raise ModelUnavailableError(f"Generation ended with finish_reason={choice.finish_reason}")


def build_status_error(response: httpx.Response) -> ModelError:
    status_code = response.status_code
    if status_code == httpx.codes.TOO_MANY_REQUESTS:
        return ModelRateLimitedError(_parse_retry_after(response.headers))
    if response.is_server_error or status_code == httpx.codes.REQUEST_TIMEOUT:
        return ModelUnavailableError(f"Model server returned {status_code}")
    return _find_prompt_error(response.text) or ModelRequestRejectedError(
        f"Model server returned {status_code}"
    )


def _find_prompt_error(body: str) -> ModelError | None:
    if CONTEXT_OVERFLOW_PATTERN.search(body):
        return ModelContextOverflowError("Prompt exceeds the model's context; lower MODEL_CONTEXT_TOKENS")
    if '"content_filter"' in body:
        return ModelContentFilteredError("The provider filtered the prompt")
    return None


def _parse_retry_after(headers: httpx.Headers) -> float | None:
    if headers.get("retry-after-ms", "").isdecimal():
        return int(headers["retry-after-ms"]) / 1000
    if headers.get("retry-after", "").isdecimal():
        return int(headers["retry-after"])
    return None
