"""Which people of a workspace the principal may know about."""

from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import aliased

from liaise.access.principal import Principal
from liaise.accounts.models import User
from liaise.channels.models import Channel, ChannelMember
from liaise.workspaces.models import Membership, MembershipStatus

OwnChannelMember = aliased(ChannelMember)
DeletedUser = aliased(User)


def select_peer_ids(workspace_id: UUID, user_id: UUID) -> Select[UUID]:
    """The members of the channels of `user_id`."""
    return (
        select(ChannelMember.user_id)
        .join(OwnChannelMember, OwnChannelMember.channel_id == ChannelMember.channel_id)
        .join(Channel, Channel.id == ChannelMember.channel_id)
        .where(OwnChannelMember.user_id == user_id, Channel.workspace_id == workspace_id)
        .correlate(None)
    )


def select_readable_people(principal: Principal) -> Select[Membership]:
    """Staff read everyone, past and present. A guest reads those who share a channel with them.

    A project's channel mirrors its roster, so sharing a project implies sharing a channel.
    A deleted account is anonymous, so everyone reads it.
    """
    statement = select(Membership).where(Membership.workspace_id == principal.workspace_id)
    if principal.is_staff:
        return statement
    peer_ids = select_peer_ids(principal.workspace_id, principal.user_id)
    is_deleted = (
        exists()
        .where(DeletedUser.id == Membership.user_id, DeletedUser.deleted_at.is_not(None))
        .correlate(Membership)
    )
    return statement.where(
        or_(Membership.user_id == principal.user_id, Membership.user_id.in_(peer_ids), is_deleted)
    )


def select_readable_members(principal: Principal) -> Select[Membership]:
    """The readable people who belong to the workspace now."""
    return select_readable_people(principal).where(Membership.status == MembershipStatus.ACTIVE)
