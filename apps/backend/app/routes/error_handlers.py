"""Turns every error into a {code, message} response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.errors import AppError
from app.services.health import DatabaseUnavailableError
from app.text import clean_text

logger = structlog.get_logger()


def _build_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse({"code": code, "message": clean_text(message)}, status_code)


def register_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        response = _build_response(error.status_code, error.code, error.message)
        if error.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        problems = [f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()]
        return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", "; ".join(problems))

    @api.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return _build_response(error.status_code, HTTPStatus(error.status_code).name.lower(), error.detail)

    @api.exception_handler(sqlalchemy_errors.OperationalError)
    @api.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return await handle_app_error(request, DatabaseUnavailableError(retry_after_seconds=1))

    @api.exception_handler(sqlalchemy_errors.DataError)
    async def handle_unstorable_value(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("value_refused", exc_info=error)
        message = "A value contains a NUL character or is out of range."
        return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message)

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed.")
