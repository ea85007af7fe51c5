"""Public holidays from the list that the `holidays` package bundles."""

from datetime import date
from functools import lru_cache

from holidays import country_holidays


@lru_cache(maxsize=256)
def list_public_holidays(country_code: str, year: int) -> tuple[tuple[date, str], ...]:
    """Return (date, name) pairs in date order; none if `country_code` has no bundled list."""
    try:
        return tuple(sorted(country_holidays(country_code, years=year, language="en_US").items()))
    except NotImplementedError:
        return ()
