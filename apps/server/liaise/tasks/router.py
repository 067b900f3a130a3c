from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.access.projects import ProjectPrincipal
from liaise.core.database import RequestSession
from liaise.core.pagination import Page
from liaise.core.schemas import PathId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.projects.models import Project
from liaise.tasks import listing, service
from liaise.tasks.models import Task
from liaise.tasks.schemas import (
    AssignedTaskQuery,
    ProjectTaskQuery,
    TaskCreate,
    TaskResponse,
    TaskUpdate,
)

router = APIRouter(tags=["tasks"])

TaskPrincipal = Annotated[Principal, Depends(create_principal_dependency(Task))]


@router.get("/workspaces/{id}/assigned-tasks")
async def list_assigned_tasks(
    query: Annotated[AssignedTaskQuery, Query()],
    session: RequestSession,
    principal: WorkspacePrincipal,
) -> Page[TaskResponse]:
    """List the caller's tasks behind one figure of the personal dashboard."""
    return await listing.list_assigned_tasks(session, principal, query)


@router.get("/projects/{id}/tasks")
async def list_project_tasks(
    project_id: PathId,
    query: Annotated[ProjectTaskQuery, Query()],
    session: RequestSession,
    principal: ProjectPrincipal,
) -> Page[TaskResponse]:
    """List by status, then by due date; done tasks by latest completion."""
    return await listing.list_project_tasks(session, principal, project_id, query)


@router.post("/projects/{id}/tasks", status_code=201)
async def create_task(
    project_id: PathId, body: TaskCreate, session: RequestSession, create: IdempotentCreate
) -> TaskResponse:
    if task := await create.replay(Task, body.id, listing.get_task):
        return task
    principal = await create.get_principal(Project, project_id)
    return await service.create_task(session, principal, project_id, body)


@router.get("/tasks/{id}")
async def get_task(
    task_id: PathId, session: RequestSession, principal: TaskPrincipal
) -> TaskResponse:
    return await listing.get_task(session, principal, task_id)


@router.patch("/tasks/{id}")
async def update_task(
    task_id: PathId,
    body: TaskUpdate,
    session: RequestSession,
    principal: TaskPrincipal,
    is_new: IsNewUpdate,
) -> TaskResponse:
    if is_new:
        await service.update_task(session, principal, task_id, body)
    return await listing.get_task(session, principal, task_id)


@router.delete("/tasks/{id}", status_code=204)
async def delete_task(task_id: PathId, session: RequestSession, principal: TaskPrincipal) -> None:
    await service.delete_task(session, principal, task_id)
