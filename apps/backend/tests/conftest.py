import os
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url
from sqlmodel import delete

from app.database.migrations import migrate_database
from app.models.rate_limits import RateLimitWindow
from app.models.users import Organization
from tests.job_queue import InProcessJobQueue


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this process's own, on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    database_name = f"clearday_test_{uuid4().hex}"
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            migrate_database(url)
            yield url
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def shared_jobs():
    return InProcessJobQueue()


@pytest.fixture
async def context(shared_context, shared_jobs):
    """The running API's context, with no rows and no queued jobs."""
    async with shared_context.database.write() as transaction:
        await transaction.session.exec(delete(Organization))
        await transaction.session.exec(delete(RateLimitWindow))
    shared_jobs.context = shared_context
    shared_jobs.requests.clear()
    return shared_context


@pytest.fixture
def jobs(context):
    return context.jobs
