import unicodedata

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel

DUPLICATE_NAME = describe_violation("name", "There is already a subject with this name.")


class Subject(TenantModel):
    __tablename__ = "subjects"
    __table_args__ = (
        UniqueConstraint("school_id", "name", info=DUPLICATE_NAME),
        UniqueConstraint("school_id", "normalized_name", info=DUPLICATE_NAME),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    normalized_name: Mapped[str]


def normalize_subject_name(name: str) -> str:
    """Return the key under which names that differ only in case or spacing are equal."""
    return unicodedata.normalize("NFC", " ".join(name.split()).casefold())


def create_subject_reference() -> tuple[ForeignKeyConstraint, Index]:
    """Return the foreign key that makes a `subject` column follow a rename, and its index."""
    foreign_key = ForeignKeyConstraint(
        ["school_id", "subject"], ["subjects.school_id", "subjects.name"], onupdate="CASCADE"
    )
    return foreign_key, Index(None, "school_id", "subject")
