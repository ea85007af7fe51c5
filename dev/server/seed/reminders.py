from dev.server.seed.demo_school import DemoSchool


def seed_reminders(demo: DemoSchool) -> None:
    """Add the demo school's reminders."""
