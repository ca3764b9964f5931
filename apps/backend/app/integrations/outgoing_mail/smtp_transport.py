"""Sends through Exchange Online's SMTP AUTH endpoint, authenticated with XOAUTH2."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from functools import partial

import aiosmtplib

from app.integrations.graph.client import AccessTokenProvider
from app.integrations.outgoing_mail.message import OutgoingMessage, build_mime
from app.integrations.outgoing_mail.transport import (
    PreparedSend,
    SendDeferredError,
    SendOutcomeUnknownError,
    SendRejectedError,
)
from app.models.drafts import SendFailure

COMMAND_TIMEOUT_SECONDS = 60
FIRST_PERMANENT_REPLY_CODE = 500
MESSAGE_TOO_LARGE_REPLY_CODE = 552
MAILBOX_FULL_STATUS = "5.2.2 "
TOKEN_REJECTED_STATUS = "5.7.3 "


@dataclass(frozen=True)
class SmtpTransport:
    host: str
    port: int
    get_access_token: AccessTokenProvider

    @asynccontextmanager
    async def prepare_send(self, message: OutgoingMessage) -> AsyncIterator[PreparedSend]:
        content = build_mime(message).as_bytes()
        client = aiosmtplib.SMTP(
            hostname=self.host,
            port=self.port,
            start_tls=True,
            timeout=COMMAND_TIMEOUT_SECONDS,
        )
        try:
            await _send_envelope(client, message, self.get_access_token)
            yield PreparedSend(message.internet_message_id, None, partial(_send_content, client, content))
            with suppress(aiosmtplib.SMTPException, OSError):
                await client.quit()
        finally:
            client.close()


async def _send_envelope(
    client: aiosmtplib.SMTP, message: OutgoingMessage, get_access_token: AccessTokenProvider
) -> None:
    """One refused recipient fails the whole send, so that a message never reaches only some of them."""
    try:
        await client.connect()
        await _authenticate_client(client, message.sender_address, get_access_token)
        await client.mail(message.sender_address)
        for address in (*message.to, *message.cc, *message.bcc):
            await client.rcpt(address)
    except aiosmtplib.SMTPResponseException as error:
        raise _convert_refusal(error) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise SendDeferredError from error


async def _authenticate_client(
    client: aiosmtplib.SMTP, address: str, get_access_token: AccessTokenProvider
) -> None:
    # STARTTLS resets the session, so it needs a new greeting.
    await client.ehlo()
    try:
        await client.auth_xoauth2(address, await get_access_token(force_refresh=False))
    except aiosmtplib.SMTPAuthenticationError as error:
        if not error.message.startswith(TOKEN_REJECTED_STATUS):
            raise
        await client.auth_xoauth2(address, await get_access_token(force_refresh=True))


async def _send_content(client: aiosmtplib.SMTP, content: bytes) -> None:
    try:
        await client.data(content)
    except aiosmtplib.SMTPDataError as error:
        raise _convert_refusal(error) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        raise SendOutcomeUnknownError from error


def _convert_refusal(error: aiosmtplib.SMTPResponseException) -> SendRejectedError | SendDeferredError:
    if error.code < FIRST_PERMANENT_REPLY_CODE:
        return SendDeferredError()
    if isinstance(error, aiosmtplib.SMTPAuthenticationError):
        return SendRejectedError(SendFailure.NOT_PERMITTED)
    if isinstance(error, aiosmtplib.SMTPRecipientRefused):
        return SendRejectedError(SendFailure.RECIPIENT_REJECTED)
    if error.message.startswith(MAILBOX_FULL_STATUS):
        return SendRejectedError(SendFailure.MAILBOX_FULL)
    if error.code == MESSAGE_TOO_LARGE_REPLY_CODE:
        return SendRejectedError(SendFailure.TOO_LARGE)
    return SendRejectedError(SendFailure.REJECTED)
