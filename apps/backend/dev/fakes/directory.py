import re
from uuid import NAMESPACE_DNS, uuid5

from dev.fakes.schema import CamelCaseModel


class Account(CamelCaseModel):
    email: str
    display_name: str
    tenant_id: str
    object_id: str
    email_claim: str | None
    """The ID token's `email`, which a tenant's administrator can set to any address."""
    is_email_verified: bool = True
    is_guest: bool = False
    requires_admin_consent: bool = False
    picker_note: str | None = None
    """The account picker lists only the accounts that have a note."""
    grant_version: int = 0
    """Revocation increments it, which invalidates every token issued before."""


def get_email_domain(email: str) -> str:
    return email.rpartition("@")[2].lower()


def derive_tenant_id(email: str) -> str:
    return str(uuid5(NAMESPACE_DNS, get_email_domain(email)))


def derive_display_name(email: str) -> str:
    return re.sub(r"[._+-]+", " ", email.partition("@")[0]).title()


class Directory:
    """Every address is a work account, and every email domain is a tenant."""

    def __init__(self) -> None:
        self.accounts: dict[str, Account] = {}

    def get_account(self, email: str) -> Account:
        email = email.strip().lower()
        if email not in self.accounts:
            self.accounts[email] = Account(
                email=email,
                display_name=derive_display_name(email),
                tenant_id=derive_tenant_id(email),
                object_id=str(uuid5(NAMESPACE_DNS, email)),
                email_claim=email,
            )
        return self.accounts[email]

    def grant_admin_consent(self, tenant_id: str) -> None:
        for account in self.accounts.values():
            if account.tenant_id == tenant_id:
                account.requires_admin_consent = False
