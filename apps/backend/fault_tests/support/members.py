"""A member who uses the deployment as the app does."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx

from dev.fakes.driver import MailboxDriver
from dev.flows import connect_mailbox
from fault_tests.support.polling import wait_until

# Every mail and chat text of these tests contains it, and no log may.
PRIVATE_WORD = "Zephyrine"


@dataclass(frozen=True)
class Member:
    user_id: UUID
    email: str
    token: str
    clients: list[httpx.AsyncClient]
    """One for each API process."""
    mailbox: MailboxDriver

    @property
    def client(self):
        return self.clients[0]

    async def connect_mailbox(self):
        await connect_mailbox(self.client, self.email, self.token)

    async def read_feed(self, resource):
        """Returns the rows that a new device would hold."""
        rows_by_id, parameters = {}, {}
        while True:
            page = (await self.client.get("/changes", params=parameters)).raise_for_status().json()
            rows_by_id |= {row["id"]: row for row in page[resource]}
            if not page["hasMore"]:
                return list(rows_by_id.values())
            parameters = {"cursor": page["nextCursor"]}

    async def wait_for_rows(self, resource, condition, row_count=1):
        """Returns the feed's rows that meet `condition`, once there are at least `row_count`."""

        async def find_rows():
            rows = [row for row in await self.read_feed(resource) if condition(row)]
            return rows if len(rows) >= row_count else None

        return await wait_until(find_rows)

    async def wait_for_draft_status(self, status):
        await self.wait_for_rows("drafts", lambda draft: draft["status"] == status)

    async def wait_for_first_sync(self):
        await self.wait_for_rows("mailConnections", lambda connection: connection["lastSyncAt"])

    async def wait_for_triage(self, email_count=1):
        return await self.wait_for_rows("emails", lambda email: email["triage"] != "pending", email_count)

    async def send_mail(self, **fields):
        return (await self.client.post("/mail/send", json=build_draft(**fields))).raise_for_status()

    async def sync_mail(self):
        (await self.client.post("/mail/sync")).raise_for_status()

    def receive_update(self):
        """The fake model classifies it as FYI, whereas a failed classification is Needs Action."""
        return self.mailbox.deliver_message(
            subject=f"{PRIVATE_WORD} status", text=f"{PRIVATE_WORD} is on schedule."
        )

    def count_deliveries_by_subject(self):
        return Counter(delivery["Subject"] for delivery in self.mailbox.deliveries)


def build_draft(**fields):
    draft_id = str(uuid4())
    return {
        "id": draft_id,
        "to": ["maya@partner.example"],
        "subject": f"{PRIVATE_WORD} {draft_id}",
        "bodyHtml": f"<p>The {PRIVATE_WORD} budget is approved.</p>",
        **fields,
    }


async def wait_until_healthy(*clients):
    async def are_healthy():
        return all([(await client.get("/health")).is_success for client in clients])

    await wait_until(are_healthy)
