from chalkline.common.clock import get_current_time

# A Monday in the past, so that its times are never clamped.
MONDAY = "2026-03-02"


def get_sheet_url(sheet_key, date=None):
    return f"/api/v1/attendance/{date or get_current_time().date()}/sheets/{sheet_key}"


def submit_sheet(client, sheet_key, statuses, *, taken_at=None, date=None):
    """Submit `statuses`, which maps students to statuses. `date` defaults to that of `taken_at`."""
    taken_at = taken_at or get_current_time().isoformat()
    records = [
        {"studentId": str(student.id), "status": status} for student, status in statuses.items()
    ]
    url = get_sheet_url(sheet_key, date or taken_at[:10])
    return client.post(f"{url}/submit", json={"takenAt": taken_at, "records": records})


def submit_status(client, student, status, **options):
    return submit_sheet(client, student.class_id, {student: status}, **options)


def reopen_sheet(client, sheet_key, date=None):
    return client.post(f"{get_sheet_url(sheet_key, date)}/reopen")


def record_late_arrival(client, student, arrived_at=None):
    body = {"studentId": str(student.id), "arrivedAt": arrived_at or get_current_time().isoformat()}
    return client.post("/api/v1/attendance/late-arrivals", json=body)


def list_statuses(client, sheet_key, date=None):
    records = client.get(get_sheet_url(sheet_key, date)).json["records"]
    return {record["fullName"]: record["status"] for record in records}
