"""A call is readable, and can be joined, by those who read its channel or its event."""

from uuid import UUID

from sqlalchemy import Select, or_, select

from liaise.access.audiences import GROUP_STATEMENTS
from liaise.access.channels import match_joined_channel
from liaise.access.events import select_event_reader_ids, select_readable_events
from liaise.access.principal import Principal
from liaise.calls.models import Call
from liaise.events.models import Event


def select_readable_calls(principal: Principal) -> Select[Call]:
    has_readable_event = (
        select_readable_events(principal).where(Event.id == Call.event_id).correlate(Call).exists()
    )
    return select(Call).where(
        Call.workspace_id == principal.workspace_id,
        or_(match_joined_channel(principal.user_id, Call.channel_id), has_readable_event),
    )


def select_call_reader_ids(call: Call) -> Select[UUID]:
    if call.event_id is not None:
        return select_event_reader_ids(call.event_id)
    return GROUP_STATEMENTS["members_of_channel_id"].params(group_id=call.channel_id)
