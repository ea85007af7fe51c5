"""The demo school's assignments, exam schedule and online classes."""

from datetime import timedelta
from io import BytesIO
from itertools import cycle
from random import Random
from uuid import UUID, uuid4

from werkzeug.datastructures import FileStorage

from chalkline.common.clock import convert_to_school_time, get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.assignments.models import Assignment, Submission
from chalkline.modules.attachments.schemas import AttachmentReference
from chalkline.modules.attachments.service import create_attachment, set_attachments
from chalkline.modules.exam_schedules.models import ExamSchedule
from chalkline.modules.online_classes.models import OnlineClass
from dev.server.seed.chat_files import draw_document
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.exams import seed_exams

# Class, author, subject, title, days until it is due, and number of submissions.
ASSIGNMENTS = [
    ("5B", "nadia.karim", "Mathematics", "Fractions worksheet", 1, 14),
    ("5B", "tom.berg", "Science", "Friction at home", 3, 5),
    ("5B", "nadia.karim", "English", "Letter to the mayor", 9, 0),
    ("5B", "nadia.karim", "Mathematics", "Long division practice", -3, 19),
    ("5A", "nadia.karim", "Science", "Moon diary", 4, 8),
    ("6A", "nadia.karim", "Art", "Sketch a still life", -6, 22),
]
INSTRUCTIONS = {
    "Fractions worksheet": "Do questions 1 to 8. Draw a fraction wall if you get stuck.",
    "Friction at home": "Find three things at home that need friction to work, and say why.",
    "Letter to the mayor": "Persuade the mayor to improve one thing in our town. One page.",
    "Long division practice": "Page 38, exercises A and B. Show your working.",
    "Moon diary": "Draw the Moon on three evenings and note the time.",
    "Sketch a still life": "Three objects, one light source, pencil only.",
}
SUBMISSION_TEXTS = [
    "All done. The last one was tricky, so I checked it twice.",
    "I did it in my exercise book and will bring it to class.",
    "Finished! Could we go over the second part together?",
]
# Class, subject, title, time until it starts, and whether it is cancelled.
ONLINE_CLASSES = [
    ("5B", "Mathematics", "Homework help", timedelta(minutes=-10), False),
    ("5B", "English", "Meet the author", timedelta(days=1, hours=2), False),
    ("5A", "Science", "Virtual planetarium visit", timedelta(days=2, hours=1), False),
    ("5B", "English", "Reading circle", timedelta(days=3, hours=6), True),
    ("5B", "Mathematics", "Division revision", timedelta(days=-4), False),
]
ONLINE_CLASS_MINUTES = 45


def seed_coursework(demo: DemoSchool) -> None:
    _seed_assignments(demo)
    seed_exams(demo)
    _seed_exam_schedule(demo)
    _seed_online_classes(demo)


def _seed_assignments(demo: DemoSchool) -> None:
    now = convert_to_school_time(get_current_time(), demo.school.time_zone)
    assignments = [
        Assignment(
            class_id=demo.classes[class_name].id,
            author_id=demo.users[username].id,
            subject=subject,
            title=title,
            body=INSTRUCTIONS[title],
            due_at=now.replace(hour=16, minute=0, second=0, microsecond=0) + timedelta(day_offset),
        )
        for class_name, username, subject, title, day_offset, _ in ASSIGNMENTS
    ]
    get_session().add_all(assignments)
    get_session().flush()
    submissions = [
        submission
        for assignment, (*_, submission_count) in zip(assignments, ASSIGNMENTS, strict=True)
        for submission in _build_submissions(demo, assignment, submission_count)
    ]
    get_session().add_all(submissions)
    get_session().flush()

    _attach_document(assignments[0], assignments[0].author_id, "Worksheet 4")
    student_names = {student.id: name for name, student in demo.students.items()}
    for submission in submissions[:2]:
        [guardian, *_] = demo.guardians[student_names[submission.student_id]]
        _attach_document(submission, guardian.id, "My answers")


def _build_submissions(
    demo: DemoSchool, assignment: Assignment, submission_count: int
) -> list[Submission]:
    random = Random(1)
    roster = [item for item in demo.students.values() if item.class_id == assignment.class_id]
    students = sorted(random.sample(roster, submission_count), key=lambda item: item.full_name)
    latest_time = min(get_current_time(), assignment.due_at + timedelta(hours=4))
    return [
        Submission(
            assignment_id=assignment.id,
            student_id=student.id,
            text=text,
            submitted_at=latest_time - timedelta(minutes=random.randint(10, 1500)),
        )
        for student, text in zip(students, cycle(SUBMISSION_TEXTS))
    ]


def _seed_exam_schedule(demo: DemoSchool) -> None:
    schedule = ExamSchedule(
        class_id=demo.classes["5B"].id,
        uploader_id=demo.users["grace.okafor"].id,
        uploaded_at=get_current_time() - timedelta(days=2),
    )
    get_session().add(schedule)
    get_session().flush()
    _attach_document(schedule, schedule.uploader_id, "Year 5 end-of-term exams")


def _seed_online_classes(demo: DemoSchool) -> None:
    now = get_current_time()
    rounded_time = now.replace(minute=now.minute // 5 * 5, second=0, microsecond=0)
    get_session().add_all(
        OnlineClass(
            class_id=demo.classes[class_name].id,
            author_id=demo.users["nadia.karim"].id,
            subject=subject,
            title=title,
            starts_at=rounded_time + start_offset,
            duration_min=ONLINE_CLASS_MINUTES,
            ends_at=rounded_time + start_offset + timedelta(minutes=ONLINE_CLASS_MINUTES),
            meeting_url=f"https://meet.example.org/maple-grove-{class_name.lower()}",
            is_cancelled=is_cancelled,
            is_start_processed=start_offset < timedelta(0),
        )
        for class_name, subject, title, start_offset, is_cancelled in ONLINE_CLASSES
    )


def _attach_document(
    record: Assignment | Submission | ExamSchedule, uploader_id: UUID, title: str
) -> None:
    upload = FileStorage(BytesIO(draw_document(title)), f"{title}.pdf")
    attachment = create_attachment(
        uuid4(), upload, school_id=record.school_id, uploader_id=uploader_id
    )
    set_attachments(record, [AttachmentReference(id=attachment.id)], uploader_id=uploader_id)
