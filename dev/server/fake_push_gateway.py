"""A `PushGateway` that records tokens and notices in memory."""

from collections import deque
from uuid import UUID

from chalkline.modules.notices.push import PushToken
from chalkline.modules.notices.schemas import NoticeResponse

MAX_RECORD_COUNT = 10_000


class FakePushGateway:
    def __init__(self) -> None:
        self.tokens: deque[PushToken] = deque(maxlen=MAX_RECORD_COUNT)
        self._pushes: deque[tuple[UUID, NoticeResponse]] = deque(maxlen=MAX_RECORD_COUNT)

    def register(self, token: PushToken) -> None:
        self.tokens.append(token)

    def send(self, user_id: UUID, notice: NoticeResponse) -> None:
        self._pushes.append((user_id, notice))

    def list_notices(self, user_id: UUID) -> list[NoticeResponse]:
        return [notice for recipient_id, notice in self._pushes if recipient_id == user_id]

    def clear_records(self) -> None:
        self.tokens.clear()
        self._pushes.clear()
