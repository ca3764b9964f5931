import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar

Item = TypeVar("Item")


@asynccontextmanager
async def prefetch_items(items: AsyncIterator[Item]) -> AsyncIterator[AsyncIterator[Item]]:
    """Provide `items`, producing the next one while the caller works on the current one."""

    async def produce_item() -> Item | None:
        return await anext(items, None)

    next_item = asyncio.create_task(produce_item())

    async def iterate_items() -> AsyncIterator[Item]:
        nonlocal next_item
        while (item := await next_item) is not None:
            next_item = asyncio.create_task(produce_item())
            yield item

    try:
        yield iterate_items()
    finally:
        next_item.cancel()
        await asyncio.gather(next_item, return_exceptions=True)
