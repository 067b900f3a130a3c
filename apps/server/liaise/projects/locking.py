"""Fetches a project in order to write to it or to its items.

Lock order: project, then membership, then item. A write to an item takes a share lock on its
project, so it cannot interleave with archiving, a change of type or a change of the roster.
"""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal, cache_by_principal
from liaise.access.projects import require_unarchived_project, select_readable_projects
from liaise.access.rows import get_referenced_rows, get_row
from liaise.projects.models import Project


@cache_by_principal
def select_share_locked_projects(principal: Principal) -> Select[Project]:
    return select_readable_projects(principal).with_for_update(of=Project, read=True)


async def get_writable_project(
    session: AsyncSession, principal: Principal, project_id: UUID, field_name: str | None = None
) -> Project:
    """Share-lock an unarchived project. Pass `field_name` if the id comes from a request body."""
    readable = select_share_locked_projects(principal)
    if field_name is None:
        project = await get_row(session, readable, project_id)
    else:
        [project] = await get_referenced_rows(session, readable, [project_id], field_name)
    require_unarchived_project(project)
    return project


async def lock_project(session: AsyncSession, principal: Principal, project_id: UUID) -> Project:
    """Lock a project exclusively, to change its fields or its roster."""
    return await get_row(session, select_readable_projects(principal), project_id, lock=True)
