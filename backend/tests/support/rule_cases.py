import json

from dev.server.settings import REPOSITORY_DIRECTORY


def load_rule_cases(rule_name):
    """Return the cases of a rule that both the server and the app implement."""
    path = REPOSITORY_DIRECTORY / "packages/api-client/src/shared-rule-cases.json"
    return json.loads(path.read_bytes())[rule_name]
