from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.partners.models import Partner
from liaise.realtime.publisher import publish_staff_change
from liaise.workspaces.models import Membership


async def reassign_partners(
    session: AsyncSession, membership: Membership, successor_id: UUID | None
) -> None:
    """Make `successor_id` the relationship owner of the partners of `membership`."""
    partner_ids = await session.scalars(
        update(Partner)
        .filter_by(workspace_id=membership.workspace_id, relationship_owner_id=membership.user_id)
        .values(relationship_owner_id=successor_id)
        .returning(Partner.id)
    )
    for partner_id in partner_ids:
        await publish_staff_change(session, "partner", partner_id, membership.workspace_id)
