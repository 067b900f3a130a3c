from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.authentication import CurrentIdentity
from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.events import listing, reminders, service
from liaise.events.invitation_preview import preview_invitation
from liaise.events.models import Event
from liaise.events.schemas import (
    EventAttendee,
    EventCreate,
    EventDayQuery,
    EventDays,
    EventFollow,
    EventListItem,
    EventQuery,
    EventResponse,
    EventUpdate,
    InvitationPreview,
    InvitationPreviewRequest,
    LocalReminders,
)
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["events"])

EventPrincipal = Annotated[Principal, Depends(create_principal_dependency(Event))]


@router.get("/workspaces/{id}/events")
async def list_events(
    query: Annotated[EventQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[EventListItem]:
    """List the events that overlap a range, by start."""
    return await listing.list_events(session, principal, query)


@router.get("/workspaces/{id}/event-days")
async def count_events_by_day(
    query: Annotated[EventDayQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> EventDays:
    """Count the events of each day, for the month view."""
    return await listing.count_events_by_day(session, principal, query)


@router.get("/workspaces/{id}/upcoming-events")
async def list_upcoming_events(
    query: Annotated[PageQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[EventListItem]:
    """List the events behind `upcomingEventCount` of the personal dashboard."""
    return await listing.list_upcoming_events(session, principal, query)


@router.post("/workspaces/{id}/events", status_code=201)
async def create_event(
    workspace_id: PathId, body: EventCreate, session: RequestSession, create: IdempotentCreate
) -> EventResponse:
    if event := await create.replay(Event, body.id, listing.get_event):
        return event
    principal = await create.get_principal(Workspace, workspace_id)
    return await service.create_event(session, principal, body)


@router.post("/workspaces/{id}/event-invitation-preview")
async def preview_event_invitation(
    body: InvitationPreviewRequest, session: RequestSession, principal: WorkspacePrincipal
) -> InvitationPreview:
    """Tell staff which other partners each invited guest would meet. Nothing is saved."""
    return await preview_invitation(session, principal, body)


@router.get("/events/{id}")
async def get_event(
    event_id: PathId, session: RequestSession, principal: EventPrincipal
) -> EventResponse:
    return await listing.get_event(session, principal, event_id)


@router.patch("/events/{id}")
async def update_event(
    event_id: PathId,
    body: EventUpdate,
    session: RequestSession,
    principal: EventPrincipal,
    is_new: IsNewUpdate,
) -> EventResponse:
    if is_new:
        await service.update_event(session, principal, event_id, body)
    return await listing.get_event(session, principal, event_id)


@router.delete("/events/{id}", status_code=204)
async def delete_event(
    event_id: PathId, session: RequestSession, principal: EventPrincipal
) -> None:
    await service.delete_event(session, principal, event_id)


@router.get("/events/{id}/attendees")
async def list_event_attendees(
    event_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: EventPrincipal,
) -> Page[EventAttendee]:
    """List the invitees and followers whom the caller may know, by name."""
    return await listing.list_attendees(session, principal, event_id, query)


@router.put("/events/{id}/follow")
async def follow_event(
    event_id: PathId,
    session: RequestSession,
    principal: EventPrincipal,
    is_new: IsNewUpdate,
    body: EventFollow | None = None,
) -> EventResponse:
    if is_new:
        await service.follow_event(session, principal, event_id, body.rsvp if body else None)
    return await listing.get_event(session, principal, event_id)


@router.delete("/events/{id}/follow", status_code=204)
async def unfollow_event(
    event_id: PathId, session: RequestSession, principal: EventPrincipal, is_new: IsNewUpdate
) -> None:
    """An invitee who unfollows stays invited."""
    if is_new:
        await service.unfollow_event(session, principal, event_id)


@router.get("/account/reminders")
async def list_local_reminders(
    session: RequestSession, identity: CurrentIdentity
) -> LocalReminders:
    """List the caller's nearest 64 future reminders in all workspaces, for local scheduling."""
    return await reminders.list_local_reminders(session, identity.user_id)
