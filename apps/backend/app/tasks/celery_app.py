"""Carries jobs over Celery."""

import asyncio
import sys
import time
from collections.abc import Callable
from functools import cache

import structlog
import uvloop
from celery import Celery, current_task, signals
from kombu.exceptions import OperationalError

from app.config.garbage_collection import freeze_startup_objects
from app.context import AppContext
from app.jobs import JobArgument, JobFunction, JobQueue, JobQueueName, JobRequest
from app.monitoring.backlog import ENQUEUE_TIME_HEADER
from app.tasks.registry import JOB_DEFINITIONS

REQUEST_ID_HEADER = "request_id"
BROKER_TIMEOUT_SECONDS = 5
# While a thread parses mail, each socket call of the event loop waits this long. The default is 5 ms.
THREAD_SWITCH_SECONDS = 0.0005

logger = structlog.get_logger()


@signals.before_task_publish.connect
def add_monitoring_headers(headers: dict[str, object], **_signal_arguments: object) -> None:
    headers[ENQUEUE_TIME_HEADER] = time.time()
    headers[REQUEST_ID_HEADER] = structlog.contextvars.get_contextvars().get("request_id")


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue_job(self, request: JobRequest) -> None:
        job_name = request.function.__name__
        try:
            await asyncio.to_thread(
                self._celery.tasks[job_name].apply_async,
                request.arguments,
                countdown=request.delay_seconds,
            )
        except OperationalError as error:
            logger.error("job_not_enqueued", job=job_name, exc_info=error)


def create_celery_app(broker_url: str, build_context: Callable[[JobQueue], AppContext]) -> Celery:
    """build_context runs once in each worker process, when its first job starts."""
    celery = Celery("clearday", broker=broker_url)
    celery.conf.update(
        task_default_queue=JobQueueName.DEFAULT.value,
        task_routes={job.function.__name__: {"queue": job.queue.value} for job in JOB_DEFINITIONS},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        # Affects no job here, as none is acknowledged late. Celery warns at each reconnection without it.
        worker_cancel_long_running_tasks_on_connection_loss=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            # With it, a worker that holds a delayed job exits when Redis restarts (Celery 5.7.0).
            # It only redelivers a dead worker's jobs, which the periodic jobs already do.
            "ack_emulation": False,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )

    @cache
    def get_process_runtime() -> tuple[asyncio.Runner, AppContext]:
        freeze_startup_objects()
        sys.setswitchinterval(THREAD_SWITCH_SECONDS)
        # Pooled connections belong to one event loop, so the process keeps its loop between jobs.
        return asyncio.Runner(loop_factory=uvloop.new_event_loop), build_context(CeleryJobQueue(celery))

    def build_task(function: JobFunction) -> Callable[..., None]:
        def run_task(*arguments: JobArgument) -> None:
            runner, context = get_process_runtime()
            # A periodic job has no request, so its own id groups the records that it causes.
            request_id = current_task.request.get(REQUEST_ID_HEADER) or current_task.request.id
            runner.run(_run_job(function, context, arguments, request_id))

        return run_task

    for job in JOB_DEFINITIONS:
        name = job.function.__name__
        task = celery.task(name=name, shared=False)(build_task(job.function))
        if job.interval:
            # A run that is still queued when the next one is due has nothing left to do.
            interval_seconds = job.interval.total_seconds()
            celery.add_periodic_task(interval_seconds, task.s(), name=name, expires=interval_seconds)
    return celery


async def _run_job(
    function: JobFunction, context: AppContext, arguments: tuple[JobArgument, ...], request_id: str | None
) -> None:
    with structlog.contextvars.bound_contextvars(job=function.__name__, request_id=request_id):
        try:
            await function(context, *arguments)
        except Exception as error:
            logger.error("job_failed", exc_info=error)
