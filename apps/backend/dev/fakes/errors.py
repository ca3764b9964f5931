from fastapi import Request
from fastapi.responses import JSONResponse

from dev.fakes.schema import JsonObject


class ProviderError(Exception):
    """An error response in the format of the imitated provider."""

    def __init__(self, status_code: int, body: JsonObject, headers: dict[str, str] | None = None) -> None:
        super().__init__(body)
        self.response = JSONResponse(body, status_code, headers)


async def handle_provider_error(_request: Request, error: ProviderError) -> JSONResponse:
    return error.response
