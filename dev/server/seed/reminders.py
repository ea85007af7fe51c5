"""The demo school's reminders, approvals and their notices."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from chalkline.common.clock import get_current_time, get_school_date
from chalkline.infra.database import get_session
from chalkline.modules.notices.models import Notice, NoticeCategory
from chalkline.modules.notices.service import DeepLink
from chalkline.modules.reminders.models import Approval, Reminder
from chalkline.modules.users.models import User
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.pictures import attach_pictures, draw_coach, draw_museum

REJECT_REASON = "The hall is booked for exams that week. Try the week after."
# Owner, text, days from today, due time and approval.
REMINDERS = [
    ("nadia.karim", "Return the library books", -2, "09:00", Approval.NONE),
    ("nadia.karim", "Send reading logs home", -1, "15:00", Approval.NONE),
    ("nadia.karim", "Book the museum coach", 0, "12:30", Approval.APPROVED),
    ("nadia.karim", "Buy seeds for the class garden", 2, "16:00", Approval.PENDING),
    ("nadia.karim", "Science fair in the main hall", 6, "13:30", Approval.REJECTED),
    ("tom.berg", "Order lab goggles", 1, "10:00", Approval.PENDING),
    ("mei.lin", "Year 5 visit to the city museum", 3, "09:15", Approval.PENDING),
    ("grace.okafor", "Agenda for the governors’ meeting", 0, "16:30", Approval.NONE),
    ("sam.ortiz", "Check the tyre pressure", 1, "06:45", Approval.NONE),
    ("owen.price", "Print visitor badges", 0, "14:00", Approval.NONE),
]


def seed_reminders(demo: DemoSchool) -> None:
    now = get_current_time()
    today = get_school_date(demo.school.time_zone)
    time_zone = ZoneInfo(demo.school.time_zone)
    approver = demo.users["grace.okafor"]
    reminders = {}
    for index, (username, text, day_count, clock_time, approval) in enumerate(REMINDERS):
        owner = demo.users[username]
        due_date = today + timedelta(days=day_count)
        due_at = datetime.combine(due_date, time.fromisoformat(clock_time), time_zone)
        changed_at = now - timedelta(minutes=13 * index)
        reminder = reminders[text] = Reminder(
            owner_id=owner.id,
            text=text,
            due_at=due_at,
            is_due_notice_sent=due_at <= now,
            approval=approval,
            approver_id=None if approval is Approval.NONE else approver.id,
            decided_at=changed_at if approval in {Approval.APPROVED, Approval.REJECTED} else None,
            reject_reason=REJECT_REASON if approval is Approval.REJECTED else None,
        )
        get_session().add(reminder)
        get_session().flush()
        _seed_notices(reminder, owner, approver, changed_at)

    reminders["Return the library books"].done_at = now - timedelta(days=1)
    pictures = {"Meet at the main entrance": draw_museum(), "The 53-seat coach": draw_coach()}
    attach_pictures(reminders["Book the museum coach"], demo.users["nadia.karim"], pictures)
    attach_pictures(
        reminders["Year 5 visit to the city museum"],
        demo.users["mei.lin"],
        {"The city museum": draw_museum()},
    )


def _seed_notices(reminder: Reminder, owner: User, approver: User, changed_at: datetime) -> None:
    def add_notice(user: User, category: NoticeCategory, title: str, created_at: datetime) -> None:
        screen = "reminder" if user is owner else "approval"
        get_session().add(
            Notice(
                user_id=user.id,
                category=category,
                title=title,
                body=reminder.text,
                deep_link=str(DeepLink(screen, reminder.id)),
                created_at=created_at,
                is_read=category is NoticeCategory.REMINDERS,
            )
        )

    if reminder.is_due_notice_sent:
        add_notice(owner, NoticeCategory.REMINDERS, "Reminder due", reminder.due_at)
    if reminder.approval is Approval.PENDING:
        title = f"{owner.display_name} needs your approval"
        add_notice(approver, NoticeCategory.APPROVALS, title, changed_at)
    if reminder.decided_at:
        title = f"{approver.display_name} {reminder.approval} your reminder"
        add_notice(owner, NoticeCategory.APPROVALS, title, changed_at)
