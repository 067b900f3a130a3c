"""Inserts a channel's members and announces changes to a channel."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import select_readable_channels
from liaise.access.principal import Principal
from liaise.channels.models import Channel, ChannelMember, ChannelPartnerRecord
from liaise.partners.models import PartnerContact
from liaise.realtime.publisher import Audience, EntityChange, publish_change
from liaise.workspaces.models import Membership, Role


async def publish_channel_change(
    session: AsyncSession, channel: Channel, audience: Audience | None = None
) -> None:
    """`audience` defaults to the channel's members."""
    change = EntityChange(
        entity="channel",
        id=channel.id,
        workspace_id=channel.workspace_id,
        project_id=channel.project_id,
    )
    await publish_change(session, audience or Audience(members_of_channel_id=channel.id), change)


async def list_joined_channels(session: AsyncSession, membership: Membership) -> Sequence[Channel]:
    principal = Principal(membership.user_id, membership.workspace_id, membership.role)
    return (await session.scalars(select_readable_channels(principal))).all()


async def record_channel_partners(
    session: AsyncSession, channel: Channel, user_ids: Sequence[UUID]
) -> None:
    """Record the partners of the guests among `user_ids`, as they join or leave."""
    partners = select(literal(channel.id), PartnerContact.partner_id).where(
        PartnerContact.workspace_id == channel.workspace_id,
        PartnerContact.user_id.in_(user_ids),
        Membership.workspace_id == PartnerContact.workspace_id,
        Membership.user_id == PartnerContact.user_id,
        Membership.role == Role.GUEST,
    )
    await session.execute(
        insert(ChannelPartnerRecord)
        .from_select(["channel_id", "partner_id"], partners)
        .on_conflict_do_nothing()
    )


async def insert_channel_members(
    session: AsyncSession, channel: Channel, user_ids: Sequence[UUID]
) -> None:
    """Add those of `user_ids` who are not members. Earlier messages do not count as unread."""
    members = [
        {"channel_id": channel.id, "user_id": user_id, "last_read_sequence": channel.revision}
        for user_id in user_ids
    ]
    await session.execute(insert(ChannelMember).on_conflict_do_nothing(), members)
    await record_channel_partners(session, channel, user_ids)
    await publish_channel_change(session, channel)
