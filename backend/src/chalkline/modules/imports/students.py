"""Imports students with their class, transport and guardians."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict, dataclass, fields
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import build_any_condition, fetch_rows
from chalkline.modules.imports.class_resolver import CLASS_FIELD, ClassResolver
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.guardians import GUARDIAN_FIELDS, GuardianMatcher
from chalkline.modules.imports.importer import (
    NAME_PART_FIELDS,
    RowValues,
    collect_cells,
    get_outcome,
    get_person_name,
    normalize_name,
    upsert_rows,
    validate_values,
)
from chalkline.modules.imports.schemas import RowOutcome
from chalkline.modules.imports.transport_resolver import TransportResolver
from chalkline.modules.students.models import Student
from chalkline.modules.students.schemas import StudentRequest

STUDENT_FIELDS = [
    ImportField(
        "externalId",
        "Student ID",
        "external ID,SIS ID,student number,student no,admission number,admission no,pupil ID,ID",
        ("00417", "00418"),
    ),
    ImportField(
        "fullName",
        "Full name",
        "student name,name,student,pupil name,pupil,child name",
        ("Adam Reed", "Émile Roux"),
        is_required=True,
    ),
    *NAME_PART_FIELDS,
    CLASS_FIELD,
    ImportField("routeId", "Route", "bus route,route name", ("", "")),
    ImportField("stopId", "Stop", "bus stop,stop name", ("", "")),
    ImportField("transportNote", "Transport note", "bus note,driver note", ("", "")),
    *GUARDIAN_FIELDS,
]


@dataclass(frozen=True)
class StudentValues:
    id: UUID
    full_name: str
    class_id: UUID
    previous_class_id: UUID | None = None
    external_id: str | None = None
    route_id: UUID | None = None
    stop_id: UUID | None = None
    transport_note: str = ""
    is_active: bool = True

    @property
    def name_key(self) -> tuple[str, UUID]:
        return normalize_name(self.full_name), self.class_id


class StudentImporter:
    def __init__(
        self, admin: CurrentUser, classes: ClassResolver, rows: Sequence[RowValues]
    ) -> None:
        self._school_id = admin.school_id
        self._classes = classes
        self._transport = TransportResolver(rows)
        self._students: dict[UUID, StudentValues] = {}
        self._ids_by_external_id: dict[str, UUID] = {}
        self._ids_by_name: defaultdict[tuple[str, UUID], set[UUID]] = defaultdict(set)
        self._row_numbers: dict[UUID, int] = {}
        self._changed_ids: set[UUID] = set()
        columns = [getattr(Student, field.name) for field in fields(StudentValues)]
        can_match = or_(
            build_any_condition(Student.external_id, collect_cells(rows, "externalId")),
            build_any_condition(Student.class_id, classes.list_class_ids(rows)),
        )
        for row in fetch_rows(select(*columns).where(can_match)):
            self._index_student(StudentValues(**row))
        self._guardians = GuardianMatcher(admin.school_id, self._students.keys(), rows)

    def plan_row(self, row_number: int, values: RowValues) -> tuple[RowOutcome, str]:
        school_class = self._classes.resolve_class(values)
        request = self._parse_row(values, school_class.id)
        match = self._find_student(request)
        student = _merge_values(match, request)
        # Rows with one ID may repeat a student to list more guardians, but may not disagree.
        if student.id in self._row_numbers and not (request.external_id and student == match):
            raise self._create_repetition_error(match or student, request)
        guardians = self._guardians.match_guardians(student.id, values)

        self._classes.register_class(school_class)
        self._row_numbers.setdefault(student.id, row_number)
        changes_guardians = self._guardians.register_guardians(student.id, guardians)
        if student != match:
            self._index_student(student)
            self._changed_ids.add(student.id)
        outcome = get_outcome(
            is_new=match is None, is_changed=student != match or changes_guardians
        )
        return outcome, f"{student.full_name} · {school_class.name}"

    def save_changes(self) -> None:
        rows = [asdict(self._students[student_id]) for student_id in self._changed_ids]
        upsert_rows(Student, self._school_id, rows)
        self._guardians.save_changes()

    def _parse_row(self, values: RowValues, class_id: UUID) -> StudentRequest:
        route_id, stop_id = self._transport.resolve_transport(values)
        request_values = {
            "fullName": get_person_name(values, "fullName"),
            "classId": class_id,
            "externalId": values.get("externalId"),
            "routeId": route_id,
            "stopId": stop_id,
            "transportNote": values.get("transportNote", ""),
        }
        return validate_values(StudentRequest, request_values)

    def _find_student(self, request: StudentRequest) -> StudentValues | None:
        """Match by external id, else by name and class."""
        if request.external_id in self._ids_by_external_id:
            matches = [self._students[self._ids_by_external_id[request.external_id]]]
        else:
            student_ids = self._ids_by_name[normalize_name(request.full_name), request.class_id]
            namesakes = [self._students[student_id] for student_id in student_ids]
            matches = [
                student
                for student in namesakes
                if not (request.external_id and student.external_id)
            ]

        if len(matches) > 1:
            raise FieldError(
                "fullName",
                f"This class has more than one {request.full_name}. Give each a student ID.",
            )
        if matches and not matches[0].is_active:
            raise FieldError(
                "fullName", f"{matches[0].full_name} is withdrawn. Re-enrol them first."
            )
        return matches[0] if matches else None

    def _create_repetition_error(
        self, student: StudentValues, request: StudentRequest
    ) -> FieldError:
        row_number = self._row_numbers[student.id]
        if request.external_id and student.external_id:
            return FieldError("externalId", f"Row {row_number} has the same ID with other details.")
        return FieldError(
            "fullName", f"Row {row_number} has the same name and class. Give each a student ID."
        )

    def _index_student(self, student: StudentValues) -> None:
        if previous := self._students.get(student.id):
            self._ids_by_name[previous.name_key].discard(student.id)
        self._students[student.id] = student
        self._ids_by_name[student.name_key].add(student.id)
        if student.external_id:
            self._ids_by_external_id[student.external_id] = student.id


def _merge_values(match: StudentValues | None, request: StudentRequest) -> StudentValues:
    stored = match or StudentValues(uuid4(), request.full_name, request.class_id)
    keeps_route = request.route_id in {None, stored.route_id}
    keeps_class = request.class_id == stored.class_id
    return StudentValues(
        id=stored.id,
        full_name=request.full_name,
        class_id=request.class_id,
        previous_class_id=stored.previous_class_id if keeps_class else stored.class_id,
        external_id=request.external_id or stored.external_id,
        route_id=request.route_id or stored.route_id,
        stop_id=request.stop_id or (stored.stop_id if keeps_route else None),
        transport_note=request.transport_note or stored.transport_note,
    )
