"""JSON logs that never contain tokens, mail or chat text."""

import logging
import traceback

import structlog
from stamina.instrumentation import RetryDetails, set_on_retry_hooks
from structlog.typing import EventDict, WrappedLogger

# These libraries log URLs, job arguments and exception messages, which can carry tokens or user text.
SILENCED_LOGGERS = ("celery.app.trace", "httpcore", "httpx", "msal", "uvicorn.access")


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack, and drop its message, which can quote a row or a request."""
    exception_info = event.pop("exc_info", None)
    error = exception_info[1] if isinstance(exception_info, tuple) else exception_info
    if isinstance(error, BaseException):
        event["exception_type"] = type(error).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def log_retry(details: RetryDetails) -> None:
    """Replaces stamina's default record, which contains the call's arguments."""
    structlog.get_logger().warning(
        "retry_scheduled",
        function=details.name,
        retry_number=details.retry_num,
        exception_type=type(details.caused_by).__qualname__,
    )


def configure_logging() -> None:
    """Send the server's and its libraries' records to standard error, one JSON object a line."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.contextvars.merge_contextvars,
                structlog.stdlib.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                redact_exception,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    set_on_retry_hooks([log_retry])
    for logger_name in SILENCED_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.CRITICAL + 1)
    for logger_name in ("uvicorn", "uvicorn.error"):
        logging.getLogger(logger_name).handlers.clear()
        logging.getLogger(logger_name).propagate = True
