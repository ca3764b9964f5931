"""Carries jobs over Celery."""

import asyncio
import time
from collections.abc import Callable
from functools import cache

import structlog
from celery import Celery, signals
from kombu.exceptions import OperationalError

from app.context import AppContext
from app.jobs import JobArgument, JobFunction, JobQueue, JobQueueName, JobRequest
from app.monitoring.backlog import ENQUEUE_TIME_HEADER
from app.tasks.registry import JOB_DEFINITIONS

logger = structlog.get_logger()


@signals.before_task_publish.connect
def record_enqueue_time(headers: dict[str, object], **_signal_arguments: object) -> None:
    headers[ENQUEUE_TIME_HEADER] = time.time()


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue(self, request: JobRequest) -> None:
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
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )

    @cache
    def get_process_runtime() -> tuple[asyncio.Runner, AppContext]:
        # Pooled connections belong to one event loop, so the process keeps its loop between jobs.
        return asyncio.Runner(), build_context(CeleryJobQueue(celery))

    def build_task(function: JobFunction) -> Callable[..., None]:
        def run_task(*arguments: JobArgument) -> None:
            runner, context = get_process_runtime()
            runner.run(_run_job(function, context, arguments))

        return run_task

    for job in JOB_DEFINITIONS:
        name = job.function.__name__
        task = celery.task(name=name, queue=job.queue.value, shared=False)(build_task(job.function))
        if job.interval:
            # A run that is still queued when the next one is due has nothing left to do.
            interval_seconds = job.interval.total_seconds()
            celery.add_periodic_task(interval_seconds, task.s(), name=name, expires=interval_seconds)
    return celery


async def _run_job(function: JobFunction, context: AppContext, arguments: tuple[JobArgument, ...]) -> None:
    with structlog.contextvars.bound_contextvars(job=function.__name__):
        try:
            await function(context, *arguments)
        except Exception as error:
            logger.error("job_failed", exc_info=error)
