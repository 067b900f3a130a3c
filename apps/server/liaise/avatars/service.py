from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import Identity, InvalidTokenError
from liaise.access.avatars import can_read_avatar, list_principals
from liaise.accounts.models import AuthSession, User
from liaise.accounts.schemas import AccountResponse
from liaise.accounts.service import get_account
from liaise.avatars.models import Avatar
from liaise.channels.models import Channel, ChannelMember
from liaise.core.errors import NotFoundError
from liaise.files.images import convert_uploaded_image
from liaise.files.storage import Storage
from liaise.realtime.publisher import Audience, EntityChange, publish_change

AVATAR_EDGE_PIXELS = 256


async def publish_person_change(session: AsyncSession, user_id: UUID) -> None:
    """Notify staff, and those who share a channel with `user_id`, in each of their workspaces."""
    for principal in await list_principals(session, user_id):
        workspace_id = principal.workspace_id
        channel_ids = (
            select(ChannelMember.channel_id)
            .join(Channel, Channel.id == ChannelMember.channel_id)
            .where(ChannelMember.user_id == user_id, Channel.workspace_id == workspace_id)
            .correlate(None)
        )
        peer_ids = await session.scalars(
            select(ChannelMember.user_id)
            .where(ChannelMember.channel_id.in_(channel_ids))
            .distinct()
        )
        audience = Audience(staff_of_workspace_id=workspace_id, user_ids=[user_id, *peer_ids])
        change = EntityChange(entity="member", id=user_id, workspace_id=workspace_id)
        await publish_change(session, audience, change)


async def replace_avatar(session: AsyncSession, user_id: UUID, storage_key: str | None) -> None:
    """Updating the user first serializes concurrent replacements."""
    avatar_url = storage_key and f"/users/{user_id}/avatar?version={storage_key[:12]}"
    await session.execute(update(User).where(User.id == user_id).values(avatar_url=avatar_url))
    await session.execute(delete(Avatar).where(Avatar.user_id == user_id))
    if storage_key:
        session.add(Avatar(user_id=user_id, storage_key=storage_key))
    await publish_person_change(session, user_id)


async def upload_avatar(storage: Storage, identity: Identity, content: bytes) -> AccountResponse:
    image = await convert_uploaded_image(content, AVATAR_EDGE_PIXELS, is_square=True)
    async with storage.reserve_key() as storage_key:
        await storage.write_bytes(storage_key, image.content)
        async with storage.session_factory.begin() as session:
            await replace_avatar(session, identity.user_id, storage_key)
            # The account may have been deleted while the body was received.
            if await session.get(AuthSession, identity.auth_session_id) is None:
                raise InvalidTokenError
            return await get_account(session, identity.user_id)


async def get_avatar_key(session: AsyncSession, reader_id: UUID, user_id: UUID) -> str:
    storage_key = await session.scalar(
        select(Avatar.storage_key)
        .join(User, User.id == Avatar.user_id)
        .where(User.id == user_id, User.avatar_url.is_not(None))
    )
    if storage_key is None or not await can_read_avatar(session, reader_id, user_id):
        raise NotFoundError(Avatar, user_id)
    return storage_key
