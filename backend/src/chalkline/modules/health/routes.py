from typing import Literal

from sqlalchemy import select

from chalkline.common.access_rules import allow_public
from chalkline.common.application import create_blueprint
from chalkline.common.schemas import Schema
from chalkline.infra.database import get_session

blueprint = create_blueprint("health", url_prefix="")


class HealthResponse(Schema):
    status: Literal["ok"]


@blueprint.get("/healthz", responses={200: HealthResponse})
@allow_public
def get_health() -> HealthResponse:
    """Answer 200 if the database is reachable, else 503."""
    get_session().execute(select(1))
    return HealthResponse(status="ok")
