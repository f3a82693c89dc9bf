"""The data and images of the defect list PDF."""

from collections import Counter, defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from renokira.exports.formatting import format_date
from renokira.exports.project_data import ProjectData
from renokira.exports.project_heading import describe_project
from renokira.photos.media_store import MediaStore, PhotoKey
from renokira.records.schemas import Defect, Photo
from renokira.singapore_time import get_singapore_date


def get_image_name(photo: Photo) -> str:
    return f"{photo.id}.jpg"


async def read_defect_images(data: ProjectData, media_store: MediaStore) -> dict[str, bytes]:
    """Return thumbnails by file name. A photo whose file is missing is left out."""
    images = {}
    for photo in data.list_records(Photo):
        if data.find_record(Defect, photo.defect_id):
            key = PhotoKey(data.project.owner_id, photo.project_id, photo.id)
            if content := await media_store.read_photo(key, "thumbnail"):
                images[get_image_name(photo)] = content
    return images


def get_room_key(defect: Defect) -> str:
    return defect.room.strip().casefold()


def build_defect_document(data: ProjectData, image_names: Collection[str]) -> dict[str, Any]:
    images: defaultdict[UUID | None, list[str]] = defaultdict(list)
    for photo in sorted(data.list_records(Photo), key=lambda photo: photo.taken_at):
        if get_image_name(photo) in image_names:
            images[photo.defect_id].append(get_image_name(photo))

    defects = data.list_records(Defect)
    defects.sort(key=lambda defect: (get_room_key(defect), defect.created_at, defect.id))
    rooms: dict[str, dict[str, Any]] = {}
    for number, defect in enumerate(defects, start=1):
        name = defect.room.strip() or "Elsewhere"
        room = rooms.setdefault(get_room_key(defect), {"name": name, "defects": []})
        reported = f"Reported {format_date(get_singapore_date(defect.created_at))}"
        room["defects"].append(
            {
                "number": number,
                "description": defect.description,
                "details": list(filter(None, [data.get_vendor_name(defect.vendor_id), reported])),
                "status": defect.status,
                "images": images[defect.id],
            }
        )
    counts = Counter(defect.status for defect in defects)
    return {
        "project": describe_project(data),
        "figures": [
            ("Open", str(counts["open"])),
            ("Fixed", str(counts["fixed"])),
            ("Checked", str(counts["checked"])),
        ],
        "rooms": list(rooms.values()),
    }
