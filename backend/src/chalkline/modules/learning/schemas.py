from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    Name,
    PathSchema,
    RequestSchema,
    Schema,
    SchoolTimestamp,
    constrain_text,
)
from chalkline.modules.learning.models import BadgeCode

MAX_LESSON_COUNT = 20
MAX_QUESTION_COUNT = 30

QuestionText = Annotated[str, constrain_text(min_length=1, max_length=500)]


class CoursePath(PathSchema):
    course_id: UUID


class CourseLessonPath(CoursePath):
    lesson_id: UUID


class CertificatePath(PathSchema):
    certificate_id: UUID


class CourseLessonRequest(RequestSchema):
    id: UUID | None = Field(default=None, description="Null for a new lesson.")
    title: Name
    body: Annotated[str, constrain_text(min_length=1, max_length=10_000)]


class QuizQuestionRequest(RequestSchema):
    text: QuestionText
    options: list[Annotated[str, constrain_text(min_length=1, max_length=200)]] = Field(
        min_length=2, max_length=6
    )
    correct_index: int = Field(ge=0)

    @model_validator(mode="after")
    def validate_correct_index(self) -> Self:
        if self.correct_index >= len(self.options):
            raise ValueError("Choose the correct answer.")
        return self


class SaveCourseRequest(RequestSchema):
    title: Name
    description: Annotated[str, constrain_text(max_length=300)] = ""
    pass_score: int = Field(ge=1, le=100)
    lessons: list[CourseLessonRequest] = Field(max_length=MAX_LESSON_COUNT)
    questions: list[QuizQuestionRequest] = Field(max_length=MAX_QUESTION_COUNT)
    is_published: bool


class SubmitQuizRequest(RequestSchema):
    quiz_version: int
    selected_indexes: list[int] = Field(max_length=MAX_QUESTION_COUNT)


class AwardCertificateRequest(RequestSchema):
    user_id: UUID
    title: Name


class CourseLessonResponse(Schema):
    id: UUID
    title: str
    body: str


class QuizQuestionResponse(Schema):
    text: str
    options: list[str]


class ManagedQuizQuestionResponse(QuizQuestionResponse):
    correct_index: int


class CourseProgressResponse(Schema):
    completed_lesson_ids: list[UUID] = Field(default_factory=list)
    quiz_score: float | None = None
    completed_at: datetime | None = None


class CourseFields(Schema):
    id: UUID
    title: str
    description: str
    pass_score: int


class CourseSummaryResponse(CourseFields):
    lesson_count: int
    progress: CourseProgressResponse


class CoursePage(PageResponse[CourseSummaryResponse]):
    pass


class CourseContentResponse(CourseFields):
    lessons: list[CourseLessonResponse]
    questions: list[QuizQuestionResponse]
    quiz_version: int


class CourseResponse(Schema):
    course: CourseContentResponse
    progress: CourseProgressResponse
    certificate_id: UUID | None


class CourseStepResponse(Schema):
    progress: CourseProgressResponse
    certificate_id: UUID | None
    completes_course: bool = Field(description="True if this very step completed the course.")


class QuizResultResponse(Schema):
    correct_count: int
    score: float
    step: CourseStepResponse


class ManagedCourseSummaryResponse(CourseFields):
    is_published: bool
    lesson_count: int
    completion_count: int


class ManagedCoursePage(PageResponse[ManagedCourseSummaryResponse]):
    pass


class ManagedCourseResponse(CourseFields):
    is_published: bool
    lessons: list[CourseLessonResponse]
    questions: list[ManagedQuizQuestionResponse]


class StaffProgressResponse(Schema):
    id: UUID
    display_name: str
    progress: CourseProgressResponse


class StaffProgressPage(PageResponse[StaffProgressResponse]):
    pass


class CertificateResponse(Schema):
    id: UUID
    user_id: UUID
    course_id: UUID | None
    title: str
    serial: str
    issued_at: SchoolTimestamp


class CertificatePage(PageResponse[CertificateResponse]):
    pass


class BadgeResponse(Schema):
    code: BadgeCode
    title: str
    current_count: int
    required_count: int
    awarded_at: SchoolTimestamp | None


class BadgePage(PageResponse[BadgeResponse]):
    pass
