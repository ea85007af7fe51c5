"""Resolves a row's class by name, and creates the classes that the school lacks."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import get_assignable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.classes.schemas import ClassRequest
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.importer import (
    RowValues,
    normalize_name,
    upsert_rows,
    validate_values,
)

CLASS_FIELD = ImportField(
    "class.name",
    "Class",
    "class name,form,homeroom,tutor group,reg group,registration,child registration,section",
    ("5B", "3A"),
)


@dataclass(frozen=True)
class ClassReference:
    id: UUID
    name: str


class ClassResolver:
    def __init__(self, admin: CurrentUser, default_class_id: UUID | None) -> None:
        rows = get_session().execute(
            select(SchoolClass.id, SchoolClass.name).where(~SchoolClass.is_archived)
        )
        self.new_classes: list[ClassReference] = []
        self._admin = admin
        self._classes = {
            normalize_name(name): ClassReference(class_id, name) for class_id, name in rows
        }
        self._default_name = get_assignable_class(default_class_id).name if default_class_id else ""

    def resolve_class(self, values: RowValues) -> ClassReference:
        """Return the row's class. A new one is created only if `register_class` follows."""
        name = self._get_class_name(values)
        if school_class := self._classes.get(normalize_name(name)):
            return school_class
        return ClassReference(uuid4(), validate_values(ClassRequest, {"name": name}, "class.").name)

    def list_class_ids(self, rows: Sequence[RowValues]) -> list[UUID]:
        """Return the ids of the existing classes that `rows` name."""
        keys = {normalize_name(self._get_class_name(values)) for values in rows}
        return [self._classes[key].id for key in keys & self._classes.keys()]

    def register_class(self, school_class: ClassReference) -> None:
        key = normalize_name(school_class.name)
        if key not in self._classes:
            self._classes[key] = school_class
            self.new_classes.append(school_class)

    def save_changes(self) -> None:
        rows = [
            {
                "id": school_class.id,
                "name": school_class.name,
                "homeroom_teacher_id": self._admin.id,
            }
            for school_class in self.new_classes
        ]
        upsert_rows(SchoolClass, self._admin.school_id, rows)

    def _get_class_name(self, values: RowValues) -> str:
        return values.get(CLASS_FIELD.key, self._default_name)
