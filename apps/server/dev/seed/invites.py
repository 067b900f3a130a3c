from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from dev.seed.projects import Projects
from liaise.core.settings import Settings
from liaise.invites.schemas import InviteCreate
from liaise.invites.service import create_invite
from liaise.workspaces.models import Role


async def seed_invites(
    session: AsyncSession,
    settings: Settings,
    people: People,
    partner_ids: dict[str, UUID],
    projects: Projects,
) -> None:
    member_invite = InviteCreate(email="noor@acme.example", role=Role.MEMBER)
    guest_invite = InviteCreate(
        email="ida@northwind.example",
        role=Role.GUEST,
        partner_id=partner_ids["northwind"],
        project_ids=[projects["catalogue"].id],
    )
    await create_invite(session, settings, people["mara"], member_invite)
    await create_invite(session, settings, people["ada"], guest_invite)
