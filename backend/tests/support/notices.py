def list_notices(client):
    return client.get("/api/v1/notices").json["items"]
