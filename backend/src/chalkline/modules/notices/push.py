"""The interface through which a notice reaches a closed app."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import current_app

from chalkline.modules.notices.models import PushPlatform
from chalkline.modules.notices.schemas import NoticeResponse


class PushDeliveryError(Exception):
    """A push failed, and a later attempt may succeed."""


@dataclass(frozen=True)
class PushToken:
    value: str
    platform: PushPlatform
    school_id: UUID
    auth_session_id: UUID


class PushGateway(Protocol):
    def register(self, token: PushToken) -> None:
        """Deliver the notices of the token's session to its phone."""

    def send(self, user_id: UUID, notice: NoticeResponse) -> None:
        """Send `notice` to every phone of `user_id`. Raise `PushDeliveryError` to retry later."""


def get_push_gateway() -> PushGateway:
    push_gateway: PushGateway = current_app.extensions["push_gateway"]
    return push_gateway
