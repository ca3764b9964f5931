from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from uuid import UUID

import structlog

from app.context import AppContext
from app.errors import AppError
from app.integrations.graph.client import GraphClient
from app.integrations.graph.errors import GraphError, GraphThrottledError, MailboxNotEnabledError
from app.services.mail_tokens import get_mail_access_token

DEFAULT_RETRY_AFTER_SECONDS = 30

logger = structlog.get_logger()


class MailboxUnavailableError(AppError):
    status_code = 503
    code = "microsoft_unavailable"
    message = "Microsoft Graph is unavailable. Retry the request."


class MailboxThrottledError(AppError):
    status_code = 429
    code = "microsoft_throttled"
    message = "Microsoft Graph is throttling this mailbox. Retry after the time in Retry-After."


class MailboxMissingError(AppError):
    status_code = 409
    code = "mailbox_not_enabled"
    message = "The account has no active Exchange Online mailbox."


def create_graph_client(context: AppContext, user_id: UUID) -> GraphClient:
    get_access_token = partial(get_mail_access_token, context, user_id)
    return GraphClient(context.http_client, context.settings.graph_base_url, get_access_token)


@contextmanager
def translate_graph_errors() -> Iterator[None]:
    """Re-raise a GraphError as the error that the API reports."""
    try:
        yield
    except GraphThrottledError as error:
        retry_after_seconds = error.retry_after_seconds or DEFAULT_RETRY_AFTER_SECONDS
        raise MailboxThrottledError(retry_after_seconds=retry_after_seconds) from error
    except MailboxNotEnabledError as error:
        raise MailboxMissingError from error
    except GraphError as error:
        logger.warning("graph_request_failed", reason=str(error))
        raise MailboxUnavailableError from error
