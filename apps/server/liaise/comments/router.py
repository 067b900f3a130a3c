from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.principal import Principal, create_principal_dependency
from liaise.comments import service
from liaise.comments.models import TaskComment
from liaise.comments.schemas import CommentCreate, CommentResponse, CommentUpdate
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.tasks.models import Task
from liaise.tasks.router import TaskPrincipal

router = APIRouter(tags=["comments"])

CommentPrincipal = Annotated[Principal, Depends(create_principal_dependency(TaskComment))]


@router.get("/tasks/{id}/comments")
async def list_comments(
    task_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: TaskPrincipal,
) -> Page[CommentResponse]:
    """List newest first."""
    return await service.list_comments(session, principal, task_id, query)


@router.post("/tasks/{id}/comments", status_code=201)
async def create_comment(
    task_id: PathId, body: CommentCreate, session: RequestSession, create: IdempotentCreate
) -> CommentResponse:
    if comment := await create.replay(TaskComment, body.id, service.get_comment):
        return comment
    principal = await create.get_principal(Task, task_id)
    return await service.create_comment(session, principal, task_id, body)


@router.patch("/comments/{id}")
async def update_comment(
    comment_id: PathId,
    body: CommentUpdate,
    session: RequestSession,
    principal: CommentPrincipal,
    is_new: IsNewUpdate,
) -> CommentResponse:
    if is_new:
        await service.update_comment(session, principal, comment_id, body)
    return await service.get_comment(session, principal, comment_id)


@router.delete("/comments/{id}", status_code=204)
async def delete_comment(
    comment_id: PathId, session: RequestSession, principal: CommentPrincipal
) -> None:
    await service.delete_comment(session, principal, comment_id)
