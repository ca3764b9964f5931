from dev.fakes.errors import ProviderError


class GraphError(ProviderError):
    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(
            status_code, {"error": {"code": code, "message": message, "innerError": {}}}, headers
        )


class ItemNotFoundError(GraphError):
    def __init__(self) -> None:
        super().__init__(404, "ErrorItemNotFound", "The specified object was not found in the store.")


class ThrottledError(GraphError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = "Application is over its request limit."
        super().__init__(429, "ApplicationThrottled", message, {"Retry-After": str(retry_after_seconds)})


class InvalidQueryError(GraphError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "BadRequest", message)
