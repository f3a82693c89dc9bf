import pytest


async def test_availability_is_false_without_a_relying_party_id(anonymous_client):
    response = await anonymous_client.get("/auth/passkeys/availability")

    assert response.json() == {"isEnabled": False}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/passkeys/login/options"),
        ("POST", "/auth/passkeys/register/options"),
        ("GET", "/.well-known/apple-app-site-association"),
        ("GET", "/.well-known/assetlinks.json"),
    ],
)
async def test_unconfigured_route_is_not_found(client, method, path):
    assert (await client.request(method, path)).status_code == 404
