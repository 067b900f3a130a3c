"""The partners that are, were or are invited to be in a project. For staff alone."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.invites import match_usable_invite
from liaise.invites.guest_preview_schemas import InvolvedPartner, Involvement
from liaise.invites.models import Invite, InviteProject
from liaise.partners.models import Partner, PartnerContact
from liaise.projects.involvement import select_current_partners
from liaise.projects.models import ProjectPartnerRecord
from liaise.workspaces.models import Role


def select_invited_partners(project_ids: list[UUID]) -> Select[UUID, UUID, str]:
    is_contact = exists().where(
        PartnerContact.partner_id == Partner.id, PartnerContact.email == Invite.email
    )
    is_invited_partner = and_(
        Partner.workspace_id == Invite.workspace_id,
        or_(Partner.id == Invite.partner_id, is_contact),
    )
    return (
        select(InviteProject.project_id, Partner.id, Partner.name)
        .join_from(InviteProject, Invite)
        .join(Partner, is_invited_partner)
        .where(
            InviteProject.project_id.in_(project_ids),
            Invite.role == Role.GUEST,
            match_usable_invite(),
        )
    )


def select_recorded_partners(project_ids: list[UUID]) -> Select[UUID, UUID, str]:
    record = ProjectPartnerRecord
    name = func.coalesce(Partner.name, record.partner_name)
    return (
        select(record.project_id, record.partner_id, name)
        .outerjoin(Partner, Partner.id == record.partner_id)
        .where(record.project_id.in_(project_ids))
    )


async def load_involved_partners(
    session: AsyncSession, project_ids: list[UUID]
) -> defaultdict[UUID, dict[UUID, InvolvedPartner]]:
    """Return partners by project id and partner id, each with its first `Involvement`."""
    sources = {
        Involvement.CURRENT: select_current_partners(project_ids),
        Involvement.INVITED: select_invited_partners(project_ids),
        Involvement.FORMER: select_recorded_partners(project_ids),
    }
    involvements = list(sources)
    rows = union_all(
        *(source.add_columns(literal(index)) for index, source in enumerate(sources.values()))
    ).subquery()
    partners: defaultdict[UUID, dict[UUID, InvolvedPartner]] = defaultdict(dict)
    for project_id, partner_id, name, index in await session.execute(
        select(rows).order_by(rows.c[3], rows.c[2])
    ):
        partner = InvolvedPartner(id=partner_id, name=name, involvement=involvements[index])
        partners[project_id].setdefault(partner_id, partner)
    return partners
