import asyncio
import inspect


async def wait_until(get_result, timeout_seconds=20, interval_seconds=0.02):
    """Poll get_result, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(interval_seconds)
