"""Ends a membership. The person's work stays, and rejoining restores nothing."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import Channel, ChannelMember
from liaise.events.models import Event
from liaise.invites.models import Invite
from liaise.invites.service import match_recipient, revoke_invites
from liaise.partners.models import PartnerContact
from liaise.projects.models import Project, ProjectMember
from liaise.projects.roster import delete_project_member
from liaise.realtime.publisher import (
    Audience,
    EntityChange,
    publish_access_loss,
    publish_change,
    publish_staff_change,
)
from liaise.tasks.models import Task
from liaise.workflows.projects import unassign_open_tasks, unfollow_events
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
    workspace_id = membership.workspace_id
    channel_ids = await session.scalars(
        delete(ChannelMember)
        .where(
            ChannelMember.user_id == membership.user_id,
            ChannelMember.channel_id.in_(
                select(Channel.id).where(Channel.workspace_id == workspace_id)
            ),
        )
        .returning(ChannelMember.channel_id)
    )
    for channel_id in channel_ids:
        change = EntityChange(entity="channel", id=channel_id, workspace_id=workspace_id)
        await publish_change(session, Audience(members_of_channel_id=channel_id), change)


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
    await unfollow_events(session, user_id, Event.workspace_id == workspace_id)
    await unlink_contacts(session, membership)
    await revoke_related_invites(session, membership)
    await unassign_open_tasks(session, user_id, Task.workspace_id == workspace_id)

    await publish_access_loss(session, workspace_id, user_id)
    await publish_member_change(session, workspace_id, user_id)
