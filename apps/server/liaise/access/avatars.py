"""An avatar is readable by its user, and by whoever may see that user in some workspace."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.people import select_readable_people
from liaise.access.principal import Principal
from liaise.access.workspaces import select_readable_workspaces
from liaise.workspaces.models import Membership, Workspace


async def list_principals(session: AsyncSession, user_id: UUID) -> list[Principal]:
    """Return the principal of `user_id` in each of their workspaces."""
    statement = select_readable_workspaces(user_id).with_only_columns(Workspace.id, Membership.role)
    return [Principal(user_id, *row) for row in await session.execute(statement)]


async def can_read_avatar(session: AsyncSession, reader_id: UUID, user_id: UUID) -> bool:
    if reader_id == user_id:
        return True
    for principal in await list_principals(session, reader_id):
        person = select_readable_people(principal).where(Membership.user_id == user_id)
        if await session.scalar(select(person.exists())):
            return True
    return False
