"""The countries and time zones that a school can choose, from the IANA database."""

from functools import cache
from importlib.resources import files

from chalkline.modules.schools.schemas import CountryResponse


@cache
def list_countries() -> list[CountryResponse]:
    """Return the countries that have a time zone, by name."""
    names = {code: name for code, name, *_ in _read_table("iso3166.tab")}
    # The IANA table names the United Kingdom "Britain (UK)", where few users would look for it.
    names["GB"] = "United Kingdom"
    time_zones: dict[str, list[str]] = {}
    for code, _coordinates, time_zone, *_ in _read_table("zone.tab"):
        time_zones.setdefault(code, []).append(time_zone)
    countries = [
        CountryResponse(code=code, name=names[code], time_zones=sorted(country_time_zones))
        for code, country_time_zones in time_zones.items()
    ]
    return sorted(countries, key=lambda country: country.name)


def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if line and not line.startswith("#")]
