"""Tells staff which partners read a channel, and what a new member would gain."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.files import select_readable_files
from liaise.access.messages import select_readable_messages
from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.people import select_readable_people
from liaise.access.principal import Principal, require_staff_role
from liaise.channels.locking import get_readable_channel
from liaise.channels.models import ChannelMember, ChannelPartnerRecord
from liaise.channels.schemas import ChannelAccessPreview, ChannelPartner
from liaise.files.models import FileItem
from liaise.messages.models import Message
from liaise.partners.models import Partner, PartnerContact
from liaise.people.service import get_referenced_members
from liaise.workspaces.models import Membership, Role


def select_member_ids(channel_id: UUID) -> Select[UUID]:
    return (
        select(ChannelMember.user_id).where(ChannelMember.channel_id == channel_id).correlate(None)
    )


def select_partner_ids(principal: Principal, user_ids: Select[UUID] | list[UUID]) -> Select[UUID]:
    """The partners that list a guest among `user_ids` as a contact."""
    guest_ids = (
        select_readable_people(principal)
        .where(Membership.role == Role.GUEST, Membership.user_id.in_(user_ids))
        .with_only_columns(Membership.user_id)
    )
    return (
        select_readable_contacts(principal)
        .where(PartnerContact.user_id.in_(guest_ids))
        .with_only_columns(PartnerContact.partner_id)
    )


def select_guest_partners(principal: Principal, user_ids: Select[UUID]) -> Select[Partner]:
    return (
        select_readable_partners(principal)
        .where(Partner.id.in_(select_partner_ids(principal, user_ids)))
        .order_by(Partner.name)
    )


async def get_access_preview(
    session: AsyncSession, principal: Principal, channel_id: UUID, user_id: UUID
) -> ChannelAccessPreview:
    await get_readable_channel(session, principal, channel_id)
    require_staff_role(principal, "preview a person's access to a channel")
    await get_referenced_members(session, principal, [user_id], "user_id")
    message_count = await session.execute(
        select_readable_messages(principal)
        .where(Message.channel_id == channel_id, Message.deleted_at.is_(None))
        .with_only_columns(func.count(Message.id))
    )
    file_count = await session.execute(
        select_readable_files(principal)
        .where(FileItem.channel_id == channel_id, FileItem.message_id.is_not(None))
        .with_only_columns(func.count(FileItem.id))
    )
    recorded_ids = select(ChannelPartnerRecord.partner_id).filter_by(channel_id=channel_id)
    is_current = Partner.id.in_(select_partner_ids(principal, select_member_ids(channel_id)))
    partners = await session.execute(
        select_readable_partners(principal)
        .where(is_current | Partner.id.in_(recorded_ids))
        .where(Partner.id.not_in(select_partner_ids(principal, [user_id])))
        .with_only_columns(Partner.name, is_current.label("is_current"))
        .order_by(Partner.name)
    )
    return ChannelAccessPreview(
        message_count=message_count.scalar_one(),
        file_count=file_count.scalar_one(),
        other_partners=[ChannelPartner.from_row(row) for row in partners],
    )
