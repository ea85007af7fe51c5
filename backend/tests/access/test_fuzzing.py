"""Sends generated requests, valid and invalid, that name real records wherever they name one."""

from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from dev.server.examples.operations import RequestBuilder
from dev.server.examples.rollback import discard_commits

FUZZ_SETTINGS = settings(
    max_examples=8,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def fuzz_operation(operation, example, token):
    """Return the requests to `operation` that got a 5xx."""
    failures = []
    path_values = dict(zip(operation.path.split("/"), example.path.split("/"), strict=True))

    @FUZZ_SETTINGS
    @given(operation.as_strategy() | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))
    def send_case(case):
        for name in case.path_parameters or {}:
            if name.endswith("_id"):
                case.path_parameters[name] = path_values[f"{{{name}}}"]
        if isinstance(case.body, dict) and example.body:
            case.body |= {
                name: example.body[name] for name in example.body if name in example.id_fields
            }
        response = case.call(
            headers={"Authorization": f"Bearer {token}", "Idempotency-Key": str(uuid4())}
        )
        if response.status_code >= 500:
            failures.append((operation.label, case.path_parameters, case.query, case.body))

    send_case()
    return failures


@pytest.mark.fuzz
def test_no_generated_request_causes_a_5xx(app, example_school):
    builder = RequestBuilder(app, example_school.values)
    schema = schemathesis.openapi.from_dict(app.api_doc)
    schema.app = app

    failures = []
    with discard_commits(app.extensions["engine"]):
        for path, definitions in app.api_doc["paths"].items():
            for method, definition in definitions.items():
                example = builder.build_request(definition["operationId"])
                failures += fuzz_operation(
                    schema[path][method], example, example_school.get_token(example)
                )

    assert failures == []
