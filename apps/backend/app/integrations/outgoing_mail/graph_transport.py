"""Sends through Microsoft Graph: creates a draft from MIME, adds its attachments, then sends the draft."""

from base64 import b64encode
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, replace
from functools import partial
from urllib.parse import quote

from app.integrations.graph.client import GraphClient, build_message_path, parse_response
from app.integrations.graph.errors import (
    GraphError,
    GraphNotFoundError,
    GraphRejectedError,
    GraphThrottledError,
    GraphUnavailableError,
)
from app.integrations.graph.resources import GraphPage, GraphResource
from app.integrations.outgoing_mail.graph_attachments import add_attachment
from app.integrations.outgoing_mail.message import OutgoingMessage, build_mime
from app.integrations.outgoing_mail.transport import (
    PreparedSend,
    SendDeferredError,
    SendNotDeliveredError,
    SendOutcomeUnknownError,
    SendRejectedError,
)
from app.models.drafts import SendFailure

FAILURES_BY_ERROR_CODE = {
    "ErrorAccessDenied": SendFailure.NOT_PERMITTED,
    "ErrorInvalidRecipients": SendFailure.RECIPIENT_REJECTED,
    "ErrorMessageSizeExceeded": SendFailure.TOO_LARGE,
    "ErrorQuotaExceeded": SendFailure.MAILBOX_FULL,
    "ErrorSendAsDenied": SendFailure.NOT_PERMITTED,
    "MailboxNotEnabledForRESTAPI": SendFailure.NOT_PERMITTED,
}


class ProviderMessage(GraphResource):
    id: str
    internet_message_id: str = ""
    is_draft: bool = True


@dataclass(frozen=True)
class GraphTransport:
    graph: GraphClient

    @asynccontextmanager
    async def prepare_send(self, message: OutgoingMessage) -> AsyncIterator[PreparedSend]:
        with convert_graph_errors():
            draft = await self._create_draft(message)
        try:
            with convert_graph_errors():
                for attachment in message.attachments:
                    await add_attachment(self.graph, draft.id, attachment)
            # Exchange can replace the Message-ID of the MIME with its own.
            internet_message_id = draft.internet_message_id or message.internet_message_id
            yield PreparedSend(internet_message_id, draft.id, partial(self._send_draft, draft.id))
        except SendNotDeliveredError:
            with suppress(GraphError):
                await self.graph.request("DELETE", build_message_path(draft.id))
            raise

    async def _create_draft(self, message: OutgoingMessage) -> ProviderMessage:
        # Graph limits a request to 4 MB, so attachments follow in requests of their own.
        mime = build_mime(replace(message, attachments=()))
        if message.bcc:
            mime["Bcc"] = ", ".join(message.bcc)
        post_mime = partial(
            self.graph.request,
            "POST",
            content=b64encode(mime.as_bytes()),
            headers={"Content-Type": "text/plain"},
        )
        if message.reply_to_email_id:
            # If the original was deleted since, the References header alone threads the reply.
            with suppress(GraphNotFoundError):
                response = await post_mime(f"{build_message_path(message.reply_to_email_id)}/createReply")
                return parse_response(response, ProviderMessage)
        return parse_response(await post_mime("/me/messages"), ProviderMessage)

    async def _send_draft(self, draft_id: str) -> None:
        with convert_graph_errors():
            try:
                await self.graph.request("POST", f"{build_message_path(draft_id)}/send", content=b"")
            except GraphUnavailableError as error:
                # Graph has no idempotency key, so a timeout or 5xx must not trigger a retry.
                raise SendOutcomeUnknownError from error


@contextmanager
def convert_graph_errors() -> Iterator[None]:
    """Translates the failures of requests that deliver nothing."""
    try:
        yield
    except GraphThrottledError as error:
        raise SendDeferredError(error.retry_after_seconds) from error
    except GraphRejectedError as error:
        raise SendRejectedError(FAILURES_BY_ERROR_CODE.get(error.code, SendFailure.REJECTED)) from error
    except GraphError as error:
        raise SendDeferredError from error


async def is_message_sent(
    graph: GraphClient, internet_message_id: str, provider_draft_id: str | None
) -> bool:
    """Looks for the copy in Sent Items. False proves nothing, since that copy can lag."""
    escaped_id = internet_message_id.replace("'", "''")
    id_filter = quote(f"internetMessageId eq '{escaped_id}'", safe="")
    page = await graph.get(
        f"/me/mailFolders/sentitems/messages?$select=id&$filter={id_filter}", GraphPage[ProviderMessage]
    )
    if page.value or provider_draft_id is None:
        return bool(page.value)
    try:
        draft = await graph.get(f"{build_message_path(provider_draft_id)}?$select=isDraft", ProviderMessage)
    except GraphNotFoundError:
        return False
    return not draft.is_draft
