from dev.fakes.model.exchange import FakeReply, ModelRequest


def build_reply(_request: ModelRequest) -> FakeReply:
    return FakeReply(content={"is_ready": True})
