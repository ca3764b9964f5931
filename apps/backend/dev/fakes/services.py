from typing import Annotated

from fastapi import Depends, Request

from dev.fakes.directory import Directory
from dev.fakes.entra.authorization import AuthorizationCode
from dev.fakes.entra.signing_keys import SigningKeys
from dev.fakes.exchange.mailbox import Mailbox
from dev.fakes.exchange.message import Delivery, UploadSession
from dev.fakes.faults import Fault, Faults
from dev.fakes.model import FakeModel


class FakeServices:
    """The state behind all fake endpoints."""

    def __init__(self, url: str) -> None:
        self.url = url
        self.model = FakeModel()
        self.signing_keys = SigningKeys()
        self.reset()

    def reset(self) -> None:
        self.model.reset()
        self.signing_keys.reset()
        self.directory = Directory()
        self.faults = Faults()
        self.mailboxes: dict[str, Mailbox] = {}
        self.authorization_codes: dict[str, AuthorizationCode] = {}
        self.upload_sessions: dict[str, UploadSession] = {}
        self.relay_deliveries: list[Delivery] = []
        self.graph_latency_seconds = 0.0

    def get_mailbox(self, email: str) -> Mailbox:
        account = self.directory.get_account(email)
        if account.email not in self.mailboxes:
            self.mailboxes[account.email] = Mailbox(account)
        return self.mailboxes[account.email]

    def arm_fault(self, fault: Fault, email: str | None = None, failure_count: int = 1) -> None:
        if fault != "token_revoked":
            self.faults.arm(fault, email, failure_count)
        elif failure_count > 0:
            # A revocation has no count: it lasts until the user consents again.
            emails = [email] if email else list(self.directory.accounts)
            for revoked_email in emails:
                self.directory.get_account(revoked_email).grant_version += 1


async def get_fake_services(request: Request) -> FakeServices:
    fakes: FakeServices = request.app.state.fakes
    return fakes


Fakes = Annotated[FakeServices, Depends(get_fake_services)]
