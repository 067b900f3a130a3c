from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query

from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.notes import listing, service
from liaise.notes.models import FIRST_REVISION, MeetingNote
from liaise.notes.schemas import (
    NoteCreate,
    NoteListItem,
    NoteQuery,
    NoteResponse,
    NoteSaveResponse,
    NoteUpdate,
)
from liaise.tasks import listing as task_listing
from liaise.tasks.schemas import TaskResponse
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["notes"])

NotePrincipal = Annotated[Principal, Depends(create_principal_dependency(MeetingNote))]


@router.get("/workspaces/{id}/notes")
async def list_notes(
    query: Annotated[NoteQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[NoteListItem]:
    """List by latest change."""
    return await listing.list_notes(session, principal, query)


@router.post("/workspaces/{id}/notes", status_code=201)
async def create_note(
    workspace_id: PathId, body: NoteCreate, session: RequestSession, create: IdempotentCreate
) -> NoteSaveResponse:
    note = await create.replay(MeetingNote, body.id, listing.get_note)
    if note is None:
        principal = await create.get_principal(Workspace, workspace_id)
        note = await service.create_note(session, principal, body)
    return NoteSaveResponse(**dict(note), saved_revision=FIRST_REVISION)


@router.get("/notes/{id}")
async def get_note(
    note_id: PathId, session: RequestSession, principal: NotePrincipal
) -> NoteResponse:
    return await listing.get_note(session, principal, note_id)


@router.patch("/notes/{id}")
async def update_note(
    note_id: PathId,
    body: NoteUpdate,
    session: RequestSession,
    principal: NotePrincipal,
    is_new: IsNewUpdate,
    key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> NoteSaveResponse:
    if is_new:
        revision = await service.update_note(session, principal, note_id, body, key)
    else:
        revision = await service.get_saved_revision(session, key)
    note = await listing.get_note(session, principal, note_id)
    return NoteSaveResponse(**dict(note), saved_revision=revision)


@router.delete("/notes/{id}", status_code=204)
async def delete_note(note_id: PathId, session: RequestSession, principal: NotePrincipal) -> None:
    await service.delete_note(session, principal, note_id)


@router.get("/notes/{id}/tasks")
async def list_note_tasks(
    note_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: NotePrincipal,
) -> Page[TaskResponse]:
    """List the tasks that were made from the note, oldest first."""
    return await task_listing.list_note_tasks(session, principal, note_id, query)
