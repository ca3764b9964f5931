"""The main function of each child process."""

import asyncio
from socket import socket

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from app.api import create_api
from app.config.settings import Settings
from app.database.migrations import migrate_database
from app.jobs import JobQueueName
from dev.seed import seed_once
from dev.serving import build_server_config
from dev.stack.broker import create_dev_celery, create_producer_context, declare_queues, uses_postgres_broker
from dev.stack.settings import StackSettings

PREFLIGHT_CACHE_SECONDS = 7200


def prepare_database(stack: StackSettings, settings: Settings) -> None:
    migrate_database(stack.database_url)
    if uses_postgres_broker(settings):
        declare_queues(settings)
    if stack.seed_data:
        asyncio.run(seed_once(create_producer_context(settings)))


def run_api(stack: StackSettings, settings: Settings, listener: socket) -> None:
    # Only the browser preview needs CORS. It wraps the API so that a 500 carries the headers too.
    api = CORSMiddleware(
        create_api(create_producer_context(settings)),
        allow_origins=stack.preview_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
        max_age=PREFLIGHT_CACHE_SECONDS,
    )
    uvicorn.Server(build_server_config(api)).run([listener])


def run_worker(stack: StackSettings, settings: Settings, queue_name: JobQueueName) -> None:
    worker = create_dev_celery(settings).Worker(
        hostname=f"{queue_name}@localhost",
        queues=[queue_name.value],
        concurrency=stack.worker_concurrency,
        quiet=True,
        redirect_stdouts=False,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
    )
    worker.start()


def run_scheduler(settings: Settings) -> None:
    # This scheduler keeps its state in memory, where the default one would leave a file behind.
    scheduler = create_dev_celery(settings).Beat(
        scheduler="celery.beat:Scheduler", quiet=True, redirect_stdouts=False
    )
    scheduler.run()
