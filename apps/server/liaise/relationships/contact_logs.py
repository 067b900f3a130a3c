from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.contact_logs import can_delete_contact_log, select_readable_contact_logs
from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_permission
from liaise.access.rows import get_row
from liaise.core.clock import get_current_time
from liaise.realtime.publisher import publish_staff_change
from liaise.relationships.models import ContactLog
from liaise.relationships.schemas import ContactLogCreate, ContactLogResponse


async def get_contact_log(
    session: AsyncSession, principal: Principal, log_id: UUID
) -> ContactLogResponse:
    log = await get_row(session, select_readable_contact_logs(principal), log_id)
    return ContactLogResponse.from_row(log)


async def create_contact_log(
    session: AsyncSession, principal: Principal, partner_id: UUID, body: ContactLogCreate
) -> ContactLogResponse:
    await get_row(session, select_readable_partners(principal), partner_id, lock=True)
    now = get_current_time()
    log = ContactLog(
        id=body.id,
        workspace_id=principal.workspace_id,
        partner_id=partner_id,
        author_id=principal.user_id,
        kind=body.kind,
        summary=body.summary,
        occurred_at=min(body.occurred_at or now, now),
    )
    session.add(log)
    await publish_staff_change(session, "partner", partner_id, principal.workspace_id)
    return ContactLogResponse.from_row(log)


async def delete_contact_log(session: AsyncSession, principal: Principal, log_id: UUID) -> None:
    log = await get_row(session, select_readable_contact_logs(principal), log_id, lock=True)
    is_permitted = can_delete_contact_log(principal, log.author_id)
    require_permission(is_permitted, principal, "delete this contact log")
    await session.delete(log)
    await publish_staff_change(session, "partner", log.partner_id, principal.workspace_id)
