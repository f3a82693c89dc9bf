from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.catalogue.models import PropertyTypeRow, WorkCategoryRow
from renokira.database import SessionDependency
from renokira.projects.dependencies import OwnedProject
from renokira.records.reader import RecordT, load_by_project
from renokira.records.schemas import Project, Record, Vendor
from renokira.services import ServicesDependency


@dataclass(frozen=True)
class ProjectData:
    """A snapshot of everything that a project's exports show."""

    project: Project
    records: dict[UUID, Record]
    # In catalogue order.
    category_names: dict[str, str]
    property_type: PropertyTypeRow | None
    created_at: datetime

    def list_records(self, schema: type[RecordT]) -> list[RecordT]:
        return [record for record in self.records.values() if isinstance(record, schema)]

    def find_record(self, schema: type[RecordT], record_id: UUID | None) -> RecordT | None:
        record = self.records.get(record_id) if record_id else None
        return record if isinstance(record, schema) else None

    def get_vendor_name(self, vendor_id: UUID | None) -> str:
        vendor = self.find_record(Vendor, vendor_id)
        return vendor.name if vendor else ""

    def get_category_name(self, category_id: str) -> str:
        """A category that has left the catalogue is named after its id."""
        return self.category_names.get(category_id) or category_id.replace("_", " ").capitalize()


async def load_project_data(session: AsyncSession, project: Project, now: datetime) -> ProjectData:
    records = await load_by_project(session, project.owner_id, [project.id])
    categories = await session.execute(
        select(WorkCategoryRow.id, WorkCategoryRow.name).order_by(WorkCategoryRow.order)
    )
    return ProjectData(
        project=project,
        records={record.id: record.content for record in records if record.content},
        category_names={category.id: category.name for category in categories},
        property_type=await session.get(PropertyTypeRow, project.property_type_id),
        created_at=now,
    )


async def get_project_data(
    project: OwnedProject, session: SessionDependency, services: ServicesDependency
) -> ProjectData:
    data = await load_project_data(session, project, services.get_time())
    # Rendering is slow, so the connection returns to the pool first.
    await session.commit()
    return data


ProjectDataDependency = Annotated[ProjectData, Depends(get_project_data)]
