def test_tour_seen_is_stored_per_user(driver_client, teacher_client):
    driver_client.put("/api/v1/account/tour-seen")

    accounts = [client.get("/api/v1/account").json for client in [driver_client, teacher_client]]

    assert [account["user"]["tourSeen"] for account in accounts] == [True, False]
