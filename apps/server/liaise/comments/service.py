from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.comments import (
    can_delete_comment,
    can_edit_comment,
    match_comment_reader,
    select_readable_comments,
)
from liaise.access.principal import Principal, require_permission
from liaise.access.projects import resolve_visibility
from liaise.access.rows import get_row
from liaise.access.tasks import select_readable_tasks
from liaise.comments.models import TaskComment
from liaise.comments.schemas import CommentCreate, CommentResponse, CommentUpdate
from liaise.core.clock import get_current_time
from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.core.models import Visibility, match_ids
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.notifications.creation import notify_users
from liaise.notifications.models import Notification, NotificationKind
from liaise.people.service import load_people
from liaise.projects.models import Project
from liaise.realtime.publisher import publish_staff_change
from liaise.tasks.models import Task
from liaise.tasks.service import lock_task, publish_task_change
from liaise.workspaces.models import Membership, MembershipStatus


async def fetch_comment_page(
    session: AsyncSession, principal: Principal, comments: Select[TaskComment], query: PageQuery
) -> Page[CommentResponse]:
    statement = comments.join(Project, Project.id == Task.project_id).add_columns(Project.archived)
    sort_key = (TaskComment.created_at, TaskComment.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    user_ids = [id_ for row, *_ in rows for id_ in (row.author_id, *row.mentioned_user_ids)]
    people = await load_people(session, principal, user_ids)
    items = [
        CommentResponse(
            id=comment.id,
            task_id=comment.task_id,
            author=people.get(comment.author_id),
            body=comment.body,
            mentions=[people[id_] for id_ in comment.mentioned_user_ids if id_ in people],
            visibility=comment.visibility,
            created_at=comment.created_at,
            edited_at=comment.edited_at,
            can_edit=not is_archived and can_edit_comment(principal, comment),
            can_delete=not is_archived and can_delete_comment(principal, comment),
        )
        for comment, is_archived, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_comments(
    session: AsyncSession, principal: Principal, task_id: UUID, query: PageQuery
) -> Page[CommentResponse]:
    await get_row(session, select_readable_tasks(principal), task_id)
    comments = select_readable_comments(principal).where(TaskComment.task_id == task_id)
    return await fetch_comment_page(session, principal, comments, query)


async def get_comment(
    session: AsyncSession, principal: Principal, comment_id: UUID
) -> CommentResponse:
    comments = select_readable_comments(principal).where(TaskComment.id == comment_id)
    page = await fetch_comment_page(session, principal, comments, PageQuery())
    if not page.items:
        raise NotFoundError(TaskComment, comment_id)
    return page.items[0]


async def notify_mentioned_users(
    session: AsyncSession, principal: Principal, comment: TaskComment, user_ids: Collection[UUID]
) -> None:
    """Notify those of `user_ids` who read `comment`. Answer 422 if one is an unreadable person."""
    if not user_ids:
        return
    people = await load_people(session, principal, user_ids)
    if unknown_ids := [user_id for user_id in user_ids if user_id not in people]:
        reason = f"member with userId={min(unknown_ids)} was not found."
        raise InvalidFieldError("mentioned_user_ids", "not_found", reason)
    reader_ids = await session.scalars(
        select(Membership.user_id).where(
            TaskComment.id == comment.id,
            match_comment_reader(),
            match_ids(Membership.user_id, user_ids),
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    await notify_users(session, principal, NotificationKind.MENTION, comment.id, reader_ids.all())


async def publish_comment_change(session: AsyncSession, task: Task, comment: TaskComment) -> None:
    """A comment is published as a change of its task, to the comment's readers."""
    if comment.visibility is Visibility.SHARED and comment.project_id == task.project_id:
        await publish_task_change(session, task)
    else:
        await publish_staff_change(session, "task", task.id, task.workspace_id)


async def create_comment(
    session: AsyncSession, principal: Principal, task_id: UUID, body: CommentCreate
) -> CommentResponse:
    task, project = await lock_task(session, principal, task_id)
    visibility = resolve_visibility(principal, project, body.visibility)
    comment = TaskComment(
        id=body.id,
        workspace_id=task.workspace_id,
        task_id=task.id,
        project_id=project.id,
        author_id=principal.user_id,
        body=body.body,
        mentioned_user_ids=body.mentioned_user_ids,
        visibility=visibility if task.visibility is Visibility.SHARED else Visibility.STAFF_ONLY,
    )
    session.add(comment)
    await notify_mentioned_users(session, principal, comment, body.mentioned_user_ids)
    await publish_comment_change(session, task, comment)
    return await get_comment(session, principal, comment.id)


async def lock_comment(
    session: AsyncSession, principal: Principal, comment_id: UUID
) -> tuple[Task, TaskComment]:
    readable = select_readable_comments(principal)
    task_id = (await get_row(session, readable, comment_id)).task_id
    task, _ = await lock_task(session, principal, task_id)
    return task, await get_row(session, readable, comment_id, lock=True)


async def update_comment(
    session: AsyncSession, principal: Principal, comment_id: UUID, body: CommentUpdate
) -> None:
    task, comment = await lock_comment(session, principal, comment_id)
    require_permission(can_edit_comment(principal, comment), principal, "edit this comment")
    if "mentioned_user_ids" in body.get_changes():
        added_ids = set(body.mentioned_user_ids) - set(comment.mentioned_user_ids)
        await notify_mentioned_users(session, principal, comment, added_ids)
        comment.mentioned_user_ids = body.mentioned_user_ids
    if body.body != comment.body:
        comment.body, comment.edited_at = body.body, get_current_time()
    await publish_comment_change(session, task, comment)


async def delete_comment(session: AsyncSession, principal: Principal, comment_id: UUID) -> None:
    task, comment = await lock_comment(session, principal, comment_id)
    require_permission(can_delete_comment(principal, comment), principal, "delete this comment")
    await session.execute(delete(Notification).where(Notification.source_id == comment.id))
    await session.delete(comment)
    await publish_comment_change(session, task, comment)
