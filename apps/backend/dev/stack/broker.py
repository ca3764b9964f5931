"""Celery on PostgreSQL, so that development needs no Redis."""

from functools import partial

from celery import Celery
from kombu import Queue
from kombu.transport import sqlalchemy

from app.config.settings import Settings
from app.context import AppContext
from app.database.engine import build_engine_url
from app.jobs import JobQueueName
from app.tasks.celery_app import CeleryJobQueue, create_celery_app
from dev.context import create_dev_context


class PostgresTransport(sqlalchemy.Transport):
    # The default is one second, and this transport passes the option of that name on to SQLAlchemy.
    polling_interval = 0.1


def uses_postgres_broker(settings: Settings) -> bool:
    return settings.broker_url == settings.database_url


def create_dev_celery(settings: Settings) -> Celery:
    celery = create_celery_app(settings.broker_url.get_secret_value(), partial(create_dev_context, settings))
    if uses_postgres_broker(settings):
        celery.conf.update(
            broker_url=build_engine_url(settings.database_url.get_secret_value())
            .set(drivername="postgresql")
            .render_as_string(hide_password=False),
            broker_transport=f"{__name__}:{PostgresTransport.__name__}",
            broker_transport_options={},
            # This transport stalls with a prefetch limit, and has no broadcast for remote control.
            worker_prefetch_multiplier=0,
            worker_enable_remote_control=False,
        )
    return celery


def create_producer_context(settings: Settings) -> AppContext:
    """The context of a process that enqueues jobs and runs none."""
    return create_dev_context(settings, CeleryJobQueue(create_dev_celery(settings)))


def declare_queues(settings: Settings) -> None:
    """Creates the transport's tables and rows, which processes that start together would race for."""
    with create_dev_celery(settings).connection_for_write() as connection:
        for queue_name in JobQueueName:
            Queue(queue_name.value).bind(connection).queue_declare()
