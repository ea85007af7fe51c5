from tests.support.database import update_record


def test_holidays_follow_the_schools_country(teacher_client):
    holidays = teacher_client.get("/api/v1/holidays?year=2027").json["items"]

    assert {"date": "2027-03-26", "name": "Good Friday"} in holidays


def test_country_without_a_list_has_no_holidays(teacher_client, school):
    update_record(school, country_code="ZZ")

    assert teacher_client.get("/api/v1/holidays?year=2027").json["items"] == []
