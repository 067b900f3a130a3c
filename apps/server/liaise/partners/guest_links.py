"""Links a partner's contacts to the guest who has their address."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.accounts.models import User
from liaise.channels.roster import list_joined_channels, record_channel_partners
from liaise.partners.models import PartnerContact
from liaise.projects.involvement import record_partners
from liaise.realtime.publisher import publish_staff_change
from liaise.workspaces.models import Membership, MembershipStatus, Role


async def record_guest_partners(session: AsyncSession, guest: Membership) -> None:
    """Record the guest's partners in the projects and channels that the guest is already in."""
    principal = Principal(guest.user_id, guest.workspace_id, guest.role)
    projects = await session.scalars(select_readable_projects(principal))
    await record_partners(session, [project.id for project in projects])
    for channel in await list_joined_channels(session, guest):
        await record_channel_partners(session, channel, [guest.user_id])


async def link_guest_contacts(session: AsyncSession, workspace_id: UUID, email: str) -> None:
    """Link the contacts with `email` to the active guest with that address, if there is one."""
    guest = await session.scalar(
        select(Membership)
        .join(User, User.id == Membership.user_id)
        .where(
            Membership.workspace_id == workspace_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role == Role.GUEST,
            User.email == email,
        )
        # A concurrent removal or promotion waits, and then unlinks these contacts too.
        .with_for_update(of=Membership, read=True)
    )
    if guest is None:
        return
    partner_ids = await session.scalars(
        update(PartnerContact)
        .where(
            PartnerContact.workspace_id == workspace_id,
            PartnerContact.email == email,
            PartnerContact.user_id.is_(None),
        )
        .values(user_id=guest.user_id)
        .returning(PartnerContact.partner_id)
    )
    for partner_id in partner_ids:
        await publish_staff_change(session, "partner", partner_id, workspace_id)
    await record_guest_partners(session, guest)
