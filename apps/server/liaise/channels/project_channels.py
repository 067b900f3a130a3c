"""Keeps a project's channel equal to the project's roster."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.channels.roster import insert_channel_members, publish_channel_change
from liaise.projects.models import Project


async def create_project_channel(session: AsyncSession, project: Project) -> None:
    session.add(
        Channel(
            workspace_id=project.workspace_id,
            project_id=project.id,
            kind=ChannelKind.GROUP,
            created_by=project.creator_id,
        )
    )
    await session.flush()


async def get_project_channel(session: AsyncSession, project_id: UUID) -> Channel:
    return (await session.scalars(select(Channel).where(Channel.project_id == project_id))).one()


async def add_project_channel_member(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> None:
    channel = await get_project_channel(session, project_id)
    await insert_channel_members(session, channel, [user_id])


async def remove_project_channel_member(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> None:
    channel = await get_project_channel(session, project_id)
    await session.execute(
        delete(ChannelMember).where(
            ChannelMember.channel_id == channel.id, ChannelMember.user_id == user_id
        )
    )
    await publish_channel_change(session, channel)
