from decimal import Decimal
from functools import partial

import pytest

from chalkline.infra.database import commit_transaction
from chalkline.infra.tenancy import set_tenant
from chalkline.modules.marks.models import Assessment
from chalkline.modules.marks.schemas import AssessmentRequest
from chalkline.modules.marks.service import save_assessment_with_scores
from tests.marks.support import (
    create_assessment,
    create_mark,
    list_scores,
    post_assessment,
    post_mark,
    put_assessment,
)
from tests.support.clients import run_concurrently
from tests.support.database import list_records
from tests.support.factories import create_class, create_school


def test_subject_takes_its_stored_spelling(teacher_client, school_class, assessment):
    response = post_assessment(teacher_client, school_class, subject="mathematics")

    assert response.json["subject"] == assessment.subject


@pytest.mark.parametrize("max_score", [0, -1, 0.001, 10_001])
def test_invalid_max_score_is_a_field_error(teacher_client, school_class, max_score):
    response = post_assessment(teacher_client, school_class, maxScore=max_score)

    assert list(response.json["fields"]) == ["maxScore"]


def test_id_of_another_schools_assessment_is_refused(teacher_client, school_class):
    other_assessment = create_assessment(create_class(create_school()))

    response = post_assessment(teacher_client, school_class, id=str(other_assessment.id))

    assert response.json["fields"] == {"id": "id is already in use."}


def test_max_score_cannot_fall_below_a_score(teacher_client, assessment, student):
    create_mark(assessment, student, 17.5)

    response = put_assessment(teacher_client, assessment, maxScore=17)

    assert response.json["fields"] == {
        "maxScore": "A student already has 17.5. Enter 17.5 or more."
    }


def test_lowering_max_score_and_saving_a_higher_score_cannot_both_apply(
    teacher_client, admin_client, assessment, student
):
    responses = run_concurrently(
        [
            partial(put_assessment, admin_client, assessment, maxScore=10),
            partial(post_mark, teacher_client, assessment, student, 18),
        ]
    )

    assert [response.status_code for response in responses].count(422) == 1


def test_deleting_an_assessment_deletes_its_marks(teacher_client, assessment, student):
    create_mark(assessment, student, 12)

    teacher_client.delete(f"/api/v1/assessments/{assessment.id}")

    assert (list_records(Assessment), list_scores()) == ([], [])


def test_class_with_an_assessment_is_archived_instead_of_deleted(admin_client, assessment):
    response = admin_client.delete(f"/api/v1/classes/{assessment.class_id}")

    assert response.json == {"isArchived": True}


def test_saving_with_scores_twice_updates_one_assessment(app, school_class, student):
    def save_full_marks(assessment_id, max_score):
        request = AssessmentRequest(subject="Science", title="Exam", max_score=max_score)
        with app.app_context():
            set_tenant(school_class.school_id)
            assessment = save_assessment_with_scores(
                school_class, assessment_id, request, {student.id: Decimal(max_score)}
            )
            commit_transaction()
        return assessment.id

    save_full_marks(save_full_marks(None, 30), 10)

    assert ([record.max_score for record in list_records(Assessment)], list_scores()) == (
        [10],
        [10],
    )
