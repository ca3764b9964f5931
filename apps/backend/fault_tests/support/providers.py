"""The fakes over TLS. Each call passes a step "before" and a step "after" the provider executes it."""

from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import jwt
from starlette.requests import ClientDisconnect, Request

from dev.fakes.api import create_fakes_api
from dev.fakes.entra.tokens import decode_token
from dev.fakes.services import FakeServices
from dev.fakes.smtp import ACCEPTED, SmtpHandler, serve_smtp
from dev.fakes.tls import create_server_tls_context
from dev.serving import LOOPBACK_ADDRESS, create_listener, get_listener_port, serve_http
from fault_tests.support.holds import Holds
from fault_tests.support.processes import ConnectionPorts

AFTER_MODEL_CALL = "after POST /model/v1/chat/completions"
BEFORE_PREPARATION = "before (POST /v1.0/me/messages|RCPT)"
AFTER_PREPARATION = "after (POST /v1.0/me/messages|RCPT)"
BEFORE_SUBMISSION = "before (POST .*/send|DATA)"
AFTER_SUBMISSION = "after (POST .*/send|DATA)"
AFTER_INBOX_PAGE = "after GET .*inbox.*/delta"

CONNECTION_DROPPED = "421 4.4.2 Connection dropped"


@dataclass(frozen=True)
class Providers:
    url: str
    smtp_port: int
    trust_bundle_path: Path
    fakes: FakeServices
    holds: Holds


class HoldingMiddleware:
    def __init__(self, fakes, holds):
        self._api = create_fakes_api(fakes)
        self._fakes = fakes
        self._holds = holds

    async def __call__(self, scope, receive, send):
        if scope["type"] == "http":
            with suppress(ClientDisconnect):
                await self._serve_request(Request(scope, receive), send)

    async def _serve_request(self, request, send):
        body = await request.body()
        unread_messages = [{"type": "http.request", "body": body}]
        call_text = self._find_account_email(request) or body.decode(errors="replace")
        connection = ConnectionPorts(request.client.port, request.url.port)

        async def pass_step(phase):
            step = f"{phase} {request.method} {request.url.path}"
            return await self._holds.pass_step(step, call_text, connection)

        async def replay_body():
            return unread_messages.pop() if unread_messages else await request.receive()

        async def send_after_hold(message):
            if message["type"] == "http.response.start" and not await pass_step("after"):
                raise ClientDisconnect
            await send(message)

        if await pass_step("before"):
            await self._api(request.scope, replay_body, send_after_hold)

    def _find_account_email(self, request):
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        try:
            return decode_token(self._fakes.directory, token, "graph").account.email
        except jwt.InvalidTokenError:
            return None


class HoldingSmtpHandler(SmtpHandler):
    def __init__(self, fakes, holds):
        super().__init__(fakes)
        self._holds = holds

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        async def accept_recipient():
            envelope.rcpt_tos.append(address)
            return ACCEPTED

        return await self._run_command("RCPT", server, envelope, accept_recipient)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        handle_data = super().handle_DATA
        return await self._run_command(
            "DATA", server, envelope, lambda: handle_data(server, session, envelope)
        )

    async def _run_command(self, name, server, envelope, execute):
        _, server_port = server.transport.get_extra_info("sockname")
        connection = ConnectionPorts(server.session.peer[1], server_port)
        if not await self._holds.pass_step(f"before {name}", envelope.mail_from, connection):
            return CONNECTION_DROPPED
        reply = await execute()
        if not await self._holds.pass_step(f"after {name}", envelope.mail_from, connection):
            return CONNECTION_DROPPED
        return reply


@asynccontextmanager
async def serve_providers(directory):
    trust_bundle_path = directory / "trusted.pem"
    tls_context = create_server_tls_context(trust_bundle_path)
    https_listener, smtp_listener = create_listener(), create_listener()
    url = f"https://{LOOPBACK_ADDRESS}:{get_listener_port(https_listener)}"
    fakes, holds = FakeServices(url), Holds()
    async with (
        serve_http(HoldingMiddleware(fakes, holds), https_listener, tls_context),
        serve_smtp(fakes, smtp_listener, tls_context, HoldingSmtpHandler(fakes, holds)),
    ):
        yield Providers(url, get_listener_port(smtp_listener), trust_bundle_path, fakes, holds)
