def get_feed_page(parent_client, cursor=0):
    return parent_client.get("/api/v1/integration/events", query_string={"cursor": cursor}).json


def list_feed_events(parent_client):
    return [entry["event"] for entry in get_feed_page(parent_client)["items"]]
