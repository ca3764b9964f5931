"""One module per prompt. A prompt that starts with `# Task: <name>` is answered by `<name>.build_reply`."""

from importlib import import_module

from dev.fakes.model.exchange import FakeReply, ModelRequest


def build_default_reply(request: ModelRequest) -> FakeReply:
    if request.task is None:
        return FakeReply(content="OK")
    reply: FakeReply = import_module(f"{__name__}.{request.task}").build_reply(request)
    return reply
