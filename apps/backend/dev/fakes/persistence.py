"""Keeps accounts and mailboxes in the development database, so that they last exactly as long as its rows."""

import asyncio
from contextlib import suppress

import psycopg

from dev.fakes.directory import Account
from dev.fakes.exchange.event import Event
from dev.fakes.exchange.mailbox import ChangeLog, Mailbox
from dev.fakes.exchange.message import Message
from dev.fakes.schema import CamelCaseModel
from dev.fakes.services import FakeServices

SAVE_INTERVAL_SECONDS = 1
CREATE_TABLES = """
    CREATE SCHEMA IF NOT EXISTS fakes;
    CREATE TABLE IF NOT EXISTS fakes.mailboxes (email text PRIMARY KEY, state text NOT NULL);
    CREATE TABLE IF NOT EXISTS fakes.messages (id text PRIMARY KEY, email text NOT NULL, state text NOT NULL);
"""
UPSERT_MAILBOX = (
    "INSERT INTO fakes.mailboxes VALUES (%s, %s) ON CONFLICT (email) DO UPDATE SET state = excluded.state"
)
UPSERT_MESSAGE = (
    "INSERT INTO fakes.messages VALUES (%s, %s, %s) ON CONFLICT (id) DO UPDATE SET state = excluded.state"
)


class MailboxState(CamelCaseModel):
    account: Account
    change_log: ChangeLog
    events: dict[str, Event]


def serialize_mailbox(mailbox: Mailbox) -> str:
    state = MailboxState(account=mailbox.account, change_log=mailbox.change_log, events=mailbox.events)
    return state.model_dump_json()


class FakeStateStore:
    def __init__(self, database_url: str, fakes: FakeServices) -> None:
        self._database_url = database_url
        self._fakes = fakes
        self._saved_states: dict[str, str] = {}
        self._saved_versions: dict[str, int] = {}

    async def load_state(self) -> None:
        async with await psycopg.AsyncConnection.connect(self._database_url) as connection:
            await connection.execute(CREATE_TABLES)
            async for email, state in await connection.execute(
                "SELECT * FROM fakes.mailboxes ORDER BY email"
            ):
                self._restore_mailbox(email, state)
            async for email, state in await connection.execute("SELECT email, state FROM fakes.messages"):
                self._fakes.get_mailbox(email).index_message(Message.model_validate_json(state))

    async def save_changes(self) -> None:
        for email in list(self._fakes.directory.accounts):
            mailbox = self._fakes.get_mailbox(email)
            if serialize_mailbox(mailbox) != self._saved_states.get(email):
                await self._save_mailbox(email, mailbox)

    async def save_periodically(self) -> None:
        while True:
            await asyncio.sleep(SAVE_INTERVAL_SECONDS)
            # While PostgreSQL restarts, the changes wait for the next round.
            with suppress(psycopg.OperationalError):
                await self.save_changes()

    def _restore_mailbox(self, email: str, serialized_state: str) -> None:
        state = MailboxState.model_validate_json(serialized_state)
        self._fakes.directory.accounts[email] = state.account
        mailbox = self._fakes.get_mailbox(email)
        mailbox.change_log = state.change_log
        mailbox.events = state.events
        self._saved_states[email] = serialized_state
        self._saved_versions[email] = state.change_log.version

    async def _save_mailbox(self, email: str, mailbox: Mailbox) -> None:
        # Everything is serialized before the first await, so that the rows describe one version.
        state, version = serialize_mailbox(mailbox), mailbox.change_log.version
        saved_version = self._saved_versions.get(email, 0)
        removed_ids = [
            item.message_id for item in mailbox.change_log.removals if item.version > saved_version
        ]
        message_rows = [
            (message.id, email, message.model_dump_json())
            for message in mailbox.messages.values()
            if message.version > saved_version
        ]
        async with await psycopg.AsyncConnection.connect(self._database_url) as connection:
            await connection.execute(UPSERT_MAILBOX, (email, state))
            await connection.execute("DELETE FROM fakes.messages WHERE id = ANY(%s)", (removed_ids,))
            await connection.cursor().executemany(UPSERT_MESSAGE, message_rows)
        self._saved_states[email] = state
        self._saved_versions[email] = version
