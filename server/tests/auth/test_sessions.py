import jwt
import pytest

from tests.fixtures.auth import EMAIL


async def test_me_returns_the_signed_in_user(client):
    response = await client.get("/me")

    assert response.json()["email"] == "mei@example.com"


@pytest.mark.parametrize("authorization", [None, "Bearer", "Bearer a.b.c", "Basic bWVpOnB3"])
async def test_missing_or_malformed_token_is_refused(anonymous_client, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    response = await anonymous_client.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_refused(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    other_token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), algorithm="HS256")

    response = await client.get("/me", headers={"Authorization": f"Bearer {other_token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_lasts_90_days(client, clock, age_days, expected_status):
    clock.advance_time(days=age_days)

    assert (await client.get("/me")).status_code == expected_status


async def test_logout_revokes_the_token(client):
    await client.post("/auth/logout")

    assert (await client.get("/me")).status_code == 401


async def test_logout_keeps_the_session_of_another_device(client, create_client):
    second_device = await create_client(EMAIL)

    await client.post("/auth/logout")

    assert (await second_device.get("/me")).status_code == 200
