from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import PathSchema, RequestSchema, Schema, SchoolTimestamp
from chalkline.modules.coursework.schemas import CourseworkRequest, CourseworkResponse, Duration
from chalkline.modules.exams.models import QuestionType
from chalkline.modules.learning.schemas import QuestionText, QuizQuestionRequest
from chalkline.modules.marks.rules import PRECISION_MESSAGE, has_valid_precision
from chalkline.modules.marks.schemas import Score

# The product of these two must not exceed an assessment's `MAX_SCORE_LIMIT`.
MAX_QUESTION_COUNT = 100
MAX_QUESTION_POINTS = 100


def _validate_points(points: Decimal) -> Decimal:
    if not 0 < points <= MAX_QUESTION_POINTS:
        raise ValueError(f"Enter a number above 0, up to {MAX_QUESTION_POINTS}.")
    if not has_valid_precision(points):
        raise ValueError(PRECISION_MESSAGE)
    return points


Points = Annotated[Score, AfterValidator(_validate_points)]


class AttemptStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    PENDING = "pending"
    GRADED = "graded"


class ExamPath(PathSchema):
    exam_id: UUID


class ExamAnswerPath(ExamPath):
    attempt_id: UUID
    question_id: UUID


class ChoiceQuestionRequest(QuizQuestionRequest):
    type: Literal["mcq"]
    points: Points


class ShortQuestionRequest(RequestSchema):
    type: Literal["short"]
    text: QuestionText
    points: Points


class ExamRequest(CourseworkRequest):
    duration_min: Duration
    opens_at: SchoolTimestamp
    closes_at: SchoolTimestamp
    questions: list[
        Annotated[ChoiceQuestionRequest | ShortQuestionRequest, Field(discriminator="type")]
    ] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)


class GradeAnswerRequest(RequestSchema):
    score: Score


class ExamFields(CourseworkResponse):
    """The parent API's schemas inherit this, so it must not reveal questions or answers."""

    duration_min: int
    opens_at: SchoolTimestamp
    closes_at: SchoolTimestamp
    question_count: int
    total_points: Score


class ExamSummaryResponse(ExamFields):
    attempt_count: int
    ungraded_count: int = Field(description="The ungraded short answers of ended attempts.")
    assessment_id: UUID | None = Field(description="Set once the exam is added to marks.")


class ExamPage(PageResponse[ExamSummaryResponse]):
    pass


class StudentQuestionResponse(Schema):
    id: UUID
    type: QuestionType
    text: str
    options: list[str]
    points: Score


class ExamQuestionResponse(StudentQuestionResponse):
    correct_index: int | None


class ExamResponse(ExamSummaryResponse):
    questions: list[ExamQuestionResponse]


class StudentAnswerResponse(Schema):
    question_id: UUID
    selected_index: int | None
    text: str | None


class ExamAnswerResponse(StudentAnswerResponse):
    score: Score | None = Field(description="Null while a short answer is not graded.")


class ExamAttemptResponse(Schema):
    id: UUID
    status: AttemptStatus
    started_at: SchoolTimestamp
    ends_at: SchoolTimestamp
    score: Score | None = Field(description="Null unless `status` is `graded`.")
    answers: list[ExamAnswerResponse] = Field(description="Omits unanswered questions.")


class ExamStudentResponse(Schema):
    id: UUID
    full_name: str
    attempt: ExamAttemptResponse | None


class QuestionStatisticsResponse(Schema):
    question_id: UUID
    graded_count: int = Field(description="Ended attempts, except those awaiting this grade.")
    correct_count: int = Field(description="Of `gradedCount`, those with full points.")
    option_counts: list[int] = Field(description="How often each option was selected.")


class ScoreBandResponse(Schema):
    min_percentage: int
    max_percentage: int
    student_count: int


class ExamResultsResponse(Schema):
    students: list[ExamStudentResponse] = Field(
        description="The roster and any former student with an attempt, in alphabetical order."
    )
    average: Score | None = Field(description="Of the graded attempts, as a percentage.")
    distribution: list[ScoreBandResponse] = Field(description="Of the graded attempts.")
    questions: list[QuestionStatisticsResponse]
