"""The key with which the development parent client calls a demo school."""

from chalkline.modules.integration.service import replace_key
from dev.server.seed.demo_school import DemoSchool


def get_demo_secret(school_code: str) -> str:
    return f"chalkline_{school_code.lower()}_demo"


def seed_integration_key(demo: DemoSchool) -> None:
    replace_key(demo.school.id, get_demo_secret(demo.school.code))
