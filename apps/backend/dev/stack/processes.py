import asyncio
import logging
import os
import signal
import threading
import warnings
from collections.abc import Callable
from contextlib import suppress
from multiprocessing import Process, parent_process

import psutil
import structlog
from celery.exceptions import SecurityWarning

# An idle Celery worker takes several seconds to exit, and the periodic jobs recover an interrupted one.
STOP_TIMEOUT_SECONDS = 2


def configure_dev_logging() -> None:
    """Shows only problems, with the exception messages that production logs omit."""
    # Celery objects to running as root, which is usual in a container.
    warnings.simplefilter("ignore", SecurityWarning)
    logging.basicConfig(level=logging.WARNING, format="%(processName)s: %(levelname)s %(message)s")
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))


def start_process(name: str, program: Callable[[], None]) -> Process:
    """Call it before this process opens a connection or an event loop, because a fork inherits both."""
    process = Process(name=name, target=run_program, args=(program,))
    process.start()
    return process


def run_program(program: Callable[[], None]) -> None:
    configure_dev_logging()
    threading.Thread(target=terminate_with_parent, daemon=True).start()
    with suppress(KeyboardInterrupt):
        program()


def terminate_with_parent() -> None:
    """Frees the ports even when the parent was killed without a chance to stop its children."""
    if parent := parent_process():
        parent.join()
        os.kill(os.getpid(), signal.SIGTERM)


async def wait_for_stop(processes: list[Process]) -> str | None:
    """Returns `None` after SIGINT or SIGTERM, or else the name of the first process that exited."""
    loop = asyncio.get_running_loop()
    causes: asyncio.Queue[str | None] = asyncio.Queue()

    def report_exit(process: Process) -> None:
        loop.remove_reader(process.sentinel)
        causes.put_nowait(process.name)

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        loop.add_signal_handler(signal_number, causes.put_nowait, None)
    for process in processes:
        loop.add_reader(process.sentinel, report_exit, process)
    return await causes.get()


def stop_processes(processes: list[Process]) -> None:
    descendants = psutil.Process().children(recursive=True)
    for process in processes:
        process.terminate()
    _, survivors = psutil.wait_procs(descendants, timeout=STOP_TIMEOUT_SECONDS)
    for survivor in survivors:
        with suppress(psutil.NoSuchProcess):
            survivor.kill()
