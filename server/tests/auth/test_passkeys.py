from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.fakes.authenticator import (
    USER_PRESENT,
    SoftwareAuthenticator,
    build_registration,
    register_passkey,
)

FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "passkey_rp_id": "api.example.com",
            "passkey_ios_app_id": "ABCDE12345.sg.renokira.app",
            "passkey_android_fingerprints": [FINGERPRINT],
        }
    )


@pytest.fixture
def authenticator():
    return SoftwareAuthenticator(origin="https://api.example.com")


@pytest.fixture
async def passkey(client, authenticator):
    return (await register_passkey(client, authenticator)).json()


async def build_login(client, authenticator):
    challenge = (await client.post("/auth/passkeys/login/options")).json()
    credential = authenticator.get_assertion(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


async def sign_in(client, authenticator):
    return await client.post("/auth/passkeys/login", json=await build_login(client, authenticator))


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_passkey_signs_in_its_owner(anonymous_client, authenticator, passkey):
    token = (await sign_in(anonymous_client, authenticator)).json()["token"]

    account = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert account.json()["email"] == "mei@example.com"


async def test_android_origin_is_derived_from_the_fingerprint(client):
    response = await register_passkey(client, SoftwareAuthenticator(origin=ANDROID_ORIGIN))

    assert response.status_code == 201


async def test_list_shows_the_name_and_last_use(client, clock, authenticator, passkey):
    clock.advance_time(days=1)
    await sign_in(client, authenticator)

    assert (await client.get("/auth/passkeys")).json() == [
        {
            "id": passkey["id"],
            "name": "iPhone",
            "createdAt": "2027-03-01T02:00:00Z",
            "lastUsedAt": "2027-03-02T02:00:00Z",
        }
    ]


async def test_list_omits_passkeys_of_other_users(other_client, passkey):
    assert (await other_client.get("/auth/passkeys")).json() == []


async def test_replayed_assertion_is_refused(anonymous_client, authenticator, passkey):
    login = await build_login(anonymous_client, authenticator)
    await anonymous_client.post("/auth/passkeys/login", json=login)

    response = await anonymous_client.post("/auth/passkeys/login", json=login)

    assert get_error(response) == (401, "invalid_passkey")


async def test_assertion_for_another_challenge_is_refused(anonymous_client, authenticator, passkey):
    first_login = await build_login(anonymous_client, authenticator)
    second_login = await build_login(anonymous_client, authenticator)

    response = await anonymous_client.post(
        "/auth/passkeys/login", json={**second_login, "credential": first_login["credential"]}
    )

    assert get_error(response) == (401, "invalid_passkey")


async def test_expired_challenge_is_refused(anonymous_client, clock, authenticator, passkey):
    login = await build_login(anonymous_client, authenticator)
    clock.advance_time(minutes=5)

    response = await anonymous_client.post("/auth/passkeys/login", json=login)

    assert get_error(response) == (401, "invalid_passkey")


@pytest.mark.parametrize(
    "change",
    [
        pytest.param({"origin": "https://other.example.com"}, id="wrong origin"),
        pytest.param({"flags": USER_PRESENT}, id="user not verified"),
        pytest.param({"credential_id": b"unknown"}, id="unknown credential"),
        pytest.param({"private_key": ec.generate_private_key(ec.SECP256R1())}, id="wrong key"),
    ],
)
async def test_invalid_assertion_is_refused(anonymous_client, authenticator, passkey, change):
    response = await sign_in(anonymous_client, replace(authenticator, **change))

    assert get_error(response) == (401, "invalid_passkey")


@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", ["", "A", "W10", "____"])
async def test_malformed_assertion_is_refused(client, authenticator, passkey, field, value):
    login = await build_login(client, authenticator)
    login["credential"]["response"][field] = value

    response = await client.post("/auth/passkeys/login", json=login)

    assert get_error(response) == (401, "invalid_passkey")


@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "W10", "oA", "AQ"])
async def test_malformed_registration_is_refused(client, authenticator, field, value):
    registration = await build_registration(client, authenticator)
    registration["credential"]["response"][field] = value

    response = await client.post("/auth/passkeys/register", json=registration)

    assert get_error(response) == (422, "invalid_passkey")


async def test_registration_from_a_wrong_origin_is_refused(client):
    response = await register_passkey(client, SoftwareAuthenticator("https://other.example.com"))

    assert get_error(response) == (422, "invalid_passkey")


async def test_registration_challenge_belongs_to_one_user(client, other_client, authenticator):
    registration = await build_registration(client, authenticator)

    response = await other_client.post("/auth/passkeys/register", json=registration)

    assert get_error(response) == (422, "invalid_passkey")


async def test_credential_cannot_move_to_another_user(other_client, authenticator, passkey):
    response = await register_passkey(other_client, authenticator)

    assert get_error(response) == (422, "invalid_passkey")


async def test_registration_options_exclude_registered_credentials(client, authenticator):
    await register_passkey(client, replace(authenticator, credential_id=b"first"))

    options = (await client.post("/auth/passkeys/register/options")).json()["options"]

    assert options["excludeCredentials"] == [{"type": "public-key", "id": "Zmlyc3Q"}]


async def test_twenty_first_passkey_is_refused(client, authenticator):
    for index in range(20):
        await register_passkey(client, replace(authenticator, credential_id=bytes([index])))

    response = await client.post("/auth/passkeys/register/options")

    assert get_error(response) == (409, "limit_reached")


async def test_removed_passkey_no_longer_signs_in(client, authenticator, passkey):
    await client.delete(f"/auth/passkeys/{passkey['id']}")

    assert get_error(await sign_in(client, authenticator)) == (401, "invalid_passkey")


async def test_another_user_cannot_remove_a_passkey(client, other_client, passkey):
    await other_client.delete(f"/auth/passkeys/{passkey['id']}")

    assert (await client.get("/auth/passkeys")).json() == [passkey]


async def test_availability_is_reported_without_a_token(anonymous_client):
    response = await anonymous_client.get("/auth/passkeys/availability")

    assert response.json() == {"isEnabled": True}


async def test_apple_association_names_the_app(anonymous_client):
    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.sg.renokira.app"]}}


async def test_asset_links_name_the_package_and_certificate(anonymous_client):
    response = await anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "sg.renokira.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
