"""The records of the demo account, as sync changes, dated relative to today."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import uuid4

Json = dict[str, Any]

PERCENT_DONE_BY_CATEGORY = {
    **dict.fromkeys(["design", "preliminaries", "hacking", "rewiring", "repiping"], 100),
    **dict.fromkeys(["windows", "bathrooms", "electrical", "aircon"], 100),
    "tiling": 80,
}


@dataclass
class DemoProject:
    catalogue: Json
    today: date
    id: str = field(default_factory=lambda: str(uuid4()))
    changes: list[Json] = field(default_factory=list)
    task_ids: dict[str, str] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> str:
        return (self.today + timedelta(days=day_offset)).isoformat()

    def add_record(self, entity: str, record_id: str | None = None, **fields: object) -> str:
        record_id = record_id or str(uuid4())
        timestamp = int(datetime.now(UTC).timestamp() * 1000)
        self.changes.append(
            {
                "entity": entity,
                "id": record_id,
                "projectId": self.id,
                "isDeleted": False,
                "fields": fields,
                "timestamps": dict.fromkeys(fields, timestamp),
            }
        )
        return record_id

    def add_plan(self, preset_id: str, progress: dict[str, int], **fields: object) -> list[str]:
        """Add the project and its tasks, and return its category ids.

        The app takes the estimate lines from the catalogue, because none is saved.
        """
        category_ids: list[str] = next(
            preset["categoryIds"]
            for preset in self.catalogue["scopePresets"]
            if (preset["id"], preset["group"]) == (preset_id, "hdb")
        )
        self.add_record("project", self.id, tier="standard", categoryIds=category_ids, **fields)
        self.add_tasks(category_ids, progress)
        return category_ids

    def add_tasks(self, category_ids: list[str], progress: dict[str, int]) -> None:
        # By category id, every category that precedes it, directly or through others.
        ancestors: dict[str, set[str]] = {}
        for category in self.catalogue["workCategories"]:
            links = category["predecessorCategoryIds"]
            ancestors[category["id"]] = set(links).union(*(ancestors[link] for link in links))
            if category["id"] not in category_ids:
                continue
            preceding = ancestors[category["id"]].intersection(category_ids)
            # As in the app, a link that other links imply is not stored.
            direct = preceding.difference(*(ancestors[link] for link in preceding))
            percent_done = progress.get(category["id"], 0)
            self.task_ids[category["id"]] = self.add_record(
                "task",
                name=category["name"],
                categoryId=category["id"],
                order=category["order"],
                durationDays=category["defaultDurationDays"],
                predecessorIds=[self.task_ids[link] for link in sorted(direct)],
                status={0: "not_started", 100: "done"}.get(percent_done, "in_progress"),
                percentDone=percent_done,
                isMilestone=category["milestoneName"] is not None,
                milestoneName=category["milestoneName"],
            )
        self.task_ids["handover"] = self.add_record(
            "task", name="Handover", order=100, durationDays=1, isMilestone=True, isHandover=True
        )


def add_main_contract(project: DemoProject, category_ids: list[str]) -> str:
    """Add two competing quotes and the stages of the accepted one. Return its vendor's id."""
    covered_ids = [id_ for id_ in category_ids if id_ not in ("aircon", "curtains")]
    vendor_id = project.add_record("vendor", name="Oakline Interiors", trade="Interior designer")
    other_vendor_id = project.add_record("vendor", name="Northpoint Reno", trade="Contractor")
    quote_id = project.add_record(
        "quote",
        vendorId=vendor_id,
        status="accepted",
        isMainContract=True,
        items=[{"categoryId": id_, "amount": None} for id_ in covered_ids],
        lumpSum=68_000,
        date=project.get_date(-50),
    )
    project.add_record(
        "quote",
        vendorId=other_vendor_id,
        isMainContract=True,
        items=[
            {"categoryId": id_, "amount": None}
            for id_ in covered_ids
            if id_ not in ("rewiring", "windows")
        ],
        lumpSum=63_500,
        date=project.get_date(-48),
    )
    for note, amount, day_offset, category_id in [
        ("Deposit", 6_800, -42, None),
        ("Start of works", 10_200, -19, "hacking"),
        ("Wet works done", 20_400, 1, "tiling"),
        ("Carpentry installed", 23_800, 29, "carpentry"),
        ("Handover", 6_800, 41, "handover"),
    ]:
        project.add_record(
            "expense",
            note=note,
            amount=amount,
            date=project.get_date(day_offset),
            paid=day_offset < 0,
            categoryId="main_contract",
            vendorId=vendor_id,
            quoteId=quote_id,
            taskId=project.task_ids[category_id] if category_id else None,
        )
    return vendor_id


def build_renovation_in_progress(catalogue: Json, today: date) -> DemoProject:
    project = DemoProject(catalogue, today)
    category_ids = project.add_plan(
        "resale_full",
        PERCENT_DONE_BY_CATEGORY,
        name="Tampines resale",
        propertyTypeId="hdb_4_room",
        ageYears=24,
        floorAreaSqm=93,
        startDate=project.get_date(-35),
        budgetSgd=88_000,
    )
    contractor_id = add_main_contract(project, category_ids)
    installer_id = project.add_record("vendor", name="Coolbreeze Aircon", trade="Aircon")
    for note, amount, day_offset, category_id, vendor_id in [
        ("System 3 with new trunking", 4_680, -6, "aircon", installer_id),
        ("Hob, hood and oven", 2_149.90, -11, "appliances", None),
        ("Sofa deposit", 600, -3, "furniture", None),
    ]:
        project.add_record(
            "expense",
            note=note,
            amount=amount,
            date=project.get_date(day_offset),
            paid=True,
            categoryId=category_id,
            vendorId=vendor_id,
        )
    project.add_record(
        "changeOrder",
        title="Shower niche in both bathrooms",
        costDelta=760,
        daysDelta=2,
        status="approved",
        reason="Easier to build before the wall tiles go up.",
    )
    project.add_record("changeOrder", title="Sintered stone backsplash", costDelta=1_450)
    project.add_record(
        "defect",
        room="Master bathroom",
        description="Hollow tile beside the floor trap",
        vendorId=contractor_id,
    )
    return project


def build_renovation_in_planning(catalogue: Json, today: date) -> DemoProject:
    project = DemoProject(catalogue, today)
    project.add_plan(
        "kitchen_and_bathrooms",
        {},
        name="Mum's kitchen",
        propertyTypeId="hdb_3_room",
        ageYears=38,
        floorAreaSqm=68,
        startDate=project.get_date(70 - today.weekday()),
    )
    return project
