"""What the delivery service needs from a mail transport.

Sending has two steps so that the service can commit its send marker between them: preparing delivers
nothing and can be repeated, while submitting happens at most once per attempt.
"""

from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol

from app.integrations.outgoing_mail.message import OutgoingMessage
from app.models.drafts import SendFailure


class SendNotDeliveredError(Exception):
    """The provider has certainly not accepted the message."""


class SendRejectedError(SendNotDeliveredError):
    """Sending the message again unchanged would fail again."""

    def __init__(self, failure: SendFailure) -> None:
        super().__init__(f"The message was rejected with failure={failure.value}")
        self.failure = failure


class SendDeferredError(SendNotDeliveredError):
    """Sending the message later may succeed."""

    def __init__(self, retry_after_seconds: float | None = None) -> None:
        super().__init__(f"The message was deferred with retry_after_seconds={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class SendOutcomeUnknownError(Exception):
    """The message was submitted, and the provider neither accepted nor refused it."""


@dataclass(frozen=True)
class PreparedSend:
    internet_message_id: str
    provider_draft_id: str | None
    submit: Callable[[], Awaitable[None]]


class MailTransport(Protocol):
    def prepare_send(self, message: OutgoingMessage) -> AbstractAsyncContextManager[PreparedSend]:
        """A SendNotDeliveredError inside the context discards what was prepared."""
        ...
