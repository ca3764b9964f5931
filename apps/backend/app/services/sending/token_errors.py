from collections.abc import Iterator
from contextlib import contextmanager

from app.integrations.entra_errors import EntraError
from app.integrations.outgoing_mail.transport import SendDeferredError, SendRejectedError
from app.models.drafts import SendFailure
from app.services.mail_tokens import MailConnectionExpiredError, MailNotConnectedError


@contextmanager
def convert_token_errors() -> Iterator[None]:
    """A request without a valid access token delivers nothing."""
    try:
        yield
    except (MailNotConnectedError, MailConnectionExpiredError) as error:
        raise SendRejectedError(SendFailure.MAIL_NOT_CONNECTED) from error
    except EntraError as error:
        raise SendDeferredError from error
