import pytest

from chalkline.common.access_rules import get_access_rule
from chalkline.common.application import Application


def test_every_route_declares_an_access_rule(app):
    assert all(get_access_rule(view) for view in app.view_functions.values())


def test_route_without_an_access_rule_is_denied():
    app = Application()
    app.add_url_rule("/undeclared", view_func=lambda: "secret")

    assert app.test_client().get("/undeclared").status_code == 403


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic c2FtOng="])
def test_missing_or_malformed_token_returns_401(anonymous_client, authorization):
    response = anonymous_client.get("/api/v1/account", headers={"Authorization": authorization})

    assert response.status_code == 401


def test_authentication_precedes_body_validation(anonymous_client):
    assert anonymous_client.put("/api/v1/account/password", json={}).status_code == 401
