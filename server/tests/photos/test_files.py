from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from renokira.jobs import run_job
from renokira.photos.cleanup import delete_orphaned_files
from renokira.photos.media_store import PhotoKey
from tests.record_factories import build_deletion, build_project, save_changes


@pytest.fixture
async def photo(upload_photo):
    return (await upload_photo()).json() | {"entity": "photo"}


@pytest.mark.parametrize("url_field", ["blobUrl", "thumbnailUrl"])
class TestAccess:
    async def test_a_file_needs_a_token(self, anonymous_client, photo, url_field):
        assert (await anonymous_client.get(photo[url_field])).status_code == 401

    async def test_another_user_is_refused(self, other_client, photo, url_field):
        assert (await other_client.get(photo[url_field])).status_code == 403

    async def test_another_users_own_project_gives_no_access(self, other_client, photo, url_field):
        other_project = build_project()
        await save_changes(other_client, other_project)
        path = photo[url_field].replace(photo["projectId"], other_project["id"])

        assert (await other_client.get(path)).status_code == 403

    async def test_a_file_is_not_cached(self, client, photo, url_field):
        assert (await client.get(photo[url_field])).headers["cache-control"] == "no-store"


async def test_a_record_without_its_file_answers_404(client, photo, services, owner_id):
    await services.media_store.delete_user(owner_id)

    assert (await client.get(photo["blobUrl"])).status_code == 404


async def test_the_delete_route_removes_a_photos_files(client, photo, photos_path, count_files):
    await client.delete(f"{photos_path}/{photo['id']}")

    assert count_files() == 0


async def test_sync_removes_only_the_deleted_photos_files(client, photo, upload_photo, count_files):
    await upload_photo()

    await save_changes(client, build_deletion(photo))

    assert count_files() == 2


async def test_the_delete_route_removes_a_projects_files(client, photo, count_files):
    await client.delete(f"/projects/{photo['projectId']}")

    assert count_files() == 0


@pytest.mark.usefixtures("photo")
async def test_sync_removes_a_deleted_projects_files(client, project, count_files):
    await save_changes(client, build_deletion(project))

    assert count_files() == 0


@pytest.fixture
def run_cleanup(services, session_factory, clock):
    async def run_cleanup_job(**file_age):
        clock.now = datetime.now(UTC)
        clock.advance_time(**file_age)
        await run_job(delete_orphaned_files, session_factory, services)

    return run_cleanup_job


@pytest.fixture
def write_files(services):
    async def write_photo_files(user_id, project_id, photo_id):
        key = PhotoKey(user_id, project_id, photo_id)
        await services.media_store.write_photo(key, image=b"a", thumbnail=b"b")

    return write_photo_files


@pytest.mark.usefixtures("photo")
async def test_the_job_keeps_the_files_of_a_live_photo(run_cleanup, count_files):
    await run_cleanup(days=365)

    assert count_files() == 2


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(89, 2), (91, 0)])
async def test_the_job_keeps_an_unknown_photo_for_90_days(
    write_files, run_cleanup, count_files, age_days, expected_file_count
):
    await write_files(uuid4(), uuid4(), uuid4())

    await run_cleanup(days=age_days)

    assert count_files() == expected_file_count


async def test_the_job_deletes_what_a_photos_deletion_left(
    client, photo, owner_id, write_files, run_cleanup, count_files
):
    await save_changes(client, build_deletion(photo))
    await write_files(owner_id, UUID(photo["projectId"]), UUID(photo["id"]))

    await run_cleanup(minutes=1)

    assert count_files() == 0


async def test_the_job_deletes_what_an_accounts_deletion_left(
    client, owner_id, write_files, run_cleanup, count_files
):
    await client.delete("/me")
    await write_files(owner_id, uuid4(), uuid4())

    await run_cleanup(minutes=1)

    assert count_files() == 0
