from dev.server.seed.demo_school import DemoSchool


def seed_coursework(demo: DemoSchool) -> None:
    """Add the demo school's coursework."""
