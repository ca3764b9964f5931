"""What happens to every Graph request: authentication, logging, latency, limits and faults."""

import asyncio
import re
from dataclasses import dataclass
from typing import Annotated

import jwt
from fastapi import Depends, Request

from dev.fakes.entra.tokens import decode_token
from dev.fakes.exchange.mailbox import LoggedRequest, Mailbox
from dev.fakes.exchange.message import Message
from dev.fakes.graph.errors import GraphError, ItemNotFoundError, ThrottledError
from dev.fakes.services import Fakes, FakeServices

GRAPH_PREFIX = "/v1.0"
BATCH_ITEM_HEADER = "X-Batch-Item"
MAX_CONCURRENT_REQUESTS = 4
DEFAULT_PAGE_SIZE = 10


@dataclass(frozen=True)
class GraphCall:
    fakes: FakeServices
    mailbox: Mailbox
    request: Request

    @property
    def preferences(self) -> str:
        return ",".join(self.request.headers.getlist("Prefer"))

    @property
    def page_size(self) -> int:
        preference = re.search(r"odata\.maxpagesize=(\d+)", self.preferences)
        size = int(preference[1]) if preference else DEFAULT_PAGE_SIZE
        return min(size, self.mailbox.behavior.max_page_size)

    def format_message_id(self, message_id: str, mail_folder_id: str) -> str:
        """A default id names the folder, so it changes when the message moves."""
        return message_id if 'IdType="ImmutableId"' in self.preferences else f"{message_id}{mail_folder_id}"

    def get_message(self, graph_id: str) -> Message:
        id_without_padding, padding, mail_folder_id = graph_id.partition("=")
        message = self.mailbox.messages.get(id_without_padding + padding)
        if message is None or mail_folder_id not in ("", message.mail_folder_id):
            raise ItemNotFoundError
        return message

    def get_draft(self, graph_id: str) -> Message:
        message = self.get_message(graph_id)
        if message.mail_folder_id != "drafts":
            raise GraphError(400, "ErrorInvalidOperation", "The message is not a draft.")
        return message


async def admit_request(fakes: Fakes, request: Request) -> GraphCall:
    mailbox = authenticate_request(fakes, request)
    if BATCH_ITEM_HEADER not in request.headers:
        path = request.url.path.removeprefix(GRAPH_PREFIX)
        mailbox.requests.append(LoggedRequest(request.method, path, dict(request.query_params)))
        await simulate_latency(fakes, mailbox)
    raise_armed_faults(fakes, mailbox)
    return GraphCall(fakes, mailbox, request)


def authenticate_request(fakes: FakeServices, request: Request) -> Mailbox:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        grant = decode_token(fakes.directory, token, "graph")
    except jwt.InvalidTokenError as error:
        raise GraphError(401, "InvalidAuthenticationToken", "The access token is invalid.") from error
    if not grant.scopes:
        raise GraphError(403, "ErrorAccessDenied", "The access token has no Graph permission.")
    return fakes.get_mailbox(grant.account.email)


async def simulate_latency(fakes: FakeServices, mailbox: Mailbox) -> None:
    if fakes.graph_latency_seconds == 0:
        return
    if mailbox.active_request_count >= MAX_CONCURRENT_REQUESTS:
        raise ThrottledError(mailbox.behavior.retry_after_seconds)
    mailbox.active_request_count += 1
    try:
        await asyncio.sleep(fakes.graph_latency_seconds)
    finally:
        mailbox.active_request_count -= 1


def raise_armed_faults(fakes: FakeServices, mailbox: Mailbox) -> None:
    email = mailbox.account.email
    if fakes.faults.consume("access_token_rejected", email):
        raise GraphError(401, "InvalidAuthenticationToken", "The access token has expired.")
    if mailbox.account.is_guest or fakes.faults.consume("mailbox_not_enabled", email):
        raise GraphError(404, "MailboxNotEnabledForRESTAPI", "The mailbox is inactive or hosted on-premises.")
    if fakes.faults.consume("throttled", email):
        raise ThrottledError(mailbox.behavior.retry_after_seconds)
    if fakes.faults.consume("graph_unavailable", email):
        raise GraphError(503, "ServiceUnavailable", "The service is temporarily unavailable.")


Call = Annotated[GraphCall, Depends(admit_request)]
