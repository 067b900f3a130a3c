"""Ends a membership. The person's work stays, and rejoining restores nothing."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import ChannelMember
from liaise.channels.roster import (
    list_joined_channels,
    publish_channel_change,
    record_channel_partners,
)
from liaise.events.invitations import remove_user_from_events
from liaise.invites.models import Invite
from liaise.invites.service import match_recipient, revoke_invites
from liaise.notes.service import remove_user_from_notes
from liaise.notifications.service import delete_workspace_notifications
from liaise.partners.models import PartnerContact
from liaise.projects.models import Project, ProjectMember
from liaise.projects.roster import delete_project_member
from liaise.realtime.publisher import (
    publish_access_loss,
    publish_staff_change,
)
from liaise.relationships.ownership import reassign_partners
from liaise.tasks.models import Task
from liaise.workflows.projects import unassign_open_tasks
from liaise.workspaces.memberships import publish_member_change
from liaise.workspaces.models import Membership, MembershipStatus


async def lock_joined_projects(
    session: AsyncSession, membership: Membership, other_project_ids: Collection[UUID] = ()
) -> list[Project]:
    joined_ids = select(ProjectMember.project_id).where(ProjectMember.user_id == membership.user_id)
    projects = await session.scalars(
        select(Project)
        .where(
            Project.workspace_id == membership.workspace_id,
            or_(Project.id.in_(joined_ids), Project.id.in_(other_project_ids)),
        )
        .order_by(Project.id)
        .with_for_update(key_share=True)
    )
    return list(projects)


async def leave_projects(session: AsyncSession, membership: Membership) -> None:
    for project in await lock_joined_projects(session, membership):
        await delete_project_member(session, project, membership.user_id)


async def leave_channels(session: AsyncSession, membership: Membership) -> None:
    """Call it before `unlink_contacts`, while the partners of a guest are still known."""
    user_id = membership.user_id
    for channel in await list_joined_channels(session, membership):
        await record_channel_partners(session, channel, [user_id])
        await session.execute(
            delete(ChannelMember).filter_by(channel_id=channel.id, user_id=user_id)
        )
        await publish_channel_change(session, channel)


async def unlink_contacts(session: AsyncSession, membership: Membership) -> None:
    partner_ids = await session.scalars(
        update(PartnerContact)
        .where(
            PartnerContact.workspace_id == membership.workspace_id,
            PartnerContact.user_id == membership.user_id,
        )
        .values(user_id=None)
        .returning(PartnerContact.partner_id)
    )
    for partner_id in partner_ids:
        await publish_staff_change(session, "partner", partner_id, membership.workspace_id)


async def revoke_related_invites(session: AsyncSession, membership: Membership) -> None:
    """Revoke the invites that the person issued, and any that would let them back in."""
    user_id = membership.user_id
    is_related = or_(Invite.inviter_id == user_id, match_recipient(user_id))
    await revoke_invites(session, membership.workspace_id, is_related)


async def end_membership(session: AsyncSession, membership: Membership) -> None:
    """The caller holds the workspace's lock."""
    workspace_id, user_id = membership.workspace_id, membership.user_id
    # Projects are locked before the membership; see projects.locking.
    await lock_joined_projects(session, membership)
    membership.status = MembershipStatus.REMOVED
    await session.flush()

    await leave_projects(session, membership)
    await leave_channels(session, membership)
    await remove_user_from_events(session, workspace_id, user_id)
    await remove_user_from_notes(session, workspace_id, user_id)
    await delete_workspace_notifications(session, workspace_id, user_id)
    await unlink_contacts(session, membership)
    await reassign_partners(session, membership, None)
    await revoke_related_invites(session, membership)
    await unassign_open_tasks(session, user_id, Task.workspace_id == workspace_id)

    await publish_access_loss(session, workspace_id, user_id)
    await publish_member_change(session, workspace_id, user_id)
