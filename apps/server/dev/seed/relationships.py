from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from liaise.comments.schemas import CommentCreate
from liaise.comments.service import create_comment
from liaise.core.clock import get_current_time
from liaise.core.models import Visibility
from liaise.partners.models import PartnerContact
from liaise.partners.schemas import PartnerUpdate
from liaise.partners.service import update_partner
from liaise.relationships.contact_logs import create_contact_log
from liaise.relationships.models import ContactLogKind
from liaise.relationships.schemas import ContactLogCreate
from liaise.tasks.models import Task

# partner: (relationship owner, contact interval, days until renewal, days since the call, summary)
RELATIONSHIPS = {
    "northwind": ("mara", 14, 21, 3, "Agreed to review prices before the renewal."),
    "fabrikam": ("ada", 30, 200, 9, "Confirmed the dispatch cut-off."),
    "contoso": ("tariq", 14, 300, 26, "Introductory call. They will send a portfolio."),
}
CONTACT_DETAILS = {
    "Jon Okafor": ("Category manager", "+44 20 7946 0101"),
    "Ida Berg": ("Head of buying", "+44 20 7946 0102"),
    "Rosa Bianchi": ("Operations lead", "+44 20 7946 0103"),
}


async def seed_relationships(
    session: AsyncSession, people: People, partner_ids: dict[str, UUID]
) -> None:
    now = get_current_time()
    for key, (owner_key, interval_days, renewal_days, age_days, summary) in RELATIONSHIPS.items():
        owner = people[owner_key]
        changes = PartnerUpdate(
            relationship_owner_id=owner.user_id,
            contact_interval_days=interval_days,
            renewal_date=now.date() + timedelta(days=renewal_days),
        )
        await update_partner(session, owner, partner_ids[key], changes)
        log = ContactLogCreate(
            kind=ContactLogKind.CALL, summary=summary, occurred_at=now - timedelta(days=age_days)
        )
        await create_contact_log(session, owner, partner_ids[key], log)
    for name, (role, phone) in CONTACT_DETAILS.items():
        await session.execute(
            update(PartnerContact)
            .filter_by(workspace_id=people["mara"].workspace_id, name=name)
            .values(role=role, phone=phone)
        )
    task_ids = select(Task.id).filter_by(assignee_id=people["jon"].user_id).order_by(Task.due_date)
    task_id = (await session.scalars(task_ids.limit(1))).one()
    await create_comment(
        session, people["jon"], task_id, CommentCreate(body="Waiting for two stores to reply.")
    )
    await create_comment(
        session,
        people["mara"],
        task_id,
        CommentCreate(body="We can give them another week.", visibility=Visibility.STAFF_ONLY),
    )
