"""Ends a partnership. The partner, its contacts, its projects and their items stay."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_owner_role
from liaise.access.rows import get_row
from liaise.invites.service import revoke_invites
from liaise.partners.models import PartnerStatus
from liaise.partners.schemas import PartnerUpdate
from liaise.partners.service import update_partner
from liaise.relationships.guest_access import (
    get_partner_access,
    match_partner_invite,
    select_partner_guests,
)
from liaise.relationships.schemas import PartnershipEndPreview
from liaise.workflows.handover import count_unfinished_tasks
from liaise.workflows.member_removal import end_membership
from liaise.workspaces.memberships import lock_workspace


async def preview_partnership_end(
    session: AsyncSession, principal: Principal, partner_id: UUID
) -> PartnershipEndPreview:
    access = await get_partner_access(session, principal, partner_id)
    require_owner_role(principal, "end a partnership")
    guest_ids = [row.guest.user_id for row in access.guests]
    task_count = await count_unfinished_tasks(session, principal, guest_ids)
    return PartnershipEndPreview(
        guests=access.guests, invites=access.invites, unassigned_task_count=task_count
    )


async def end_partnership(session: AsyncSession, principal: Principal, partner_id: UUID) -> None:
    await get_row(session, select_readable_partners(principal), partner_id)
    principal = await lock_workspace(session, principal)
    require_owner_role(principal, "end a partnership")
    for guest in (await session.scalars(select_partner_guests(principal, partner_id))).all():
        await end_membership(session, guest)
    await revoke_invites(session, principal.workspace_id, match_partner_invite(partner_id))
    await update_partner(
        session, principal, partner_id, PartnerUpdate(status=PartnerStatus.INACTIVE)
    )
