import io
import json
from uuid import UUID
from zipfile import ZipFile

from renokira.photos.media_store import PhotoKey
from tests.record_factories import build_record, save_changes


async def download_archive(client):
    return ZipFile(io.BytesIO((await client.get("/me/export")).content))


async def test_the_archive_describes_the_account(client):
    account = json.loads((await download_archive(client)).read("account.json"))

    assert (account["email"], account["passkeys"]) == ("mei@example.com", [])


async def test_the_archive_holds_the_records_of_each_project(client, project, create_server_record):
    await save_changes(client, build_record("changeOrder", project))
    await create_server_record("chatMessage")

    archive = await download_archive(client)

    content = json.loads(archive.read(f"projects/{project['id']}/project.json"))
    assert content["project"]["name"] == "Tampines flat"
    assert content["changeOrders"][0]["costDelta"] == 400
    assert content["chatMessages"][0]["text"] == "Allow eight weeks."


async def test_the_archive_holds_each_photo(
    client, project, owner_id, services, create_server_record
):
    photo = await create_server_record("photo")
    key = PhotoKey(owner_id, UUID(project["id"]), UUID(photo["id"]))
    await services.media_store.write_photo(key, image=b"image", thumbnail=b"thumbnail")

    archive = await download_archive(client)

    assert archive.read(f"projects/{project['id']}/photos/{photo['id']}.jpg") == b"image"


async def test_the_archive_holds_nothing_of_another_user(other_client, project):
    assert (await download_archive(other_client)).namelist() == ["account.json"]
