"""Assembles the visible text and the tool calls of a response from its fragments."""

from dataclasses import replace
from uuid import uuid4

from app.ai.chat_completions.responses import ToolCallFragment
from app.ai.language_model import ToolCall

REASONING_START = "<think>"
REASONING_END = "</think>"


class VisibleTextFilter:
    """Removes leading whitespace and a leading `<think>` block, whose tags can span fragments."""

    def __init__(self) -> None:
        self._buffer = ""
        self.has_text = False

    def filter_fragment(self, fragment: str) -> str:
        # PostgreSQL cannot store NUL.
        fragment = fragment.replace("\x00", "")
        if self.has_text:
            return fragment

        self._buffer = (self._buffer + fragment).lstrip()
        if self._buffer.startswith(REASONING_START):
            if REASONING_END not in self._buffer:
                return ""
            self._buffer = self._buffer.partition(REASONING_END)[2].lstrip()
        if REASONING_START.startswith(self._buffer):
            return ""
        self.has_text = True
        return self._buffer


class ToolCallAccumulator:
    def __init__(self) -> None:
        self.calls: list[ToolCall] = []
        self._position_by_index: dict[int, int] = {}

    def add_fragment(self, fragment: ToolCallFragment) -> None:
        if self._is_new_call(fragment):
            self._position_by_index[fragment.index] = len(self.calls)
            self.calls.append(ToolCall(id=fragment.id or f"call_{uuid4().hex}", name="", arguments_json=""))

        position = self._position_by_index[fragment.index]
        call = self.calls[position]
        self.calls[position] = replace(
            call,
            name=fragment.function.name or call.name,
            arguments_json=call.arguments_json + (fragment.function.arguments or ""),
        )

    def _is_new_call(self, fragment: ToolCallFragment) -> bool:
        position = self._position_by_index.get(fragment.index)
        if position is None:
            return True
        # Some Ollama versions give every call index 0, so only the id distinguishes them.
        return bool(fragment.id and fragment.function.name) and fragment.id != self.calls[position].id
