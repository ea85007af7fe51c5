"""Certificates and badges. They are issued only on the Plus plan, and never revoked."""

import secrets
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ScalarSelect, any_, bindparam, exists, func, literal, select, union_all

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import Plan
from chalkline.infra.database import get_session
from chalkline.modules.attendance.models import AttendanceDay
from chalkline.modules.learning import notices
from chalkline.modules.learning.models import Badge, BadgeCode, Certificate, Course, CourseProgress
from chalkline.modules.learning.schemas import BadgeResponse
from chalkline.modules.users.models import User

COMPLETED_COURSE_COUNT = (
    select(func.count(CourseProgress.completed_at))
    .where(CourseProgress.user_id == User.id)
    .scalar_subquery()
)
ATTENDANCE_DAY_COUNT = (
    select(func.count(AttendanceDay.date)).where(AttendanceDay.user_id == User.id).scalar_subquery()
)


@dataclass(frozen=True)
class BadgeRule:
    code: BadgeCode
    title: str
    current_count: ScalarSelect[int]
    required_count: int


BADGE_RULES = [
    BadgeRule(BadgeCode.FIRST_COURSE, "First course", COMPLETED_COURSE_COUNT, 1),
    BadgeRule(BadgeCode.FIVE_COURSES, "Five courses", COMPLETED_COURSE_COUNT, 5),
    BadgeRule(BadgeCode.ATTENDANCE_30_DAYS, "30-day attendance taker", ATTENDANCE_DAY_COUNT, 30),
]
# Every attendance sheet runs these two statements, so they are built once.
SELECT_DUE_CERTIFICATES = (
    select(CourseProgress.user_id, Course.id, Course.title)
    .join_from(CourseProgress, Course)
    .where(
        CourseProgress.user_id == any_(bindparam("user_ids")),
        CourseProgress.completed_at.is_not(None),
        ~exists().where(
            Certificate.user_id == CourseProgress.user_id, Certificate.course_id == Course.id
        ),
    )
)
SELECT_DUE_BADGES = union_all(
    *(
        select(User.id, literal(rule.code.value)).where(
            User.id == any_(bindparam("user_ids")),
            ~exists().where(Badge.user_id == User.id, Badge.code == rule.code),
            rule.current_count >= rule.required_count,
        )
        for rule in BADGE_RULES
    )
)


def issue_earned_awards(plan: Plan, user_ids: Sequence[UUID] | None = None) -> None:
    """Issue what `user_ids` have earned and do not hold. None means the whole current tenant."""
    if plan is not Plan.PLUS:
        return
    # Locked, so that each of two concurrent completions sees the awards and counts of the other.
    users = select(User.id).order_by(User.id).with_for_update(key_share=True)
    if user_ids is not None:
        users = users.where(User.id.in_(user_ids))
    locked_user_ids = get_session().scalars(users).all()
    _issue_course_certificates(locked_user_ids)
    _issue_badges(locked_user_ids)


def award_certificate(user: User, title: str) -> Certificate:
    certificate = _create_certificate(user.id, None, title)
    get_session().flush()
    return certificate


def list_badges(user_id: UUID) -> list[BadgeResponse]:
    """Return every badge, earned or not, with the progress of `user_id` towards it."""
    session = get_session()
    badges = session.scalars(select(Badge).where(Badge.user_id == user_id))
    award_times = {badge.code: badge.awarded_at for badge in badges}
    counts = session.execute(
        select(*(rule.current_count.label(rule.code) for rule in BADGE_RULES))
        .select_from(User)
        .where(User.id == user_id)
    ).one()
    return [
        BadgeResponse(
            code=rule.code,
            title=rule.title,
            current_count=min(count, rule.required_count),
            required_count=rule.required_count,
            awarded_at=award_times.get(rule.code),
        )
        for rule, count in zip(BADGE_RULES, counts, strict=True)
    ]


def _issue_course_certificates(user_ids: Sequence[UUID]) -> None:
    completions = get_session().execute(SELECT_DUE_CERTIFICATES, {"user_ids": user_ids})
    earner_ids_by_title: defaultdict[str, list[UUID]] = defaultdict(list)
    for user_id, course_id, title in completions:
        _create_certificate(user_id, course_id, title)
        earner_ids_by_title[title].append(user_id)
    for title, earner_ids in earner_ids_by_title.items():
        notices.notify_certificate_earners(earner_ids, title)


def _create_certificate(user_id: UUID, course_id: UUID | None, title: str) -> Certificate:
    certificate = Certificate(
        user_id=user_id,
        course_id=course_id,
        title=title,
        serial=secrets.token_bytes(6).hex("-", 2).upper(),
        issued_at=get_current_time(),
    )
    get_session().add(certificate)
    return certificate


def _issue_badges(user_ids: Sequence[UUID]) -> None:
    session = get_session()
    due_badges = session.execute(SELECT_DUE_BADGES, {"user_ids": user_ids}).all()
    for rule in BADGE_RULES:
        if earner_ids := [user_id for user_id, code in due_badges if code == rule.code]:
            session.add_all(Badge(user_id=user_id, code=rule.code) for user_id in earner_ids)
            notices.notify_badge_earners(earner_ids, rule.title)
