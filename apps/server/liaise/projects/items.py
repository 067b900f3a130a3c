"""What tasks, events and notes share as items that a project may hold."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.models import Visibility
from liaise.events.models import Event
from liaise.notes.models import MeetingNote
from liaise.projects.locking import get_writable_project
from liaise.projects.models import Project
from liaise.realtime.publisher import (
    Audience,
    EntityChange,
    EntityName,
    create_project_audience,
    publish_access_loss,
    publish_change,
)
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Role

ItemT = TypeVar("ItemT", Task, Event, MeetingNote)


async def get_optional_project(
    session: AsyncSession,
    principal: Principal,
    project_id: UUID | None,
    field_name: str | None = None,
) -> Project | None:
    if project_id is None:
        return None
    return await get_writable_project(session, principal, project_id, field_name)


async def lock_item(
    session: AsyncSession, principal: Principal, readable: Select[ItemT], item_id: UUID
) -> tuple[ItemT, Project | None]:
    """Lock an item after its project, which must not be archived; see projects.locking."""
    project_id = (await get_row(session, readable, item_id)).project_id
    project = await get_optional_project(session, principal, project_id)
    item = await get_row(session, readable, item_id, lock=True)
    if item.project_id != project_id:
        project = await get_optional_project(session, principal, item.project_id)
    return item, project


async def publish_item_change(
    session: AsyncSession,
    entity: EntityName,
    item: Event | MeetingNote,
    reader_ids: Select[UUID],
) -> None:
    """Notify the readers of `item`. `reader_ids` is used if the item is outside a project."""
    if item.project_id is None:
        audience = Audience(user_ids=list(await session.scalars(reader_ids)))
    else:
        is_shared = item.visibility is Visibility.SHARED
        audience = create_project_audience(item.workspace_id, item.project_id, is_shared)
    change = EntityChange(
        entity=entity, id=item.id, workspace_id=item.workspace_id, project_id=item.project_id
    )
    await publish_change(session, audience, change)


@asynccontextmanager
async def track_guest_access_loss(
    session: AsyncSession, principal: Principal, reader_ids: Select[UUID]
) -> AsyncIterator[None]:
    """Publish an access loss to each guest whom the block removes from `reader_ids`.

    `reader_ids` selects from Membership.
    """
    guest_ids = reader_ids.where(
        Membership.role == Role.GUEST, Membership.user_id != principal.user_id
    )
    previous_ids = set(await session.scalars(guest_ids))
    yield
    if previous_ids:
        for guest_id in sorted(previous_ids - set(await session.scalars(guest_ids))):
            await publish_access_loss(session, principal.workspace_id, guest_id)
