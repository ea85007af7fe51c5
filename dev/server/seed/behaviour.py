from dev.server.seed.demo_school import DemoSchool


def seed_behaviour(demo: DemoSchool) -> None:
    """Add the demo school's behaviour."""
