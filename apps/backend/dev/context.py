"""Points the production clients at the fakes."""

from dataclasses import replace

import httpx

from app.config.settings import Settings
from app.context import AppContext, create_context
from app.integrations.mail_consent import MailConsentClient
from app.jobs import JobQueue
from dev.fakes.entra.authorization import CLIENT_ID, CLIENT_SECRET


class PlainHttpTransport(httpx.HTTPTransport):
    """msal accepts only an HTTPS authority, while the fakes speak plain HTTP."""

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        request.url = request.url.copy_with(scheme="http")
        request.headers["X-Forwarded-Proto"] = "https"
        return super().handle_request(request)


def build_fake_environment(api_url: str, fakes_url: str, smtp_port: int) -> dict[str, str]:
    """The secrets are constant, so that sessions and mail tokens survive a restart."""
    return {
        "PUBLIC_URL": api_url,
        "SESSION_SECRET": "development-session-secret-not-for-production",
        "TOKEN_ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtdG9rZW4tZW5jcnlwdGlvbi1rZXk=",
        "MICROSOFT_CLIENT_ID": CLIENT_ID,
        "MICROSOFT_CLIENT_SECRET": CLIENT_SECRET,
        "MICROSOFT_AUTHORITY_URL": fakes_url,
        "GRAPH_BASE_URL": f"{fakes_url}/v1.0",
        "MAIL_SMTP_HOST": "127.0.0.1",
        "MAIL_SMTP_PORT": str(smtp_port),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "invites@clearday.example",
        "MODEL_BASE_URL": f"{fakes_url}/model/v1",
        "MODEL_NAME": "fake",
    }


def create_mail_consent_client(settings: Settings) -> MailConsentClient:
    authority_url = settings.microsoft_authority_url.replace("http://", "https://")
    # The transport never negotiates TLS, so it skips loading the certificate store.
    # It keeps no connection, because nothing closes this client.
    transport = PlainHttpTransport(verify=False, limits=httpx.Limits(max_keepalive_connections=0))
    http_client = httpx.Client(transport=transport)
    return MailConsentClient(
        settings.model_copy(update={"microsoft_authority_url": authority_url}), http_client
    )


def create_dev_context(settings: Settings, jobs: JobQueue) -> AppContext:
    return replace(create_context(settings, jobs), mail_consent=create_mail_consent_client(settings))
