"""The mark rules that the app also applies offline."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

PRECISION_MESSAGE = "Use at most 2 decimal places."


def format_score(score: Decimal) -> str:
    """Return `score` without trailing zeros: "20", "12.5"."""
    return f"{score.normalize():f}"


def has_valid_precision(score: Decimal) -> bool:
    return score == round(score, 2)


def find_score_error(score: Decimal | None, max_score: Decimal) -> str | None:
    """Return the user's message for an invalid `score`, or None if it is valid."""
    if score is None:
        return None
    if not 0 <= score <= max_score:
        return f"Enter a mark from 0 to {format_score(max_score)}."
    return None if has_valid_precision(score) else PRECISION_MESSAGE


def calculate_average(marks: Sequence[tuple[Decimal | None, Decimal]]) -> Decimal | None:
    """Return the percentage of the graded (score, max_score) pairs, or None if there are none."""
    graded_marks = [(score, max_score) for score, max_score in marks if score is not None]
    if not graded_marks:
        return None
    score_sum = sum((score for score, _ in graded_marks), Decimal(0))
    max_score_sum = sum(max_score for _, max_score in graded_marks)
    return (score_sum * 100 / max_score_sum).quantize(Decimal("0.1"), ROUND_HALF_UP)
