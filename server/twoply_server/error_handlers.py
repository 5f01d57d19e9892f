import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from twoply_server.errors import ERROR_DEFINITIONS, DomainError, ErrorCode

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(code: ErrorCode, headers: Mapping[str, str] | None = None) -> JSONResponse:
    status_code, message = ERROR_DEFINITIONS[code]
    return JSONResponse({"code": code, "message": message}, status_code, headers)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    """Convert `error` to `{code, message}`. No part of the request is echoed or logged."""
    match error:
        case DomainError():
            return build_error_response(error.code, error.headers)
        case RequestValidationError():
            return build_error_response(ErrorCode.INVALID_REQUEST)
        case HTTPException():
            code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
            return build_error_response(code, error.headers)
        case OperationalError():
            logger.error("Database operation failed: %s", error.orig)
            return build_error_response(ErrorCode.SERVICE_UNAVAILABLE)
        case _:
            # Starlette raises the error again after this response, and the server logs it.
            return build_error_response(ErrorCode.INTERNAL_ERROR)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        DomainError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
