from contextlib import nullcontext
from io import BytesIO

from chalkline.infra.database import commit_transaction
from chalkline.modules import import_module_files
from dev.server.examples.rollback import discard_commits
from dev.server.examples.values import create_example_file, prepare_example_school
from dev.server.seed.schools import create_demo_school
from tests.support.clients import connect_socket, create_token_client

CLIENT_EVENTS = {
    name: event
    for sockets in import_module_files("sockets")
    for name, event in getattr(sockets, "CLIENT_EVENTS", {}).items()
}


def seed_example_school(app, code):
    with app.app_context():
        example_school = prepare_example_school(create_demo_school(code, "UTC"))
        commit_transaction()
    return example_school


def build_example(builder, operation_id):
    """Build the request of an operation or a socket event."""
    if event := CLIENT_EVENTS.get(operation_id):
        return builder.build_event(operation_id, event.payload_schema.__name__)
    return builder.build_request(operation_id)


def list_examples(builder):
    return [*builder.list_requests(), *(build_example(builder, name) for name in CLIENT_EVENTS)]


def send_example(app, request, token, *, commits=False):
    """Return the status and the body. A refused handshake counts as 401."""
    transaction_scope = nullcontext() if commits else discard_commits(app.extensions["engine"])
    if request.method == "EMIT":
        socket = connect_socket(app, token)
        if not socket.is_connected():
            return 401, ""
        with transaction_scope:
            acknowledgement = socket.emit(request.path, request.body, callback=True)
        socket.disconnect()
        return acknowledgement.get("status", 200), str(acknowledgement)

    content = {"json": request.body}
    if request.has_file:
        content = {"data": {"file": (BytesIO(create_example_file(request)), "Example")}}
    with transaction_scope:
        response = create_token_client(app, token).open(
            request.path, method=request.method, query_string=request.query, **content
        )
    return response.status_code, response.data.decode(errors="replace")
