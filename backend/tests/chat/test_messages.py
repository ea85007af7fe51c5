from functools import partial
from uuid import uuid4

import pytest

from chalkline.common.current_user import Role
from tests.chat.support import (
    NOT_FOUND,
    create_group,
    emit_event,
    get_url,
    list_conversations,
    list_messages,
    open_direct_chat,
    send_message,
)
from tests.support.attachments import upload_file, upload_image
from tests.support.clients import connect_user_socket, receive_events, run_concurrently
from tests.support.database import capture_statements, update_record
from tests.support.factories import create_school, create_user
from tests.support.notices import list_notices

VOICE = {"durationMs": 10_000, "waveform": [10, 80]}


def send_voice_message(socket, client, conversation, file_name="Voice.m4a", **voice):
    attachments = [{"id": upload_file(client, file_name, b"audio").json["id"]}]
    return send_message(socket, conversation, "", attachments=attachments, voice=VOICE | voice)


def test_members_receive_the_acknowledged_message(group, teacher_socket, officer_socket):
    message = send_message(teacher_socket, group)["result"]

    assert (message["sequence"], message["senderName"]) == (2, "Nadia Karim")
    assert receive_events(officer_socket, "message:new") == [message]


def test_stored_message_equals_the_acknowledged_one(group, teacher_socket, officer_client):
    message = send_message(teacher_socket, group)["result"]

    assert list_messages(officer_client, group, after=1) == [message]


def test_resend_gives_one_message_and_one_notice(group, teacher_socket, officer_socket):
    client_id = str(uuid4())

    first, second = (send_message(teacher_socket, group, clientId=client_id) for _ in range(2))

    assert first == second
    event_names = [event["name"] for event in officer_socket.get_received()]
    assert event_names == ["message:new", "notice:new"]


def test_client_id_of_another_sender_is_refused(group, teacher_socket, officer_socket):
    client_id = send_message(teacher_socket, group)["result"]["clientId"]

    acknowledgement = send_message(officer_socket, group, clientId=client_id)

    assert acknowledgement["error"]["code"] == "client_id_reused"


def test_eight_concurrent_senders_lose_and_reorder_nothing(app, school, teacher_client):
    users = [create_user(school, Role.TEACHER) for _ in range(8)]
    group = create_group(teacher_client, *users).json
    texts = [str(index) for index in range(10)]

    def send_texts(socket):
        for text in texts:
            send_message(socket, group, text)

    run_concurrently([partial(send_texts, connect_user_socket(app, user)) for user in users])

    messages = list_messages(teacher_client, group, after=1, limit=200)
    assert [message["sequence"] for message in messages] == list(range(2, 82))
    for user in users:
        assert [item["text"] for item in messages if item["senderId"] == str(user.id)] == texts


@pytest.mark.parametrize(
    ("event_name", "fields"),
    [
        ("join", {}),
        ("typing", {}),
        ("conversation:read", {"lastReadSequence": 1}),
        ("message:send", {"clientId": "0" * 32, "text": "Hello"}),
    ],
)
def test_event_of_a_non_member_is_refused(app, group, admin, event_name, fields):
    for user in [admin, create_user(create_school(), *Role)]:
        assert emit_event(connect_user_socket(app, user), event_name, group, **fields) == NOT_FOUND


@pytest.mark.parametrize("suffix", ["", "/messages"])
def test_non_member_cannot_read(group, admin_client, other_school_client, suffix):
    for client in [admin_client, other_school_client]:
        assert client.get(get_url(group, suffix)).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_fields"),
    [
        (" \n", {"body": "text and attachments must not both be empty."}),
        ("a" * 4001, {"text": "Use at most 4000 characters."}),
        ("a\x00", {"text": "This has a character that can’t be used here."}),
    ],
    ids=["blank", "long", "nul"],
)
def test_invalid_text_is_refused(group, teacher_socket, text, expected_fields):
    assert send_message(teacher_socket, group, text)["error"]["fields"] == expected_fields


def test_typing_reaches_only_the_other_members(group, teacher, teacher_socket, officer_socket):
    emit_event(teacher_socket, "typing", group)

    assert receive_events(teacher_socket, "typing") == []
    assert receive_events(officer_socket, "typing") == [
        {"conversationId": group["id"], "userId": str(teacher.id), "displayName": "Nadia Karim"}
    ]


def test_removed_member_gets_no_further_event(
    group, teacher_client, teacher_socket, officer, officer_socket
):
    emit_event(officer_socket, "join", group)
    teacher_client.delete(get_url(group, f"/members/{officer.id}"))

    send_message(teacher_socket, group)
    emit_event(teacher_socket, "typing", group)

    assert [event["name"] for event in officer_socket.get_received()] == ["conversation:changed"]


def test_deactivated_user_gets_no_event_on_an_open_socket(
    group, teacher_socket, officer, officer_socket
):
    update_record(officer, is_active=False)

    send_message(teacher_socket, group)
    emit_event(teacher_socket, "typing", group)

    assert officer_socket.get_received() == []


