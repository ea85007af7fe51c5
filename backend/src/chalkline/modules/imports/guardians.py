"""Matches a row's guardians. An import adds and updates guardians, and never removes one."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from chalkline.common.errors import FieldError
from chalkline.infra.database import build_any_condition, fetch_rows, get_session
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.importer import (
    RowValues,
    collect_cells,
    normalize_name,
    upsert_rows,
    validate_values,
)
from chalkline.modules.students.models import Guardian, StudentGuardian
from chalkline.modules.students.schemas import MAX_GUARDIAN_COUNT, GuardianRequest

GUARDIANS_PER_ROW = 4
# By request field: the label's suffix, the other headings' suffixes, and the template's cells.
GUARDIAN_COLUMNS = {
    "name": ("name", ["", "full name"], [("Julia Reed", "Chloé Roux"), ("Paul Reed", "")]),
    "email": ("email", ["email address"], [("julia@example.org", "chloe@example.org"), ("", "")]),
    "externalId": ("ID", ["external ID"], []),
}


def _create_field(index: int, name: str) -> ImportField:
    suffix, other_suffixes, examples = GUARDIAN_COLUMNS[name]
    numbers = [str(index + 1), ""] if index == 0 else [str(index + 1)]
    aliases = [
        alias
        for noun in ["guardian", "parent", "parent guardian", "contact"]
        for number in numbers
        for ending in [suffix, *other_suffixes]
        for alias in [f"{noun} {number} {ending}", f"{noun} {ending} {number}"]
    ]
    return ImportField(
        f"guardians.{index}.{name}",
        f"Guardian {index + 1} {suffix}",
        ",".join(aliases),
        examples[index] if index < len(examples) else None,
    )


GUARDIAN_FIELDS = [
    _create_field(index, name) for index in range(GUARDIANS_PER_ROW) for name in GUARDIAN_COLUMNS
]


def _collect_guardian_cells(rows: Sequence[RowValues], name: str) -> set[str]:
    return collect_cells(rows, *(f"guardians.{index}.{name}" for index in range(GUARDIANS_PER_ROW)))


@dataclass(frozen=True)
class GuardianValues:
    id: UUID
    name: str
    email: str | None
    external_id: str | None


class GuardianMatcher:
    def __init__(
        self, school_id: UUID, student_ids: Iterable[UUID], rows: Sequence[RowValues]
    ) -> None:
        """Load the guardians of `student_ids`, and those with an ID or an email of `rows`."""
        self._school_id = school_id
        self._guardians: dict[UUID, GuardianValues] = {}
        self._ids_by_external_id: dict[str, UUID] = {}
        self._ids_by_email: defaultdict[str, set[UUID]] = defaultdict(set)
        self._ids_by_student: defaultdict[UUID, set[UUID]] = defaultdict(set)
        self._imported_ids: set[UUID] = set()
        self._changed_ids: set[UUID] = set()
        self._new_links: list[dict[str, UUID]] = []

        links = select(StudentGuardian.student_id, StudentGuardian.guardian_id).where(
            build_any_condition(StudentGuardian.student_id, student_ids)
        )
        for student_id, guardian_id in get_session().execute(links):
            self._ids_by_student[student_id].add(guardian_id)
        emails = {email.lower() for email in _collect_guardian_cells(rows, "email")}
        can_match = or_(
            build_any_condition(Guardian.id, set().union(*self._ids_by_student.values())),
            build_any_condition(Guardian.external_id, _collect_guardian_cells(rows, "externalId")),
            build_any_condition(Guardian.lowercase_email, emails),
        )
        columns = [Guardian.id, Guardian.name, Guardian.email, Guardian.external_id]
        for row in fetch_rows(select(*columns).where(can_match)):
            self._index_guardian(GuardianValues(**row))

    def match_guardians(self, student_id: UUID, values: RowValues) -> list[GuardianValues]:
        """Return the row's guardians as they would be stored, without changing the plan."""
        guardians: list[GuardianValues] = []
        for index in range(GUARDIANS_PER_ROW):
            prefix = f"guardians.{index}."
            cells = {
                name: values[prefix + name] for name in GUARDIAN_COLUMNS if prefix + name in values
            }
            if cells:
                request = validate_values(
                    GuardianRequest, {"name": cells.get("email", "")} | cells, prefix
                )
                match = self._find_guardian(student_id, request, guardians, prefix)
                guardians.append(self._merge_values(match, request))

        if (
            len(self._ids_by_student[student_id] | {guardian.id for guardian in guardians})
            > MAX_GUARDIAN_COUNT
        ):
            raise FieldError(
                "guardians.0.name", f"A student can have {MAX_GUARDIAN_COUNT} guardians at most."
            )
        return guardians

    def register_guardians(self, student_id: UUID, guardians: list[GuardianValues]) -> bool:
        """Add `guardians` to the plan, and return whether that changes anything."""
        is_changed = False
        for guardian in guardians:
            self._imported_ids.add(guardian.id)
            if guardian != self._guardians.get(guardian.id):
                self._index_guardian(guardian)
                self._changed_ids.add(guardian.id)
                is_changed = True
            if guardian.id not in self._ids_by_student[student_id]:
                self._ids_by_student[student_id].add(guardian.id)
                self._new_links.append({"student_id": student_id, "guardian_id": guardian.id})
                is_changed = True
        return is_changed

    def save_changes(self) -> None:
        rows = [asdict(self._guardians[guardian_id]) for guardian_id in self._changed_ids]
        upsert_rows(Guardian, self._school_id, rows)
        upsert_rows(StudentGuardian, self._school_id, self._new_links)

    def _find_guardian(
        self,
        student_id: UUID,
        request: GuardianRequest,
        row_guardians: list[GuardianValues],
        prefix: str,
    ) -> GuardianValues | None:
        """Match by external id, else by email, else by name among the student's own guardians."""
        if request.external_id and any(
            other.external_id == request.external_id for other in row_guardians
        ):
            raise FieldError(f"{prefix}externalId", "Both guardians have the same ID.")
        if request.external_id in self._ids_by_external_id:
            return self._guardians[self._ids_by_external_id[request.external_id]]

        def list_candidates(guardian_ids: set[UUID]) -> list[GuardianValues]:
            # Two guardians in one row are two people, even if they share an email address.
            candidates = [
                self._guardians[guardian_id]
                for guardian_id in guardian_ids - {other.id for other in row_guardians}
            ]
            return [
                guardian
                for guardian in candidates
                if not (request.external_id and guardian.external_id)
            ]

        email_matches = list_candidates(self._ids_by_email[(request.email or "").lower()])
        name_matches = [
            guardian
            for guardian in email_matches or list_candidates(self._ids_by_student[student_id])
            if normalize_name(guardian.name) == normalize_name(request.name)
        ]
        matches = name_matches or email_matches
        if len(matches) > 1:
            field = "email" if email_matches else "name"
            raise FieldError(
                prefix + field,
                f"More than one guardian has this {field}. Add a guardian ID column.",
            )
        return matches[0] if matches else None

    def _merge_values(
        self, match: GuardianValues | None, request: GuardianRequest
    ) -> GuardianValues:
        if match is None:
            return GuardianValues(uuid4(), request.name, request.email, request.external_id)
        # A guardian's first row in the file decides, and later rows only fill gaps. Otherwise two
        # spellings would replace each other at every import.
        sources: list[GuardianValues | GuardianRequest] = [request, match]
        first, second = reversed(sources) if match.id in self._imported_ids else sources
        name = (
            second.name if first.name == first.email and second.name != second.email else first.name
        )
        return GuardianValues(
            match.id, name, first.email or second.email, first.external_id or second.external_id
        )

    def _index_guardian(self, guardian: GuardianValues) -> None:
        if (previous := self._guardians.get(guardian.id)) and previous.email:
            self._ids_by_email[previous.email.lower()].discard(guardian.id)
        self._guardians[guardian.id] = guardian
        if guardian.external_id:
            self._ids_by_external_id[guardian.external_id] = guardian.id
        if guardian.email:
            self._ids_by_email[guardian.email.lower()].add(guardian.id)
