"""A finished call in the demo's launch channel."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.calls.models import Call, CallAttendee, CallMode
from liaise.core.clock import get_current_time


async def seed_calls(session: AsyncSession, people: People, projects: Projects) -> None:
    started_at = get_current_time() - timedelta(minutes=150)
    call = Call(
        workspace_id=people["mara"].workspace_id,
        channel_id=projects["launch"].channel_id,
        room_name=uuid4().hex,
        mode=CallMode.VIDEO,
        started_by=people["mara"].user_id,
        started_at=started_at,
        ended_at=started_at + timedelta(minutes=18),
    )
    session.add(call)
    await session.flush()
    session.add_all(
        CallAttendee(call_id=call.id, user_id=people[key].user_id) for key in ("mara", "ada", "jon")
    )
