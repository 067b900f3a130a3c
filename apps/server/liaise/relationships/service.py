"""A partner's figures, alerts and open tasks."""

from uuid import UUID

from sqlalchemy import Select, func, true
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal
from liaise.access.rows import get_row
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.partners.models import Partner
from liaise.partners.schemas import PartnerQuery, PartnerResponse
from liaise.partners.service import select_listed_partners
from liaise.people.service import load_people
from liaise.relationships.figures import (
    get_alert_conditions,
    match_assignee_kind,
    select_last_contact_time,
    select_partner_tasks,
)
from liaise.relationships.schemas import (
    AlertReason,
    AssigneeKind,
    PartnerAlertQuery,
    PartnerTaskQuery,
    RelationshipResponse,
)
from liaise.tasks.listing import DUE_DATE_ORDER, fetch_task_page
from liaise.tasks.schemas import TaskResponse
from liaise.tasks.statistics import match_overdue_task


async def fetch_relationship_page(
    session: AsyncSession,
    principal: Principal,
    partners: Select[Partner],
    query: PageQuery,
    time_zone: str,
) -> Page[RelationshipResponse]:
    is_overdue = match_overdue_task(principal, time_zone)
    count_columns = []
    for kind in AssigneeKind:
        is_assigned = match_assignee_kind(principal, Partner.id, kind)
        count_columns += [
            func.count().filter(is_assigned).label(f"{kind}_assigned_task_count"),
            func.count().filter(is_assigned, is_overdue).label(f"{kind}_assigned_overdue_count"),
        ]
    tasks = select_partner_tasks(principal, Partner.id, *AssigneeKind)
    counts = tasks.with_only_columns(*count_columns).correlate(Partner).lateral()
    conditions = get_alert_conditions(principal, time_zone)
    statement = partners.join(counts, true()).add_columns(
        *counts.c,
        select_last_contact_time(principal).label("last_contact_at"),
        *(condition.label(reason.value) for reason, condition in conditions.items()),
    )
    rows, next_cursor = await fetch_page(session, statement, [Partner.name, Partner.id], query)
    people = await load_people(
        session, principal, (row.Partner.relationship_owner_id for row in rows)
    )
    items = [
        RelationshipResponse(
            partner=PartnerResponse.from_row(row.Partner),
            relationship_owner=people.get(row.Partner.relationship_owner_id),
            last_contact_at=row.last_contact_at,
            alert_reasons=[reason for reason in AlertReason if getattr(row, reason.value)],
            can_end_partnership=principal.is_owner,
            **{column.name: getattr(row, column.name) for column in count_columns},
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_relationship(
    session: AsyncSession, principal: Principal, partner_id: UUID, time_zone: str
) -> RelationshipResponse:
    partners = select_readable_partners(principal).where(Partner.id == partner_id)
    page = await fetch_relationship_page(session, principal, partners, PageQuery(), time_zone)
    if not page.items:
        raise NotFoundError(Partner, partner_id)
    return page.items[0]


async def list_partner_alerts(
    session: AsyncSession, principal: Principal, query: PartnerAlertQuery
) -> Page[RelationshipResponse]:
    filters = PartnerQuery(query=query.query, needs_attention=True, time_zone=query.time_zone)
    partners = select_listed_partners(principal, filters)
    return await fetch_relationship_page(session, principal, partners, query, query.time_zone)


async def list_partner_tasks(
    session: AsyncSession, principal: Principal, partner_id: UUID, query: PartnerTaskQuery
) -> Page[TaskResponse]:
    await get_row(session, select_readable_partners(principal), partner_id)
    tasks = select_partner_tasks(principal, partner_id, query.assigned_to)
    return await fetch_task_page(session, principal, tasks, DUE_DATE_ORDER, query)
