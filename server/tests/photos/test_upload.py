import asyncio
from uuid import uuid4

import pytest

from tests.photos.sample_images import (
    create_jpeg,
    create_oversized_png,
    create_truncated_image,
    open_image,
)
from tests.record_factories import build_project, build_record, pull_all, pull_fields, save_changes


async def count_photos(client):
    records = (await pull_all(client)).values()
    return sum(record["entity"] == "photo" and not record["isDeleted"] for record in records)


async def test_an_upload_returns_the_url_and_size_of_the_normalised_image(client, upload_photo):
    response = await upload_photo(create_jpeg((4_000, 3_000)))

    photo = response.json()
    assert (response.status_code, photo["width"], photo["height"]) == (201, 2_000, 1_500)
    assert open_image((await client.get(photo["blobUrl"])).content).size == (2_000, 1_500)
    assert open_image((await client.get(photo["thumbnailUrl"])).content).size == (640, 480)


async def test_an_upload_reaches_other_devices_with_its_fields(client, project, upload_photo):
    task = build_record("task", project)
    await save_changes(client, task)
    fields = {
        "kind": "inspiration",
        "source": "contractor",
        "caption": "厨房 <b>tiles</b> 🧱",
        "taskId": task["id"],
        "takenAt": "2027-02-20T03:04:05.006Z",
    }

    photo = (await upload_photo(**fields)).json()

    assert (await pull_fields(client, photo)).items() >= fields.items()


@pytest.mark.parametrize("content_type", ["image/jpg", "image/heic", "text/html"])
async def test_the_declared_content_type_is_ignored(client, upload_photo, content_type):
    photo = (await upload_photo(content_type=content_type)).json()

    assert (await client.get(photo["blobUrl"])).headers["content-type"] == "image/jpeg"


async def test_a_file_may_exceed_the_limit_of_json_bodies(upload_photo):
    assert (await upload_photo(create_jpeg() + bytes(9_000_000))).status_code == 201


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (create_truncated_image(), "invalid_image"),
        (b"not an image", "invalid_image"),
        (create_oversized_png(), "image_too_large"),
    ],
    ids=["truncated", "not an image", "too many pixels"],
)
async def test_an_invalid_image_leaves_no_file_or_row(
    client, upload_photo, count_files, content, code
):
    response = await upload_photo(content)

    assert (response.status_code, response.json()["code"]) == (422, code)
    assert (count_files(), await count_photos(client)) == (0, 0)


async def test_a_body_above_10_mb_leaves_no_file_or_row(client, upload_photo, count_files):
    response = await upload_photo(create_jpeg() + bytes(10 * 1024 * 1024))

    assert response.status_code == 413
    assert (count_files(), await count_photos(client)) == (0, 0)


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        ({"kind": "selfie"}, "kind"),
        ({"caption": "x" * 2_001}, "caption"),
        ({"caption": "a\x00b"}, "caption"),
        ({"id": "../../etc"}, "id"),
        ({"takenAt": "yesterday"}, "takenAt"),
        ({"kind": "receipt"}, "expenseId"),
        ({"kind": "defect"}, "defectId"),
    ],
)
async def test_an_invalid_field_is_named(upload_photo, fields, field):
    response = await upload_photo(**fields)

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_a_task_of_another_project_is_refused(client, upload_photo, count_files):
    other_project = build_project()
    task = build_record("task", other_project)
    await save_changes(client, other_project, task)

    response = await upload_photo(taskId=task["id"])

    assert (response.status_code, count_files()) == (422, 0)


async def test_a_repeated_id_keeps_the_first_photo_and_its_file(client, upload_photo):
    first = (await upload_photo(create_jpeg((60, 40)), caption="First")).json()

    second = await upload_photo(create_jpeg((30, 30)), id=first["id"], caption="Second")

    assert (second.status_code, second.json()) == (201, first)
    assert open_image((await client.get(first["blobUrl"])).content).size == (60, 40)


async def test_concurrent_uploads_with_one_id_create_one_photo(client, upload_photo, count_files):
    photo_id = str(uuid4())

    responses = await asyncio.gather(*(upload_photo(id=photo_id) for _ in range(5)))

    assert [response.status_code for response in responses] == [201] * 5
    assert (count_files(), await count_photos(client)) == (2, 1)


async def test_a_retry_does_not_restore_a_deleted_photo(
    client, photos_path, upload_photo, count_files
):
    photo = (await upload_photo()).json()
    await client.delete(f"{photos_path}/{photo['id']}")

    response = await upload_photo(id=photo["id"])

    assert (response.status_code, count_files()) == (404, 0)


async def test_concurrent_uploads_stop_at_300(
    client, upload_photo, count_files, create_server_record
):
    for _ in range(297):
        await create_server_record("photo")

    responses = await asyncio.gather(*(upload_photo() for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 7
    assert (count_files(), await count_photos(client)) == (6, 300)


async def test_a_failed_file_write_leaves_no_row(client, upload_photo, settings):
    settings.media_directory.write_text("A file in place of the directory")

    response = await upload_photo()

    assert (response.status_code, await count_photos(client)) == (500, 0)


async def test_another_user_cannot_upload_to_the_project(other_client, upload_photo, count_files):
    response = await upload_photo(sender=other_client)

    assert (response.status_code, count_files()) == (403, 0)
