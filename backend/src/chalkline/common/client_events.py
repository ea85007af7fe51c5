"""The life cycle of every event that a client sends over its socket."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, get_type_hints

from flask import session as socket_state
from pydantic import BaseModel, Field

from chalkline.common.current_user import CurrentUser, Role, set_current_user
from chalkline.common.error_handlers import convert_to_api_error
from chalkline.common.errors import ForbiddenError, UnauthorizedError
from chalkline.common.schemas import ErrorResponse, Schema
from chalkline.infra.database import commit_transaction

EventHandler = Callable[[Any], BaseModel | None]


class EventFailure(Schema):
    """The acknowledgement of a refused event. That of an accepted one is `{result}`."""

    status: int = Field(description="The HTTP status of the same error.")
    error: ErrorResponse


@dataclass(frozen=True)
class ClientEvent:
    handler: EventHandler
    roles: tuple[Role, ...]
    payload_schema: type[BaseModel]
    result_type: type

    def dispatch_event(self, data: object = None, *_extra_arguments: object) -> dict[str, Any]:
        """Authorize, validate `data`, run the handler, commit, and return the acknowledgement."""
        try:
            self._authorize_socket()
            result = self.handler(self.payload_schema.model_validate(data))
            commit_transaction()
        except Exception as error:
            api_error = convert_to_api_error(error)
            return EventFailure(status=api_error.status, error=api_error.create_body()).model_dump()
        return {"result": None if result is None else result.model_dump(mode="json")}

    def _authorize_socket(self) -> None:
        # The handshake's user needs no SQL: revocation and role changes close the socket.
        user: CurrentUser | None = socket_state.get("user")
        if user is None:
            raise UnauthorizedError
        if not user.has_role(*self.roles):
            raise ForbiddenError
        set_current_user(user)


def define_client_event(*roles: Role) -> Callable[[EventHandler], ClientEvent]:
    """Define an event for users with one of `roles`. List the result in `CLIENT_EVENTS`.

    The annotations of the handler's `payload` parameter and return value are its schemas.
    """

    def decorate_handler(handler: EventHandler) -> ClientEvent:
        annotations = get_type_hints(handler)
        return ClientEvent(handler, roles, annotations["payload"], annotations["return"])

    return decorate_handler
