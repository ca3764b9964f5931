from http import HTTPStatus

from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

ERROR_BODY = {"code": "request_too_large", "message": "The request body exceeds this route's size limit."}


class BodyLimitErrorMiddleware:
    """Starlette's body limit answers in plain text; this replaces it with the API's {code, message}."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = Headers(scope=message)["content-type"].startswith("text/plain")
                if is_replaced:
                    await JSONResponse(ERROR_BODY, message["status"])(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
