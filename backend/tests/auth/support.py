from tests.support.factories import PASSWORD


def sign_in(client, *, school_code="MAPLE", username="sam.ortiz", password=PASSWORD):
    body = {"schoolCode": school_code, "username": username, "password": password}
    return client.post("/api/v1/auth/sign-in", json=body)


def refresh_token(client, token):
    return client.post("/api/v1/auth/refresh", json={"refreshToken": token})
