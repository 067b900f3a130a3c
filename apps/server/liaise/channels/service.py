"""Creates and changes private and group channels."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import (
    can_delete_channel,
    can_leave_channel,
    can_manage_channel,
    select_readable_channels,
)
from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_permission, require_staff_role
from liaise.access.rows import get_row
from liaise.channels.guests import select_member_ids
from liaise.channels.locking import get_readable_channel, has_both_members
from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.channels.roster import (
    insert_channel_members,
    publish_channel_change,
    record_channel_partners,
)
from liaise.channels.schemas import ChannelCreate, ChannelUpdate
from liaise.core.errors import ConflictError, InvalidFieldError, NotFoundError
from liaise.core.pagination import Page
from liaise.notifications.service import delete_unreadable_notifications
from liaise.people.schemas import MemberQuery, MemberResponse
from liaise.people.service import (
    fetch_member_page,
    find_active_membership,
    get_referenced_members,
    lock_own_membership,
)
from liaise.realtime.publisher import Audience, publish_access_loss
from liaise.workspaces.models import Membership, Role


async def lock_channel(session: AsyncSession, principal: Principal, channel_id: UUID) -> Channel:
    return await get_row(session, select_readable_channels(principal), channel_id, lock=True)


async def create_group_channel(
    session: AsyncSession, principal: Principal, body: ChannelCreate
) -> None:
    require_staff_role(principal, "create a group channel")
    if body.name is None:
        raise InvalidFieldError("name", "missing", "required for kind=group.")
    await lock_own_membership(session, principal)
    user_ids = list({principal.user_id, *body.member_ids})
    await get_referenced_members(session, principal, user_ids, "member_ids")
    channel = Channel(
        id=body.id,
        workspace_id=principal.workspace_id,
        kind=ChannelKind.GROUP,
        name=body.name,
        created_by=principal.user_id,
    )
    session.add(channel)
    await session.flush()
    await insert_channel_members(session, channel, user_ids)


async def resolve_private_pair(
    session: AsyncSession, principal: Principal, body: ChannelCreate
) -> list[UUID]:
    if body.name is not None:
        raise InvalidFieldError("name", "extra_forbidden", "not allowed for kind=private.")
    pair = sorted({principal.user_id, *body.member_ids})
    if len(pair) != 2:
        reason = f"kind=private takes exactly 1 other person, got {len(pair) - 1}."
        raise InvalidFieldError("member_ids", "invalid_member_count", reason)
    members = await get_referenced_members(session, principal, pair, "member_ids")
    has_staff = any(member.role is not Role.GUEST for member in members)
    require_permission(has_staff, principal, "open a private channel with another guest")
    return pair


async def open_private_channel(
    session: AsyncSession, principal: Principal, body: ChannelCreate
) -> tuple[UUID, bool]:
    """Return the id of the pair's one private channel, and whether this call created it."""
    pair = await resolve_private_pair(session, principal, body)
    key = {
        "workspace_id": principal.workspace_id,
        "first_user_id": pair[0],
        "second_user_id": pair[1],
        "is_superseded": False,
    }
    select_existing = select(Channel).filter_by(**key)
    if existing := await session.scalar(select_existing):
        if await has_both_members(session, existing):
            return existing.id, False
        # One of the pair was removed and has rejoined, which restores no history.
        existing.is_superseded = True

    created = await session.scalar(
        insert(Channel)
        .values(id=body.id, kind=ChannelKind.PRIVATE, created_by=principal.user_id, **key)
        .on_conflict_do_nothing()
        .returning(Channel)
    )
    if created:
        await insert_channel_members(session, created, pair)
        return created.id, True
    if concurrently_created := await session.scalar(select_existing):
        return concurrently_created.id, False
    raise ConflictError("id_conflict", f"id={body.id} is already in use.")


async def update_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID, body: ChannelUpdate
) -> None:
    channel = await lock_channel(session, principal, channel_id)
    changes = body.get_changes()
    if "name" in changes:
        require_permission(can_manage_channel(principal, channel), principal, "rename this channel")
        channel.name = body.name
        await publish_channel_change(session, channel)
    if "is_muted" in changes:
        await session.execute(
            update(ChannelMember)
            .filter_by(channel_id=channel_id, user_id=principal.user_id)
            .values(is_muted=body.is_muted)
        )
        await publish_channel_change(session, channel, Audience(user_ids=[principal.user_id]))


async def delete_channel(session: AsyncSession, principal: Principal, channel_id: UUID) -> None:
    """Foreign keys cascade to the channel's messages and files."""
    channel = await get_readable_channel(session, principal, channel_id)
    require_permission(can_delete_channel(principal, channel), principal, "delete this channel")
    member_ids = select_member_ids(channel_id).order_by(ChannelMember.user_id)
    for user_id in await session.scalars(member_ids):
        await publish_access_loss(session, channel.workspace_id, user_id)
    await session.execute(delete(Channel).where(Channel.id == channel_id))


async def list_channel_members(
    session: AsyncSession, principal: Principal, channel_id: UUID, query: MemberQuery
) -> Page[MemberResponse]:
    await get_readable_channel(session, principal, channel_id)
    members = select_readable_members(principal).where(
        Membership.user_id.in_(select_member_ids(channel_id))
    )
    return await fetch_member_page(session, principal, members, query)


async def lock_member_and_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID, user_id: UUID
) -> Channel:
    membership = await find_active_membership(session, principal, user_id, lock=True)
    channel = await lock_channel(session, principal, channel_id)
    if user_id == principal.user_id:
        require_permission(can_leave_channel(channel), principal, "join or leave this channel")
    else:
        is_permitted = can_manage_channel(principal, channel)
        require_permission(is_permitted, principal, "change the members of this channel")
    if membership is None:
        raise NotFoundError(Membership, user_id)
    return channel


async def add_channel_member(
    session: AsyncSession, principal: Principal, channel_id: UUID, user_id: UUID
) -> None:
    channel = await lock_member_and_channel(session, principal, channel_id, user_id)
    await insert_channel_members(session, channel, [user_id])


async def remove_channel_member(
    session: AsyncSession, principal: Principal, channel_id: UUID, user_id: UUID
) -> None:
    """Nobody can reach a group without members, so it is deleted with its last member."""
    channel = await lock_member_and_channel(session, principal, channel_id, user_id)
    was_member = await session.scalar(
        delete(ChannelMember)
        .filter_by(channel_id=channel_id, user_id=user_id)
        .returning(ChannelMember.user_id)
    )
    if not was_member:
        return
    await record_channel_partners(session, channel, [user_id])
    await delete_unreadable_notifications(session, channel.workspace_id, user_id)
    await publish_access_loss(session, channel.workspace_id, user_id)
    if await session.scalar(select_member_ids(channel_id).limit(1)):
        await publish_channel_change(session, channel)
    else:
        await session.delete(channel)
