"""Builds requests from the OpenAPI document."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from typing import Any

from pydantic.alias_generators import to_camel

from chalkline.common.application import Application

JsonSchema = Mapping[str, Any]
# By "<operation id>:<field path>", "<field path>" or "<field name>", in that order of precedence.
# A field without a value gets the smallest one that its schema allows.
ExampleValues = Mapping[str, object]


@dataclass
class ExampleRequest:
    operation_id: str
    method: str
    path: str
    query: dict[str, Any] = field(default_factory=dict)
    body: dict[str, Any] | None = None
    has_file: bool = False
    # The field paths of the record ids in the request, with their locations.
    id_fields: dict[str, str] = field(default_factory=dict)


class RequestBuilder:
    def __init__(self, app: Application, values: ExampleValues) -> None:
        self._document = app.api_doc
        self._values = values

    def list_requests(self) -> list[ExampleRequest]:
        return [
            self.build_request(operation["operationId"])
            for _, _, operation in self._list_operations()
        ]

    def build_request(self, operation_id: str) -> ExampleRequest:
        [(method, path, operation)] = [
            entry for entry in self._list_operations() if entry[2]["operationId"] == operation_id
        ]
        request = ExampleRequest(operation_id, method.upper(), path)
        for parameter in operation.get("parameters", []):
            name, location = parameter["name"], parameter["in"]
            field_path = to_camel(name) if "_" in name else name
            if location == "path":
                value = self._build_value(request, location, field_path, parameter["schema"])
                request.path = request.path.replace(f"{{{name}}}", str(value))
            elif parameter["required"] or name.endswith("Id"):
                request.query[name] = self._build_value(
                    request, location, field_path, parameter["schema"]
                )

        content = operation.get("requestBody", {}).get("content", {})
        request.has_file = "multipart/form-data" in content
        if "application/json" in content:
            request.body = self._build_value(
                request, "body", "", content["application/json"]["schema"]
            )
        return request

    def build_event(self, event_name: str, schema_name: str) -> ExampleRequest:
        """Return a socket event, whose payload is `body`."""
        request = ExampleRequest(event_name, "EMIT", event_name)
        request.body = self._build_value(request, "body", "", {"$ref": schema_name})
        return request

    def _list_operations(self) -> Iterator[tuple[str, str, JsonSchema]]:
        for path, operations in self._document["paths"].items():
            for method, operation in operations.items():
                yield method, path, operation

    def _resolve_schema(self, schema: JsonSchema) -> JsonSchema:
        if "$ref" in schema:
            return self._resolve_schema(
                self._document["components"]["schemas"][schema["$ref"].split("/")[-1]]
            )
        alternatives = schema.get("anyOf") or schema.get("oneOf")
        return self._resolve_schema(alternatives[0]) if alternatives else schema

    def _build_value(
        self, request: ExampleRequest, location: str, field_path: str, schema: JsonSchema
    ) -> Any:  # noqa: ANN401
        schema = self._resolve_schema(schema)
        key = find_value_key(self._values, request.operation_id, field_path)
        if "properties" in schema and key is None:
            return {
                name: self._build_value(
                    request, location, f"{field_path}.{name}".lstrip("."), child
                )
                for name, child in schema["properties"].items()
            }
        if "items" in schema:
            return [self._build_value(request, location, field_path, schema["items"])] * max(
                schema.get("minItems", 1), 1
            )
        if schema.get("format") == "uuid":
            request.id_fields[field_path] = location
        return self._values[key] if key else self._get_minimal_value(field_path, schema)

    def _get_minimal_value(self, field_path: str, schema: JsonSchema) -> object:
        if schema.get("format") == "uuid":
            raise KeyError(f"dev/server/examples/values.py has no id for field {field_path}.")
        if "format" in schema:
            return self._values[f"format:{schema['format']}"]
        if "enum" in schema or "const" in schema:
            return schema.get("const") or schema["enum"][0]
        return {"string": "Example", "boolean": True, "integer": 1, "number": 1}[schema["type"]]


def find_value_key(values: ExampleValues, operation_id: str, field_path: str) -> str | None:
    keys = [f"{operation_id}:{field_path}", field_path, field_path.split(".")[-1]]
    return next((key for key in keys if key in values), None)
