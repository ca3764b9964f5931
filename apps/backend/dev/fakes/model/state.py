import asyncio
from collections import deque
from dataclasses import dataclass, field

from pydantic import JsonValue

from dev.fakes.model.exchange import ModelRequest, ScriptedResponse
from dev.fakes.model.responders import build_default_reply

REQUEST_LOG_SIZE = 200


@dataclass
class PendingResponse:
    script: ScriptedResponse
    resumed: asyncio.Event = field(default_factory=asyncio.Event)


class FakeModel:
    def __init__(self, latency_seconds: float = 0, chunk_interval_seconds: float = 0) -> None:
        self.latency_seconds = latency_seconds
        self.chunk_interval_seconds = chunk_interval_seconds
        self.request_bodies: deque[dict[str, JsonValue]] = deque(maxlen=REQUEST_LOG_SIZE)
        self.request_count = 0
        self._remaining_failure_count = 0
        self._queued: list[PendingResponse] = []
        self._paused: list[PendingResponse] = []

    def fail_next_requests(self, failure_count: int) -> None:
        self._remaining_failure_count = failure_count

    def queue_responses(self, *scripts: ScriptedResponse) -> None:
        for script in scripts:
            response = PendingResponse(script)
            self._queued.append(response)
            if script.content_after_resume is not None:
                self._paused.append(response)

    def resume_responses(self, match_text: str = "") -> None:
        """Resume the responses whose own `match_text` contains `match_text`."""
        for response in self._paused:
            if match_text in response.script.match_text:
                response.resumed.set()
        self._paused = [response for response in self._paused if not response.resumed.is_set()]

    def find_requests(self, task: str, match_text: str = "") -> list[ModelRequest]:
        requests = [ModelRequest.model_validate(body) for body in self.request_bodies]
        return [request for request in requests if request.task == task and match_text in request.text]

    def reset(self) -> None:
        self.resume_responses()
        self._queued.clear()
        self.request_bodies.clear()
        self.request_count = 0
        self._remaining_failure_count = 0

    def record_request(self, body: dict[str, JsonValue]) -> None:
        self.request_bodies.append(body)
        self.request_count += 1

    def take_response(self, request: ModelRequest) -> PendingResponse:
        if self._remaining_failure_count > 0:
            self._remaining_failure_count -= 1
            return PendingResponse(ScriptedResponse(status_code=503, error_code="unavailable_error"))
        for response in self._queued:
            if response.script.matches_request(request):
                self._queued.remove(response)
                return response
        reply = build_default_reply(request)
        return PendingResponse(ScriptedResponse(content=reply.content, tool_calls=reply.tool_calls))
