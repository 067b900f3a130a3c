"""Gives every failure the one error format of the API."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from liaise.core.errors import ApiError
from liaise.core.schemas import ApiModel

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    """Maps the name of each rejected field to an error code."""


def create_error_response(
    status_code: int,
    code: str,
    message: str,
    fields: dict[str, str] | None = None,
    headers: dict[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.message, error.fields, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields: dict[str, str] = {}
        reasons: list[str] = []
        for detail in error.errors():
            # loc is (source, field, ...). The input is left out because it can be a password.
            source, *path = detail["loc"]
            field_name = path[0] if path and isinstance(path[0], str) else source
            fields.setdefault(field_name, detail["type"])
            reasons.append(f"{field_name}: {detail['msg']}")
        message = "; ".join(dict.fromkeys(reasons))
        return create_error_response(422, "validation_failed", message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        headers = dict(error.headers or {})
        return create_error_response(error.status_code, code, error.detail, headers=headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        # Services validate first, so a violated constraint means that a concurrent write won.
        logger.warning("Constraint violation in statement: %s", error.statement)
        return create_error_response(409, "conflict", "The request conflicts with another write.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        return create_error_response(status, "internal_error", status.phrase)
