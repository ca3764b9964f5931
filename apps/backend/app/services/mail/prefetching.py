import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar

Item = TypeVar("Item")


@asynccontextmanager
async def prefetch_items(items: AsyncIterator[Item]) -> AsyncIterator[AsyncIterator[Item]]:
    """Provide `items`, producing up to two of them ahead, so that one slow item stalls neither side."""
    queue: asyncio.Queue[Item | Exception | None] = asyncio.Queue(maxsize=1)

    async def produce_items() -> None:
        try:
            async for item in items:
                await queue.put(item)
        except Exception as error:
            await queue.put(error)
        else:
            await queue.put(None)

    async def consume_items() -> AsyncIterator[Item]:
        while (item := await queue.get()) is not None:
            if isinstance(item, Exception):
                raise item
            yield item

    producer = asyncio.create_task(produce_items())
    try:
        yield consume_items()
    finally:
        producer.cancel()
        await asyncio.wait([producer])
