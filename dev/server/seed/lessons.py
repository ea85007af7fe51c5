"""Class 5B's daily lessons and its plans for last week and this week."""

from datetime import timedelta

from chalkline.common.clock import get_school_date
from chalkline.infra.database import get_session
from chalkline.modules.lessons.models import Lesson, WeeklyPlanCell
from dev.server.seed.demo_school import DemoSchool

FRACTIONS_NOTES = (
    "Goal: recognise when two fractions are equal.\n\n"
    "Starter: fold paper strips into halves, quarters and eighths.\n"
    "Main: build a fraction wall in pairs.\n"
    "Exit ticket: write three fractions equal to one half."
)
# Teacher, days from today, subject, title and notes.
LESSONS = [
    ("nadia.karim", -1, "Mathematics", "Fractions on a number line", "Use the floor tape."),
    ("nadia.karim", 0, "Mathematics", "Equivalent fractions", FRACTIONS_NOTES),
    ("tom.berg", 0, "Science", "Friction on ramps", "Groups of four. Bring the toy cars."),
    ("nadia.karim", 1, "English", "Writing a persuasive letter", "Plan, draft, swap and review."),
]
# Each subject's texts, from Monday on.
LAST_WEEK_TEXTS = {
    "Mathematics": ["Mental arithmetic", "Long division", "Remainders", "Word problems", "Quiz"],
    "Science": ["What is a force?", "Gravity", "Air resistance", "Parachutes", "Write up results"],
}
THIS_WEEK_TEXTS = {
    "English": ["", "Features of a persuasive letter", "", "Guided reading, chapter 6"],
    "Mathematics": ["Halves and quarters", "Fraction walls, pages 42–43", "Comparing fractions"],
    "Science": ["Friction: predict and test", "Levers and pulleys"],
}


def seed_lessons(demo: DemoSchool) -> None:
    class_id = demo.classes["5B"].id
    today = get_school_date(demo.school.time_zone)
    get_session().add_all(
        Lesson(
            class_id=class_id,
            teacher_id=demo.users[username].id,
            date=today + timedelta(days=day_offset),
            subject=subject,
            title=title,
            notes=notes,
        )
        for username, day_offset, subject, title, notes in LESSONS
    )

    monday = today - timedelta(days=today.weekday())
    plans = {monday - timedelta(weeks=1): LAST_WEEK_TEXTS, monday: THIS_WEEK_TEXTS}
    get_session().add_all(
        WeeklyPlanCell(
            class_id=class_id, date=week_start + timedelta(days=index), subject=subject, text=text
        )
        for week_start, texts_by_subject in plans.items()
        for subject, texts in texts_by_subject.items()
        for index, text in enumerate(texts)
        if text
    )
