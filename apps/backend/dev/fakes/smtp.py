"""One SMTP server in two roles: the invite relay, and mailbox submission after AUTH XOAUTH2."""

import asyncio
import logging
import re
import ssl
from base64 import b64decode
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from socket import socket

import jwt
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, Session

from dev.fakes.entra.tokens import decode_token
from dev.fakes.exchange.mailbox import Mailbox
from dev.fakes.exchange.message import Delivery
from dev.fakes.exchange.transport import submit_message
from dev.fakes.services import FakeServices

MAX_MESSAGE_BYTES = 36 * 1024 * 1024
XOAUTH2_RESPONSE = re.compile(rb"user=(?P<email>[^\x01]+)\x01auth=Bearer (?P<token>[^\x01]+)\x01\x01")
INVALID_CREDENTIALS = "535 5.7.3 Authentication unsuccessful"
ACCEPTED = "250 2.0.0 OK"
SUBMISSION_REPLIES = {
    "accepted": ACCEPTED,
    "rejected": "554 5.2.0 The message was rejected",
    "throttled": "432 4.3.2 Concurrent connections limit exceeded",
    "timed_out": "421 4.4.2 Connection dropped",
}


class SmtpProtocol(SMTP):
    """Exchange accepts an XOAUTH2 token that exceeds SMTP's 512 bytes per command."""

    def __init__(self, handler: "SmtpHandler", tls_context: ssl.SSLContext) -> None:
        super().__init__(
            handler,
            hostname="smtp.example",
            tls_context=tls_context,
            data_size_limit=MAX_MESSAGE_BYTES,
            enable_SMTPUTF8=True,
        )
        self.command_size_limits = defaultdict(lambda: self.line_length_limit)


class SmtpHandler:
    """aiosmtpd finds these hooks by their names."""

    def __init__(self, fakes: FakeServices) -> None:
        self._fakes = fakes

    async def auth_XOAUTH2(self, server: SMTP, arguments: list[str]) -> AuthResult:  # noqa: N802
        response = b64decode(arguments[1]) if len(arguments) > 1 else await server.challenge_auth("")
        mailbox = self._authenticate_mailbox(response) if isinstance(response, bytes) else None
        if mailbox is None:
            return AuthResult(success=False, handled=False, message=INVALID_CREDENTIALS)
        if self._fakes.faults.consume("smtp_auth_disabled", mailbox.account.email):
            message = "535 5.7.139 Authentication unsuccessful, SmtpClientAuthentication is disabled"
            return AuthResult(success=False, handled=False, message=message)
        return AuthResult(success=True, auth_data=mailbox)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        delivery = Delivery(raw_mime=envelope.original_content or b"", recipients=envelope.rcpt_tos)
        if not isinstance(session.auth_data, Mailbox):
            return self._relay_message(delivery)
        outcome = submit_message(self._fakes, session.auth_data, delivery)
        if outcome == "timed_out" and isinstance(server.transport, asyncio.WriteTransport):
            # SMTP's equivalent of a 504: the connection ends before the reply to DATA.
            server.transport.abort()
        return SUBMISSION_REPLIES[outcome]

    def _authenticate_mailbox(self, response: bytes) -> Mailbox | None:
        credentials = XOAUTH2_RESPONSE.fullmatch(response)
        if credentials is None:
            return None
        try:
            account = decode_token(self._fakes.directory, credentials["token"].decode(), "smtp").account
        except jwt.InvalidTokenError:
            return None
        is_owner = credentials["email"].decode().lower() == account.email
        is_rejected = self._fakes.faults.consume("access_token_rejected", account.email)
        return self._fakes.get_mailbox(account.email) if is_owner and not is_rejected else None

    def _relay_message(self, delivery: Delivery) -> str:
        if any(self._fakes.faults.consume("relay_rejected", recipient) for recipient in delivery.recipients):
            return "550 5.1.1 Recipient rejected"
        self._fakes.relay_deliveries.append(delivery)
        return ACCEPTED


@asynccontextmanager
async def serve_smtp(
    fakes: FakeServices, listener: socket, tls_context: ssl.SSLContext, handler: SmtpHandler | None = None
) -> AsyncIterator[None]:
    # aiosmtpd logs each command, and warns about its own use of a deprecated attribute.
    logging.getLogger("mail.log").setLevel(logging.ERROR)

    create_protocol = partial(SmtpProtocol, handler or SmtpHandler(fakes), tls_context)
    async with await asyncio.get_running_loop().create_server(create_protocol, sock=listener):
        yield
