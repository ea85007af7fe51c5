from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    RequestSchema,
    Schema,
    SchoolTimestamp,
    constrain_text,
    require_unique_items,
)
from chalkline.modules.exams.schemas import (
    MAX_QUESTION_COUNT,
    AttemptStatus,
    ExamFields,
    StudentAnswerResponse,
    StudentQuestionResponse,
)
from chalkline.modules.integration.schemas import GuardianStudentPath
from chalkline.modules.marks.schemas import Score


class StudentExamPath(GuardianStudentPath):
    exam_id: UUID


class AnswerRequest(RequestSchema):
    question_id: UUID
    selected_index: int | None = Field(default=None, description="For an `mcq` question.")
    text: Annotated[str, constrain_text(max_length=2000)] | None = Field(
        default=None, description="For a `short` question."
    )


class SaveAttemptRequest(RequestSchema):
    answers: Annotated[
        list[AnswerRequest],
        Field(max_length=MAX_QUESTION_COUNT, description="Replaces all saved answers."),
        require_unique_items("question_id", message="answers repeats a questionId."),
    ]
    is_final: bool = Field(description="If true, the attempt ends now.")


class StudentAttemptSummaryResponse(Schema):
    status: AttemptStatus
    started_at: SchoolTimestamp
    ends_at: SchoolTimestamp
    score: Score | None = Field(description="Null until it is graded and the exam has closed.")


class StudentAttemptResponse(StudentAttemptSummaryResponse):
    questions: list[StudentQuestionResponse]
    answers: list[StudentAnswerResponse]


class StudentExamResponse(ExamFields):
    attempt: StudentAttemptSummaryResponse | None


class StudentExamPage(PageResponse[StudentExamResponse]):
    pass
