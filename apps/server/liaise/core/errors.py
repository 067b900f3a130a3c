"""Errors that services raise. `error_handlers` turns each into `{code, message, fields?}`."""

from uuid import UUID

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """`code` is stable and the app translates it; `message` is technical and holds no secret."""

    status_code = 400

    def __init__(
        self,
        code: str,
        message: str,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The same answer for a missing row and for one that the caller may not read."""

    status_code = 404

    def __init__(self, model: type, row_id: UUID) -> None:
        super().__init__("not_found", f"{model.__name__} with id={row_id} was not found.")


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class InvalidFieldError(ApiError):
    """A field is well formed but its value breaks a rule. `field_name` is in snake_case."""

    status_code = 422

    def __init__(self, field_name: str, code: str, reason: str) -> None:
        json_name = to_camel(field_name)
        super().__init__("validation_failed", f"{json_name}: {reason}", {json_name: code})
