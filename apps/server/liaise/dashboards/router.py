from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.principal import WorkspacePrincipal
from liaise.access.projects import ProjectPrincipal
from liaise.core.database import RequestSession
from liaise.core.schemas import PathId
from liaise.dashboards import service
from liaise.dashboards.schemas import DashboardQuery, PersonalDashboard, ProjectDashboard

router = APIRouter(tags=["dashboards"])


@router.get("/workspaces/{id}/dashboard")
async def get_personal_dashboard(
    query: Annotated[DashboardQuery, Query()],
    session: RequestSession,
    principal: WorkspacePrincipal,
) -> PersonalDashboard:
    return await service.get_personal_dashboard(session, principal, query.time_zone)


@router.get("/projects/{id}/dashboard")
async def get_project_dashboard(
    project_id: PathId,
    query: Annotated[DashboardQuery, Query()],
    session: RequestSession,
    principal: ProjectPrincipal,
) -> ProjectDashboard:
    return await service.get_project_dashboard(session, principal, project_id, query.time_zone)
