"""Creates, changes and deletes file rows. `uploads` stores their contents."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import select_readable_channels
from liaise.access.files import can_change_file, can_change_file_visibility, select_readable_files
from liaise.access.principal import Principal, require_permission
from liaise.access.projects import resolve_visibility
from liaise.access.rows import get_referenced_rows, get_row
from liaise.core.errors import InvalidFieldError
from liaise.core.models import Visibility
from liaise.files.models import FileItem, FileStatus
from liaise.files.schemas import FileCreate, FileUpdate
from liaise.projects.locking import get_writable_project
from liaise.projects.roster import publish_guest_access_loss
from liaise.realtime.publisher import (
    Audience,
    EntityChange,
    create_project_audience,
    publish_change,
)


async def publish_file_change(session: AsyncSession, file: FileItem) -> None:
    """Notify those who can read `file` in its current state."""
    if file.message_id is not None:
        audience = Audience(members_of_channel_id=file.channel_id)
    elif file.project_id and file.visibility and file.status is FileStatus.READY:
        is_shared = file.visibility is Visibility.SHARED
        audience = create_project_audience(file.workspace_id, file.project_id, is_shared)
    else:
        return
    change = EntityChange(
        entity="file", id=file.id, workspace_id=file.workspace_id, project_id=file.project_id
    )
    await publish_change(session, audience, change)


def create_visibility_error() -> InvalidFieldError:
    reason = "only a file that is uploaded to a project, without channelId, has a visibility."
    return InvalidFieldError("visibility", "extra_forbidden", reason)


async def create_file(session: AsyncSession, principal: Principal, body: FileCreate) -> None:
    project_id, visibility = body.project_id, None
    if body.channel_id is not None:
        readable = select_readable_channels(principal)
        [channel] = await get_referenced_rows(session, readable, [body.channel_id], "channel_id")
        if project_id not in (None, channel.project_id):
            reason = f"{project_id} is not the project of channelId={channel.id}."
            raise InvalidFieldError("project_id", "not_found", reason)
        project_id = channel.project_id
    if project_id is not None:
        project = await get_writable_project(session, principal, project_id, "project_id")
        if body.channel_id is None:
            visibility = resolve_visibility(principal, project, body.visibility)
    if body.visibility is not None and visibility is None:
        raise create_visibility_error()
    session.add(
        FileItem(
            **body.model_dump(by_alias=False, exclude={"project_id", "visibility"}),
            project_id=project_id,
            visibility=visibility,
            uploader_id=principal.user_id,
            status=FileStatus.UPLOADING,
        )
    )


async def lock_file(session: AsyncSession, principal: Principal, file_id: UUID) -> FileItem:
    """Lock a file that the principal may change."""
    readable = select_readable_files(principal)
    file = await get_row(session, readable, file_id)
    if file.project_id is not None:
        await get_writable_project(session, principal, file.project_id)
    file = await get_row(session, readable, file_id, lock=True)
    require_permission(can_change_file(principal, file), principal, "change this file")
    return file


async def update_file(
    session: AsyncSession, principal: Principal, file: FileItem, body: FileUpdate
) -> None:
    """`file` comes from `lock_file`."""
    changes = body.get_changes()
    # Readers from before a change of visibility are notified as well.
    await publish_file_change(session, file)
    if changes.get("visibility", file.visibility) != file.visibility:
        if file.visibility is None:
            raise create_visibility_error()
        is_permitted = can_change_file_visibility(principal, file)
        require_permission(is_permitted, principal, "change the visibility of this file")
        file.visibility = body.visibility
        if file.project_id is not None and file.visibility is Visibility.STAFF_ONLY:
            await publish_guest_access_loss(session, principal, file.project_id)
        await publish_file_change(session, file)
    file.name = changes.get("name", file.name)


async def delete_file(session: AsyncSession, file: FileItem) -> None:
    await session.delete(file)
    await publish_file_change(session, file)