def test_message_to_a_deactivated_user_is_refused(teacher_client, teacher_socket, officer):
    chat = open_direct_chat(teacher_client, officer).json
    update_record(officer, is_active=False)

    assert send_message(teacher_socket, chat)["error"] == {
        "code": "conversation_closed",
        "message": "You can no longer message this person.",
        "fields": {},
    }


@pytest.mark.parametrize(
    ("query", "expected_sequences"),
    [
        ({}, [5, 6]),
        ({"before": 5}, [3, 4]),
        ({"before": 2}, [1]),
        ({"before": 99}, [5, 6]),
        ({"after": 0}, [1, 2]),
        ({"after": 5}, [6]),
        ({"after": 6}, []),
    ],
)
def test_paging(group, teacher_client, teacher_socket, query, expected_sequences):
    for _ in range(5):
        send_message(teacher_socket, group)

    messages = list_messages(teacher_client, group, limit=2, **query)

    assert [message["sequence"] for message in messages] == expected_sequences


def test_notices_collapse_to_one_per_conversation(group, teacher_socket, officer_client):
    send_message(teacher_socket, group, "First")
    send_message(teacher_socket, group, "Second")

    [notice] = list_notices(officer_client)
    assert (notice["title"], notice["body"]) == ("Year 5", "Nadia Karim: Second")
    assert notice["deepLink"] == f"app://conversation/{group['id']}"


@pytest.mark.parametrize(("event_names", "notice_count"), [(["join"], 0), (["join", "leave"], 1)])
def test_only_a_member_who_is_not_viewing_is_notified(
    group, teacher_socket, officer_socket, event_names, notice_count
):
    for event_name in event_names:
        emit_event(officer_socket, event_name, group)

    send_message(teacher_socket, group)

    assert len(receive_events(officer_socket, "notice:new")) == notice_count


def test_disconnected_viewer_is_notified(group, teacher_socket, officer_socket, officer_client):
    emit_event(officer_socket, "join", group)
    officer_socket.disconnect()

    send_message(teacher_socket, group)

    assert len(list_notices(officer_client)) == 1


def test_unread_count_excludes_own_messages(group, teacher_client, teacher_socket, officer_socket):
    send_message(officer_socket, group)
    send_message(teacher_socket, group)

    assert list_conversations(teacher_client)[0]["unreadCount"] == 1


def test_reading_clears_the_count_and_the_notice(
    group, teacher_socket, officer_socket, officer_client
):
    send_message(teacher_socket, group)

    emit_event(officer_socket, "conversation:read", group, lastReadSequence=2)

    assert list_conversations(officer_client)[0]["unreadCount"] == 0
    assert list_notices(officer_client)[0]["isRead"]


def test_read_position_is_clamped_and_never_moves_back(group, officer_socket):
    for sequence in [99, 0]:
        emit_event(officer_socket, "conversation:read", group, lastReadSequence=sequence)

    events = receive_events(officer_socket, "conversation:read")
    assert [event["lastReadSequence"] for event in events] == [1, 1]


def test_photos_without_text_are_previewed_by_count(group, teacher_client, teacher_socket):
    attachments = [upload_image(teacher_client), upload_image(teacher_client)]

    message = send_message(teacher_socket, group, "", attachments=attachments)["result"]

    assert message["preview"] == "2 photos"


def test_upload_of_another_user_is_refused_without_a_gap(group, teacher_socket, officer_client):
    failure = send_message(teacher_socket, group, attachments=[upload_image(officer_client)])

    assert failure["status"] == 422
    assert send_message(teacher_socket, group)["result"]["sequence"] == 2


def test_recording_serves_a_range_request(group, teacher_client, teacher_socket, anonymous_client):
    message = send_voice_message(teacher_socket, teacher_client, group)["result"]

    url = message["attachments"][0]["url"]
    response = anonymous_client.get(url, headers={"Range": "bytes=0-1"}, buffered=True)

    assert (response.status_code, response.mimetype, response.data) == (206, "audio/mp4", b"au")


@pytest.mark.parametrize(
    ("options", "field"),
    [
        ({"durationMs": 999}, "voice.durationMs"),
        ({"durationMs": 120_001}, "voice.durationMs"),
        ({"file_name": "Form.pdf"}, "attachments"),
    ],
)
def test_invalid_voice_message_is_refused(group, teacher_client, teacher_socket, options, field):
    failure = send_voice_message(teacher_socket, teacher_client, group, **options)

    assert list(failure["error"]["fields"]) == [field]


@pytest.mark.parametrize("member_count", [1, 20])
def test_send_runs_eight_statements(app, school, teacher_client, teacher_socket, member_count):
    members = [create_user(school, Role.TEACHER) for _ in range(member_count)]
    group = create_group(teacher_client, *members).json

    with capture_statements(app) as statements:
        send_message(teacher_socket, group)

    assert len(statements) == 8


@pytest.mark.parametrize("message_count", [1, 6])
def test_page_runs_four_statements(app, group, teacher_client, teacher_socket, message_count):
    for _ in range(message_count):
        send_message(teacher_socket, group, attachments=[upload_image(teacher_client)])

    with capture_statements(app) as statements:
        list_messages(teacher_client, group)

    assert len(statements) == 4
