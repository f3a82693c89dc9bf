from typing import Annotated
from uuid import UUID

from fastapi import Depends

from renokira.auth.dependencies import CurrentUserId
from renokira.database import SessionDependency
from renokira.records.reader import get_owned_record
from renokira.records.schemas import Project


async def get_owned_project(
    project_id: UUID, user_id: CurrentUserId, session: SessionDependency
) -> Project:
    return await get_owned_record(session, user_id, Project, project_id, project_id)


# Answers 403 for another user's project, and 404 for an unknown or deleted one.
OwnedProject = Annotated[Project, Depends(get_owned_project)]


async def get_owned_project_id(project: OwnedProject) -> UUID:
    return project.id


OwnedProjectId = Annotated[UUID, Depends(get_owned_project_id)]
