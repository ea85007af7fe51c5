from functools import partial

import pytest

from chalkline.common.current_user import Role
from tests.chat.support import (
    create_group,
    get_url,
    list_conversations,
    list_messages,
    open_direct_chat,
    send_message,
)
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import capture_statements
from tests.support.factories import create_school, create_user


def test_concurrent_opens_give_one_direct_chat(teacher, teacher_client, driver, driver_client):
    first, second = run_concurrently(
        [
            partial(open_direct_chat, teacher_client, driver),
            partial(open_direct_chat, driver_client, teacher),
        ]
    )

    assert first.json["id"] == second.json["id"]
    assert (first.json["title"], second.json["title"]) == ("Sam Ortiz", "Nadia Karim")


def test_direct_chat_with_oneself_is_refused(teacher, teacher_client):
    response = open_direct_chat(teacher_client, teacher)

    assert response.json["fields"] == {"userId": "Choose someone other than yourself."}


def test_direct_chat_with_another_school_returns_404(teacher, other_school_client):
    assert open_direct_chat(other_school_client, teacher).status_code == 404


def test_chat_without_messages_is_not_listed(teacher_client, driver, driver_client):
    open_direct_chat(teacher_client, driver)

    assert list_conversations(driver_client) == []


def test_most_recently_active_conversation_is_first(group, teacher_client, teacher_socket, driver):
    send_message(teacher_socket, open_direct_chat(teacher_client, driver).json)

    assert [item["title"] for item in list_conversations(teacher_client)] == ["Sam Ortiz", "Year 5"]


@pytest.mark.parametrize("group_count", [1, 5])
def test_list_runs_two_statements(app, teacher_client, officer, group_count):
    for _ in range(group_count):
        create_group(teacher_client, officer)

    with capture_statements(app) as statements:
        list_conversations(teacher_client)

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [(Role.TEACHER, 200), (Role.ADMIN, 200), (Role.OFFICER, 403), (Role.DRIVER, 403)],
)
def test_only_teachers_and_admins_create_groups(app, school, teacher, role, expected_status):
    client = create_user_client(app, create_user(school, role))

    assert create_group(client, teacher).status_code == expected_status


def test_member_of_another_school_is_refused(teacher_client):
    response = create_group(teacher_client, create_user(create_school(), Role.TEACHER))

    assert response.json["fields"] == {"memberIds": "One of these people is no longer available."}


def test_rename_is_announced(group, teacher_client, officer_client):
    teacher_client.put(get_url(group, "/name"), json={"name": "Trips"})

    [summary] = list_conversations(officer_client)
    assert summary["title"] == "Trips"
    assert summary["lastMessage"]["preview"] == "Nadia Karim renamed the group to “Trips”"


def test_history_is_readable_but_not_unread_for_a_new_member(
    group, teacher_client, officer, driver, driver_client
):
    body = {"memberIds": [str(driver.id), str(officer.id)]}

    teacher_client.post(get_url(group, "/members"), json=body)

    texts = [message["text"] for message in list_messages(driver_client, group)]
    assert texts == ["Nadia Karim created the group", "Nadia Karim added Sam Ortiz"]
    assert list_conversations(driver_client)[0]["unreadCount"] == 1


def test_only_the_creator_manages_a_group(teacher, teacher_client, admin, admin_client, driver):
    group = create_group(teacher_client, admin).json

    responses = [
        admin_client.put(get_url(group, "/name"), json={"name": "Trips"}),
        admin_client.post(get_url(group, "/members"), json={"memberIds": [str(driver.id)]}),
        admin_client.delete(get_url(group, f"/members/{teacher.id}")),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_any_member_can_leave(group, officer, officer_client, teacher_client):
    officer_client.delete(get_url(group, f"/members/{officer.id}"))

    assert list_conversations(officer_client) == []
    assert list_messages(teacher_client, group)[-1]["text"] == "Owen Price left"


def test_teaching_staff_manage_a_group_whose_creator_left(
    teacher, teacher_client, admin, admin_client, driver, driver_client
):
    group = create_group(teacher_client, admin, driver).json

    teacher_client.delete(get_url(group, f"/members/{teacher.id}"))

    assert admin_client.get(get_url(group)).json["canManage"]
    assert not driver_client.get(get_url(group)).json["canManage"]


def test_direct_chat_cannot_be_left(teacher, teacher_client, driver):
    chat = open_direct_chat(teacher_client, driver).json

    assert teacher_client.delete(get_url(chat, f"/members/{teacher.id}")).status_code == 404
