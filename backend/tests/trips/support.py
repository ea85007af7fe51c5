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


def get_roster(client, trip):
    return client.get(f"/api/v1/trips/{trip.id}/roster")


def list_rider_names(client, trip):
    return [rider["fullName"] for rider in get_roster(client, trip).json["riders"]]


def list_event_kinds(client, trip):
    return sorted(event["kind"] for event in get_roster(client, trip).json["events"])
