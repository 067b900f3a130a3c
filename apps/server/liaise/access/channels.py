"""Only its members read a channel, whatever their role."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, select
from sqlalchemy.orm import aliased

from liaise.access.principal import Principal, create_principal_dependency
from liaise.channels.models import Channel, ChannelKind, ChannelMember

ChannelPrincipal = Annotated[Principal, Depends(create_principal_dependency(Channel))]

ReadingMember = aliased(ChannelMember, name="reading_member")


def match_joined_channel(
    user_id: UUID | SQLColumnExpression[UUID], channel_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """`user_id` is a bind parameter in prebuilt statements."""
    return (
        exists()
        .where(ReadingMember.channel_id == channel_id, ReadingMember.user_id == user_id)
        .correlate_except(ReadingMember)
    )


def select_readable_channels(principal: Principal) -> Select[Channel]:
    return select(Channel).where(
        Channel.workspace_id == principal.workspace_id,
        match_joined_channel(principal.user_id, Channel.id),
    )


def can_leave_channel(channel: Channel) -> bool:
    """A private channel keeps its two members, and a project's channel follows the roster."""
    return channel.kind is ChannelKind.GROUP and channel.project_id is None


def can_manage_channel(principal: Principal, channel: Channel) -> bool:
    """Managing is renaming, and adding and removing members."""
    return principal.is_staff and can_leave_channel(channel)


def can_delete_channel(principal: Principal, channel: Channel) -> bool:
    is_responsible = principal.is_owner or channel.created_by == principal.user_id
    return is_responsible and can_manage_channel(principal, channel)
