"""Tells staff which other partners each guest among an event's invitees would meet."""

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_contacts
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_referenced_rows
from liaise.events.schemas import InvitationPreview, InvitationPreviewRequest, InvitedGuest
from liaise.invites.guest_preview_schemas import InvolvedPartner, Involvement
from liaise.invites.involved_partners import load_involved_partners
from liaise.partners.models import Partner, PartnerContact
from liaise.people.service import get_referenced_members, load_people
from liaise.workspaces.models import Role


async def preview_invitation(
    session: AsyncSession, principal: Principal, body: InvitationPreviewRequest
) -> InvitationPreview:
    require_staff_role(principal, "preview an invitation")
    partners = {}
    if body.project_id is not None:
        projects = select_readable_projects(principal)
        await get_referenced_rows(session, projects, [body.project_id], "project_id")
        partners = (await load_involved_partners(session, [body.project_id]))[body.project_id]
    members = await get_referenced_members(session, principal, body.invitee_ids, "invitee_ids")
    guest_ids = [member.user_id for member in members if member.role is Role.GUEST]
    contacts = await session.execute(
        select_readable_contacts(principal)
        .join(Partner, Partner.id == PartnerContact.partner_id)
        .with_only_columns(PartnerContact.user_id, Partner.id, Partner.name)
        .where(PartnerContact.user_id.in_(guest_ids))
        .order_by(Partner.name)
    )
    own_partners = set()
    for user_id, partner_id, name in contacts:
        own_partners.add((user_id, partner_id))
        partners[partner_id] = InvolvedPartner(
            id=partner_id, name=name, involvement=Involvement.CURRENT
        )

    people = await load_people(session, principal, guest_ids)
    guests = []
    for person in (people[user_id] for user_id in body.invitee_ids if user_id in people):
        other_partners = [
            partner
            for partner in partners.values()
            if (person.user_id, partner.id) not in own_partners
        ]
        guests.append(
            InvitedGuest(
                **person.model_dump(by_alias=False),
                other_partners=other_partners,
                other_partner_names=[partner.name for partner in other_partners],
            )
        )
    return InvitationPreview(guests=guests)
