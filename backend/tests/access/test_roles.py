"""Calls every operation and socket event as each kind of caller that it must refuse."""

import tomllib
from pathlib import Path

import pytest

from chalkline.common.current_user import Role
from dev.server.examples.operations import RequestBuilder
from tests.access.support import list_examples, send_example
from tests.support.clients import issue_access_token
from tests.support.factories import create_user

EXPECTED_CALLERS = {
    operation_id: callers.split()
    for callers, operation_ids in tomllib.loads(
        Path(__file__).with_name("expected_roles.toml").read_text()
    ).items()
    for operation_id in operation_ids.split()
}


@pytest.fixture
def examples(app, example_school):
    return list_examples(RequestBuilder(app, example_school.values))


def find_wrong_statuses(app, examples, token, expected_status):
    statuses = {request.operation_id: send_example(app, request, token)[0] for request in examples}
    return {name: status for name, status in statuses.items() if status != expected_status}


def exclude_callers(examples, *callers):
    return [
        request
        for request in examples
        if set(callers).isdisjoint(EXPECTED_CALLERS[request.operation_id])
    ]


def test_every_example_succeeds_for_its_own_school(app, example_school, examples):
    results = {
        request.operation_id: send_example(app, request, example_school.get_token(request))
        for request in examples
    }

    assert {name: result for name, result in results.items() if result[0] >= 300} == {}
    assert results.keys() == EXPECTED_CALLERS.keys()


def test_anonymous_caller_gets_401(app, examples):
    assert find_wrong_statuses(app, exclude_callers(examples, "public"), "", 401) == {}


@pytest.mark.parametrize("role", Role)
def test_wrong_role_gets_403(app, school, examples, role):
    token = issue_access_token(app, create_user(school, role))

    assert (
        find_wrong_statuses(app, exclude_callers(examples, "public", "parent", role), token, 403)
        == {}
    )


def test_integration_key_is_no_staff_token(app, example_school, examples):
    staff_examples = exclude_callers(examples, "public", "parent")

    assert find_wrong_statuses(app, staff_examples, example_school.integration_key, 401) == {}


def test_staff_token_is_no_integration_key(app, example_school, examples):
    parent_examples = exclude_callers(examples, "public", *Role)

    assert find_wrong_statuses(app, parent_examples, example_school.access_token, 401) == {}
