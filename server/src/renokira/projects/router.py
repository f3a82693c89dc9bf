"""CRUD routes for projects and their records.

The body and response types are derived at run time, which mypy cannot follow in an annotation.
"""

# mypy: disable-error-code="valid-type, attr-defined"

from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic.alias_generators import to_snake

from renokira.errors import declare_errors
from renokira.projects.dependencies import OwnedProject, OwnedProjectId
from renokira.projects.schemas import Page, PageQueryDependency
from renokira.projects.service import RecordServiceDependency
from renokira.records.derived_schemas import derive_create_type, derive_patch_type
from renokira.records.entities import CHANGE_ORDER, EXPENSE, PHOTO, PROJECT, TASK, VENDOR, Entity
from renokira.records.schemas import Project

router = APIRouter(
    prefix="/projects", tags=["projects"], responses=declare_errors(401, 403, 404, 409)
)

ProjectCreate = derive_create_type(PROJECT)
ProjectPatch = derive_patch_type(PROJECT)


@router.get("")
async def list_projects(
    query: PageQueryDependency, service: RecordServiceDependency
) -> Page[Project]:
    return await service.list_page(Project, service.user_id, query)


@router.post("", status_code=201)
async def create_project(body: ProjectCreate, service: RecordServiceDependency) -> Project:
    project_id = body.get("id") or uuid4()
    return await service.create_record(Project, project_id, project_id, body)


@router.get("/{project_id}")
async def get_project(project: OwnedProject) -> Project:
    return project


@router.patch("/{project_id}")
async def update_project(
    project: OwnedProject, body: ProjectPatch, service: RecordServiceDependency
) -> Project:
    return await service.update_record(project, body)


@router.delete("/{project_id}", status_code=204)
async def delete_project(project: OwnedProject, service: RecordServiceDependency) -> None:
    await service.delete_record(project)


def add_record_routes(entity: Entity) -> None:
    """Add the routes under /projects/{project_id}/<entity in plural kebab case>."""
    schema = entity.schema
    create_type = derive_create_type(entity)
    patch_type = derive_patch_type(entity)
    name = to_snake(entity.name)
    list_path = f"/{{project_id}}/{name.replace('_', '-')}s"
    record_path = f"{list_path}/{{record_id}}"

    @router.get(list_path, name=f"list_{name}s")
    async def list_records(
        project_id: OwnedProjectId, query: PageQueryDependency, service: RecordServiceDependency
    ) -> Page[schema]:
        return await service.list_page(schema, project_id, query)

    if not entity.is_server_created:

        @router.post(list_path, name=f"create_{name}", status_code=201)
        async def create_record(
            project_id: OwnedProjectId, body: create_type, service: RecordServiceDependency
        ) -> schema:
            return await service.create_record(schema, project_id, body.get("id") or uuid4(), body)

    @router.get(record_path, name=f"get_{name}")
    async def get_record(
        project_id: OwnedProjectId, record_id: UUID, service: RecordServiceDependency
    ) -> schema:
        return await service.get_record(schema, project_id, record_id)

    @router.patch(record_path, name=f"update_{name}")
    async def update_record(
        project_id: OwnedProjectId,
        record_id: UUID,
        body: patch_type,
        service: RecordServiceDependency,
    ) -> schema:
        record = await service.get_record(schema, project_id, record_id)
        return await service.update_record(record, body)

    @router.delete(record_path, name=f"delete_{name}", status_code=204)
    async def delete_record(
        project_id: OwnedProjectId, record_id: UUID, service: RecordServiceDependency
    ) -> None:
        await service.delete_record(await service.get_record(schema, project_id, record_id))


for child_entity in (TASK, EXPENSE, VENDOR, CHANGE_ORDER, PHOTO):
    add_record_routes(child_entity)
