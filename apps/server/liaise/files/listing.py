from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import (
    can_change_file,
    can_change_file_visibility,
    select_readable_files,
    select_readable_project_files,
)
from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_row
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.files.models import FileItem
from liaise.files.schemas import FileFields, FileResponse
from liaise.people.service import load_people
from liaise.projects.models import Project

IS_ARCHIVED = select(Project.archived).where(Project.id == FileItem.project_id).label("is_archived")


def select_file_rows(files: Select[FileItem]) -> Select[*tuple[Any, ...]]:
    return files.add_columns(IS_ARCHIVED)


async def create_file_responses(
    session: AsyncSession, principal: Principal, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[FileResponse]:
    people = await load_people(session, principal, [row.FileItem.uploader_id for row in rows])
    responses = []
    for file, is_archived, *_ in rows:
        can_change = not is_archived and can_change_file(principal, file)
        responses.append(
            FileResponse(
                **dict(FileFields.from_row(file)),
                uploader=people.get(file.uploader_id),
                upload_url=f"/files/{file.id}/content",
                can_edit=can_change,
                can_change_visibility=can_change and can_change_file_visibility(principal, file),
                can_delete=can_change,
            )
        )
    return responses


async def get_file(session: AsyncSession, principal: Principal, file_id: UUID) -> FileResponse:
    statement = select_file_rows(select_readable_files(principal)).where(FileItem.id == file_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(FileItem, file_id)
    [file] = await create_file_responses(session, principal, [row])
    return file


async def list_project_files(
    session: AsyncSession, principal: Principal, project_id: UUID, query: PageQuery
) -> Page[FileResponse]:
    await get_row(session, select_readable_projects(principal), project_id)
    files = select_readable_project_files(principal).where(FileItem.project_id == project_id)
    rows, next_cursor = await fetch_page(
        session, select_file_rows(files), [FileItem.created_at, FileItem.id], query, descending=True
    )
    items = await create_file_responses(session, principal, rows)
    return Page(items=items, next_cursor=next_cursor)
