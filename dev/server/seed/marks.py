from dev.server.seed.demo_school import DemoSchool


def seed_marks(demo: DemoSchool) -> None:
    """Add the demo school's marks."""
