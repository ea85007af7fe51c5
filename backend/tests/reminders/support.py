from chalkline.common.clock import get_current_time
from chalkline.modules.reminders.models import Approval, Reminder
from tests.support.database import save_record


def create_reminder(owner, approver=None, approval="none", **values):
    defaults = {
        "text": "Order lab goggles",
        "due_at": get_current_time(),
        "approval": Approval(approval),
        "approver_id": None if approval == "none" else approver.id,
        "decided_at": get_current_time() if approval in {"approved", "rejected"} else None,
        "reject_reason": "Too costly" if approval == "rejected" else None,
    }
    return save_record(Reminder(school_id=owner.school_id, owner_id=owner.id, **defaults | values))


def create_body(approver=None, **fields):
    return {
        "text": "Book the coach",
        "dueAt": "2099-01-12T12:30",
        "images": [],
        "needsApproval": approver is not None,
        "approverId": approver and approver.id,
    } | fields


def post_reminder(client, approver=None, **fields):
    return client.post("/api/v1/reminders", json=create_body(approver, **fields))


def put_reminder(client, reminder_id, approver=None, **fields):
    return client.put(f"/api/v1/reminders/{reminder_id}", json=create_body(approver, **fields))


def post_decision(client, reminder, action, **fields):
    body = {"version": 1} | ({"reason": "No budget"} if action == "reject" else {})
    return client.post(f"/api/v1/approvals/{reminder.id}/{action}", json=body | fields)


def list_texts(client, path):
    return [item["text"] for item in client.get(f"/api/v1{path}").json["items"]]
