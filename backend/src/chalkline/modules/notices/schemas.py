from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import ClockTime, RequestSchema, Schema, Timestamp
from chalkline.modules.notices.models import NoticeCategory, PushPlatform


class NoticeResponse(Schema):
    id: UUID
    category: NoticeCategory
    title: str
    body: str
    deep_link: str = Field(description="`app://<screen>/<id>` or `app://<screen>`.")
    url: str | None
    created_at: datetime
    is_read: bool


class NoticePage(PageResponse[NoticeResponse]):
    pass


class NoticeEvent(Schema):
    notice: NoticeResponse
    is_silent: bool = Field(description="If true, the app lists the notice without showing it.")


class UnreadNoticeCountResponse(Schema):
    count: int


class MarkNoticeReadRequest(RequestSchema):
    notice_id: UUID


class MarkAllNoticesReadRequest(RequestSchema):
    until: Timestamp = Field(description="The `createdAt` of the newest notice that the user saw.")


class NotifPrefs(RequestSchema):
    chat: bool
    route: bool
    approvals: bool
    reminders: bool
    academic: bool
    quiet_from: ClockTime | None
    quiet_to: ClockTime | None

    @model_validator(mode="after")
    def validate_quiet_hours(self) -> Self:
        if (self.quiet_from is None) != (self.quiet_to is None):
            raise ValueError("Quiet hours need a start and an end.")
        if self.quiet_from is not None and self.quiet_from == self.quiet_to:
            raise ValueError("Quiet hours can’t start and end at the same time.")
        return self


class NotificationSettings(RequestSchema):
    notif_prefs: NotifPrefs


class PushTokenRequest(RequestSchema):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform
