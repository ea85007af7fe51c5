from uuid import UUID

from chalkline.common.schemas import Schema


class StopResponse(Schema):
    id: UUID
    route_id: UUID
    name: str
    lat: float
    lng: float
    order: int
    notes: str
