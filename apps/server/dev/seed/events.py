from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.core.clock import get_current_time
from liaise.core.models import Visibility
from liaise.events.models import Rsvp
from liaise.events.schemas import EventCreate
from liaise.events.service import create_event, follow_event


class DemoEvent(NamedTuple):
    title: str
    project_key: str | None
    # The creator comes first.
    people_keys: str
    day_offset: int
    start_hour: int
    duration_hours: float
    # None stands for a Liaise call.
    location: str | None = None


EVENTS = [
    DemoEvent("Launch kick-off", "launch", "mara ada jon", -6, 10, 1.5, "Northwind head office"),
    DemoEvent("Stock feed review", "warehouse", "ada mara rosa", -2, 14, 1),
    DemoEvent("Team stand-up", None, "tariq mara ada", 0, 9, 0.25),
    DemoEvent("Weekly launch check-in", "launch", "mara ada jon", 0, 16, 0.5),
    DemoEvent("Flagship walk-through", "launch", "jon mara", 1, 11, 2, "12 Market Street, Leeds"),
    DemoEvent("Margin planning", "launch", "mara ada", 2, 9, 1, "Room 2"),
    DemoEvent(
        "Returns flow demo", "warehouse", "rosa mara", 2, 15, 1, "https://meet.fabrikam.example/rma"
    ),
    DemoEvent("Retail trade fair", None, "mara tariq", 4, 9, 56, "Hall 4, NEC Birmingham"),
    DemoEvent("Cover photo shoot", "catalogue", "tariq mara", 9, 10, 6, "Studio North"),
    DemoEvent("Warehouse go-live", "warehouse", "ada mara rosa", 15, 8, 4, "Fabrikam depot"),
]
STAFF_ONLY_TITLES = {"Margin planning"}
RSVPS = {"ada": Rsvp.YES, "jon": Rsvp.YES, "tariq": Rsvp.MAYBE}


async def seed_events(session: AsyncSession, people: People, projects: Projects) -> dict[str, UUID]:
    """Return the events' ids by title. The invitations also fill the Activity screen."""
    today = get_current_time().astimezone().date()
    event_ids = {}
    for event in EVENTS:
        creator_key, *invitee_keys = event.people_keys.split()
        day = today + timedelta(days=event.day_offset)
        starts_at = datetime.combine(day, time(event.start_hour)).astimezone()
        body = EventCreate(
            title=event.title,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(hours=event.duration_hours),
            project_id=projects[event.project_key].id if event.project_key else None,
            invitee_ids=[people[key].user_id for key in invitee_keys],
            location=event.location,
            has_call=event.location is None,
            reminder_minutes=15,
            visibility=Visibility.STAFF_ONLY if event.title in STAFF_ONLY_TITLES else None,
        )
        event_ids[event.title] = (await create_event(session, people[creator_key], body)).id
        for key in RSVPS.keys() & invitee_keys:
            await follow_event(session, people[key], body.id, RSVPS[key])
    return event_ids
