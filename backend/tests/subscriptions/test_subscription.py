import pytest

from chalkline.common.current_user import Plan
from chalkline.modules.subscriptions.receipts import UnavailableReceiptVerifier
from tests.support.database import reload_record, update_record


@pytest.fixture(autouse=True)
def set_free_plan(school):
    update_record(school, plan=Plan.FREE)


def submit_receipt(client, receipt):
    return client.post("/api/v1/subscription/receipts", json={"receipt": receipt})


def test_verified_receipt_upgrades_the_school(admin_client, school):
    submit_receipt(admin_client, f"fake-receipt:{school.id}")

    assert admin_client.get("/api/v1/subscription").json == {"plan": "plus"}


def test_unverified_receipt_changes_nothing(admin_client, school):
    response = submit_receipt(admin_client, "plus")

    assert (response.status_code, reload_record(school).plan) == (422, Plan.FREE)


def test_production_verifier_refuses_every_receipt(app, monkeypatch, admin_client, school):
    monkeypatch.setitem(app.extensions, "receipt_verifier", UnavailableReceiptVerifier())

    assert (
        submit_receipt(admin_client, f"fake-receipt:{school.id}").json["code"]
        == "billing_unavailable"
    )


def test_teacher_cannot_submit_a_receipt(teacher_client, school):
    assert submit_receipt(teacher_client, f"fake-receipt:{school.id}").status_code == 403


@pytest.mark.parametrize("url", ["/api/v1/certificates", "/api/v1/badges"])
def test_plus_operation_returns_402_to_a_free_school(teacher_client, url):
    response = teacher_client.get(url)

    assert (response.status_code, response.json["code"]) == (402, "plus_required")
