"""Converts every exception to the API's error format."""

import pydantic
from flask import Response, current_app, jsonify
from pydantic_core import ErrorDetails
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from chalkline.common.constraints import find_field_error
from chalkline.common.errors import ApiError, UnavailableError, ValidationError

# Templates by pydantic error type, for mistakes that a user can make in a form.
FIELD_MESSAGES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "This has a character that can’t be used here.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "value_error": "{error}",
}


def describe_invalid_fields(error: pydantic.ValidationError) -> dict[str, str]:
    """Return one message per invalid field path. The input is never echoed."""
    return {
        ".".join(map(str, detail["loc"])) or "body": _describe_invalid_field(detail)
        for detail in error.errors()
    }


def _describe_invalid_field(detail: ErrorDetails) -> str:
    context = detail.get("ctx", {})
    if detail["type"] == "string_too_short" and context["min_length"] == 1:
        return FIELD_MESSAGES["missing"]
    template = FIELD_MESSAGES.get(detail["type"])
    return template.format(**context) if template else detail["msg"]


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case pydantic.ValidationError():
            return ValidationError(fields=describe_invalid_fields(error))
        case HTTPException(code=int(status)):
            api_error = ApiError(error.description, code=error.name.lower().replace(" ", "_"))
            api_error.status = status
            return api_error
        case exc.IntegrityError() if field_error := find_field_error(error):
            return field_error
        case exc.OperationalError() | exc.TimeoutError():
            current_app.logger.warning("Database unavailable: %s", type(error).__name__)
            return UnavailableError()
        case _:
            current_app.logger.error("Unhandled exception", exc_info=error)
            return ApiError()


def create_error_response(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    response = jsonify(api_error.create_body().model_dump())
    response.status_code = api_error.status
    return response
