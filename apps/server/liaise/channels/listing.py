"""Reads channels as one member sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.channels import (
    can_delete_channel,
    can_leave_channel,
    can_manage_channel,
    select_readable_channels,
)
from liaise.access.principal import Principal
from liaise.channels.guests import select_guest_partners, select_member_ids
from liaise.channels.locking import HAS_BOTH_MEMBERS
from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.channels.read_state import UNREAD_COUNT
from liaise.channels.schemas import ChannelDetailResponse, ChannelResponse
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.messages.models import Message
from liaise.messages.reading import load_messages, load_participants
from liaise.partners.models import Partner
from liaise.projects.models import Project
from liaise.workspaces.models import Membership, Role

LAST_MESSAGE_ID = (
    select(Message.id)
    .where(Message.channel_id == Channel.id, Message.deleted_at.is_(None))
    .order_by(Message.sequence.desc())
    .limit(1)
    .label("last_message_id")
)


def select_channel_rows(principal: Principal) -> Select[*tuple[Any, ...]]:
    return (
        select_readable_channels(principal)
        .join(ChannelMember, ChannelMember.channel_id == Channel.id)
        .outerjoin(Project, Project.id == Channel.project_id)
        .where(ChannelMember.user_id == principal.user_id)
        .add_columns(
            ChannelMember,
            Project.name.label("project_name"),
            func.coalesce(Project.archived, False).label("is_archived"),
            HAS_BOTH_MEMBERS.label("has_both_members"),
            UNREAD_COUNT.label("unread_count"),
            LAST_MESSAGE_ID,
        )
    )


def get_other_user_id(principal: Principal, channel: Channel) -> UUID | None:
    is_first = channel.first_user_id == principal.user_id
    return channel.second_user_id if is_first else channel.first_user_id


async def create_channel_responses(
    session: AsyncSession, principal: Principal, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[ChannelResponse]:
    message_ids = [row.last_message_id for row in rows if row.last_message_id]
    messages = {message.id: message for message in await load_messages(session, message_ids)}
    other_ids = [get_other_user_id(principal, row.Channel) for row in rows]
    people = await load_participants(session, principal.workspace_id, other_ids)
    responses = []
    for row, other_id in zip(rows, other_ids, strict=True):
        channel, member, person = row.Channel, row.ChannelMember, people.get(other_id)
        is_closed = channel.kind is ChannelKind.PRIVATE and not row.has_both_members
        responses.append(
            ChannelResponse(
                id=channel.id,
                workspace_id=channel.workspace_id,
                project_id=channel.project_id,
                kind=channel.kind,
                name=channel.name,
                display_name=person.display_name if person else channel.name or row.project_name,
                other_person=person,
                created_by=channel.created_by,
                created_at=channel.created_at,
                last_activity_at=channel.last_activity_at,
                last_message=messages.get(row.last_message_id),
                unread_count=row.unread_count,
                last_read_sequence=member.last_read_sequence,
                last_read_at=member.last_read_at,
                is_muted=member.is_muted,
                is_archived=row.is_archived,
                can_send=not (row.is_archived or is_closed),
                can_edit=can_manage_channel(principal, channel),
                can_leave=can_leave_channel(channel),
                can_delete=can_delete_channel(principal, channel),
            )
        )
    return responses


async def list_channels(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> Page[ChannelResponse]:
    sort_key = [Channel.last_activity_at, Channel.id]
    rows, next_cursor = await fetch_page(
        session, select_channel_rows(principal), sort_key, query, descending=True
    )
    items = await create_channel_responses(session, principal, rows)
    return Page(items=items, next_cursor=next_cursor)


async def get_channel(
    session: AsyncSession, principal: Principal, channel_id: UUID
) -> ChannelDetailResponse:
    member_ids = select_member_ids(channel_id)
    members = select(func.count()).where(
        Membership.workspace_id == principal.workspace_id, Membership.user_id.in_(member_ids)
    )
    partner_names = select_guest_partners(principal, member_ids).with_only_columns(Partner.name)
    result = await session.execute(
        select_channel_rows(principal)
        .where(Channel.id == channel_id)
        .add_columns(
            members.label("member_count"),
            members.where(Membership.role == Role.GUEST).label("guest_count"),
            func.array(partner_names.scalar_subquery()).label("partner_names"),
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError(Channel, channel_id)
    [channel] = await create_channel_responses(session, principal, [row])
    return ChannelDetailResponse(
        **dict(channel),
        member_count=row.member_count,
        guest_count=row.guest_count,
        guest_partner_names=row.partner_names,
    )
