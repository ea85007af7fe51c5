from datetime import UTC, datetime

from chalkline.modules.notices.models import Notice
from tests.support.database import list_records

NOW = datetime(2027, 1, 12, 9, tzinfo=UTC)
CHOICE_QUESTION = {
    "type": "mcq",
    "text": "What slows a sliding box?",
    "options": ["Gravity", "Friction", "Magnetism"],
    "correctIndex": 1,
    "points": 2,
}
SHORT_QUESTION = {"type": "short", "text": "Why is ice slippery?", "points": 3}
# By resource name.
DEFAULT_BODIES = {
    "assignments": {"body": "Page 12", "dueAt": "2027-01-12T09:05", "attachments": []},
    "exams": {
        "opensAt": "2027-01-12T09:01",
        "closesAt": "2027-01-12T09:11",
        "durationMin": 5,
        "questions": [CHOICE_QUESTION, SHORT_QUESTION],
    },
    "online-classes": {
        "startsAt": "2027-01-12T09:11",
        "durationMin": 2,
        "meetingUrl": "https://meet.example.org/5b",
    },
}
RESOURCES = list(DEFAULT_BODIES)


def build_student_path(guardian, student):
    return f"/api/v1/integration/guardians/{guardian.id}/students/{student.id}"


def build_body(resource, class_id, values):
    common_values = {"classId": str(class_id), "subject": "Science", "title": "Forces"}
    return common_values | DEFAULT_BODIES[resource] | values


def post_record(client, resource, school_class, **values):
    return client.post(f"/api/v1/{resource}", json=build_body(resource, school_class.id, values))


def put_record(client, resource, record, **values):
    body = build_body(resource, record["classId"], values)
    return client.put(f"/api/v1/{resource}/{record['id']}", json=body)


def list_titles(client, resource, **query):
    items = client.get(f"/api/v1/{resource}", query_string=query).json["items"]
    return [item["title"] for item in items]


def list_notice_titles(user_id):
    return [notice.title for notice in list_records(Notice, user_id=user_id)]


def submit_attempt(client, student_path, exam, selected_index=1, text="", *, is_final=True):
    """Start an attempt at an exam with the default questions, and save one answer to each."""
    path = f"{student_path}/exams/{exam['id']}/attempt"
    choice_question, short_question = exam["questions"]
    answers = [
        {"questionId": choice_question["id"], "selectedIndex": selected_index},
        {"questionId": short_question["id"], "text": text},
    ]
    client.post(path)
    return client.put(path, json={"answers": answers, "isFinal": is_final})
