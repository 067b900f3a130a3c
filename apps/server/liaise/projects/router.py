from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.principal import WorkspacePrincipal
from liaise.access.projects import ProjectPrincipal
from liaise.core.database import RequestSession
from liaise.core.pagination import Page
from liaise.core.schemas import PathId, PathUserId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.people.schemas import MemberQuery, MemberResponse
from liaise.projects import listing, responses, roster, service
from liaise.projects.models import Project
from liaise.projects.schemas import (
    GroupedProject,
    GroupedProjectQuery,
    ProjectCreate,
    ProjectDelete,
    ProjectQuery,
    ProjectResponse,
    ProjectSummary,
    ProjectUpdate,
)
from liaise.workflows import projects as workflows
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["projects"])


@router.get("/workspaces/{id}/projects")
async def list_projects(
    query: Annotated[ProjectQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[ProjectSummary]:
    return await listing.list_projects(session, principal, query)


@router.get("/workspaces/{id}/grouped-projects")
async def list_grouped_projects(
    query: Annotated[GroupedProjectQuery, Query()],
    session: RequestSession,
    principal: WorkspacePrincipal,
) -> Page[GroupedProject]:
    """List each project once in each of its groups. Projects without a group come last."""
    return await listing.list_grouped_projects(session, principal, query)


@router.post("/workspaces/{id}/projects", status_code=201)
async def create_project(
    workspace_id: PathId, body: ProjectCreate, session: RequestSession, create: IdempotentCreate
) -> ProjectResponse:
    if project := await create.replay(Project, body.id, responses.get_project):
        return project
    principal = await create.get_principal(Workspace, workspace_id)
    return await service.create_project(session, principal, body)


@router.get("/projects/{id}")
async def get_project(
    project_id: PathId, session: RequestSession, principal: ProjectPrincipal
) -> ProjectResponse:
    return await responses.get_project(session, principal, project_id)


@router.patch("/projects/{id}")
async def update_project(
    project_id: PathId,
    body: ProjectUpdate,
    session: RequestSession,
    principal: ProjectPrincipal,
    is_new: IsNewUpdate,
) -> ProjectResponse:
    if is_new:
        await service.update_project(session, principal, project_id, body)
    return await responses.get_project(session, principal, project_id)


@router.delete("/projects/{id}", status_code=204)
async def delete_project(
    project_id: PathId, body: ProjectDelete, session: RequestSession, principal: ProjectPrincipal
) -> None:
    await workflows.delete_project(session, principal, project_id, body.confirmation_name)


@router.get("/projects/{id}/members")
async def list_project_members(
    project_id: PathId,
    query: Annotated[MemberQuery, Query()],
    session: RequestSession,
    principal: ProjectPrincipal,
) -> Page[MemberResponse]:
    return await roster.list_project_members(session, principal, project_id, query)


@router.put("/projects/{id}/members/{userId}", status_code=204)
async def add_project_member(
    project_id: PathId, user_id: PathUserId, session: RequestSession, principal: ProjectPrincipal
) -> None:
    await roster.add_project_member(session, principal, project_id, user_id)


@router.delete("/projects/{id}/members/{userId}", status_code=204)
async def remove_project_member(
    project_id: PathId, user_id: PathUserId, session: RequestSession, principal: ProjectPrincipal
) -> None:
    await workflows.remove_project_member(session, principal, project_id, user_id)
