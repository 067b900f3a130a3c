from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import Identity, InvalidTokenError
from liaise.access.avatars import can_read_avatar
from liaise.accounts.models import AuthSession
from liaise.accounts.schemas import AccountResponse
from liaise.accounts.service import get_account, get_user
from liaise.avatars.models import Avatar
from liaise.core.errors import NotFoundError
from liaise.files.images import convert_uploaded_image
from liaise.files.storage import Storage
from liaise.workspaces.memberships import publish_profile_change

AVATAR_EDGE_PIXELS = 256


async def replace_avatar(session: AsyncSession, user_id: UUID, storage_key: str | None) -> None:
    """Locking the user first serializes concurrent replacements."""
    avatar_url = storage_key and f"/users/{user_id}/avatar?version={storage_key[:12]}"
    user = await get_user(session, user_id, lock=True)
    user.avatar_url = avatar_url
    await session.execute(delete(Avatar).where(Avatar.user_id == user_id))
    if storage_key:
        session.add(Avatar(user_id=user_id, storage_key=storage_key))
    await publish_profile_change(session, user_id)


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
    storage_key = await session.scalar(select(Avatar.storage_key).where(Avatar.user_id == user_id))
    if storage_key is None or not await can_read_avatar(session, reader_id, user_id):
        raise NotFoundError(Avatar, user_id)
    return storage_key
