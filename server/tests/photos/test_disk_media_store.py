from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from renokira.photos.disk_media_store import DiskMediaStore
from renokira.photos.media_store import PhotoKey

KEY = PhotoKey(uuid4(), uuid4(), uuid4())
SAME_PROJECT_KEY = replace(KEY, photo_id=uuid4())
OTHER_PROJECT_KEY = PhotoKey(KEY.user_id, uuid4(), uuid4())
OTHER_USER_KEY = PhotoKey(uuid4(), uuid4(), uuid4())


@pytest.fixture
async def store(tmp_path):
    store = DiskMediaStore(tmp_path)
    for key in (KEY, SAME_PROJECT_KEY, OTHER_PROJECT_KEY, OTHER_USER_KEY):
        await store.write_photo(key, image=b"large", thumbnail=b"small")
    return store


async def list_keys(store):
    return set(await store.list_photos(modified_before=datetime.max.replace(tzinfo=UTC)))


async def test_each_variant_reads_back_as_written(store):
    assert await store.read_photo(KEY, "image") == b"large"
    assert await store.read_photo(KEY, "thumbnail") == b"small"


async def test_a_missing_file_reads_as_none(store):
    assert await store.read_photo(replace(KEY, photo_id=uuid4()), "image") is None


async def test_deleting_a_photo_keeps_the_others(store):
    await store.delete_photo(KEY)

    assert await list_keys(store) == {SAME_PROJECT_KEY, OTHER_PROJECT_KEY, OTHER_USER_KEY}


async def test_deleting_a_project_keeps_other_projects(store):
    await store.delete_project(KEY.user_id, KEY.project_id)

    assert await list_keys(store) == {OTHER_PROJECT_KEY, OTHER_USER_KEY}


async def test_deleting_a_user_is_idempotent_and_keeps_other_users(store):
    await store.delete_user(KEY.user_id)
    await store.delete_user(KEY.user_id)

    assert await list_keys(store) == {OTHER_USER_KEY}


async def test_a_transfer_merges_the_photos_into_those_of_the_target_user(store):
    await store.transfer_user(OTHER_USER_KEY.user_id, KEY.user_id)

    transferred_key = replace(OTHER_USER_KEY, user_id=KEY.user_id)
    assert await list_keys(store) == {KEY, SAME_PROJECT_KEY, OTHER_PROJECT_KEY, transferred_key}


async def test_listing_omits_photos_modified_after_the_cutoff(store):
    assert await store.list_photos(modified_before=datetime(2020, 1, 1, tzinfo=UTC)) == []


async def test_listing_ignores_directories_that_the_store_did_not_create(store, tmp_path):
    (tmp_path / "lost+found" / "a" / "b").mkdir(parents=True)

    assert len(await list_keys(store)) == 4
