from uuid import uuid4

NOT_FOUND = {
    "status": 404,
    "error": {"code": "not_found", "message": "Item no longer available", "fields": {}},
}


def create_group(client, *members, name="Year 5"):
    body = {"name": name, "memberIds": [str(member.id) for member in members]}
    return client.post("/api/v1/conversations/group", json=body)


def open_direct_chat(client, user):
    return client.post("/api/v1/conversations/direct", json={"userId": str(user.id)})


def open_guardian_chat(client, guardian):
    return client.post("/api/v1/conversations/guardian", json={"guardianId": str(guardian.id)})


def get_url(conversation, suffix=""):
    return f"/api/v1/conversations/{conversation['id']}{suffix}"


def emit_event(socket, event_name, conversation, **fields):
    """Emit an event about `conversation` and return its acknowledgement."""
    return socket.emit(event_name, {"conversationId": conversation["id"], **fields}, callback=True)


def send_message(socket, conversation, text="Hello", **fields):
    fields = {"clientId": str(uuid4()), "text": text} | fields
    return emit_event(socket, "message:send", conversation, **fields)


def list_messages(client, conversation, **query):
    return client.get(get_url(conversation, "/messages"), query_string=query).json["items"]


def list_conversations(client):
    return client.get("/api/v1/conversations").json["items"]
