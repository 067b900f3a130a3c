"""Builds project responses, with a number of queries that does not depend on the row count."""

from collections.abc import Collection
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Row, Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.access.projects import can_manage_project, select_readable_projects
from liaise.accounts.models import User
from liaise.channels.models import Channel
from liaise.core.errors import NotFoundError
from liaise.core.models import match_ids
from liaise.partners.models import Partner
from liaise.people.service import load_people
from liaise.projects.models import Project, ProjectMember, ProjectPartner
from liaise.projects.schemas import ProjectResponse, ProjectSummary
from liaise.tasks.statistics import count_project_tasks

PREVIEW_MEMBER_COUNT = 3

PARTNERS_COLUMN = (
    select(
        func.json_agg(
            aggregate_order_by(
                func.json_build_object("id", Partner.id, "name", Partner.name), Partner.name
            ),
            type_=JSON,
        )
    )
    .join_from(ProjectPartner, Partner)
    .where(ProjectPartner.project_id == Project.id)
    .label("partners")
)
MEMBER_IDS_COLUMN = (
    select(func.array_agg(aggregate_order_by(ProjectMember.user_id, User.display_name, User.id)))
    .join_from(ProjectMember, User)
    .where(ProjectMember.project_id == Project.id)
    .label("member_ids")
)
CHANNEL_ID_COLUMN = select(Channel.id).where(Channel.project_id == Project.id).label("channel_id")


def select_project_details(
    principal: Principal, project_ids: Collection[UUID]
) -> Select[*tuple[Any, ...]]:
    return (
        select_readable_projects(principal)
        .add_columns(CHANNEL_ID_COLUMN, PARTNERS_COLUMN, MEMBER_IDS_COLUMN)
        .where(match_ids(Project.id, project_ids))
    )


def get_response_fields(principal: Principal, row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    project: Project = row.Project
    partners = (row.partners or []) if principal.is_staff else []
    return {
        "id": project.id,
        "workspace_id": project.workspace_id,
        "channel_id": row.channel_id,
        "name": project.name,
        "description": project.description,
        "type": project.type,
        "keywords": project.keywords if principal.is_staff else [],
        "custom_group_id": project.custom_group_id if principal.is_staff else None,
        "partner_ids": [partner["id"] for partner in partners],
        "partners": partners,
        "archived": project.archived,
        "created_at": project.created_at,
        "is_member": principal.user_id in (row.member_ids or []),
        "can_edit": principal.is_staff and not project.archived,
        "can_manage": can_manage_project(principal, project),
    }


async def get_project(
    session: AsyncSession, principal: Principal, project_id: UUID
) -> ProjectResponse:
    row = (await session.execute(select_project_details(principal, [project_id]))).first()
    if row is None:
        raise NotFoundError(Project, project_id)
    return ProjectResponse(**get_response_fields(principal, row))


async def load_project_summaries(
    session: AsyncSession, principal: Principal, project_ids: Collection[UUID], time_zone: str
) -> dict[UUID, ProjectSummary]:
    """Return summaries by id. A project that was deleted since its id was read is left out."""
    rows = (await session.execute(select_project_details(principal, project_ids))).all()
    task_counts = await count_project_tasks(session, principal, project_ids, time_zone)
    preview_ids = {row.Project.id: (row.member_ids or [])[:PREVIEW_MEMBER_COUNT] for row in rows}
    people = await load_people(session, principal, chain.from_iterable(preview_ids.values()))

    summaries = {}
    for row in rows:
        project_id = row.Project.id
        summaries[project_id] = ProjectSummary(
            **get_response_fields(principal, row),
            completion_percent=task_counts[project_id].completion_percent,
            overdue_task_count=task_counts[project_id].overdue,
            member_count=len(row.member_ids or []),
            members=[people[user_id] for user_id in preview_ids[project_id] if user_id in people],
        )
    return summaries
