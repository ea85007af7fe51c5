"""HTTP and Socket.IO clients that act as a given user."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from flask.testing import FlaskClient

from chalkline.infra.database import commit_transaction
from chalkline.modules.auth.service import create_auth_session
from chalkline.modules.auth.tokens import create_access_token


class ApiClient(FlaskClient):
    """Sends a new Idempotency-Key with each request whose `headers` have none."""

    def open(self, *args, headers=None, **kwargs):
        headers = {"Idempotency-Key": str(uuid4()), **(headers or {})}
        return super().open(*args, headers=headers, **kwargs)


def issue_access_token(app, user):
    with app.app_context():
        auth_session, _refresh_token = create_auth_session(user)
        commit_transaction()
        return create_access_token(auth_session.id)


def create_token_client(app, access_token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def create_user_client(app, user):
    return create_token_client(app, issue_access_token(app, user))


def connect_socket(app, access_token):
    return app.extensions["socketio"].test_client(app, auth={"token": access_token})


def connect_user_socket(app, user):
    return connect_socket(app, issue_access_token(app, user))


def receive_events(socket, event_name):
    """Return the payloads of `event_name` that `socket` received since the previous call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


def run_concurrently(functions):
    """Call `functions` at the same moment, one thread each, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
