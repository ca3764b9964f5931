"""The base of every error that the API reports as {code, message}."""


class AppError(Exception):
    """Subclasses set the HTTP status, the code that the app branches on, and a default message."""

    status_code: int
    code: str
    message: str

    def __init__(self, message: str | None = None, *, retry_after_seconds: int | None = None) -> None:
        self.message = message or self.message
        self.retry_after_seconds = retry_after_seconds
        super().__init__(self.message)


class NotFoundError(AppError):
    """Also answers for another user's record and for an admin-only route, so that neither is revealed."""

    status_code = 404
    code = "not_found"
    message = "The requested record does not exist."


class InvalidCursorError(AppError):
    status_code = 422
    code = "invalid_cursor"
    message = "cursor is not a value that this server issued."
