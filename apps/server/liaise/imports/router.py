import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request

from liaise.access.detached import DetachedWorkspacePrincipal
from liaise.access.principal import Principal, get_principal, require_staff_role
from liaise.core.database import AppSessionFactory
from liaise.files.multipart import MULTIPART_OPENAPI, stream_file_field
from liaise.imports import service
from liaise.imports.records import Record, parse_file
from liaise.imports.schemas import ImportColumn, ImportOptions, ImportPreview, ImportSummary
from liaise.imports.tables import MAX_FILE_BYTES
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["imports"])


async def parse_upload(
    request: Request, principal: Principal, options: ImportOptions
) -> tuple[list[ImportColumn], list[Record]]:
    require_staff_role(principal, "import partners")
    content = b"".join([chunk async for chunk in stream_file_field(request, MAX_FILE_BYTES)])
    return await asyncio.to_thread(parse_file, content, options.columns)


@router.post("/workspaces/{id}/partner-imports", openapi_extra=MULTIPART_OPENAPI)
async def preview_partner_import(
    request: Request,
    options: Annotated[ImportOptions, Query()],
    session_factory: AppSessionFactory,
    principal: DetachedWorkspacePrincipal,
) -> ImportPreview:
    """Read a CSV or XLSX file, and save nothing."""
    columns, records = await parse_upload(request, principal, options)
    async with session_factory() as session:
        principal = await get_principal(
            session, principal.user_id, Workspace, principal.workspace_id
        )
        return await service.preview_import(session, principal, columns, records)


@router.post("/workspaces/{id}/partner-imports/confirm", openapi_extra=MULTIPART_OPENAPI)
async def confirm_partner_import(
    request: Request,
    options: Annotated[ImportOptions, Query()],
    session_factory: AppSessionFactory,
    principal: DetachedWorkspacePrincipal,
) -> ImportSummary:
    """Send the previewed file and `columns` again to save its new rows. A repeat adds nothing."""
    _, records = await parse_upload(request, principal, options)
    async with session_factory.begin() as session:
        return await service.confirm_import(session, principal, records)
