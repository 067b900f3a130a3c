"""Fetches a channel in order to read or write its messages.

Lock order: project, membership, channel, then the channel's messages and files.
"""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from liaise.access.channels import match_joined_channel
from liaise.access.principal import Principal
from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.core.errors import ForbiddenError, NotFoundError
from liaise.projects.locking import get_writable_project

OtherMember = aliased(ChannelMember, name="other_member")

PAIR_MEMBER_COUNT = select(func.count()).where(
    OtherMember.channel_id == Channel.id,
    OtherMember.user_id.in_([Channel.first_user_id, Channel.second_user_id]),
)
HAS_BOTH_MEMBERS = PAIR_MEMBER_COUNT.correlate(Channel).scalar_subquery() == 2
SELECT_HAS_BOTH_MEMBERS = (
    select(HAS_BOTH_MEMBERS).select_from(Channel).where(Channel.id == bindparam("channel_id"))
)
SELECT_READABLE_CHANNEL = select(Channel).where(
    Channel.id == bindparam("channel_id"),
    Channel.workspace_id == bindparam("workspace_id"),
    match_joined_channel(bindparam("user_id"), Channel.id),
)


async def get_readable_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID
) -> Channel:
    parameters = {
        "channel_id": channel_id,
        "workspace_id": principal.workspace_id,
        "user_id": principal.user_id,
    }
    channel = await session.scalar(SELECT_READABLE_CHANNEL, parameters)
    if channel is None:
        raise NotFoundError(Channel, channel_id)
    return channel


async def get_writable_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID
) -> Channel:
    """Refuse the channel of an archived project, and share-lock the project otherwise."""
    channel = await get_readable_channel(session, principal, channel_id)
    if channel.project_id is not None:
        await get_writable_project(session, principal, channel.project_id)
    return channel


async def has_both_members(session: AsyncSession, channel: Channel) -> bool:
    return bool(await session.scalar(SELECT_HAS_BOTH_MEMBERS, {"channel_id": channel.id}))


async def get_sendable_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID
) -> Channel:
    """Also refuse a private channel whose other member has left the workspace."""
    channel = await get_writable_channel(session, principal, channel_id)
    if channel.kind is ChannelKind.PRIVATE and not await has_both_members(session, channel):
        message = f"The other member of private channel id={channel_id} has left the workspace."
        raise ForbiddenError("channel_closed", message)
    return channel
