"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.config.garbage_collection import freeze_startup_objects
from app.context import AppContext, close_context
from app.routes import (
    ai_drafts,
    analytics,
    auth,
    changes,
    chats,
    events,
    feedback,
    health,
    invites,
    mail,
    mail_connection,
    me,
    memories,
    notes,
    sending,
    team,
    triage,
)
from app.routes.body_limit import BodyLimitErrorMiddleware
from app.routes.error_handlers import register_error_handlers
from app.routes.request_logging import RequestLoggingMiddleware
from app.schemas.base import ErrorResponse
from app.sockets import updates

MAX_REQUEST_BYTES = 2 * 1024 * 1024

# /mail/{id} matches any segment, so `mail` follows the other routers under /mail.
ROUTE_MODULES = (
    health,
    auth,
    me,
    changes,
    updates,
    mail_connection,
    sending,
    triage,
    mail,
    ai_drafts,
    events,
    chats,
    memories,
    notes,
    analytics,
    team,
    invites,
    feedback,
)


@asynccontextmanager
async def manage_lifespan(api: FastAPI) -> AsyncIterator[None]:
    freeze_startup_objects()
    context: AppContext = api.state.context
    listener_task = asyncio.create_task(context.events.forward_notifications())
    yield
    listener_task.cancel()
    await asyncio.wait([listener_task])
    await close_context(context)


def create_routed_api() -> FastAPI:
    """The routes without their dependencies, which is enough to write the OpenAPI file."""
    api = FastAPI(
        title="Clearday API",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    register_error_handlers(api)
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    api.add_middleware(BodyLimitErrorMiddleware)
    api.add_middleware(RequestLoggingMiddleware)
    for module in ROUTE_MODULES:
        api.include_router(module.router)
    return api


def create_api(context: AppContext) -> FastAPI:
    api = create_routed_api()
    api.state.context = context
    return api
