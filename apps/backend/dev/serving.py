import asyncio
import socket
import ssl
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from starlette.types import ASGIApp

LOOPBACK_ADDRESS = "127.0.0.1"
LISTEN_BACKLOG = 2048
SHUTDOWN_TIMEOUT_SECONDS = 2
# Longer than httpx keeps an idle connection, so that the server never closes one that is being reused.
KEEP_ALIVE_SECONDS = 75


class EmbeddedServer(uvicorn.Server):
    """A server that shares its process, and therefore leaves signals to its owner."""

    def __init__(self, config: uvicorn.Config) -> None:
        super().__init__(config)
        self.ready = asyncio.Event()

    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        yield

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        try:
            await super().startup(sockets)
        finally:
            self.ready.set()


def create_listener(port: int = 0, address: str = LOOPBACK_ADDRESS) -> socket.socket:
    """With `port` 0 the operating system chooses a free port."""
    listener = socket.create_server((address, port), backlog=LISTEN_BACKLOG)
    # Accepted sockets inherit the option, which asyncio does not set for a listener made this way.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_port(listener: socket.socket) -> int:
    return int(listener.getsockname()[1])


def build_server_config(api: ASGIApp, tls_context: ssl.SSLContext | None = None) -> uvicorn.Config:
    return uvicorn.Config(
        api,
        ssl_context_factory=(lambda _config, _create_default: tls_context) if tls_context else None,
        log_config=None,
        access_log=False,
        # With the LAN option, the stack's own requests no longer come from the loopback address.
        forwarded_allow_ips="*",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@asynccontextmanager
async def serve_http(
    api: ASGIApp, listener: socket.socket, tls_context: ssl.SSLContext | None = None
) -> AsyncIterator[None]:
    """Serves `api` in the running event loop."""
    server = EmbeddedServer(build_server_config(api, tls_context))
    serve_task = asyncio.create_task(server.serve([listener]))
    await server.ready.wait()
    try:
        yield
    finally:
        server.should_exit = True
        await serve_task
