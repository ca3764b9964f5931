import httpx
from fastapi import APIRouter
from pydantic import BaseModel, JsonValue

from dev.fakes.graph.access import BATCH_ITEM_HEADER, GRAPH_PREFIX, Call
from dev.fakes.graph.errors import InvalidQueryError
from dev.fakes.schema import JsonObject

MAX_BATCH_SIZE = 20

router = APIRouter()


class BatchItem(BaseModel):
    id: str
    method: str
    url: str
    headers: dict[str, str] = {}
    body: JsonValue = None


class Batch(BaseModel):
    requests: list[BatchItem]


@router.post("/$batch")
async def run_batch(call: Call, batch: Batch) -> JsonObject:
    if len(batch.requests) > MAX_BATCH_SIZE:
        raise InvalidQueryError(f"A batch holds at most {MAX_BATCH_SIZE} requests.")
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(call.request.app),
        base_url=str(call.request.url.replace(path=GRAPH_PREFIX)),
        headers={"Authorization": call.request.headers["Authorization"], BATCH_ITEM_HEADER: "1"},
    ) as client:
        responses = [await run_batch_item(client, item) for item in batch.requests]
    # Graph promises no order, and reversing exposes a client that relies on one.
    return {"responses": responses[::-1]}


async def run_batch_item(client: httpx.AsyncClient, item: BatchItem) -> JsonObject:
    response = await client.request(item.method, item.url, headers=item.headers, json=item.body)
    return {
        "id": item.id,
        "status": response.status_code,
        "headers": dict(response.headers),
        "body": response.json() if response.content else None,
    }
