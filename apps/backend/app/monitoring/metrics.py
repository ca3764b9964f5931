"""Serves Prometheus metrics on a port of their own, so that the public API never exposes them."""

import os
from collections.abc import Iterator

import structlog
from prometheus_client import REGISTRY, CollectorRegistry, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from redis import RedisError
from sqlalchemy.exc import OperationalError

from app.config.settings import Settings
from app.monitoring.backlog import measure_queue_ages, measure_sync_lag

MULTIPROCESS_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

logger = structlog.get_logger()


class BacklogCollector(Collector):
    """Measured at each scrape, so the values keep rising while no worker runs."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def describe(self) -> Iterator[GaugeMetricFamily]:
        """Without this method, registration would scrape and fail while PostgreSQL is down."""
        return iter(())

    def collect(self) -> Iterator[GaugeMetricFamily]:
        """Omits a gauge whose server is down, so that an outage does not hide the other metrics."""
        for build_gauge in (self._build_queue_age, self._build_sync_lag):
            try:
                yield build_gauge()
            except (RedisError, OperationalError) as error:
                logger.warning("metric_not_measured", exc_info=error)

    def _build_queue_age(self) -> GaugeMetricFamily:
        queue_age = GaugeMetricFamily(
            "clearday_queue_age_seconds", "Age of the oldest waiting job.", labels=["queue"]
        )
        for queue_name, age_seconds in measure_queue_ages(
            self._settings.broker_url.get_secret_value()
        ).items():
            queue_age.add_metric([queue_name], age_seconds)
        return queue_age

    def _build_sync_lag(self) -> GaugeMetricFamily:
        return GaugeMetricFamily(
            "clearday_sync_lag_seconds",
            "Time since the least recently synced connected mailbox was synced.",
            measure_sync_lag(self._settings.database_url.get_secret_value()),
        )


def serve_api_metrics(settings: Settings) -> None:
    if settings.metrics_port is not None:
        REGISTRY.register(BacklogCollector(settings))
        start_http_server(settings.metrics_port, settings.metrics_host)


def serve_worker_metrics(settings: Settings) -> None:
    """Runs in the worker's parent process, which reads the files that its child processes write."""
    if settings.metrics_port is None:
        return
    if MULTIPROCESS_VARIABLE not in os.environ:
        raise SystemExit(
            f"A worker with METRICS_PORT needs {MULTIPROCESS_VARIABLE} set to an empty directory."
        )
    registry = CollectorRegistry()
    MultiProcessCollector(registry)
    start_http_server(settings.metrics_port, settings.metrics_host, registry)
