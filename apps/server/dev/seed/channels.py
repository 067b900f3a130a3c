"""Demo conversations, dated back from now."""

from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.files import draw_shelf_plan, encode_picture, store_file
from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.channels.models import Channel, ChannelKind, ChannelMember
from liaise.channels.schemas import ChannelCreate
from liaise.channels.service import create_group_channel, open_private_channel
from liaise.core.clock import get_current_time
from liaise.messages.models import Message
from liaise.messages.reactions import add_reaction
from liaise.messages.schemas import MessageCreate
from liaise.messages.service import delete_message, send_message


@dataclass
class DemoMessage:
    age_minutes: int
    author_key: str
    body: str
    reactions: dict[str, str] = field(default_factory=dict)
    quoted_index: int | None = None
    has_picture: bool = False
    is_deleted: bool = False


# Messages younger than this are unread.
UNREAD_AGE_MINUTES = 45
CONVERSATIONS = {
    "launch": [
        DemoMessage(1620, "mara", "Welcome, Jon! Everything for the spring launch lives here."),
        DemoMessage(1605, "jon", "Thanks. The flagship can give you bay 4, right by the entrance."),
        DemoMessage(1603, "jon", "Could the first delivery come on a Tuesday? Mondays are packed."),
        DemoMessage(1560, "ada", "The price list is in Files.", {"jon": "👍"}),
        DemoMessage(190, "ada", "That was last year's list.", is_deleted=True),
        DemoMessage(185, "mara", "Tuesday works. I'll book the carrier.", quoted_index=2),
        DemoMessage(
            24, "jon", "Here is the shelf plan.", {"ada": "🎉", "mara": "🎉"}, has_picture=True
        ),
        DemoMessage(22, "jon", "@Mara Keller can you sign it off by Friday?"),
    ],
    "warehouse": [
        DemoMessage(2900, "rosa", "The sandbox is ready: https://fabrikam.example/docs/orders"),
        DemoMessage(2860, "ada", "Our first test order went through.", {"rosa": "🙌"}),
        DemoMessage(300, "rosa", "The cut-off for same-day dispatch is 14:00."),
    ],
    "group": [
        DemoMessage(1500, "tariq", "Contoso sent their portfolio. Worth a call, I think."),
        DemoMessage(1490, "mara", "Agreed. Ask for their day rate first.", {"tariq": "👍"}),
        DemoMessage(40, "tariq", "The Northwind agreement renews in April. Who takes the lead?"),
    ],
    "private": [
        DemoMessage(130, "ada", "Do you have ten minutes for the launch budget today?"),
        DemoMessage(120, "mara", "Yes, right after lunch.", {"ada": "❤️"}),
    ],
}


async def seed_conversation(
    session: AsyncSession,
    storage_directory: Path,
    people: People,
    channel_id: UUID,
    demo_messages: list[DemoMessage],
) -> None:
    message_ids: list[UUID] = []
    for demo in demo_messages:
        author = people[demo.author_key]
        mentioned_ids = [p.user_id for key, p in people.items() if f"@{key}" in demo.body.lower()]
        body = MessageCreate(body=demo.body, mentioned_user_ids=mentioned_ids)
        if demo.quoted_index is not None:
            body.quoted_message_id = message_ids[demo.quoted_index]
        if demo.has_picture:
            picture = ("Shelf plan.jpg", "image/jpeg", encode_picture(draw_shelf_plan(), "JPEG"))
            body.attachment_ids = [
                await store_file(
                    session, storage_directory, author, *picture, channel_id=channel_id
                )
            ]
        message = await send_message(session, author, channel_id, body)
        message_ids.append(message.id)
        for person_key, emoji in demo.reactions.items():
            await add_reaction(session, people[person_key], message.id, emoji)
        if demo.is_deleted:
            await delete_message(session, author, message.id)

        sent_at = get_current_time() - timedelta(minutes=demo.age_minutes)
        await session.execute(update(Message).filter_by(id=message.id).values(created_at=sent_at))
        await session.execute(
            update(Channel).filter_by(id=channel_id).values(last_activity_at=sent_at)
        )
        if demo.age_minutes > UNREAD_AGE_MINUTES:
            await session.execute(
                update(ChannelMember)
                .filter_by(channel_id=channel_id)
                .values(last_read_sequence=message.sequence, last_read_at=sent_at)
            )


async def seed_channels(
    session: AsyncSession, storage_directory: Path, people: People, projects: Projects
) -> None:
    owner, member_ids = people["mara"], [people["ada"].user_id, people["tariq"].user_id]
    group = ChannelCreate(kind=ChannelKind.GROUP, name="Partnerships team", member_ids=member_ids)
    private = ChannelCreate(kind=ChannelKind.PRIVATE, member_ids=member_ids[:1])
    await create_group_channel(session, owner, group)
    await open_private_channel(session, owner, private)
    channel_ids = {key: project.channel_id for key, project in projects.items()}
    channel_ids |= {"group": group.id, "private": private.id}
    # Channels without messages sort below the conversations.
    await session.execute(
        update(Channel)
        .filter_by(workspace_id=owner.workspace_id)
        .values(last_activity_at=get_current_time() - timedelta(days=7))
    )
    for key, demo_messages in CONVERSATIONS.items():
        await seed_conversation(session, storage_directory, people, channel_ids[key], demo_messages)
