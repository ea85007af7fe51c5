"""One package per domain. `create_app` discovers their models, routes, sockets and jobs."""

from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_module_files(file_stem: str) -> list[ModuleType]:
    """Import `<domain>/<file_stem>.py` from every domain that has it, in alphabetical order."""
    paths = sorted(Path(__file__).parent.glob(f"*/{file_stem}.py"))
    return [import_module(f"{__name__}.{path.parent.name}.{file_stem}") for path in paths]
