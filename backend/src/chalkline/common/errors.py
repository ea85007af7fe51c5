"""Exceptions that become `{code, message, fields}` responses."""

from chalkline.common.schemas import ErrorResponse


class ApiError(Exception):
    status = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.fields = fields or {}
        super().__init__(self.message)

    def create_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message, fields=self.fields)


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = "Your role doesn’t allow this."


class NotFoundError(ApiError):
    """The record is missing or out of the user's scope; the response does not say which."""

    status = 404
    code = "not_found"
    message = "Item no longer available"


class ValidationError(ApiError):
    status = 422
    code = "validation_failed"
    message = "Some details need fixing."


class FieldError(ValidationError):
    """A refused write whose `message` belongs beside the camelCase request field `field`."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message, fields={field: message})


class RateLimitError(ApiError):
    status = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status = 503
    code = "unavailable"
    message = "Chalkline is unavailable right now. Try again in a moment."
