import asyncio

from fastapi import APIRouter, Response
from pydantic import JsonValue

from dev.fakes.model.exchange import ControlModel, ModelRequest, ScriptedResponse
from dev.fakes.model.state import FakeModel
from dev.fakes.model.wire import build_error_response, build_stream_response, build_whole_response


class ResponseQueue(ControlModel):
    responses: list[ScriptedResponse]


class ResumeRequest(ControlModel):
    match_text: str = ""


class Latency(ControlModel):
    latency_seconds: float = 0
    chunk_interval_seconds: float = 0


def create_model_router(model: FakeModel) -> APIRouter:
    """Serve the model under `/model/v1` and its control routes under `/control/model`."""
    router = APIRouter()

    @router.post("/model/v1/chat/completions")
    async def create_completion(body: dict[str, JsonValue]) -> Response:
        request = ModelRequest.model_validate(body)
        model.record_request(body)
        response = model.take_response(request)
        await asyncio.sleep(model.latency_seconds)
        if response.script.status_code != 200:
            return build_error_response(response.script)
        if request.stream:
            return build_stream_response(response, model.chunk_interval_seconds)
        return await build_whole_response(response)

    @router.post("/control/model/responses", status_code=204)
    async def queue_responses(body: ResponseQueue) -> None:
        model.queue_responses(*body.responses)

    @router.post("/control/model/resume", status_code=204)
    async def resume_responses(body: ResumeRequest) -> None:
        model.resume_responses(body.match_text)

    @router.put("/control/model/latency", status_code=204)
    async def set_latency(body: Latency) -> None:
        model.latency_seconds = body.latency_seconds
        model.chunk_interval_seconds = body.chunk_interval_seconds

    @router.get("/control/model/requests")
    async def list_requests() -> dict[str, object]:
        return {"items": list(model.request_bodies), "totalCount": model.request_count}

    return router
