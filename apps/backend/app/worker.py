"""Production entry point of the workers and the scheduler: celery --app app.worker"""

from functools import partial

from app.config.logging import configure_logging
from app.config.settings import load_settings
from app.context import create_context
from app.tasks.celery_app import create_celery_app

configure_logging()
settings = load_settings()
celery = create_celery_app(settings.broker_url.get_secret_value(), partial(create_context, settings))
