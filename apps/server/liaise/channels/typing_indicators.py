from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import get_principal
from liaise.channels.locking import get_sendable_channel
from liaise.channels.models import Channel
from liaise.channels.schemas import TypingIndicator, TypingReference
from liaise.messages.reading import load_participants
from liaise.realtime.publisher import Audience, publish_event


async def publish_typing(session: AsyncSession, user_id: UUID, channel_id: UUID) -> None:
    principal = await get_principal(session, user_id, Channel, channel_id)
    await get_sendable_channel(session, principal, channel_id)
    reference = TypingReference(
        workspace_id=principal.workspace_id, channel_id=channel_id, user_id=user_id
    )
    await publish_event(session, Audience(members_of_channel_id=channel_id), "typing", reference)


async def load_typing_indicators(
    session: AsyncSession, event_data: dict[str, Any]
) -> list[TypingIndicator]:
    reference = TypingReference.model_validate(event_data)
    people = await load_participants(session, reference.workspace_id, [reference.user_id])
    return [
        TypingIndicator(
            workspace_id=reference.workspace_id, channel_id=reference.channel_id, person=person
        )
        for person in people.values()
    ]
