"""The definitions behind a partner's figures and alerts, as SQL correlated to Partner."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select

from liaise.access.contact_logs import select_readable_contact_logs
from liaise.access.events import select_readable_events
from liaise.access.people import select_readable_members
from liaise.access.principal import Principal
from liaise.access.tasks import select_readable_tasks
from liaise.channels.models import Channel
from liaise.core.clock import get_current_date, get_current_time
from liaise.core.models import Visibility
from liaise.events.models import Event
from liaise.messages.models import Message
from liaise.partners.models import Partner, PartnerContact, PartnerStatus
from liaise.projects.models import ProjectPartner
from liaise.relationships.models import ContactLog
from liaise.relationships.schemas import AlertReason, AssigneeKind
from liaise.tasks.models import Task, TaskStatus
from liaise.tasks.statistics import match_open_task, match_overdue_task
from liaise.workspaces.models import Membership, Role

RENEWAL_NOTICE = timedelta(days=30)

PartnerId = UUID | SQLColumnExpression[UUID]


def select_partner_project_ids(partner_id: PartnerId) -> Select[UUID]:
    return (
        select(ProjectPartner.project_id)
        .where(ProjectPartner.partner_id == partner_id)
        .correlate_except(ProjectPartner)
    )


def select_partner_guest_ids(partner_id: PartnerId) -> Select[UUID | None]:
    return (
        select(PartnerContact.user_id)
        .where(PartnerContact.partner_id == partner_id, PartnerContact.user_id.is_not(None))
        .correlate_except(PartnerContact)
    )


def match_assignee_kind(
    principal: Principal, partner_id: PartnerId, kind: AssigneeKind
) -> ColumnElement[bool]:
    if kind is AssigneeKind.GUEST:
        return Task.assignee_id.in_(select_partner_guest_ids(partner_id))
    staff = select_readable_members(principal).where(Membership.role != Role.GUEST)
    return Task.assignee_id.in_(staff.with_only_columns(Membership.user_id).correlate(None))


def select_partner_tasks(
    principal: Principal, partner_id: PartnerId, *kinds: AssigneeKind
) -> Select[Task]:
    """The open tasks in the partner's projects whose assignee is of one of `kinds`."""
    project_ids = func.array(select_partner_project_ids(partner_id).scalar_subquery())
    return select_readable_tasks(principal).where(
        # The array and the status bound make PostgreSQL read one index range for each project.
        Task.project_id == func.any(project_ids),
        Task.status < TaskStatus.DONE,
        match_open_task(principal),
        or_(*(match_assignee_kind(principal, partner_id, kind) for kind in kinds)),
    )


def select_last_contact_time(principal: Principal) -> ColumnElement[datetime]:
    log_time = (
        select_readable_contact_logs(principal)
        .with_only_columns(func.max(ContactLog.occurred_at))
        .where(ContactLog.partner_id == Partner.id)
    )
    meeting_time = (
        select_readable_events(principal)
        .with_only_columns(func.max(Event.starts_at).filter(Event.starts_at <= get_current_time()))
        .where(
            Event.project_id.in_(select_partner_project_ids(Partner.id)),
            Event.visibility == Visibility.SHARED,
        )
    )
    # Only the time is read, and only from projects' channels, which any staff can join.
    guest_message_time = (
        select(Message.created_at)
        .join(Channel, Channel.id == Message.channel_id)
        .where(
            Message.author_id == PartnerContact.user_id,
            Channel.workspace_id == principal.workspace_id,
            Channel.project_id.is_not(None),
        )
        .order_by(Message.created_at.desc())
        .limit(1)
        .correlate(PartnerContact)
    )
    message_time = (
        select_partner_guest_ids(Partner.id)
        .with_only_columns(func.max(guest_message_time.scalar_subquery()))
        .select_from(PartnerContact)
    )
    return func.greatest(
        log_time.correlate(Partner).scalar_subquery(),
        meeting_time.correlate(Partner).scalar_subquery(),
        message_time.scalar_subquery(),
        type_=ContactLog.occurred_at.type,
    )


def get_alert_conditions(
    principal: Principal, time_zone: str
) -> dict[AlertReason, ColumnElement[bool]]:
    """A partner that has an interval and was never contacted is due. An inactive one never is."""
    today = get_current_date(time_zone)
    overdue_tasks = select_partner_tasks(principal, Partner.id, *AssigneeKind).where(
        match_overdue_task(principal, time_zone)
    )
    next_contact_time = select_last_contact_time(principal) + func.make_interval(
        0, 0, 0, Partner.contact_interval_days
    )
    conditions = {
        AlertReason.OVERDUE_TASKS: overdue_tasks.exists(),
        AlertReason.RENEWAL_DUE: Partner.renewal_date.between(today, today + RENEWAL_NOTICE),
        AlertReason.CONTACT_DUE: and_(
            Partner.contact_interval_days.is_not(None),
            (next_contact_time > get_current_time()).is_not(True),
        ),
    }
    is_current = Partner.status != PartnerStatus.INACTIVE
    return {reason: and_(is_current, condition) for reason, condition in conditions.items()}


def match_partner_alert(principal: Principal, time_zone: str) -> ColumnElement[bool]:
    return or_(*get_alert_conditions(principal, time_zone).values())
