"""The production `PushGateway`: a client of a self-hosted appleboy/gorush relay."""

import json
from uuid import UUID

import requests
from pydantic import BaseModel, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.infra.database import get_session
from chalkline.modules.auth.models import AuthSession
from chalkline.modules.notices.models import PushDevice, PushPlatform
from chalkline.modules.notices.push import PushDeliveryError, PushToken
from chalkline.modules.notices.schemas import NoticeResponse
from chalkline.settings import Settings

TIMEOUT_SECONDS = 10
PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# Substrings of the APNs and FCM errors after which a token never works again.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
)


class RelayFailure(BaseModel):
    error: str


class RelayResponse(BaseModel):
    """Gorush answers 200 to a failed push too, and lists the failure in `logs`."""

    logs: list[RelayFailure]


class RelayPushGateway:
    """Stores tokens in the database. Sends nothing unless `PUSH_RELAY_URL` is set."""

    def __init__(self, settings: Settings) -> None:
        self._relay_url = settings.push_relay_url
        self._ios_bundle_id = settings.ios_bundle_id

    def register(self, token: PushToken) -> None:
        session = get_session()
        session.execute(delete(PushDevice).filter_by(auth_session_id=token.auth_session_id))
        values = {
            "platform": token.platform,
            "school_id": token.school_id,
            "auth_session_id": token.auth_session_id,
        }
        # A token moves to the phone's latest session, in any school. After an offline sign-out
        # the previous session still exists, and its notices must not reach the next user.
        session.execute(
            insert(PushDevice)
            .values(token=token.value, **values)
            .on_conflict_do_update(index_elements=[PushDevice.token], set_=values)
        )

    def send(self, user_id: UUID, notice: NoticeResponse) -> None:
        if self._relay_url is None:
            return
        session = get_session()
        statement = select(PushDevice).join(AuthSession).where(AuthSession.user_id == user_id)
        transient_errors = []
        # One request per device: the relay masks the tokens in its list of failures.
        for device in session.scalars(statement).all():
            notification = self._create_notification(device, notice)
            for failure in _post_notification(self._relay_url, notification).logs:
                if any(text in failure.error for text in INVALID_TOKEN_ERRORS):
                    session.execute(delete(PushDevice).filter_by(token=device.token))
                else:
                    # An APNs network error quotes the request URL, which ends in the token.
                    transient_errors.append(failure.error.replace(device.token, "<token>"))
        if transient_errors:
            raise PushDeliveryError(f"The relay reported {transient_errors}.")

    def _create_notification(self, device: PushDevice, notice: NoticeResponse) -> dict[str, object]:
        """Return a gorush notification in the layout that expo-notifications reads.

        `collapse_id` and `tag` equal the identifier of the app's own local notification, so a
        phone that receives both keeps one.
        """
        target = {"noticeId": str(notice.id), "deepLink": notice.deep_link, "url": notice.url}
        common_fields: dict[str, object] = {
            "tokens": [device.token],
            "platform": PLATFORM_CODES[device.platform],
            "priority": "high",
        }
        if device.platform is PushPlatform.IOS:
            return common_fields | {
                "topic": self._ios_bundle_id,
                "title": notice.title,
                "message": notice.body,
                "sound": "default",
                "collapse_id": str(notice.id),
                "data": {"body": target},
            }
        return common_fields | {
            "data": {
                "title": notice.title,
                "message": notice.body,
                "channelId": notice.category,
                "tag": str(notice.id),
                "body": json.dumps(target),
            }
        }


def _post_notification(relay_url: str, notification: dict[str, object]) -> RelayResponse:
    # The messages omit `relay_url`, which can hold credentials.
    try:
        response = requests.post(
            relay_url, json={"notifications": [notification]}, timeout=TIMEOUT_SECONDS
        )
        if not response.ok:
            raise PushDeliveryError(f"PUSH_RELAY_URL returned status {response.status_code}.")
        return RelayResponse.model_validate_json(response.content)
    except (requests.RequestException, ValidationError) as error:
        raise PushDeliveryError(f"PUSH_RELAY_URL failed with {type(error).__name__}.") from None
