"""Production entry point of the workers and the scheduler: celery --app app.worker"""

from functools import partial

from celery import signals

from app.config.logging import configure_logging
from app.config.settings import load_settings
from app.context import create_context
from app.monitoring.metrics import serve_worker_metrics
from app.tasks.celery_app import create_celery_app

configure_logging()
settings = load_settings()
celery = create_celery_app(settings.broker_url.get_secret_value(), partial(create_context, settings))


@signals.worker_init.connect
def start_metrics_server(**_signal_arguments: object) -> None:
    serve_worker_metrics(settings)


@signals.setup_logging.connect
def keep_logging_configuration(**_signal_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
