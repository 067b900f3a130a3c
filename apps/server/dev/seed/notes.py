from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.core.models import Visibility
from liaise.notes.schemas import NoteCreate
from liaise.notes.service import create_note
from liaise.tasks.schemas import TaskCreate
from liaise.tasks.service import create_task

KICK_OFF_BODY = """The flagship in Leeds opens first; the other 41 stores follow two weeks later.
Northwind gives us the front table and two window bays.

Next steps
Send store opening hours
Agree the poster sizes"""
MARGIN_BODY = """Northwind will ask for 4% more on the first order.
We can give 2% if they take the display stands.
Do not go below 31% on any line."""
STOCK_FEED_BODY = """The feed now runs every 15 minutes.
Twelve product codes still fail to match. Rosa is checking them."""
IDEAS_BODY = """Ask Fabrikam about weekend dispatch.
Meet two more regional chains at the trade fair."""


async def seed_notes(
    session: AsyncSession, people: People, projects: Projects, event_ids: dict[str, UUID]
) -> None:
    def list_user_ids(*keys: str) -> list[UUID]:
        return [people[key].user_id for key in keys]

    launch_id = projects["launch"].id
    kick_off = NoteCreate(
        title="Kick-off decisions",
        body=KICK_OFF_BODY,
        project_id=launch_id,
        event_id=event_ids["Launch kick-off"],
        attendee_ids=list_user_ids("mara", "ada", "jon"),
        visibility=Visibility.SHARED,
    )
    stock_feed = NoteCreate(
        title="Stock feed review",
        body=STOCK_FEED_BODY,
        project_id=projects["warehouse"].id,
        event_id=event_ids["Stock feed review"],
        attendee_ids=list_user_ids("mara", "ada", "rosa"),
        visibility=Visibility.SHARED,
    )
    await create_note(session, people["mara"], kick_off)
    await create_note(session, people["ada"], stock_feed)
    for note in (
        NoteCreate(title="Our position on margin", body=MARGIN_BODY, project_id=launch_id),
        NoteCreate(title="Ideas for next quarter", body=IDEAS_BODY),
    ):
        await create_note(session, people["mara"], note)

    for title, key in [("Send store opening hours", "jon"), ("Agree the poster sizes", "ada")]:
        task = TaskCreate(title=title, assignee_id=people[key].user_id, source_note_id=kick_off.id)
        await create_task(session, people["mara"], launch_id, task)
