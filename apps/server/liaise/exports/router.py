from collections.abc import AsyncIterator

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from liaise.access.detached import DetachedWorkspacePrincipal
from liaise.access.principal import require_owner_role, require_staff_role
from liaise.core.database import AppSessionFactory
from liaise.exports.archive import stream_workspace_zip
from liaise.exports.partners import stream_partners_csv
from liaise.files.storage import AppStorage

router = APIRouter(tags=["exports"])


def create_download(
    chunks: AsyncIterator[bytes], file_name: str, media_type: str
) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return StreamingResponse(chunks, media_type=media_type, headers=headers)


@router.get("/workspaces/{id}/partner-export", response_class=StreamingResponse)
async def export_partners(
    session_factory: AppSessionFactory, principal: DetachedWorkspacePrincipal
) -> StreamingResponse:
    """Download the partners and their contacts as CSV."""
    require_staff_role(principal, "export partners")
    return create_download(
        stream_partners_csv(session_factory, principal), "partners.csv", "text/csv"
    )


@router.get("/workspaces/{id}/export", response_class=StreamingResponse)
async def export_workspace(
    storage: AppStorage, principal: DetachedWorkspacePrincipal
) -> StreamingResponse:
    """Download everything that the owner reads, as a ZIP of JSON and files."""
    require_owner_role(principal, "export the workspace")
    return create_download(
        stream_workspace_zip(storage, principal), "workspace.zip", "application/zip"
    )
