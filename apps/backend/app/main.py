"""Production entry point of the API: uvicorn app.main:api"""

from app.api import create_api
from app.context import create_context
from app.monitoring.metrics import serve_api_metrics
from app.tasks.celery_app import CeleryJobQueue
from app.worker import celery, settings

serve_api_metrics(settings)
api = create_api(create_context(settings, CeleryJobQueue(celery)))
