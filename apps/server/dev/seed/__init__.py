"""The demo workspace. Each module seeds one domain through its services, dated from today."""

from sqlalchemy import select

from dev.seed.calls import seed_calls
from dev.seed.channels import seed_channels
from dev.seed.events import seed_events
from dev.seed.files import seed_files
from dev.seed.invites import seed_invites
from dev.seed.notes import seed_notes
from dev.seed.partners import seed_partners
from dev.seed.people import TEST_LOGINS, seed_people
from dev.seed.projects import seed_projects
from dev.seed.relationships import seed_relationships
from dev.seed.tasks import seed_tasks
from liaise.accounts.models import User
from liaise.core.database import create_engine, create_session_factory
from liaise.core.settings import Settings


async def seed_database(settings: Settings) -> None:
    """Create the demo workspace, unless its owner's account exists."""
    engine = create_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        if not await session.scalar(select(User.id).where(User.email == TEST_LOGINS["owner"])):
            people = await seed_people(session)
            partner_ids = await seed_partners(session, people)
            projects = await seed_projects(session, people, partner_ids)
            await seed_tasks(session, people, projects)
            await seed_invites(session, settings, people, partner_ids, projects)
            await seed_files(session, settings.storage_directory, people, projects)
            await seed_channels(session, settings.storage_directory, people, projects)
            await seed_calls(session, people, projects)
            event_ids = await seed_events(session, people, projects)
            await seed_notes(session, people, projects, event_ids)
            await seed_relationships(session, people, partner_ids)
    await engine.dispose()
