"""The Northwind organization, with mail, meetings and usage dated relative to now."""

from datetime import datetime

from app.context import AppContext, close_context
from dev.fakes.persistence import FakeStateStore
from dev.fakes.services import FakeServices
from dev.seed.mail import seed_mail
from dev.seed.meetings import seed_meetings
from dev.seed.people import MAIN_LOGIN, load_people, register_accounts, seed_organization


async def seed_once(context: AppContext) -> None:
    fakes = FakeServices(context.settings.microsoft_authority_url)
    store = FakeStateStore(context.settings.database_url.get_secret_value(), fakes)
    await store.load_state()
    people = load_people()
    if not fakes.get_mailbox(people[MAIN_LOGIN].email).events:
        now = datetime.now().astimezone()
        await seed_organization(context, people)
        register_accounts(fakes, people)
        seed_mail(fakes, people, now)
        seed_meetings(fakes, people, now)
        await store.save_changes()
    await close_context(context)
