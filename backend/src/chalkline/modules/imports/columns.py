"""Matches a file's columns to an importer's fields."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from chalkline.modules.imports.schemas import IGNORED_FIELD

NON_ALPHANUMERIC = re.compile(r"[\W_]+")
# The fields that a first name and a last name can replace.
FULL_NAME_KEYS = {"fullName", "displayName"}


@dataclass(frozen=True)
class ImportField:
    """`key` is the field's path in the form's request, so that the form's errors name a column."""

    key: str
    label: str
    # Other headings for the field, separated by commas, in order of preference.
    aliases: str = ""
    # The field's cells in the template's two rows. None leaves the field out of the template.
    examples: tuple[str, str] | None = None
    is_required: bool = False

    @cached_property
    def normalized_headings(self) -> list[str]:
        headings = [self.label, *self.aliases.split(",")]
        return [normalize_heading(heading) for heading in headings if heading]


def normalize_heading(heading: str) -> str:
    return NON_ALPHANUMERIC.sub("", heading).casefold()


def match_columns(headings: Sequence[str], fields: Sequence[ImportField]) -> list[str]:
    """Return a field key or `IGNORED_FIELD` per heading.

    Equal headings match the same field, which `find_matching_error` then reports.
    """
    names = [normalize_heading(heading) for heading in headings]
    keys_by_name: dict[str, str] = {}
    for field in fields:
        if name := next((alias for alias in field.normalized_headings if alias in names), None):
            keys_by_name.setdefault(name, field.key)
    return [keys_by_name.get(name, IGNORED_FIELD) for name in names]


def find_matching_error(keys: Sequence[str], fields: Sequence[ImportField]) -> str | None:
    key_counts = Counter(keys)
    has_name_parts = key_counts["firstName"] and key_counts["lastName"]
    for field in fields:
        if key_counts[field.key] > 1:
            return f"Two columns are matched to {field.label}. Keep one of them."
        is_name = field.key in FULL_NAME_KEYS
        if field.is_required and not key_counts[field.key] and not (is_name and has_name_parts):
            alternative = ", or to First name and Last name" if is_name else ""
            return f"Match a column to {field.label}{alternative}."
    if key_counts["lastName"] and not key_counts["firstName"]:
        return "A column is matched to Last name, so match one to First name too."
    return None
