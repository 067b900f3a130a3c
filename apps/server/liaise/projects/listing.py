"""Project lists, flat and grouped. Search and grouping run in SQL over every project."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    cast,
    func,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal, require_staff_role
from liaise.access.projects import select_readable_projects
from liaise.core.models import UNICODE_COLLATION
from liaise.core.pagination import Page, fetch_page
from liaise.core.text_search import match_search_text, match_text
from liaise.custom_groups.models import CustomGroup
from liaise.partners.models import Partner
from liaise.projects.models import Project, ProjectPartner
from liaise.projects.responses import load_project_summaries
from liaise.projects.schemas import (
    GroupedProject,
    GroupedProjectQuery,
    ProjectGroup,
    ProjectGrouping,
    ProjectQuery,
    ProjectSummary,
)


def select_partner_project_ids(partners: Select[Partner]) -> Select[UUID]:
    partner_ids = partners.with_only_columns(Partner.id).correlate(None)
    return (
        select(ProjectPartner.project_id)
        .where(ProjectPartner.partner_id.in_(partner_ids))
        .correlate(None)
    )


def select_matching_projects(principal: Principal, query: ProjectQuery) -> Select[Project]:
    statement = select_readable_projects(principal).where(Project.archived == query.archived)
    partners = select_readable_partners(principal)
    if query.type:
        statement = statement.where(Project.type == query.type)
    if query.partner_id:
        partner = partners.where(Partner.id == query.partner_id)
        statement = statement.where(Project.id.in_(select_partner_project_ids(partner)))
    if query.query and principal.is_staff:
        matching_partners = partners.where(match_search_text(Partner.search_name, query.query))
        statement = statement.where(
            or_(
                match_search_text(Project.search_text, query.query),
                Project.id.in_(select_partner_project_ids(matching_partners)),
            )
        )
    elif query.query:
        statement = statement.where(match_text(Project.name, query.query))
    return statement


def select_group_entries(projects: Select[Project], grouping: ProjectGrouping) -> Subquery:
    """Return one row for each project in each of its groups.

    `group_key` and `group_name` are NULL for a project that has no group.
    """
    key: SQLColumnExpression[Any]
    name: SQLColumnExpression[Any]
    position: SQLColumnExpression[int] = literal(0)
    match grouping:
        case ProjectGrouping.KEYWORD:
            keywords = func.unnest(Project.keywords).table_valued("keyword").render_derived()
            projects = projects.outerjoin(keywords, true())
            keyword = cast(keywords.c.keyword, Text).collate(UNICODE_COLLATION)
            key = func.lower(keyword).collate("C")
            # Spellings that differ in case form one group, under one of those spellings.
            name = func.min(keyword).over(partition_by=key)
        case ProjectGrouping.PARTNER:
            projects = projects.outerjoin(ProjectPartner).outerjoin(Partner)
            key, name = Partner.id, Partner.name
        case ProjectGrouping.CUSTOM_GROUP:
            projects = projects.outerjoin(CustomGroup)
            key, name, position = CustomGroup.id, CustomGroup.name, CustomGroup.sort_order
    return projects.with_only_columns(
        Project.id.label("project_id"),
        Project.name.label("project_name"),
        cast(key, Text).label("group_key"),
        name.label("group_name"),
        position.label("group_position"),
        func.count().over(partition_by=key).label("project_count"),
    ).subquery()


async def list_projects(
    session: AsyncSession, principal: Principal, query: ProjectQuery
) -> Page[ProjectSummary]:
    statement = select_matching_projects(principal, query).with_only_columns(Project.id)
    rows, next_cursor = await fetch_page(session, statement, [Project.name, Project.id], query)
    project_ids = [row.id for row in rows]
    summaries = await load_project_summaries(session, principal, project_ids, query.time_zone)
    items = [summaries[project_id] for project_id in project_ids if project_id in summaries]
    return Page(items=items, next_cursor=next_cursor)


async def list_grouped_projects(
    session: AsyncSession, principal: Principal, query: GroupedProjectQuery
) -> Page[GroupedProject]:
    require_staff_role(principal, "group projects")
    entries = select_group_entries(select_matching_projects(principal, query), query.group_by)
    sort_key: list[SQLColumnExpression[Any]] = [
        entries.c.group_key.is_(None),
        func.coalesce(entries.c.group_position, 0),
        func.coalesce(entries.c.group_name, ""),
        func.coalesce(entries.c.group_key, ""),
        entries.c.project_name,
        entries.c.project_id,
    ]
    rows, next_cursor = await fetch_page(session, select(entries), sort_key, query)
    project_ids = {row.project_id for row in rows}
    summaries = await load_project_summaries(session, principal, project_ids, query.time_zone)
    items = [
        GroupedProject(
            group=ProjectGroup(
                key=row.group_key, name=row.group_name, project_count=row.project_count
            ),
            project=summaries[row.project_id],
        )
        for row in rows
        if row.project_id in summaries
    ]
    return Page(items=items, next_cursor=next_cursor)
