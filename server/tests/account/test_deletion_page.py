import pytest

from tests.fixtures.application import SIGN_IN_CODE
from tests.fixtures.auth import EMAIL


@pytest.fixture
def confirm_deletion(anonymous_client):
    async def post_forms(**changes):
        await anonymous_client.post("/delete-account", data={"email": EMAIL})
        form = {"email": EMAIL, "code": SIGN_IN_CODE, "confirmation": "DELETE", **changes}
        return await anonymous_client.post("/delete-account/confirm", data=form)

    return post_forms


async def test_page_needs_no_token(anonymous_client):
    response = await anonymous_client.get("/delete-account")

    assert "<h1>Delete your account</h1>" in response.text


async def test_email_says_that_the_code_deletes_the_account(anonymous_client, mailer):
    await anonymous_client.post("/delete-account", data={"email": EMAIL})

    assert mailer.messages[0].subject == "246810 is your code to delete your RenoKira account"


async def test_correct_code_deletes_the_account(client, confirm_deletion):
    await confirm_deletion()

    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"code": "000000"}, "That code is wrong or has expired."),
        ({"code": "\0"}, "That code is wrong or has expired."),
        ({"confirmation": "delete"}, "Type DELETE in capitals to confirm."),
    ],
)
async def test_invalid_confirmation_keeps_the_account(
    client, confirm_deletion, changes, expected_error
):
    response = await confirm_deletion(**changes)

    assert expected_error in response.text
    assert (await client.get("/me")).status_code == 200


async def test_address_without_an_account_gets_the_same_page(confirm_deletion):
    assert "Your data is deleted" in (await confirm_deletion()).text


async def test_invalid_address_is_shown_again_as_text(anonymous_client):
    response = await anonymous_client.post("/delete-account", data={"email": '"><b>$error'})

    assert 'value="&quot;&gt;&lt;b&gt;$error"' in response.text


async def test_page_shares_the_request_limit_with_sign_in(anonymous_client):
    for _ in range(5):
        await anonymous_client.post("/auth/code", json={"email": EMAIL})

    response = await anonymous_client.post("/delete-account", data={"email": EMAIL})

    assert "You have asked for too many codes." in response.text
