"""A deterministic chat completions server. It is not a language model: it applies keyword rules."""

from dev.fakes.model.exchange import FakeReply, FakeToolCall, ModelRequest, ScriptedResponse
from dev.fakes.model.routes import create_model_router
from dev.fakes.model.state import FakeModel

__all__ = [
    "FakeModel",
    "FakeReply",
    "FakeToolCall",
    "ModelRequest",
    "ScriptedResponse",
    "create_model_router",
]
