import httpx
import pytest

from dev.control.api import create_controlled_fakes_api
from dev.fakes.driver import MailboxDriver
from dev.fakes.entra.tokens import Grant, encode_token
from dev.flows import build_bearer_headers


@pytest.fixture
def outlook(fakes):
    """A mailbox whose user is not a Clearday member."""
    return MailboxDriver(fakes, "sam@contoso.example")


@pytest.fixture
async def graph(fakes, outlook):
    token = encode_token(Grant(fakes.directory.get_account(outlook.email), ["Mail.ReadWrite"]), "graph")
    headers = build_bearer_headers(token) | {"Prefer": 'IdType="ImmutableId", odata.maxpagesize=2'}
    async with httpx.AsyncClient(base_url=f"{fakes.url}/v1.0", headers=headers) as client:
        yield client


@pytest.fixture
async def control(fakes, context):
    transport = httpx.ASGITransport(create_controlled_fakes_api(fakes, context))
    async with httpx.AsyncClient(transport=transport, base_url=f"{fakes.url}/control") as client:
        yield client
