from uuid import UUID

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import Name, PathSchema, RequestSchema, Schema


class SubjectPath(PathSchema):
    subject_id: UUID


class SubjectRequest(RequestSchema):
    name: Name


class SubjectResponse(Schema):
    id: UUID
    name: str


class SubjectPage(PageResponse[SubjectResponse]):
    pass
