import pytest

from tests.photos.sample_images import create_jpeg


@pytest.fixture
def photos_path(project):
    return f"/projects/{project['id']}/photos"


@pytest.fixture
def upload_photo(client, photos_path):
    async def post_photo(content=None, *, content_type="image/jpeg", sender=client, **fields):
        return await sender.post(
            photos_path,
            data={"kind": "progress", "source": "own"} | fields,
            files={"file": ("../photo.jpg", content or create_jpeg(), content_type)},
        )

    return post_photo


@pytest.fixture
def count_files(settings):
    return lambda: len(list(settings.media_directory.rglob("*.jpg")))
