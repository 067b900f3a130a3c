"""Resolves the groups of an event's audience to the users who belong to them now."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import Channel, ChannelMember
from liaise.projects.models import Project, ProjectMember
from liaise.workspaces.models import Membership, MembershipStatus, Role

ACTIVE_MEMBER_IDS = select(Membership.user_id).where(Membership.status == MembershipStatus.ACTIVE)
WORKSPACE_MEMBER_IDS = ACTIVE_MEMBER_IDS.where(Membership.workspace_id == bindparam("group_id"))

# The keys are fields of `Audience`.
GROUP_STATEMENTS: dict[str, Select[UUID]] = {
    "members_of_workspace_id": WORKSPACE_MEMBER_IDS,
    "staff_of_workspace_id": WORKSPACE_MEMBER_IDS.where(Membership.role != Role.GUEST),
    "members_of_project_id": ACTIVE_MEMBER_IDS.where(
        Project.id == bindparam("group_id"),
        ProjectMember.project_id == Project.id,
        ProjectMember.user_id == Membership.user_id,
        Membership.workspace_id == Project.workspace_id,
    ),
    "members_of_channel_id": ACTIVE_MEMBER_IDS.where(
        Channel.id == bindparam("group_id"),
        ChannelMember.channel_id == Channel.id,
        ChannelMember.user_id == Membership.user_id,
        Membership.workspace_id == Channel.workspace_id,
    ),
}


async def list_group_user_ids(session: AsyncSession, group_name: str, group_id: UUID) -> list[UUID]:
    connection = await session.connection()
    return list(await connection.scalars(GROUP_STATEMENTS[group_name], {"group_id": group_id}))
