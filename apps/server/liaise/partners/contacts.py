from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.principal import Principal, require_owner_role
from liaise.access.rows import get_row
from liaise.core.errors import InvalidFieldError
from liaise.core.models import apply_changes
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.partners.guest_links import link_guest_contacts
from liaise.partners.models import PartnerContact
from liaise.partners.schemas import ContactCreate, ContactResponse, ContactUpdate
from liaise.realtime.publisher import publish_staff_change


async def validate_unused_email(session: AsyncSession, partner_id: UUID, email: str) -> None:
    is_used = exists().where(PartnerContact.partner_id == partner_id, PartnerContact.email == email)
    if await session.scalar(select(is_used)):
        reason = f"{email} is already a contact of partner id={partner_id}."
        raise InvalidFieldError("email", "duplicate_contact", reason)


async def list_contacts(
    session: AsyncSession, principal: Principal, partner_id: UUID, query: PageQuery
) -> Page[ContactResponse]:
    await get_row(session, select_readable_partners(principal), partner_id)
    statement = select_readable_contacts(principal).where(PartnerContact.partner_id == partner_id)
    sort_key = [PartnerContact.name, PartnerContact.id]
    rows, next_cursor = await fetch_page(session, statement, sort_key, query)
    items = [ContactResponse.from_row(row.PartnerContact) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_contact(
    session: AsyncSession, principal: Principal, contact_id: UUID
) -> ContactResponse:
    contact = await get_row(session, select_readable_contacts(principal), contact_id)
    return ContactResponse.from_row(contact)


async def create_contact(
    session: AsyncSession, principal: Principal, partner_id: UUID, body: ContactCreate
) -> ContactResponse:
    await get_row(session, select_readable_partners(principal), partner_id, lock=True)
    await validate_unused_email(session, partner_id, body.email)
    contact = PartnerContact(
        workspace_id=principal.workspace_id,
        partner_id=partner_id,
        **body.model_dump(by_alias=False),
    )
    session.add(contact)
    await link_guest_contacts(session, principal.workspace_id, contact.email)
    await publish_staff_change(session, "partner", partner_id, principal.workspace_id)
    return await get_contact(session, principal, contact.id)


async def update_contact(
    session: AsyncSession, principal: Principal, contact_id: UUID, body: ContactUpdate
) -> None:
    contact = await get_row(session, select_readable_contacts(principal), contact_id, lock=True)
    changes = body.get_changes()
    if changes.get("email", contact.email) != contact.email:
        if contact.user_id is not None:
            reason = f"contact id={contact.id} is linked to an account, whose address is fixed."
            raise InvalidFieldError("email", "contact_linked", reason)
        await validate_unused_email(session, contact.partner_id, body.email)
    apply_changes(contact, changes)
    if contact.user_id is None:
        await link_guest_contacts(session, principal.workspace_id, contact.email)
    await publish_staff_change(session, "partner", contact.partner_id, principal.workspace_id)


async def delete_contact(session: AsyncSession, principal: Principal, contact_id: UUID) -> None:
    contact = await get_row(session, select_readable_contacts(principal), contact_id, lock=True)
    require_owner_role(principal, "delete a contact")
    await session.delete(contact)
    await publish_staff_change(session, "partner", contact.partner_id, principal.workspace_id)
