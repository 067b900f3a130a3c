from typing import Annotated

from fastapi import APIRouter, Depends, Query

from liaise.access.principal import Principal, WorkspacePrincipal, create_principal_dependency
from liaise.core.database import RequestSession
from liaise.core.pagination import Page, PageQuery
from liaise.core.schemas import PathId
from liaise.idempotency.service import IdempotentCreate, IsNewUpdate
from liaise.partners import contacts, service
from liaise.partners.models import Partner, PartnerContact
from liaise.partners.schemas import (
    ContactCreate,
    ContactResponse,
    ContactUpdate,
    PartnerCreate,
    PartnerQuery,
    PartnerResponse,
    PartnerUpdate,
)
from liaise.workspaces.models import Workspace

router = APIRouter(tags=["partners"])

PartnerPrincipal = Annotated[Principal, Depends(create_principal_dependency(Partner))]
ContactPrincipal = Annotated[Principal, Depends(create_principal_dependency(PartnerContact))]


@router.get("/workspaces/{id}/partners")
async def list_partners(
    query: Annotated[PartnerQuery, Query()], session: RequestSession, principal: WorkspacePrincipal
) -> Page[PartnerResponse]:
    return await service.list_partners(session, principal, query)


@router.post("/workspaces/{id}/partners", status_code=201)
async def create_partner(
    workspace_id: PathId, body: PartnerCreate, session: RequestSession, create: IdempotentCreate
) -> PartnerResponse:
    if partner := await create.replay(Partner, body.id, service.get_partner):
        return partner
    principal = await create.get_principal(Workspace, workspace_id)
    return await service.create_partner(session, principal, body)


@router.get("/partners/{id}")
async def get_partner(
    partner_id: PathId, session: RequestSession, principal: PartnerPrincipal
) -> PartnerResponse:
    return await service.get_partner(session, principal, partner_id)


@router.patch("/partners/{id}")
async def update_partner(
    partner_id: PathId,
    body: PartnerUpdate,
    session: RequestSession,
    principal: PartnerPrincipal,
    is_new: IsNewUpdate,
) -> PartnerResponse:
    if is_new:
        await service.update_partner(session, principal, partner_id, body)
    return await service.get_partner(session, principal, partner_id)


@router.delete("/partners/{id}", status_code=204)
async def delete_partner(
    partner_id: PathId, session: RequestSession, principal: PartnerPrincipal
) -> None:
    await service.delete_partner(session, principal, partner_id)


@router.get("/partners/{id}/contacts")
async def list_contacts(
    partner_id: PathId,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    principal: PartnerPrincipal,
) -> Page[ContactResponse]:
    return await contacts.list_contacts(session, principal, partner_id, query)


@router.post("/partners/{id}/contacts", status_code=201)
async def create_contact(
    partner_id: PathId, body: ContactCreate, session: RequestSession, create: IdempotentCreate
) -> ContactResponse:
    if contact := await create.replay(PartnerContact, body.id, contacts.get_contact):
        return contact
    principal = await create.get_principal(Partner, partner_id)
    return await contacts.create_contact(session, principal, partner_id, body)


@router.patch("/contacts/{id}")
async def update_contact(
    contact_id: PathId,
    body: ContactUpdate,
    session: RequestSession,
    principal: ContactPrincipal,
    is_new: IsNewUpdate,
) -> ContactResponse:
    if is_new:
        await contacts.update_contact(session, principal, contact_id, body)
    return await contacts.get_contact(session, principal, contact_id)


@router.delete("/contacts/{id}", status_code=204)
async def delete_contact(
    contact_id: PathId, session: RequestSession, principal: ContactPrincipal
) -> None:
    await contacts.delete_contact(session, principal, contact_id)
