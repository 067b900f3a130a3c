"""Keeps a project's channel equal to the project's roster."""

from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.channels.models import Channel, ChannelKind, ChannelMember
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


async def add_project_channel_member(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> None:
    member = select(Channel.id, literal(user_id)).where(Channel.project_id == project_id)
    await session.execute(
        insert(ChannelMember)
        .from_select(["channel_id", "user_id"], member)
        .on_conflict_do_nothing()
    )


async def remove_project_channel_member(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> None:
    channel_id = select(Channel.id).where(Channel.project_id == project_id).scalar_subquery()
    await session.execute(
        delete(ChannelMember).where(
            ChannelMember.channel_id == channel_id, ChannelMember.user_id == user_id
        )
    )
