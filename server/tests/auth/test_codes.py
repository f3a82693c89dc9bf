import asyncio
import re
from dataclasses import replace
from unittest.mock import AsyncMock, Mock

import httpx2
import pytest
from sqlalchemy import text

from renokira.auth.codes import generate_random_code, get_client_network
from renokira.errors import UnavailableError
from tests.fixtures.application import SIGN_IN_CODE
from tests.fixtures.auth import EMAIL, OTHER_EMAIL

WRONG_CODE = "000000"


@pytest.fixture
def services(services):
    return replace(services, generate_code=Mock(return_value=SIGN_IN_CODE))


@pytest.fixture
def request_code(anonymous_client):
    async def post_code_request(email=EMAIL):
        return await anonymous_client.post("/auth/code", json={"email": email})

    return post_code_request


@pytest.fixture
def verify_code(anonymous_client):
    async def post_code_submission(code=SIGN_IN_CODE, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return post_code_submission


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


async def test_code_is_sent_to_the_address(request_code, mailer):
    await request_code()

    assert [(message.recipient, message.subject) for message in mailer.messages] == [
        ("mei@example.com", "246810 is your RenoKira code")
    ]


async def test_correct_code_returns_a_working_token(request_code, verify_code, anonymous_client):
    await request_code()
    result = (await verify_code()).json()

    headers = {"Authorization": f"Bearer {result['token']}"}
    assert (await anonymous_client.get("/me", headers=headers)).json() == result["user"]


async def test_address_is_trimmed_and_compared_without_case(request_code, verify_code, client):
    await request_code("  Mei@Example.COM ")

    response = await verify_code(email="MEI@example.com")

    assert response.json()["user"] == (await client.get("/me")).json()


async def test_pasted_code_may_hold_spaces(request_code, verify_code):
    await request_code()

    assert (await verify_code(" 246\u00a0810\n")).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "mei", "mei@", "a@b.com\r\nBcc: c@d.com", "a\0@b.com", "=?utf-8?q?a?=@b.com"]
)
async def test_invalid_address_is_refused(request_code, email):
    response = await request_code(email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


async def test_response_does_not_reveal_whether_an_account_exists(request_code, client):
    responses = [await request_code(EMAIL), await request_code(OTHER_EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


async def test_wrong_code_is_refused(request_code, verify_code):
    await request_code()

    response = await verify_code(WRONG_CODE)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_of_another_address_is_refused(request_code, verify_code):
    await request_code(OTHER_EMAIL)

    assert (await verify_code()).status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_10_minutes(
    request_code, verify_code, clock, age_seconds, expected_status
):
    await request_code()
    clock.advance_time(seconds=age_seconds)

    assert (await verify_code()).status_code == expected_status


async def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    await request_code()

    responses = await asyncio.gather(*(verify_code() for _ in range(5)))

    assert get_sorted_statuses(responses) == [200, 401, 401, 401, 401]


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_ends_after_5_concurrent_wrong_attempts(
    request_code, verify_code, attempt_count, expected_status
):
    await request_code()
    await asyncio.gather(*(verify_code(WRONG_CODE) for _ in range(attempt_count)))

    assert (await verify_code()).status_code == expected_status


async def test_new_code_replaces_the_previous_one(request_code, verify_code, services):
    services.generate_code.side_effect = ["111111", "222222"]
    await request_code()
    await request_code()

    responses = [await verify_code("111111"), await verify_code("222222")]

    assert [response.status_code for response in responses] == [401, 200]


async def test_address_gets_5_codes_an_hour_under_concurrent_requests(request_code):
    responses = await asyncio.gather(*(request_code() for _ in range(12)))

    assert get_sorted_statuses(responses) == [204] * 5 + [429] * 7


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(19, 429), (20, 204)])
async def test_address_gets_20_codes_a_day(request_code, clock, elapsed_hours, expected_status):
    for _ in range(4):
        await asyncio.gather(*(request_code() for _ in range(5)))
        clock.advance_time(hours=1)
    clock.advance_time(hours=elapsed_hours)

    assert (await request_code()).status_code == expected_status


async def test_ip_address_gets_60_codes_an_hour_under_concurrent_requests(request_code):
    emails = [f"user{index}@example.com" for index in range(65)]

    responses = await asyncio.gather(*map(request_code, emails))

    assert get_sorted_statuses(responses) == [204] * 60 + [429] * 5


async def test_limit_of_one_ip_address_does_not_affect_another(app, settings, request_code):
    settings.code_limit_ip_per_hour = 1
    await request_code()
    transport = httpx2.ASGITransport(app, client=("192.0.2.7", 50000))

    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await client.post("/auth/code", json={"email": OTHER_EMAIL})

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("client_address", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:a:b:c:d", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_counted_by_prefix(client_address, expected_network):
    assert get_client_network(client_address) == expected_network


async def test_mail_outage_does_not_use_up_the_limit(request_code, mailer):
    mailer.send_message = AsyncMock(side_effect=[UnavailableError("outage")] * 6 + [None])

    statuses = [(await request_code()).status_code for _ in range(7)]

    assert statuses == [503] * 6 + [204]


async def test_code_is_not_valid_before_it_is_sent(request_code, verify_code, mailer):
    statuses = []

    async def verify_during_send(**_message):
        statuses.append((await verify_code()).status_code)

    mailer.send_message = verify_during_send

    await request_code()

    assert statuses == [401]


@pytest.mark.parametrize("secret", [SIGN_IN_CODE, EMAIL, "127.0.0.1"])
async def test_code_row_holds_no_plain_text(request_code, session_factory, secret):
    await request_code()

    async with session_factory() as session:
        row = (await session.execute(text("SELECT * FROM sign_in_codes"))).one()

    assert secret not in repr(row)


def test_random_codes_have_six_digits():
    codes = [generate_random_code() for _ in range(1000)]

    assert all(re.fullmatch(r"\d{6}", code) for code in codes)
