from typing import Any

from sqlalchemy import Select, case, func

from liaise.access.channels import match_joined_channel
from liaise.accounts.models import User
from liaise.channels.models import Channel
from liaise.messages.models import Message
from liaise.notifications.models import Notification, NotificationKind
from liaise.notifications.sources.content import select_source_content
from liaise.projects.models import Project

# Only a message with an attachment can have a blank body.
TEXT = case((Message.body.regexp_match(r"\S"), Message.body), else_="Sent an attachment")
BODIES = {
    NotificationKind.PRIVATE_MESSAGE: TEXT,
    NotificationKind.MENTION: func.concat(User.display_name, " mentioned you: ", TEXT),
    NotificationKind.GROUP_MESSAGE: func.concat(User.display_name, ": ", TEXT),
}


def select_message_content() -> Select[*tuple[Any, ...]]:
    title = func.coalesce(Channel.name, Project.name, User.display_name)
    return (
        select_source_content("channel", Message.channel_id, title, BODIES)
        .join_from(Message, Channel, Channel.id == Message.channel_id)
        .join(User, User.id == Message.author_id)
        .outerjoin(Project, Project.id == Channel.project_id)
        .where(
            Message.id == Notification.source_id,
            Message.deleted_at.is_(None),
            match_joined_channel(Notification.recipient_id, Message.channel_id),
        )
    )
