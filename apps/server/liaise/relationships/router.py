from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.access.projects import ProjectPrincipal
from liaise.core.database import RequestSession
from liaise.core.fields import TimeZone
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId, PathUserId
from liaise.idempotency.service import IdempotentCreate
from liaise.partners.models import Partner
from liaise.partners.router import PartnerPrincipal
from liaise.relationships import contact_logs, guest_access, service, timeline
from liaise.relationships.models import ContactLog
from liaise.relationships.schemas import (
    ContactLogCreate,
    ContactLogResponse,
    GuestViewItem,
    GuestViewQuery,
    HandoverPreview,
    PartnerAccess,
    PartnerAlertQuery,
    PartnershipEndPreview,
    PartnerTaskQuery,
    RelationshipResponse,
    TimelineEntry,
)
from liaise.tasks.schemas import TaskResponse
from liaise.workflows import handover, partnerships

router = APIRouter(tags=["relationships"])

ContactLogPrincipal = Annotated[Principal, Depends(create_principal_dependency(ContactLog))]


@router.get("/workspaces/{id}/partner-alerts")
async def list_partner_alerts(
    query: Annotated[PartnerAlertQuery, Query()],
    session: RequestSession,
    principal: WorkspacePrincipal,
) -> Page[RelationshipResponse]:
    """List, by name, the partners that need attention."""
    return await service.list_partner_alerts(session, principal, query)


@router.get("/partners/{id}/relationship")
async def get_relationship(
    partner_id: PathId,
    session: RequestSession,
    principal: PartnerPrincipal,
    time_zone: Annotated[TimeZone, Query(alias="timeZone")] = "UTC",
) -> RelationshipResponse:
    return await service.get_relationship(session, principal, partner_id, time_zone)


@router.get("/partners/{id}/tasks")
async def list_partner_tasks(
    partner_id: PathId,
    query: Annotated[PartnerTaskQuery, Query()],
    session: RequestSession,
    principal: PartnerPrincipal,
) -> Page[TaskResponse]:
    """List open tasks by due date, so overdue ones come first."""
    return await service.list_partner_tasks(session, principal, partner_id, query)


@router.get("/partners/{id}/timeline")
async def list_timeline(
    partner_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: PartnerPrincipal,
) -> Page[TimelineEntry]:
    return await timeline.list_timeline(session, principal, partner_id, query)


@router.post("/partners/{id}/contact-logs", status_code=201)
async def create_contact_log(
    partner_id: PathId, body: ContactLogCreate, session: RequestSession, create: IdempotentCreate
) -> ContactLogResponse:
    if log := await create.replay(ContactLog, body.id, contact_logs.get_contact_log):
        return log
    principal = await create.get_principal(Partner, partner_id)
    return await contact_logs.create_contact_log(session, principal, partner_id, body)


@router.delete("/contact-logs/{id}", status_code=204)
async def delete_contact_log(
    log_id: PathId, session: RequestSession, principal: ContactLogPrincipal
) -> None:
    await contact_logs.delete_contact_log(session, principal, log_id)


@router.get("/partners/{id}/access")
async def get_partner_access(
    partner_id: PathId, session: RequestSession, principal: PartnerPrincipal
) -> PartnerAccess:
    return await guest_access.get_partner_access(session, principal, partner_id)


@router.get("/projects/{id}/guest-view/{userId}")
async def list_guest_view(
    project_id: PathId,
    user_id: PathUserId,
    query: Annotated[GuestViewQuery, Query()],
    session: RequestSession,
    principal: ProjectPrincipal,
) -> Page[GuestViewItem]:
    """List what the guest reads. Messages and attachments need the caller to be in the project."""
    return await guest_access.list_guest_view(session, principal, project_id, user_id, query)


@router.get("/partners/{id}/end-preview")
async def preview_partnership_end(
    partner_id: PathId, session: RequestSession, principal: PartnerPrincipal
) -> PartnershipEndPreview:
    return await partnerships.preview_partnership_end(session, principal, partner_id)


@router.post("/partners/{id}/end", status_code=204)
async def end_partnership(
    partner_id: PathId, session: RequestSession, principal: PartnerPrincipal
) -> None:
    """Remove the partner's guests, revoke its invites and make it inactive."""
    await partnerships.end_partnership(session, principal, partner_id)


@router.get("/workspaces/{id}/members/{userId}/handover-preview")
async def preview_handover(
    user_id: PathUserId, session: RequestSession, principal: WorkspacePrincipal
) -> HandoverPreview:
    """Count what `successorId` of `removeMember` would take over."""
    return await handover.preview_handover(session, principal, user_id)
