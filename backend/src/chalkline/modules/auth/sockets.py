"""Authenticates the Socket.IO handshake and closes a socket when its token expires."""

import gevent
from flask import session as socket_state
from flask_socketio import ConnectionRefusedError, join_room  # noqa: A004
from sqlalchemy import delete

from chalkline.common.clock import get_current_time
from chalkline.common.error_handlers import convert_to_api_error
from chalkline.infra.database import commit_transaction, get_session
from chalkline.infra.socket_server import (
    get_role_room,
    get_socket_id,
    get_socket_server,
    get_user_room,
)
from chalkline.modules.auth.access import PasswordChangeRequiredError, authenticate_user
from chalkline.modules.auth.models import SocketConnection
from chalkline.modules.auth.schemas import SocketHandshake
from chalkline.modules.auth.tokens import decode_access_token


def handle_connect(auth: object = None) -> None:
    # Any other exception type would leave the client connected without a user.
    try:
        _accept_connection(SocketHandshake.model_validate(auth))
    except Exception as error:
        raise ConnectionRefusedError(convert_to_api_error(error).code) from error


def handle_disconnect(_reason: object = None) -> None:
    if expiry_timer := socket_state.pop("expiry_timer", None):
        expiry_timer.kill(block=False)
    get_session().execute(
        delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id())
    )
    commit_transaction()


def _accept_connection(handshake: SocketHandshake) -> None:
    claims = decode_access_token(handshake.token)
    user = authenticate_user(claims.auth_session_id)
    if user.must_change_password:
        raise PasswordChangeRequiredError

    socket_id = get_socket_id()
    get_session().add(
        SocketConnection(
            socket_id=socket_id,
            auth_session_id=claims.auth_session_id,
            expires_at=claims.expires_at,
        )
    )
    commit_transaction()

    join_room(get_user_room(user.id))
    for role in user.roles:
        join_room(get_role_room(user.school_id, role))

    lifetime_seconds = (claims.expires_at - get_current_time()).total_seconds()
    # The disconnect runs in a second greenlet, because `handle_disconnect` kills the timer's.
    expiry_timer = gevent.spawn_later(
        lifetime_seconds, gevent.spawn, get_socket_server().server.disconnect, socket_id
    )
    socket_state.update(user=user, expiry_timer=expiry_timer)


HANDLERS = {"connect": handle_connect, "disconnect": handle_disconnect}
