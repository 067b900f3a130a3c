from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_owner_role, require_staff_role
from liaise.access.rows import get_row
from liaise.core.models import apply_changes
from liaise.core.pagination import Page, fetch_page
from liaise.core.text_search import match_search_text
from liaise.partners.models import Partner
from liaise.partners.schemas import PartnerCreate, PartnerQuery, PartnerResponse, PartnerUpdate
from liaise.people.service import get_referenced_staff
from liaise.realtime.publisher import publish_staff_change
from liaise.relationships.figures import match_partner_alert


def select_listed_partners(principal: Principal, query: PartnerQuery) -> Select[Partner]:
    require_staff_role(principal, "list partners")
    statement = select_readable_partners(principal)
    if query.status:
        statement = statement.where(Partner.status == query.status)
    if query.query:
        statement = statement.where(match_search_text(Partner.search_text, query.query))
    if query.needs_attention:
        statement = statement.where(match_partner_alert(principal, query.time_zone))
    return statement


async def validate_relationship_owner(
    session: AsyncSession, principal: Principal, user_id: UUID | None
) -> None:
    if user_id is not None and principal.is_staff:
        await get_referenced_staff(session, principal, user_id, "relationship_owner_id")


async def list_partners(
    session: AsyncSession, principal: Principal, query: PartnerQuery
) -> Page[PartnerResponse]:
    statement = select_listed_partners(principal, query)
    rows, next_cursor = await fetch_page(session, statement, [Partner.name, Partner.id], query)
    items = [PartnerResponse.from_row(row.Partner) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_partner(
    session: AsyncSession, principal: Principal, partner_id: UUID
) -> PartnerResponse:
    partner = await get_row(session, select_readable_partners(principal), partner_id)
    return PartnerResponse.from_row(partner)


async def create_partner(
    session: AsyncSession, principal: Principal, body: PartnerCreate
) -> PartnerResponse:
    require_staff_role(principal, "create a partner")
    await validate_relationship_owner(session, principal, body.relationship_owner_id)
    partner = Partner(workspace_id=principal.workspace_id, **body.model_dump(by_alias=False))
    session.add(partner)
    await publish_staff_change(session, "partner", partner.id, partner.workspace_id)
    return await get_partner(session, principal, partner.id)


async def update_partner(
    session: AsyncSession, principal: Principal, partner_id: UUID, body: PartnerUpdate
) -> None:
    await validate_relationship_owner(session, principal, body.relationship_owner_id)
    partner = await get_row(session, select_readable_partners(principal), partner_id, lock=True)
    apply_changes(partner, body.get_changes())
    await publish_staff_change(session, "partner", partner.id, partner.workspace_id)


async def delete_partner(session: AsyncSession, principal: Principal, partner_id: UUID) -> None:
    partner = await get_row(session, select_readable_partners(principal), partner_id, lock=True)
    require_owner_role(principal, "delete a partner")
    await session.delete(partner)
    await publish_staff_change(session, "partner", partner.id, partner.workspace_id)
