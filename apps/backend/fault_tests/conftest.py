"""One deployment serves the whole run. Each test has its own members and starts with every process up."""

import signal
import ssl
from contextlib import AsyncExitStack
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

import httpx
import pytest

from app.config.settings import Settings
from app.context import close_context, create_context
from app.database.database import Database
from app.models.users import UserRole
from app.tasks.celery_app import CeleryJobQueue, create_celery_app
from dev.fakes.driver import MailboxDriver
from dev.fakes.faults import Faults
from dev.flows import build_bearer_headers, sign_in
from dev.invitations import create_pending_invite
from fault_tests.support.data_servers import PostgresServer, RedisServer
from fault_tests.support.deployment import Deployment
from fault_tests.support.injection import create_unpooled_engine
from fault_tests.support.members import Member, wait_until_healthy
from fault_tests.support.polling import TIMEOUT_SECONDS
from fault_tests.support.providers import serve_providers


def pytest_configure():
    """Makes SIGTERM run the teardown, without which the servers would outlive a cancelled run."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)


def pytest_collection_modifyitems(items):
    """Groups the tests by transport, since a change restarts the processes, and reads the logs last."""
    items.sort(key=lambda item: (item.path.name == "test_logs.py", "smtp" not in item.name))


@pytest.fixture(scope="session")
def run_directory(tmp_path_factory):
    """Holds each process's log, which pytest keeps after the run."""
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
async def providers(run_directory):
    async with serve_providers(run_directory) as providers:
        yield providers


@pytest.fixture(scope="session")
async def postgres(run_directory):
    # Outside run_directory, whose parent an unprivileged user cannot enter.
    with TemporaryDirectory(prefix="clearday postgres ") as data_directory:
        server = PostgresServer(run_directory, Path(data_directory))
        try:
            await server.start()
            yield server
        finally:
            await server.crash()


@pytest.fixture(scope="session")
def redis(run_directory):
    server = RedisServer(run_directory)
    yield server
    server.kill()


@pytest.fixture(scope="session")
async def shared_deployment(run_directory, postgres, redis, providers):
    deployment = Deployment(run_directory, postgres, redis, providers)
    migration = await deployment.run_python("-m", "alembic", "upgrade", "head")
    assert migration.returncode == 0, migration.stderr
    yield deployment
    deployment.kill()


@pytest.fixture
def mail_transport():
    return "graph"


@pytest.fixture
def worker_queues():
    """Each worker takes both queues, so that either can recover the other's job."""
    return ["default,backfill", "default,backfill"]


@pytest.fixture
async def deployment(shared_deployment, providers, mail_transport, worker_queues):
    shared_deployment.configure(mail_transport, worker_queues)
    await shared_deployment.start()
    yield shared_deployment
    providers.holds.drop_all()
    providers.fakes.model.reset()
    providers.fakes.faults = Faults()


@pytest.fixture
def holds(providers):
    return providers.holds


@pytest.fixture
def fake_model(providers):
    return providers.fakes.model


@pytest.fixture(scope="session")
async def context(shared_deployment):
    """The tests' own access to the deployment's database and broker."""
    settings = Settings(
        **{
            name.lower(): value
            for name, value in shared_deployment.environment.items()
            if name.lower() in Settings.model_fields
        }
    )
    with create_celery_app(shared_deployment.redis.url, lambda _jobs: context) as celery:
        jobs = CeleryJobQueue(celery)
        database = Database(create_unpooled_engine(shared_deployment.postgres.url), jobs)
        context = replace(create_context(settings, jobs), database=database)
        yield context
        await close_context(context)


@pytest.fixture
async def create_client(providers):
    tls_context = ssl.create_default_context(cafile=providers.trust_bundle_path)

    async def create_client(api):
        # A kept connection would outlive the process that a test kills.
        limits = httpx.Limits(max_keepalive_connections=0)
        client = httpx.AsyncClient(
            base_url=api.url, verify=tls_context, limits=limits, timeout=TIMEOUT_SECONDS
        )
        return await clients.enter_async_context(client)

    async with AsyncExitStack() as clients:
        yield create_client


@pytest.fixture
def sign_in_member(deployment, providers, create_client):
    async def sign_in_member(email):
        clients = [await create_client(api) for api in deployment.apis]
        await wait_until_healthy(*clients)
        user = await sign_in(clients[0], email)
        for client in clients:
            client.headers.update(build_bearer_headers(user.token))
        return Member(UUID(user.user_id), email, user.token, clients, MailboxDriver(providers.fakes, email))

    return sign_in_member


@pytest.fixture
def create_member(context, sign_in_member):
    async def create_member(is_connected=True):
        email = f"{uuid4().hex}@contoso.example"
        await create_pending_invite(context, email, UserRole.MEMBER)
        member = await sign_in_member(email)
        if is_connected:
            await member.connect_mailbox()
            await member.wait_for_first_sync()
        return member

    return create_member


@pytest.fixture
async def member(create_member):
    """Has a connected, empty mailbox whose first sync is complete."""
    return await create_member()
