from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import Name, PathSchema, RequestSchema, Schema
from chalkline.modules.students.schemas import StudentSummaryResponse


class ClassPath(PathSchema):
    class_id: UUID


class ClassQuery(PageQuery):
    is_archived: bool = False


class ClassRequest(RequestSchema):
    name: Name
    homeroom_teacher_id: UUID | None = Field(default=None, description="Defaults to the caller.")


class ClassStatusRequest(RequestSchema):
    is_archived: bool


class ClassResponse(Schema):
    id: UUID
    name: str
    homeroom_teacher_id: UUID
    homeroom_teacher_name: str
    is_archived: bool
    student_count: int
    subjects: list[str] = Field(description="The subjects on the class's timetable.")
    is_teaching: bool = Field(description="Whether the caller teaches the class or is an admin.")
    writable_subjects: list[str] = Field(description="The `subjects` that the caller may write.")
    can_write_all_subjects: bool = Field(
        description="True for the homeroom teacher and admins, even outside `subjects`."
    )


class ClassPage(PageResponse[ClassResponse]):
    pass


class ClassRosterResponse(ClassResponse):
    students: list[StudentSummaryResponse] = Field(description="Active, in alphabetical order.")


class ClassRosterPage(PageResponse[ClassRosterResponse]):
    pass
