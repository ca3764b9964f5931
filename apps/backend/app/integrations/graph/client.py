import asyncio
import json
from collections.abc import Awaitable, Callable, Mapping
from functools import partial
from typing import Protocol, TypeVar
from urllib.parse import quote

import httpx
import stamina
from pydantic import BaseModel

from app.integrations.graph.errors import (
    ForeignLinkError,
    GraphConnectionError,
    GraphThrottledError,
    GraphUnavailableError,
    create_response_error,
)

# Outlook allows four concurrent requests per mailbox; one stays free for what the user does meanwhile.
MAX_CONCURRENT_REQUESTS = 3
REQUEST_TIMEOUT = httpx.Timeout(30, connect=5)
READ_ATTEMPT_COUNT = 4
MAX_RETRY_AFTER_SECONDS = 10

Result = TypeVar("Result")
Resource = TypeVar("Resource", bound=BaseModel)


class AccessTokenProvider(Protocol):
    async def __call__(self, *, force_refresh: bool) -> str: ...


class GraphClient:
    """Calls Microsoft Graph for one mailbox. `path` is relative to the base URL, or a link from Graph."""

    def __init__(
        self, http_client: httpx.AsyncClient, base_url: str, get_access_token: AccessTokenProvider
    ) -> None:
        self.http_client = http_client
        self._base_url = base_url.rstrip("/")
        self._get_access_token = get_access_token
        self._access_token: str | None = None
        self._token_lock = asyncio.Lock()
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def get(
        self, path: str, resource_class: type[Resource], *, headers: Mapping[str, str] | None = None
    ) -> Resource:
        """Reads one JSON resource, retrying transient failures."""

        async def read_resource() -> Resource:
            return parse_response(await self.request("GET", path, headers=headers), resource_class)

        return await retry_read(read_resource)

    async def open_stream(self, path: str) -> httpx.Response:
        """Starts a download, retrying transient failures. The caller closes the response."""
        return await retry_read(partial(self.request, "GET", path, stream=True))

    async def request(
        self,
        method: str,
        path: str,
        *,
        json: object = None,
        content: bytes | None = None,
        headers: Mapping[str, str] | None = None,
        stream: bool = False,
    ) -> httpx.Response:
        """Raises a GraphError unless the status is 2xx. Only a 401, which executes nothing, is repeated."""
        request = self.http_client.build_request(
            method, self._resolve_url(path), json=json, content=content, headers=headers
        )
        request.extensions["timeout"] = REQUEST_TIMEOUT.as_dict()
        request.headers["Prefer"] = build_prefer_header(request.headers.get("Prefer"))
        access_token = await self._load_access_token()
        response = await self._send_request(request, access_token, stream=stream)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            access_token = await self._load_access_token(rejected_token=access_token)
            response = await self._send_request(request, access_token, stream=stream)
        if not response.is_success:
            raise create_response_error(response)
        return response

    async def _send_request(
        self, request: httpx.Request, access_token: str, *, stream: bool
    ) -> httpx.Response:
        request.headers["Authorization"] = f"Bearer {access_token}"
        try:
            async with self._request_slots:
                response = await self.http_client.send(request, stream=stream)
                if not response.is_success:
                    await response.aread()
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise GraphConnectionError(f"Graph is unreachable: {type(error).__name__}") from error
        except httpx.RequestError as error:
            raise GraphUnavailableError(f"Graph did not respond: {type(error).__name__}") from error
        return response

    async def _load_access_token(self, rejected_token: str | None = None) -> str:
        async with self._token_lock:
            if self._access_token is None or self._access_token == rejected_token:
                self._access_token = await self._get_access_token(force_refresh=rejected_token is not None)
            return self._access_token

    def _resolve_url(self, path: str) -> httpx.URL:
        if path.startswith("/"):
            return httpx.URL(self._base_url + path)
        link, base_url = httpx.URL(path), httpx.URL(self._base_url)
        if (link.scheme, link.netloc) != (base_url.scheme, base_url.netloc):
            raise ForeignLinkError(f"The link is not on Graph's origin: host={link.host!r}")
        return link


def build_prefer_header(preference: str | None = None) -> str:
    # Default ids change when a message moves, so every request asks for immutable ones.
    return ", ".join(filter(None, ['IdType="ImmutableId"', preference]))


def build_message_path(message_id: str) -> str:
    return f"/me/messages/{quote(message_id, safe='')}"


def parse_response(response: httpx.Response, resource_class: type[Resource]) -> Resource:
    try:
        # Pydantic's JSON parser rejects a whole page for one lone surrogate; the standard one accepts it.
        return resource_class.model_validate(json.loads(response.content.decode(errors="replace")))
    except ValueError:
        # The cause is dropped because a validation error quotes its input, which is mail.
        raise GraphUnavailableError(f"Graph's response is not a valid {resource_class.__name__}") from None


def _get_backoff(error: BaseException) -> bool | float:
    if isinstance(error, GraphThrottledError):
        if error.retry_after_seconds is None:
            return True
        return (
            float(error.retry_after_seconds)
            if error.retry_after_seconds <= MAX_RETRY_AFTER_SECONDS
            else False
        )
    return isinstance(error, GraphConnectionError | GraphUnavailableError)


@stamina.retry(on=_get_backoff, attempts=READ_ATTEMPT_COUNT, timeout=40, wait_jitter=0.2)
async def retry_read(read: Callable[[], Awaitable[Result]]) -> Result:
    """Never pass a write: Graph has no idempotency key, so a repeated write can be executed twice."""
    return await read()
