from sqlalchemy import Select, bindparam, select

from liaise.access.channels import match_joined_channel
from liaise.access.principal import Principal
from liaise.messages.models import Message
from liaise.workspaces.models import Membership


def select_readable_messages(principal: Principal) -> Select[Message]:
    """Deleted messages are included. They have no text, attachments or reactions."""
    return select(Message).where(
        Message.workspace_id == principal.workspace_id,
        match_joined_channel(principal.user_id, Message.channel_id),
    )


def select_message_participants() -> Select[Membership]:
    """The people of workspace `:workspace_id`, for naming them in a readable message or channel.

    A message is the same for every reader, so it names its author after they have left too.
    """
    workspace_id = bindparam("workspace_id", type_=Membership.workspace_id.type)
    return select(Membership).where(Membership.workspace_id == workspace_id)


def can_change_message(principal: Principal, message: Message) -> bool:
    return message.author_id == principal.user_id
