from typing import Literal

from fastapi import APIRouter
from pydantic import NonNegativeFloat, NonNegativeInt

from dev.control.mailboxes import serialize_deliveries
from dev.fakes.faults import Fault
from dev.fakes.schema import CamelCaseModel, JsonObject
from dev.fakes.services import Fakes

router = APIRouter(tags=["providers"])


class FaultRequest(CamelCaseModel):
    fault: Fault | Literal["model_unavailable"]
    email: str | None = None
    failure_count: NonNegativeInt = 1


class Latency(CamelCaseModel):
    latency_seconds: NonNegativeFloat


@router.post("/faults", status_code=204)
async def arm_fault(fakes: Fakes, body: FaultRequest) -> None:
    if body.fault == "model_unavailable":
        fakes.model.fail_next_requests(body.failure_count)
    else:
        fakes.arm_fault(body.fault, body.email, body.failure_count)


@router.put("/graph/latency", status_code=204)
async def set_graph_latency(fakes: Fakes, body: Latency) -> None:
    fakes.graph_latency_seconds = body.latency_seconds


@router.get("/relay/deliveries")
async def list_relay_deliveries(fakes: Fakes, recipient: str | None = None) -> JsonObject:
    return serialize_deliveries(
        [delivery for delivery in fakes.relay_deliveries if recipient in (None, *delivery.recipients)]
    )


@router.post("/signing-keys", status_code=204)
async def rotate_signing_key(fakes: Fakes) -> None:
    fakes.signing_keys.rotate()
