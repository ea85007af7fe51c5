"""The Socket.IO server, its room names and delivery after commit."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO
from pydantic import BaseModel

from chalkline.infra.database import run_after_commit

MAX_EVENT_BYTES = 64 * 1024


def init_socket_server(app: Flask, redis_url: str | None) -> SocketIO:
    return SocketIO(
        app,
        async_mode="gevent",
        # Concurrent handlers would reorder one client's events.
        async_handlers=False,
        # Polling would need sticky routing between processes.
        transports=["websocket"],
        # The handshake authenticates by token, never by cookie, so its Origin grants nothing.
        # Phones send an Origin that differs from the server's own behind a TLS proxy.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_EVENT_BYTES,
        message_queue=redis_url,
    )


def get_socket_server() -> SocketIO:
    socket_server: SocketIO = current_app.extensions["socketio"]
    return socket_server


def get_socket_id() -> str:
    """Return the id of the socket whose event is being handled."""
    socket_id: str = vars(request)["sid"]
    return socket_id


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_role_room(school_id: UUID, role: str) -> str:
    return f"role:{school_id}:{role}"


def emit_after_commit(event_name: str, payload: BaseModel, rooms: Iterable[str]) -> None:
    """Send `payload` once to each socket in `rooms`. Declare the event in `SERVER_EVENTS`."""
    # Socket.IO treats an empty list of rooms as a broadcast to every socket.
    if room_names := list(rooms):
        data = payload.model_dump(mode="json")
        run_after_commit(partial(get_socket_server().emit, event_name, data, to=room_names))


def disconnect_after_commit(socket_ids: Iterable[str]) -> None:
    """Close each socket in `socket_ids`, in whichever process holds it."""
    for socket_id in socket_ids:
        run_after_commit(partial(get_socket_server().server.disconnect, socket_id))
