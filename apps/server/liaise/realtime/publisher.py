"""Publishes events with NOTIFY, so that they leave only if the transaction commits.

A payload is limited to 8,000 bytes: it holds ids, never users' text.
"""

from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.schemas import ApiModel
from liaise.workspaces.models import Membership

NOTIFY_CHANNEL = "liaise_events"
MAX_RECIPIENT_IDS_PER_EVENT = 150
NOTIFY_STATEMENT = select(
    func.pg_notify(NOTIFY_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)

EntityName = Literal[
    "workspace",
    "member",
    "invite",
    "partner",
    "custom_group",
    "project",
    "task",
    "channel",
    "file",
    "event",
    "note",
]


class Audience(BaseModel):
    """The union of these groups. Each worker resolves it to its own sockets on delivery."""

    staff_of_workspace_id: UUID | None = None
    members_of_workspace_id: UUID | None = None
    members_of_project_id: UUID | None = None
    members_of_channel_id: UUID | None = None
    user_ids: list[UUID] = []
    auth_session_id: UUID | None = None


class RealtimeEvent(BaseModel):
    audience: Audience
    type: str
    data: dict[str, Any]


class EntityChange(ApiModel):
    """The data of an `entity.changed` frame."""

    entity: EntityName
    id: UUID
    workspace_id: UUID
    project_id: UUID | None = None


class AccessChange(ApiModel):
    """The data of an `access.changed` frame."""

    workspace_id: UUID
    access_revision: int


def create_project_audience(workspace_id: UUID, project_id: UUID, is_shared: bool) -> Audience:
    """Staff, and the project's guests if the item is or was shared with them."""
    return Audience(
        staff_of_workspace_id=workspace_id, members_of_project_id=project_id if is_shared else None
    )


def encode_event(audience: Audience, frame_type: str, data: ApiModel) -> list[str]:
    """Return the NOTIFY payloads of one event: several if `audience` lists many users."""
    remaining_ids = audience.user_ids[MAX_RECIPIENT_IDS_PER_EVENT:]
    first_ids = audience.user_ids[:MAX_RECIPIENT_IDS_PER_EVENT]
    event = RealtimeEvent(
        audience=audience.model_copy(update={"user_ids": first_ids}),
        type=frame_type,
        data=data.model_dump(mode="json"),
    )
    payloads = [event.model_dump_json(exclude_defaults=True)]
    if remaining_ids:
        payloads += encode_event(Audience(user_ids=remaining_ids), frame_type, data)
    return payloads


async def send_payloads(session: AsyncSession, payloads: list[str]) -> None:
    await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})


async def publish_event(
    session: AsyncSession, audience: Audience, frame_type: str, data: ApiModel
) -> None:
    """Send the frame `{type: frame_type, data}` to `audience` after the transaction commits."""
    await send_payloads(session, encode_event(audience, frame_type, data))


async def publish_change(session: AsyncSession, audience: Audience, change: EntityChange) -> None:
    await publish_event(session, audience, "entity.changed", change)


async def publish_staff_change(
    session: AsyncSession, entity: EntityName, row_id: UUID, workspace_id: UUID
) -> None:
    change = EntityChange(entity=entity, id=row_id, workspace_id=workspace_id)
    await publish_change(session, Audience(staff_of_workspace_id=workspace_id), change)


async def publish_access_loss(session: AsyncSession, workspace_id: UUID, user_id: UUID) -> None:
    """Increment the access revision of `user_id`, which makes their app drop its cached rows."""
    result = await session.execute(
        update(Membership)
        .where(Membership.workspace_id == workspace_id, Membership.user_id == user_id)
        .values(access_revision=Membership.access_revision + 1)
        .returning(Membership.access_revision)
    )
    change = AccessChange(workspace_id=workspace_id, access_revision=result.scalar_one())
    await publish_event(session, Audience(user_ids=[user_id]), "access.changed", change)


async def publish_auth_session_revocation(session: AsyncSession, auth_session_id: UUID) -> None:
    """Close the sockets of `auth_session_id`."""
    audience = Audience(auth_session_id=auth_session_id)
    await publish_event(session, audience, "auth_session.revoked", ApiModel())
