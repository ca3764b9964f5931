"""This process serves the fakes, and its children run the API, the workers and the scheduler."""

import asyncio
import os
import ssl
from dataclasses import dataclass
from functools import partial
from multiprocessing import Process
from pathlib import Path
from socket import socket
from tempfile import TemporaryDirectory

from app.config.settings import Settings
from app.context import close_context
from app.jobs import JobQueueName
from dev.control.api import create_controlled_fakes_api
from dev.fakes.persistence import FakeStateStore
from dev.fakes.services import FakeServices
from dev.fakes.smtp import serve_smtp
from dev.fakes.tls import create_server_tls_context
from dev.serving import create_listener, get_listener_port, serve_http
from dev.stack.broker import create_producer_context
from dev.stack.prerequisites import require_broker, require_database, reserve_port
from dev.stack.processes import configure_dev_logging, start_process, stop_processes, wait_for_stop
from dev.stack.programs import prepare_database, run_api, run_scheduler, run_worker
from dev.stack.settings import StackSettings, load_server_settings

# Slow enough that a reply is seen to stream.
MODEL_CHUNK_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class Listeners:
    api: socket
    fakes: socket
    smtp: socket


def run_stack(stack: StackSettings, *, resets_database: bool) -> None:
    configure_dev_logging()
    listeners = Listeners(
        api=reserve_port("API_PORT", stack.listen_address, stack.api_port),
        fakes=reserve_port("FAKE_SERVICES_PORT", stack.listen_address, stack.fake_services_port),
        smtp=create_listener(),
    )
    require_database(stack.database_url, resets_database=resets_database)
    if stack.broker_url:
        require_broker(stack.broker_url)
    settings = load_server_settings(stack, get_listener_port(listeners.smtp))

    with TemporaryDirectory(prefix="clearday-") as temporary_directory:
        trust_bundle_path = Path(temporary_directory, "trusted.pem")
        tls_context = create_server_tls_context(trust_bundle_path)
        os.environ["SSL_CERT_FILE"] = str(trust_bundle_path)
        run_preparation(stack, settings)
        processes = start_server_processes(stack, settings, listeners.api)
        try:
            exited_name = asyncio.run(serve_fakes(stack, settings, listeners, tls_context, processes))
        finally:
            stop_processes(processes)
    if exited_name:
        raise SystemExit(f"The {exited_name} process exited, so the others were stopped.")


def run_preparation(stack: StackSettings, settings: Settings) -> None:
    # It runs in a child, so that the later children inherit none of its connections.
    process = start_process("preparation", partial(prepare_database, stack, settings))
    process.join()
    if process.exitcode != 0:
        raise SystemExit("Migrating or seeding failed. To start again from an empty database, pass --reset.")


def start_server_processes(stack: StackSettings, settings: Settings, api_listener: socket) -> list[Process]:
    return [
        start_process("API", partial(run_api, stack, settings, api_listener)),
        *(
            start_process(f"{name} worker", partial(run_worker, stack, settings, name))
            for name in JobQueueName
        ),
        start_process("scheduler", partial(run_scheduler, settings)),
    ]


async def serve_fakes(
    stack: StackSettings,
    settings: Settings,
    listeners: Listeners,
    tls_context: ssl.SSLContext,
    processes: list[Process],
) -> str | None:
    """Serves until a stop signal, or until one of `processes` exits, whose name it then returns."""
    stop_task = asyncio.create_task(wait_for_stop(processes))
    fakes = FakeServices(stack.fakes_url)
    fakes.model.chunk_interval_seconds = MODEL_CHUNK_INTERVAL_SECONDS
    store = FakeStateStore(stack.database_url, fakes)
    await store.load_state()
    save_task = asyncio.create_task(store.save_periodically())
    context = create_producer_context(settings)

    async with (
        serve_http(create_controlled_fakes_api(fakes, context), listeners.fakes),
        serve_smtp(fakes, listeners.smtp, tls_context),
    ):
        print(f"API: {stack.api_url}\nFakes and control API: {stack.fakes_url}/docs", flush=True)
        exited_name = await stop_task
        # Running jobs still need the fakes while they finish.
        await asyncio.to_thread(stop_processes, processes)
    save_task.cancel()
    await store.save_changes()
    await close_context(context)
    return exited_name
