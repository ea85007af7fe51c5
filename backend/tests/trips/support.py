from datetime import timedelta
from uuid import uuid4

from chalkline.common.clock import get_current_time
from chalkline.modules.trips.models import Trip, TripDirection
from tests.support.database import save_record


def create_trip(route, **values):
    defaults = {"date": get_current_time().date(), "direction": TripDirection.AM}
    return save_record(Trip(school_id=route.school_id, route_id=route.id, **defaults | values))


def create_event_body(student, kind, **values):
    at = get_current_time().isoformat()
    return {"id": str(uuid4()), "studentId": str(student.id), "kind": kind, "at": at, **values}


def post_event(client, trip, student, kind, **values):
    return post_action(client, trip, "events", **create_event_body(student, kind, **values))


def post_action(client, trip, action, **body):
    return client.post(f"/api/v1/trips/{trip.id}/{action}", json=body)


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


def create_position_body(trip, *, at=None, **values):
    defaults = {"tripId": str(trip.id), "lat": 24.71, "lng": 46.67, "speed": 8.5}
    return defaults | {"at": (at or get_current_time()).isoformat()} | values


def post_position(client, trip, **values):
    return client.post("/api/v1/bus-positions", json=create_position_body(trip, **values))


def put_location_status(client, trip, *, is_enabled):
    body = {"isLocationEnabled": is_enabled}
    return client.put(f"/api/v1/trips/{trip.id}/location-status", json=body)


def get_roster(client, trip):
    return client.get(f"/api/v1/trips/{trip.id}/roster")


def list_rider_names(client, trip):
    return [rider["fullName"] for rider in get_roster(client, trip).json["riders"]]


def list_event_kinds(client, trip):
    return sorted(event["kind"] for event in get_roster(client, trip).json["events"])
