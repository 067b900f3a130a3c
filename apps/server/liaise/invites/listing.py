"""Reads a workspace's pending invites."""

from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.invites import select_readable_invites
from liaise.access.principal import Principal, require_staff_role
from liaise.accounts.models import User
from liaise.core.clock import get_current_time
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, fetch_page
from liaise.invites.models import Invite, InviteProject
from liaise.invites.schemas import InviteQuery, InviteResponse, IssuedInviteResponse
from liaise.partners.models import Partner
from liaise.projects.models import Project

INVITE_PROJECTS = (
    select(Project)
    .join(InviteProject, InviteProject.project_id == Project.id)
    .where(InviteProject.invite_id == Invite.id)
)
PROJECT_IDS_COLUMN = func.array(
    INVITE_PROJECTS.with_only_columns(Project.id).order_by(Project.name).scalar_subquery()
).label("project_ids")
PROJECT_JSON = func.json_build_object("id", Project.id, "name", Project.name)
PROJECTS_COLUMN = INVITE_PROJECTS.with_only_columns(
    func.coalesce(
        func.json_agg(aggregate_order_by(PROJECT_JSON, Project.name)),
        func.json_build_array(),
        type_=JSON,
    )
).label("projects")
PARTNER_NAME_COLUMN = (
    select(Partner.name).where(Partner.id == Invite.partner_id).label("partner_name")
)
INVITER_NAME_COLUMN = (
    select(User.display_name).where(User.id == Invite.inviter_id).label("inviter_name")
)


def select_invite_responses(principal: Principal) -> Select[*tuple[Any, ...]]:
    return select_readable_invites(principal).with_only_columns(
        *Invite.__table__.columns,
        PROJECT_IDS_COLUMN,
        PROJECTS_COLUMN,
        PARTNER_NAME_COLUMN,
        INVITER_NAME_COLUMN,
        (Invite.expires_at <= get_current_time()).label("is_expired"),
    )


async def list_invites(
    session: AsyncSession, principal: Principal, query: InviteQuery
) -> Page[InviteResponse]:
    require_staff_role(principal, "list invites")
    statement = select_invite_responses(principal)
    if query.partner_id:
        statement = statement.where(Invite.partner_id == query.partner_id)
    sort_key = [Invite.created_at, Invite.id]
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    return Page(items=[InviteResponse.from_row(row) for row in rows], next_cursor=next_cursor)


async def get_invite(
    session: AsyncSession, principal: Principal, invite_id: UUID
) -> IssuedInviteResponse:
    await session.flush()
    statement = select_invite_responses(principal).where(Invite.id == invite_id)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(Invite, invite_id)
    return IssuedInviteResponse.from_row(row)
