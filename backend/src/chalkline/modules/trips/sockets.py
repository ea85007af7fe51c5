from chalkline.common.client_events import define_client_event
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.trips import positions
from chalkline.modules.trips.schemas import BusPositionRequest, BusPositionResponse, TripChangeEvent


@define_client_event(Role.DRIVER)
def record_position(payload: BusPositionRequest) -> None:
    positions.record_position(get_current_user(), payload)


CLIENT_EVENTS = {"bus:position": record_position}
SERVER_EVENTS = {"bus:update": BusPositionResponse, "trip:changed": TripChangeEvent}
