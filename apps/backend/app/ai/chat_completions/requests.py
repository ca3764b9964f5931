"""Serializes prompts, tools and output types to the chat completions wire format."""

import json

from pydantic import BaseModel

from app.ai.json_schema import build_strict_schema
from app.ai.language_model import PromptMessage, ToolCall, ToolDefinition


def serialize_message(message: PromptMessage) -> dict[str, object]:
    serialized: dict[str, object] = {"role": message.role, "content": message.content}
    if message.tool_calls:
        serialized["tool_calls"] = [_serialize_tool_call(call) for call in message.tool_calls]
    if message.tool_call_id is not None:
        serialized["tool_call_id"] = message.tool_call_id
    return serialized


def _serialize_tool_call(call: ToolCall) -> dict[str, object]:
    # llama.cpp parses the arguments in the history, and returns 500 if the model had written invalid JSON.
    arguments = call.arguments_json if _is_json_object(call.arguments_json) else "{}"
    return {"id": call.id, "type": "function", "function": {"name": call.name, "arguments": arguments}}


def _is_json_object(text: str) -> bool:
    try:
        return isinstance(json.loads(text), dict)
    except ValueError:
        return False


def serialize_tool(tool: ToolDefinition) -> dict[str, object]:
    parameters = build_strict_schema(tool.arguments_type)
    return {
        "type": "function",
        "function": {"name": tool.name, "description": tool.description, "parameters": parameters},
    }


def serialize_response_format(output_type: type[BaseModel]) -> dict[str, object]:
    schema = build_strict_schema(output_type)
    return {
        "type": "json_schema",
        "json_schema": {"name": output_type.__name__, "strict": True, "schema": schema},
    }
