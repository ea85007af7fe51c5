from uuid import uuid4

from chalkline.modules.marks.models import Assessment, Mark
from tests.support.database import list_records, save_record
from tests.support.factories import get_or_create_subject

ASSESSMENT_BODY = {"subject": "Mathematics", "title": "Quiz", "maxScore": 20}


def create_assessment(school_class, subject="Mathematics", **values):
    defaults = {
        "school_id": school_class.school_id,
        "class_id": school_class.id,
        "subject": get_or_create_subject(school_class.school_id, subject).name,
        "title": "Quiz",
        "max_score": 20,
    }
    return save_record(Assessment(**defaults | values))


def create_mark(assessment, student, score):
    key = {"assessment_id": assessment.id, "student_id": student.id}
    return save_record(Mark(**key, school_id=student.school_id, score=score))


def build_change(assessment, student, score, previous_score=None):
    return {
        "assessmentId": str(assessment.id),
        "studentId": str(student.id),
        "score": score,
        "previousScore": previous_score,
    }


def post_marks(client, class_id, *changes):
    return client.post(f"/api/v1/classes/{class_id}/marks", json={"changes": changes})


def post_mark(client, assessment, student, score, previous_score=None):
    change = build_change(assessment, student, score, previous_score)
    return post_marks(client, assessment.class_id, change)


def post_assessment(client, school_class, **values):
    body = ASSESSMENT_BODY | {"id": str(uuid4()), "createdAt": "2026-01-12T08:00:00Z"}
    return client.post(f"/api/v1/classes/{school_class.id}/assessments", json=body | values)


def put_assessment(client, assessment, **values):
    return client.put(f"/api/v1/assessments/{assessment.id}", json=ASSESSMENT_BODY | values)


def list_scores():
    return [mark.score for mark in list_records(Mark)]
