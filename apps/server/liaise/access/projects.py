"""Projects, and the rules that every kind of project item shares."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, or_, select, true

from liaise.access.principal import (
    Principal,
    cache_by_principal,
    create_principal_dependency,
    require_staff_role,
)
from liaise.core.errors import ForbiddenError
from liaise.core.models import Visibility
from liaise.projects.models import Project, ProjectMember, ProjectType
from liaise.workspaces.models import Membership, Role

ProjectPrincipal = Annotated[Principal, Depends(create_principal_dependency(Project))]


def select_joined_project_ids(principal: Principal) -> Select[UUID]:
    return (
        select(ProjectMember.project_id)
        .where(ProjectMember.user_id == principal.user_id)
        .correlate(None)
    )


@cache_by_principal
def select_readable_projects(principal: Principal) -> Select[Project]:
    statement = select(Project).where(Project.workspace_id == principal.workspace_id)
    if principal.is_staff:
        return statement
    return statement.where(Project.id.in_(select_joined_project_ids(principal)))


def match_readable_project_item(
    principal: Principal,
    project_id: SQLColumnExpression[UUID | None],
    visibility: SQLColumnExpression[Visibility],
) -> ColumnElement[bool]:
    """Staff read every item of a project; its guests read the shared ones."""
    if principal.is_staff:
        return true()
    return and_(
        visibility == Visibility.SHARED, project_id.in_(select_joined_project_ids(principal))
    )


def match_readable_visibility(
    principal: Principal, visibility: SQLColumnExpression[Visibility]
) -> ColumnElement[bool]:
    return true() if principal.is_staff else visibility == Visibility.SHARED


def match_visibility_reader(visibility: SQLColumnExpression[Visibility]) -> ColumnElement[bool]:
    """`match_readable_visibility` for each Membership that the statement joins."""
    return or_(Membership.role != Role.GUEST, visibility == Visibility.SHARED)


def match_project_item_reader(
    project_id: SQLColumnExpression[UUID | None], visibility: SQLColumnExpression[Visibility]
) -> ColumnElement[bool]:
    """`match_readable_project_item` for each Membership that the statement joins."""
    is_project_member = (
        exists()
        .where(ProjectMember.project_id == project_id, ProjectMember.user_id == Membership.user_id)
        .correlate_except(ProjectMember)
    )
    return or_(
        Membership.role != Role.GUEST, and_(visibility == Visibility.SHARED, is_project_member)
    )


def can_manage_project(principal: Principal, project: Project) -> bool:
    """Managing is archiving, restoring and deleting."""
    return principal.is_owner or (principal.is_staff and project.creator_id == principal.user_id)


def require_unarchived_project(project: Project) -> None:
    if project.archived:
        raise ForbiddenError(
            "project_archived", f"Project with id={project.id} is archived and read-only."
        )


def resolve_visibility(
    principal: Principal, project: Project | None, requested: Visibility | None
) -> Visibility:
    """Return the visibility of a new item of `project`, or of one outside a project."""
    if requested is None:
        is_internal = project is not None and project.type is ProjectType.INTERNAL
        return Visibility.STAFF_ONLY if is_internal else Visibility.SHARED
    if requested is Visibility.STAFF_ONLY:
        require_staff_role(principal, "set visibility=staff_only")
    return requested


def resolve_moved_visibility(principal: Principal) -> Visibility:
    """Return the visibility of an item that moves to another project, unless one is requested."""
    return Visibility.STAFF_ONLY if principal.is_staff else Visibility.SHARED
