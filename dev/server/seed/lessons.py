from dev.server.seed.demo_school import DemoSchool


def seed_lessons(demo: DemoSchool) -> None:
    """Add the demo school's lessons."""
