import json

from pydantic import ValidationError

from app.ai.json_schema import build_strict_schema
from app.ai.language_model import ToolCall, ToolDefinition
from app.ai.token_budget import estimate_tokens
from app.services.chat.tools import proposing, reading
from app.services.chat.tools.base import Tool, ToolContext, ToolError

TOOLS: tuple[type[Tool], ...] = (
    reading.SearchMail,
    reading.ReadThread,
    reading.SearchNotes,
    reading.ListEvents,
    proposing.ProposeReply,
    proposing.ProposeEmail,
    proposing.ProposeNote,
    proposing.ProposeMarkDone,
    proposing.ProposeSnooze,
)
TOOLS_BY_NAME = {tool.name: tool for tool in TOOLS}
TOOL_DEFINITIONS = [ToolDefinition(tool.name, tool.description, tool) for tool in TOOLS]
TOOL_DEFINITION_TOKENS = estimate_tokens(
    json.dumps([[tool.name, tool.description, build_strict_schema(tool)] for tool in TOOLS])
)


async def run_tool_call(context: ToolContext, call: ToolCall, max_result_tokens: int) -> str:
    """Return the tool's result, or an error that the model can act on."""
    try:
        return await _parse_call(call).execute_call(context, max_result_tokens)
    except ToolError as error:
        return f"Error: {error}"


def _parse_call(call: ToolCall) -> Tool:
    tool = TOOLS_BY_NAME.get(call.name)
    if tool is None:
        raise ToolError(f"Unknown tool. The tools are {', '.join(TOOLS_BY_NAME)}.")
    try:
        return tool.model_validate_json(call.arguments_json)
    except ValidationError as error:
        problems = [" ".join([*map(str, detail["loc"]), detail["msg"]]) for detail in error.errors()]
        raise ToolError(f"Invalid arguments: {'; '.join(problems)}") from None
