from datetime import datetime
from enum import StrEnum
from uuid import UUID

from liaise.core.fields import Description, Ids, Labels, Name, SearchText, TimeZone
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, RequestModel, UpdateModel
from liaise.people.schemas import Person
from liaise.projects.models import ProjectType


class ProjectCreate(CreateModel):
    name: Name
    type: ProjectType
    description: Description = ""
    partner_ids: Ids = []
    keywords: Labels = []
    custom_group_id: UUID | None = None


class ProjectUpdate(UpdateModel):
    name: Name = OMITTED
    type: ProjectType = OMITTED
    description: Description = OMITTED
    partner_ids: Ids = OMITTED
    keywords: Labels = OMITTED
    custom_group_id: UUID | None = None
    archived: bool = OMITTED


class ProjectDelete(RequestModel):
    confirmation_name: Name


class ProjectQuery(PageQuery):
    query: SearchText = ""
    """Matches part of the name and, for staff, of a keyword or a partner's name."""
    archived: bool = False
    type: ProjectType | None = None
    partner_id: UUID | None = None
    time_zone: TimeZone = "UTC"
    """Decides which tasks are overdue."""


class ProjectGrouping(StrEnum):
    KEYWORD = "keyword"
    PARTNER = "partner"
    CUSTOM_GROUP = "custom_group"


class GroupedProjectQuery(ProjectQuery):
    group_by: ProjectGrouping


class ProjectPartnerResponse(ApiModel):
    id: UUID
    name: str


class ProjectResponse(ApiModel):
    """A guest gets no keywords, custom group or partners."""

    id: UUID
    workspace_id: UUID
    channel_id: UUID
    name: str
    description: str
    type: ProjectType
    keywords: list[str]
    custom_group_id: UUID | None
    partner_ids: list[UUID]
    partners: list[ProjectPartnerResponse]
    archived: bool
    created_at: datetime
    is_member: bool
    """Whether the caller is on the roster."""
    can_edit: bool
    """Whether the caller may change the fields and the roster."""
    can_manage: bool
    """Whether the caller may archive, restore and delete it."""


class ProjectSummary(ProjectResponse):
    """A row of a project list. Figures count only the tasks that the caller may read."""

    completion_percent: int | None
    overdue_task_count: int
    member_count: int
    members: list[Person]
    """The first three, by name."""


class ProjectGroup(ApiModel):
    key: str | None
    """The lower-case keyword, partner id or custom group id. Null for projects that have none."""
    name: str | None
    project_count: int


class GroupedProject(ApiModel):
    group: ProjectGroup
    project: ProjectSummary
