import psycopg
import pytest

from dev.fakes.driver import MailboxDriver
from dev.fakes.exchange.message import Attachment
from dev.fakes.persistence import FakeStateStore


@pytest.fixture
async def restart_fakes(fakes, database_url):
    store = FakeStateStore(database_url, fakes)
    await store.load_state()

    async def restart_fakes():
        await store.save_changes()
        fakes.reset()
        await store.load_state()

    yield restart_fakes
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("DROP SCHEMA fakes CASCADE")


async def test_message_is_unchanged_after_a_restart(restart_fakes, fakes, outlook):
    message = outlook.deliver_message(attachments=[Attachment(name="a.bin", content=bytes(range(256)))])

    await restart_fakes()

    assert MailboxDriver(fakes, outlook.email).list_messages() == [message]


async def test_delta_link_continues_after_a_restart(restart_fakes, outlook, graph):
    outlook.deliver_message(subject="before")
    delta_link = (await graph.get("/me/mailFolders/inbox/messages/delta")).json()["@odata.deltaLink"]
    outlook.deliver_message(subject="after")

    await restart_fakes()

    assert [entry["subject"] for entry in (await graph.get(delta_link)).json()["value"]] == ["after"]


async def test_purged_message_stays_absent_after_a_restart(restart_fakes, fakes, outlook):
    message = outlook.deliver_message()
    await restart_fakes()
    MailboxDriver(fakes, outlook.email).purge_message(message.id)

    await restart_fakes()

    assert MailboxDriver(fakes, outlook.email).list_messages() == []


async def test_revoked_token_stays_revoked_after_a_restart(restart_fakes, outlook, graph):
    outlook.arm_fault("token_revoked")

    await restart_fakes()

    assert (await graph.get("/me/mailFolders/inbox/messages")).status_code == 401
