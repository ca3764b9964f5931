import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from typing import TypeVar

from app.config.settings import load_settings
from app.context import AppContext, close_context, create_context
from app.errors import AppError
from app.tasks.celery_app import CeleryJobQueue, create_celery_app

Result = TypeVar("Result")


def run_with_context(operation: Callable[[AppContext], Awaitable[Result]]) -> Result:
    """Run `operation` with the environment's settings. An `AppError` exits with its message."""
    settings = load_settings()
    celery = create_celery_app(settings.broker_url.get_secret_value(), partial(create_context, settings))

    async def run_operation() -> Result:
        context = create_context(settings, CeleryJobQueue(celery))
        try:
            return await operation(context)
        finally:
            await close_context(context)

    try:
        return asyncio.run(run_operation())
    except AppError as error:
        raise SystemExit(error.message) from error
