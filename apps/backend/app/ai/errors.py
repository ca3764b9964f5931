"""Model failures. Messages contain no provider text, because providers echo parts of the prompt."""


class ModelError(Exception):
    code = "model_error"


class ModelUnavailableError(ModelError):
    """The server is unreachable, loading or failing."""

    code = "model_unavailable"


class ModelTimeoutError(ModelError):
    code = "model_timeout"


class ModelRateLimitedError(ModelError):
    code = "model_rate_limited"

    def __init__(self, retry_after_seconds: float | None) -> None:
        super().__init__(f"Model server returned 429, retry_after_seconds={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class ModelRequestRejectedError(ModelError):
    """The server refused the API key, the model name or a parameter, so the operator must act."""

    code = "model_request_rejected"


class ModelContextOverflowError(ModelError):
    code = "model_context_overflow"


class ModelContentFilteredError(ModelError):
    code = "model_content_filtered"


class ModelOutputTruncatedError(ModelError):
    """The output reached the token limit, or the stream ended without a finish reason."""

    code = "model_output_truncated"


class ModelOutputInvalidError(ModelError):
    """The output is empty, is not JSON, or does not match the requested schema."""

    code = "model_output_invalid"
