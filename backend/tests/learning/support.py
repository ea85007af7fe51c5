def create_course_body(**values):
    """Return a course of two lessons and four questions, whose correct answers are all 1."""
    return {
        "title": "Bus safety",
        "passScore": 75,
        "isPublished": True,
        "lessons": [{"title": f"Lesson {number}", "body": "Text"} for number in [1, 2]],
        "questions": [{"text": "Which?", "options": ["No", "Yes"], "correctIndex": 1}] * 4,
        **values,
    }


def create_course(admin_client, **values):
    return admin_client.post("/api/v1/managed-courses", json=create_course_body(**values)).json


def update_course(admin_client, course, **values):
    body = create_course_body(lessons=course["lessons"]) | values
    return admin_client.put(f"/api/v1/managed-courses/{course['id']}", json=body)


def complete_lesson(client, course, lesson):
    return client.post(f"/api/v1/courses/{course['id']}/lessons/{lesson['id']}/complete")


def complete_lessons(client, course):
    return [complete_lesson(client, course, lesson) for lesson in course["lessons"]][-1]


def submit_quiz(client, course, correct_count=4):
    body = {"quizVersion": 1, "selectedIndexes": [1] * correct_count + [0] * (4 - correct_count)}
    return client.post(f"/api/v1/courses/{course['id']}/quiz-attempts", json=body)


def complete_course(client, course):
    complete_lessons(client, course)
    return submit_quiz(client, course)


def list_certificate_titles(client):
    return [item["title"] for item in client.get("/api/v1/certificates").json["items"]]


def list_earned_badge_codes(client):
    return [
        item["code"] for item in client.get("/api/v1/badges").json["items"] if item["awardedAt"]
    ]
