"""Records the partners and guests of a project, because what they wrote outlasts their access."""

from uuid import UUID

from sqlalchemy import Select, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.partners.models import Partner, PartnerContact
from liaise.projects.models import (
    Project,
    ProjectGuestRecord,
    ProjectMember,
    ProjectPartner,
    ProjectPartnerRecord,
)
from liaise.workspaces.models import Membership, Role


def select_current_partners(project_ids: list[UUID]) -> Select[UUID, UUID, str]:
    """Select (project id, partner id, name) of linked partners and of the guests' partners."""
    linked = select(ProjectPartner.project_id, ProjectPartner.partner_id).where(
        ProjectPartner.project_id.in_(project_ids)
    )
    represented = (
        select(ProjectMember.project_id, PartnerContact.partner_id)
        .join_from(ProjectMember, Project)
        .join(PartnerContact, PartnerContact.user_id == ProjectMember.user_id)
        .where(
            ProjectMember.project_id.in_(project_ids),
            PartnerContact.workspace_id == Project.workspace_id,
        )
    )
    pairs = union(linked, represented).subquery()
    return select(pairs.c.project_id, Partner.id, Partner.name).join_from(
        pairs, Partner, Partner.id == pairs.c.partner_id
    )


async def record_partners(session: AsyncSession, project_ids: list[UUID]) -> None:
    """Record the partners that are in the projects now."""
    await session.flush()
    await session.execute(
        insert(ProjectPartnerRecord)
        .from_select(
            ["project_id", "partner_id", "partner_name"], select_current_partners(project_ids)
        )
        .on_conflict_do_nothing()
    )


async def record_guest(session: AsyncSession, project: Project, user_id: UUID) -> None:
    """Record a member of `project` and their partners, if they are a guest."""
    guest = select(Membership).where(
        Membership.workspace_id == project.workspace_id,
        Membership.user_id == user_id,
        Membership.role == Role.GUEST,
    )
    if await session.scalar(select(guest.exists())):
        await session.execute(
            insert(ProjectGuestRecord)
            .values(project_id=project.id, user_id=user_id)
            .on_conflict_do_nothing()
        )
        await record_partners(session, [project.id])
