"""The demo school's behaviour entries."""

from datetime import timedelta

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.behaviour.models import BehaviourEntry, BehaviourKind
from dev.server.seed.demo_school import DemoSchool

LONG_NAME = "Maximiliana Featherstonehaugh-Villanueva"
# Student, author, kind, category and note, newest first.
ENTRIES = [
    ("Adam Reed", "nadia.karim", "positive", "Kindness", "Showed a new classmate around."),
    (LONG_NAME, "nadia.karim", "positive", "Great work", "Explained her method to the class."),
    ("Adam Reed", "tom.berg", "negative", "Homework", "No lab report. Will bring it tomorrow."),
    ("Lina Koss", "nadia.karim", "positive", "Effort", "Kept going with long division."),
    (LONG_NAME, "tom.berg", "negative", "Disruption", "Talked through the safety briefing."),
    ("Adam Reed", "nadia.karim", "positive", "Teamwork", "Led his group’s shapes project."),
    ("Nia Brook", "jonas.weber", "positive", "Participation", "Read aloud in assembly."),
    ("Adam Reed", "mei.lin", "positive", "Effort", ""),
]


def seed_behaviour(demo: DemoSchool) -> None:
    now = get_current_time()
    get_session().add_all(
        BehaviourEntry(
            student_id=demo.students[full_name].id,
            author_id=demo.users[username].id,
            kind=BehaviourKind(kind),
            category=category,
            note=note,
            at=now - timedelta(days=index + 1),
        )
        for index, (full_name, username, kind, category, note) in enumerate(ENTRIES)
    )
