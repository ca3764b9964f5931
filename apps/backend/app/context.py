"""The dependencies that services share. Entry points build one per process."""

from dataclasses import dataclass

import httpx

from app.ai.chat_completions import ChatCompletionsModel
from app.ai.language_model import LanguageModel
from app.config.settings import Settings
from app.database.database import Database
from app.database.engine import create_database_engine
from app.database.events import EventListener
from app.integrations.entra import EntraClient
from app.integrations.mail_consent import MailConsentClient
from app.jobs import JobQueue

HTTP_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    events: EventListener
    jobs: JobQueue
    http_client: httpx.AsyncClient
    model: LanguageModel
    entra: EntraClient
    mail_consent: MailConsentClient


def create_context(
    settings: Settings, jobs: JobQueue, msal_http_client: httpx.Client | None = None
) -> AppContext:
    """Opens no connection, so it is safe to call outside an event loop."""
    database_url = settings.database_url.get_secret_value()
    http_client = httpx.AsyncClient(timeout=HTTP_TIMEOUT_SECONDS, limits=httpx.Limits(max_connections=None))
    return AppContext(
        settings=settings,
        database=Database(create_database_engine(database_url, settings.database_pool_size), jobs),
        events=EventListener(database_url),
        jobs=jobs,
        http_client=http_client,
        model=ChatCompletionsModel(settings, http_client),
        entra=EntraClient(settings, http_client),
        mail_consent=MailConsentClient(settings, msal_http_client),
    )


async def close_context(context: AppContext) -> None:
    await context.http_client.aclose()
    await context.database.engine.dispose()
