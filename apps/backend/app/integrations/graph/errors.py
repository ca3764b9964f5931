import httpx

# Graph spells the code of an expired delta cursor in several ways, and does not always pair it with 410.
EXPIRED_CURSOR_CODES = {"syncstatenotfound", "syncstateinvalid", "resyncrequired"}


class GraphError(Exception):
    """A Microsoft Graph request failed. Messages omit Graph's description, which can quote mail."""


class GraphConnectionError(GraphError):
    """No connection was established, so Graph did not receive the request."""


class GraphUnavailableError(GraphError):
    """A timeout, a 5xx or an unreadable response: Graph may have executed the request."""


class ForeignLinkError(GraphError):
    """A link names another origin than Graph's; following it would leak the access token."""


class GraphRejectedError(GraphError):
    """Graph answered 4xx and did not execute the request."""

    def __init__(self, status_code: int, code: str) -> None:
        super().__init__(f"Graph rejected the request: status_code={status_code}, code={code!r}")
        self.status_code = status_code
        self.code = code


class GraphThrottledError(GraphRejectedError):
    def __init__(self, code: str, retry_after_seconds: int | None) -> None:
        super().__init__(httpx.codes.TOO_MANY_REQUESTS, code)
        self.retry_after_seconds = retry_after_seconds


class GraphNotFoundError(GraphRejectedError):
    """The message or attachment does not exist."""


class DeltaCursorExpiredError(GraphRejectedError):
    """The folder must be enumerated again from its first page."""


class MailboxNotEnabledError(GraphRejectedError):
    """The account has no Exchange Online mailbox: it is unlicensed, inactive, on-premises or a guest."""


def create_response_error(response: httpx.Response) -> GraphError:
    status_code = response.status_code
    code = _read_error_code(response)
    if code == "MailboxNotEnabledForRESTAPI":
        return MailboxNotEnabledError(status_code, code)
    if not response.is_client_error:
        return GraphUnavailableError(f"Graph failed: status_code={status_code}, code={code!r}")
    if status_code == httpx.codes.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        return GraphThrottledError(code, int(retry_after) if retry_after.isdecimal() else None)
    if status_code == httpx.codes.GONE or code.lower() in EXPIRED_CURSOR_CODES:
        return DeltaCursorExpiredError(status_code, code)
    if status_code == httpx.codes.NOT_FOUND:
        return GraphNotFoundError(status_code, code)
    return GraphRejectedError(status_code, code)


def _read_error_code(response: httpx.Response) -> str:
    try:
        return str(response.json()["error"]["code"])
    except (ValueError, KeyError, TypeError):
        # Gateways in front of Graph answer with HTML or an empty body.
        return ""
