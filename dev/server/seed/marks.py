"""The demo school's assessments and marks."""

from datetime import timedelta
from random import Random

from sqlalchemy import insert

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.marks.models import Assessment, Mark
from dev.server.seed.demo_school import DemoSchool

# Class, subject, title, maximum score and age in days. Today's assessments have no marks yet.
ASSESSMENTS = [
    ("5B", "Mathematics", "Place value", 10, 42),
    ("5B", "Mathematics", "Times tables", 25, 30),
    ("5B", "Mathematics", "Shapes project", 50, 16),
    ("5B", "Mathematics", "Quiz 1", 10, 7),
    ("5B", "Mathematics", "Fractions test", 20, 0),
    ("5B", "Science", "Habitats", 20, 35),
    ("5B", "Science", "Forces", 30, 21),
    ("5B", "Science", "Lab report", 10, 4),
    ("5A", "Mathematics", "Place value", 10, 40),
    ("5A", "Science", "Habitats", 20, 34),
    ("5A", "Science", "Forces", 30, 20),
    ("6A", "Art", "Self-portrait", 20, 12),
]


def seed_marks(demo: DemoSchool) -> None:
    now = get_current_time()
    assessments = [
        Assessment(
            class_id=demo.classes[class_name].id,
            subject=subject,
            title=title,
            max_score=max_score,
            created_at=now - timedelta(days=age_days),
        )
        for class_name, subject, title, max_score, age_days in ASSESSMENTS
    ]
    get_session().add_all(assessments)
    get_session().flush()

    random = Random(1)
    marks = []
    for student in demo.students.values():
        mean_ratio = random.uniform(0.6, 0.88)
        for assessment in assessments:
            if assessment.class_id == student.class_id and assessment.created_at < now:
                ratio = mean_ratio + random.uniform(-0.15, 0.12)
                marks.append(
                    {
                        "school_id": demo.school.id,
                        "assessment_id": assessment.id,
                        "student_id": student.id,
                        "score": round(ratio * float(assessment.max_score) * 2) / 2,
                    }
                )
    get_session().execute(insert(Mark), marks)
