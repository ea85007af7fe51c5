"""The Flask application class, which defines the life cycle of every request."""

from collections.abc import Callable
from importlib.metadata import version

from flask import Response, request
from flask.typing import ResponseReturnValue
from flask_openapi3 import APIBlueprint, Info, OpenAPI, Tag
from flask_openapi3.models import Schema as OpenApiSchema
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from chalkline.common.access_rules import View, get_access_rule
from chalkline.common.error_handlers import create_error_response
from chalkline.common.idempotency import requires_idempotency_key, run_idempotent_write
from chalkline.common.schemas import ErrorResponse
from chalkline.infra.database import commit_transaction
from chalkline.infra.request_log import init_request_log

API_PREFIX = "/api/v1"
MAX_BODY_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class Application(OpenAPI):
    def __init__(self) -> None:
        super().__init__(
            "chalkline",
            info=Info(title="Chalkline API", version=version("chalkline")),
            security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorResponse,
            validation_error_callback=create_error_response,
            doc_ui=False,
            static_folder=None,
        )
        self.register_error_handler(Exception, create_error_response)
        self.after_request(_add_security_headers)
        init_request_log(self)

    def register_schema(self, schema: type[BaseModel], mode: JsonSchemaMode) -> None:
        """Add `schema`, which no route refers to, and its nested schemas to the OpenAPI file."""
        _, document = models_json_schema(
            [(schema, mode)], ref_template="#/components/schemas/{model}"
        )
        for name, definition in document["$defs"].items():
            self.components_schemas.setdefault(name, OpenApiSchema(**definition))

    def dispatch_request(self) -> ResponseReturnValue:
        """Authorize the request, run its view at most once per idempotency key, and commit."""
        if request.url_rule is None or request.method == "OPTIONS":
            return super().dispatch_request()

        view = self.view_functions[request.url_rule.endpoint]
        request.max_content_length = vars(view).get("max_body_bytes", MAX_BODY_BYTES)
        caller_id = get_access_rule(view).authorize_request()
        if "max_body_bytes" in vars(view):
            # A large body can take minutes to arrive, and must not hold a pooled connection.
            commit_transaction()
        if caller_id and requires_idempotency_key(view):
            response = run_idempotent_write(caller_id, self._run_view)
        else:
            response = self._run_view()
        commit_transaction()
        return response

    def _run_view(self) -> Response:
        """Run the view and serialize its result: a schema as JSON, None as 204."""
        result: ResponseReturnValue | BaseModel | None = super().dispatch_request()
        if result is None:
            return Response(status=204)
        if isinstance(result, BaseModel):
            return Response(result.model_dump_json(), mimetype="application/json")
        return self.make_response(result)


def create_blueprint(name: str, *, url_prefix: str = API_PREFIX) -> APIBlueprint:
    """Create a module's blueprint. Its OpenAPI operation ids are the view functions' names."""
    return APIBlueprint(
        name,
        __name__,
        url_prefix=url_prefix,
        abp_tags=[Tag(name=name)],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda *, name, path, method: name,
    )


def limit_upload_size(max_file_bytes: int) -> Callable[[View], View]:
    """Replace one view's `MAX_BODY_BYTES` with the size of a form that holds `max_file_bytes`."""

    def decorate_view(view: View) -> View:
        vars(view)["max_body_bytes"] = max_file_bytes + MULTIPART_OVERHEAD_BYTES
        return view

    return decorate_view


def _add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
