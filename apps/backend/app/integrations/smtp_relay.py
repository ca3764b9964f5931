"""The operator's SMTP relay, which carries invite emails."""

from email.message import EmailMessage
from email.utils import parseaddr

import aiosmtplib

from app.config.settings import Settings

TIMEOUT_SECONDS = 30
RELAY_ERRORS = (aiosmtplib.SMTPException, OSError)


async def send_through_relay(settings: Settings, message: EmailMessage) -> None:
    """Raises one of `RELAY_ERRORS`."""
    async with _create_client(settings) as client:
        await client.send_message(message)


async def verify_relay(settings: Settings) -> None:
    """Connect, authenticate and offer the sender, without sending. Raises one of `RELAY_ERRORS`."""
    async with _create_client(settings) as client:
        await client.mail(parseaddr(settings.smtp_sender)[1])


def _create_client(settings: Settings) -> aiosmtplib.SMTP:
    return aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        # True makes STARTTLS mandatory; the default would fall back to plain text.
        start_tls=settings.smtp_security == "starttls",
        timeout=TIMEOUT_SECONDS,
    )
