from typing import Annotated
from uuid import UUID

from flask_openapi3 import FileStorage
from pydantic import Field

from chalkline.common.schemas import (
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
    constrain_text,
    require_unique_items,
)

MAX_ATTACHMENT_COUNT = 10


class AttachmentPath(PathSchema):
    attachment_id: UUID


class AttachmentForm(QuerySchema):
    file: FileStorage


class FilePath(PathSchema):
    file_name: str


class FileQuery(QuerySchema):
    name: str = Field(max_length=255)
    expires: int = Field(description="Unix time in seconds.")
    signature: str = Field(max_length=128)


class AttachmentReference(RequestSchema):
    id: UUID
    description: Annotated[str, constrain_text(max_length=500)] | None = None


AttachmentReferences = Annotated[
    list[AttachmentReference],
    Field(max_length=MAX_ATTACHMENT_COUNT),
    require_unique_items("id", message="The same file is attached twice."),
]


class AttachmentResponse(Schema):
    id: UUID
    url: str = Field(description="Relative to the server's address. Expires in one hour.")
    thumbnail_url: str | None = Field(description="Set for raster images only.")
    name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
    description: str | None
