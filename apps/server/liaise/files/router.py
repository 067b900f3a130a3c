from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from liaise.access.authentication import DetachedIdentity
from liaise.access.principal import Principal, create_principal_dependency
from liaise.access.projects import ProjectPrincipal
from liaise.core.database import RequestSession
from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.files import downloads, listing, service, uploads
from liaise.files.downloads import CONTENT_OPENAPI
from liaise.files.models import FileItem
from liaise.files.multipart import (
    MULTIPART_OPENAPI,
    read_image_field,
    stream_file_field,
)
from liaise.files.schemas import FileCreate, FileResponse, FileUpdate
from liaise.files.storage import AppStorage
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.workflows import files as file_workflows
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["files"])

FilePrincipal = Annotated[Principal, Depends(create_principal_dependency(FileItem))]


@router.get("/projects/{id}/files")
async def list_project_files(
    project_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: ProjectPrincipal,
) -> Page[FileResponse]:
    """List the project's uploads and its channel's attachments, newest first."""
    return await listing.list_project_files(session, principal, project_id, query)


@router.post("/files", status_code=201)
async def create_file(
    body: FileCreate, session: RequestSession, create: IdempotentCreate
) -> FileResponse:
    if file := await create.replay(FileItem, body.id, listing.get_file):
        return file
    try:
        principal = await create.get_principal(Workspace, body.workspace_id)
    except NotFoundError as error:
        raise InvalidFieldError("workspace_id", "not_found", error.message) from None
    await service.create_file(session, principal, body)
    return await listing.get_file(session, principal, body.id)


@router.put("/files/{id}/content", openapi_extra=MULTIPART_OPENAPI)
async def upload_file_content(
    file_id: PathId, request: Request, storage: AppStorage, identity: DetachedIdentity
) -> FileResponse:
    """Repeat it to retry. Content never changes once the status is ready."""
    stream_content = partial(stream_file_field, request)
    return await uploads.upload_content(storage, identity.user_id, file_id, stream_content)


@router.get("/files/{id}", response_class=Response, responses=CONTENT_OPENAPI)
async def download_file(
    file_id: PathId, session: RequestSession, storage: AppStorage, principal: FilePrincipal
) -> Response:
    return await downloads.download_file(session, storage, principal, file_id)


@router.get("/files/{id}/metadata")
async def get_file_metadata(
    file_id: PathId, session: RequestSession, principal: FilePrincipal
) -> FileResponse:
    return await listing.get_file(session, principal, file_id)


@router.get("/files/{id}/thumbnail", response_class=Response, responses=CONTENT_OPENAPI)
async def download_thumbnail(
    file_id: PathId, session: RequestSession, storage: AppStorage, principal: FilePrincipal
) -> Response:
    return await downloads.download_thumbnail(session, storage, principal, file_id)


@router.put("/files/{id}/thumbnail", openapi_extra=MULTIPART_OPENAPI)
async def upload_thumbnail(
    file_id: PathId, request: Request, storage: AppStorage, identity: DetachedIdentity
) -> FileResponse:
    """Set the poster of a video. For an attachment, call it before sending the message."""
    read_content = partial(read_image_field, request)
    return await uploads.upload_poster(storage, identity.user_id, file_id, read_content)


@router.patch("/files/{id}")
async def update_file(
    file_id: PathId,
    body: FileUpdate,
    session: RequestSession,
    principal: FilePrincipal,
    is_new: IsNewUpdate,
) -> FileResponse:
    if is_new:
        await file_workflows.update_file(session, principal, file_id, body)
    return await listing.get_file(session, principal, file_id)


@router.delete("/files/{id}", status_code=204)
async def delete_file(file_id: PathId, session: RequestSession, principal: FilePrincipal) -> None:
    """Delete a file, or cancel its upload."""
    await file_workflows.delete_file(session, principal, file_id)
