import pytest

from chalkline.common.current_user import Role
from chalkline.modules.notices.models import Notice
from tests.reminders.support import (
    create_reminder,
    list_texts,
    post_decision,
    post_reminder,
    put_reminder,
)
from tests.support.clients import (
    connect_user_socket,
    create_user_client,
    receive_events,
    run_concurrently,
)
from tests.support.database import list_records
from tests.support.factories import create_school, create_user

APPROVALS = ["none", "pending", "approved", "rejected"]
ACTIONS = ["approve", "reject"]
APPROVER_FIELDS = {"approverId": "Choose an administrator from the list."}


def test_new_reminder_that_needs_approval_is_pending(teacher_client, admin):
    reminder = post_reminder(teacher_client, admin).json

    assert (reminder["approval"], reminder["approverName"]) == ("pending", "Grace Okafor")


@pytest.mark.parametrize("approval", APPROVALS)
def test_edit_that_needs_approval_is_pending(teacher, admin, teacher_client, approval):
    reminder = create_reminder(teacher, admin, approval)

    response = put_reminder(teacher_client, reminder.id, admin)

    assert (response.json["approval"], response.json["rejectReason"]) == ("pending", None)


@pytest.mark.parametrize("approval", APPROVALS)
def test_edit_that_needs_no_approval_withdraws_it(teacher, admin, teacher_client, approval):
    reminder = create_reminder(teacher, admin, approval)

    response = put_reminder(teacher_client, reminder.id)

    assert (response.json["approval"], response.json["approverId"]) == ("none", None)


@pytest.mark.parametrize(
    ("action", "expected"), [("approve", ("approved", None)), ("reject", ("rejected", "No budget"))]
)
def test_approver_decides_a_pending_reminder(teacher, admin, admin_client, action, expected):
    response = post_decision(admin_client, create_reminder(teacher, admin, "pending"), action)

    assert (response.json["approval"], response.json["rejectReason"]) == expected


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize("approval", ["approved", "rejected"])
def test_second_decision_is_refused(teacher, admin, admin_client, approval, action):
    response = post_decision(admin_client, create_reminder(teacher, admin, approval), action)

    assert (response.status_code, response.json) == (
        422,
        {"code": "already_decided", "message": f"This was already {approval}.", "fields": {}},
    )


@pytest.mark.parametrize("action", ACTIONS)
def test_reminder_without_approval_cannot_be_decided(teacher, admin_client, action):
    assert post_decision(admin_client, create_reminder(teacher), action).status_code == 404


@pytest.mark.parametrize("action", ACTIONS)
def test_another_admin_cannot_decide(school, teacher, admin_client, action):
    reminder = create_reminder(teacher, create_user(school, Role.ADMIN), "pending")

    assert post_decision(admin_client, reminder, action).status_code == 404


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("teacher", 403), ("driver", 403), ("officer", 403), ("other_school", 404)],
)
def test_other_callers_cannot_decide(request, teacher, admin, action, caller, expected_status):
    client = request.getfixturevalue(f"{caller}_client")

    response = post_decision(client, create_reminder(teacher, admin, "pending"), action)

    assert response.status_code == expected_status


def test_rejection_needs_a_reason(teacher, admin, admin_client):
    reminder = create_reminder(teacher, admin, "pending")

    response = post_decision(admin_client, reminder, "reject", reason=" ")

    assert response.json["fields"] == {"reason": "Fill this in."}


@pytest.mark.parametrize("action", ACTIONS)
def test_decision_on_changed_text_is_refused(teacher, admin, teacher_client, admin_client, action):
    reminder = create_reminder(teacher, admin, "pending")
    put_reminder(teacher_client, reminder.id, admin, text="Book two coaches")

    response = post_decision(admin_client, reminder, action, version=1)

    assert (response.status_code, response.json["code"]) == (422, "reminder_changed")


def test_only_one_of_two_concurrent_decisions_applies(app, teacher, admin, admin_client):
    reminder = create_reminder(teacher, admin, "pending")
    second_client = create_user_client(app, admin)

    responses = run_concurrently(
        [
            lambda: post_decision(admin_client, reminder, "approve"),
            lambda: post_decision(second_client, reminder, "reject"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_approver_is_required(teacher_client):
    assert post_reminder(teacher_client, needsApproval=True).json["fields"] == APPROVER_FIELDS


def test_approver_must_be_an_admin(teacher_client, officer):
    assert post_reminder(teacher_client, officer).json["fields"] == APPROVER_FIELDS


def test_approver_must_be_active(school, teacher_client):
    approver = create_user(school, Role.ADMIN, is_active=False)

    assert post_reminder(teacher_client, approver).json["fields"] == APPROVER_FIELDS


def test_approver_must_be_in_the_school(teacher_client):
    approver = create_user(create_school(), Role.ADMIN)

    assert post_reminder(teacher_client, approver).json["fields"] == APPROVER_FIELDS


def test_admin_with_a_colleague_cannot_be_their_own_approver(school, admin, admin_client):
    create_user(school, Role.ADMIN)

    assert post_reminder(admin_client, admin).json["fields"] == APPROVER_FIELDS


def test_only_admin_is_their_own_approver(admin, admin_client):
    response = admin_client.get("/api/v1/approvers")

    assert response.json["items"] == [{"id": str(admin.id), "displayName": "Grace Okafor"}]


@pytest.mark.parametrize(
    ("status", "expected_texts"), [("pending", ["pending"]), ("decided", ["rejected", "approved"])]
)
def test_approvals_list_filters_by_status(teacher, admin, admin_client, status, expected_texts):
    for approval in APPROVALS:
        create_reminder(teacher, admin, approval, text=approval)

    assert list_texts(admin_client, f"/approvals?status={status}") == expected_texts


def test_approver_has_one_notice_with_the_latest_text(teacher_client, admin):
    reminder_id = post_reminder(teacher_client, admin).json["id"]

    put_reminder(teacher_client, reminder_id, admin, text="Book two coaches")

    [notice] = list_records(Notice, user_id=admin.id)
    assert (notice.body, notice.deep_link) == ("Book two coaches", f"app://approval/{reminder_id}")


def test_decision_notifies_the_owner(teacher, admin, admin_client):
    post_decision(admin_client, create_reminder(teacher, admin, "pending"), "reject")

    [notice] = list_records(Notice)
    assert (notice.user_id, notice.title) == (teacher.id, "Grace Okafor rejected your reminder")


def test_withdrawal_reaches_the_previous_approvers_socket(app, teacher, admin, teacher_client):
    reminder = create_reminder(teacher, admin, "pending")
    socket = connect_user_socket(app, admin)

    put_reminder(teacher_client, reminder.id)

    assert receive_events(socket, "reminder:changed") == [{"reminderId": str(reminder.id)}]
