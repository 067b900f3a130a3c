"""A device is an auth session. Registering adds its push token and its time zone."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import AUTH_SESSION_LIFETIME
from liaise.accounts.models import AuthSession
from liaise.core.clock import get_current_time
from liaise.notifications.models import DeviceToken
from liaise.notifications.schemas import DeviceTokenUpdate


async def save_device_token(
    session: AsyncSession, auth_session_id: UUID, body: DeviceTokenUpdate
) -> None:
    if body.token is not None:
        # A token addresses one installation, which may have signed in to another account before.
        await session.execute(update(DeviceToken).filter_by(token=body.token).values(token=None))
    values = {**body.model_dump(by_alias=False), "updated_at": get_current_time()}
    await session.execute(
        insert(DeviceToken)
        .values(auth_session_id=auth_session_id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.auth_session_id], set_=values)
    )


async def load_devices(
    session: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, list[tuple[UUID, str | None]]]:
    """Return the auth session id and the token of each signed-in device, by user id."""
    rows = await session.execute(
        select(AuthSession.user_id, AuthSession.id, DeviceToken.token)
        .outerjoin(DeviceToken)
        .where(
            AuthSession.user_id.in_(user_ids),
            AuthSession.last_used_at >= get_current_time() - AUTH_SESSION_LIFETIME,
        )
    )
    devices: defaultdict[UUID, list[tuple[UUID, str | None]]] = defaultdict(list)
    for user_id, auth_session_id, token in rows:
        devices[user_id].append((auth_session_id, token))
    return devices


def select_user_time_zones() -> Select[UUID, str]:
    """A user's time zone is that of the device that registered last."""
    return (
        select(AuthSession.user_id, DeviceToken.time_zone)
        .join(DeviceToken)
        .ext(distinct_on(AuthSession.user_id))
        .order_by(AuthSession.user_id, DeviceToken.updated_at.desc())
    )
