"""Class 5B's exams: one scheduled, one open, and one closed with answers to grade."""

from datetime import timedelta
from random import Random

from sqlalchemy import insert

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.exams.models import (
    Exam,
    ExamAnswer,
    ExamAttempt,
    ExamQuestion,
    QuestionType,
)
from dev.server.seed.demo_school import DemoSchool

# By exam title: text, options, index of the correct option, and points.
QUESTIONS: dict[str, list[tuple[str, list[str], int | None, int]]] = {
    "Fractions check-up": [
        ("Which fraction is equal to 1/2?", ["2/3", "3/6", "3/4", "1/4"], 1, 2),
        ("What is 3/4 of 20?", ["5", "12", "15", "16"], 2, 2),
        ("Which fraction is the largest?", ["5/6", "2/3", "7/12"], 0, 3),
        ("Explain why 2/4 and 3/6 are the same amount.", [], None, 3),
    ],
    "Mental arithmetic": [
        ("What is 7 × 8?", ["54", "56", "64"], 1, 2),
        ("How would you work out 99 × 6 in your head?", [], None, 3),
    ],
    "Angles and shapes": [
        ("How many degrees are in a right angle?", ["45", "90", "180"], 1, 1),
        ("Which shape has five sides?", ["Pentagon", "Hexagon", "Octagon"], 0, 1),
        ("How is a square different from a rhombus?", [], None, 3),
    ],
}
# The closed exam's short answers, each with its score.
SHORT_ANSWERS = [
    ("Both are one half, because 2 is half of 4 and 3 is half of 6.", 3),
    ("If you cut a pizza in 4 or in 6 you still get half of it.", 2),
    ("They line up on the fraction wall, and both simplify to 1/2.", 3),
    ("Because the numbers go up.", 0),
]
ATTEMPT_COUNT = 20
UNGRADED_COUNT = 4


def seed_exams(demo: DemoSchool) -> None:
    closed_exam = _build_exam(demo, "Fractions check-up", timedelta(days=-2), timedelta(hours=6))
    get_session().add_all(
        [
            closed_exam,
            _build_exam(demo, "Mental arithmetic", timedelta(0), timedelta(days=2)),
            _build_exam(demo, "Angles and shapes", timedelta(days=5), timedelta(hours=6)),
        ]
    )
    get_session().flush()
    _seed_attempts(demo, closed_exam)


def _build_exam(demo: DemoSchool, title: str, open_offset: timedelta, window: timedelta) -> Exam:
    opens_at = get_current_time().replace(minute=0, second=0, microsecond=0) + open_offset
    questions = [
        ExamQuestion(
            order=order,
            type=QuestionType.MCQ if options else QuestionType.SHORT,
            text=text,
            options=options,
            correct_index=correct_index,
            points=points,
        )
        for order, (text, options, correct_index, points) in enumerate(QUESTIONS[title])
    ]
    return Exam(
        class_id=demo.classes["5B"].id,
        author_id=demo.users["nadia.karim"].id,
        subject="Mathematics",
        title=title,
        duration_min=20,
        opens_at=opens_at,
        closes_at=opens_at + window,
        questions=questions,
        question_count=len(questions),
        total_points=sum(question.points for question in questions),
        is_close_processed=opens_at + window < get_current_time(),
    )


def _seed_attempts(demo: DemoSchool, exam: Exam) -> None:
    random = Random(3)
    students = [student for student in demo.students.values() if student.class_id == exam.class_id]
    attempts = [
        ExamAttempt(
            exam_id=exam.id,
            student_id=student.id,
            started_at=exam.opens_at,
            ends_at=exam.opens_at + timedelta(minutes=random.randint(8, exam.duration_min)),
        )
        for student in students[:ATTEMPT_COUNT]
    ]
    get_session().add_all(attempts)
    get_session().flush()
    answers = [
        {"school_id": exam.school_id, "attempt_id": attempt.id, "question_id": question.id}
        | _generate_answer(question, random, is_graded=index >= UNGRADED_COUNT)
        for index, attempt in enumerate(attempts)
        for question in exam.questions
    ]
    get_session().execute(insert(ExamAnswer).execution_options(render_nulls=True), answers)


def _generate_answer(
    question: ExamQuestion, random: Random, *, is_graded: bool
) -> dict[str, object]:
    if question.type is QuestionType.SHORT:
        text, score = random.choice(SHORT_ANSWERS)
        return {"selected_index": None, "text": text, "score": score if is_graded else None}
    index = random.choice([question.correct_index, random.randrange(len(question.options))])
    points = question.points if index == question.correct_index else 0
    return {"selected_index": index, "text": None, "score": points}
