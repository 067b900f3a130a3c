from datetime import datetime
from uuid import UUID

from liaise.core.fields import Description, Email, HttpUrl, Labels, Name, SearchText
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.partners.models import PartnerStatus


class PartnerCreate(CreateModel):
    name: Name
    website: HttpUrl | None = None
    industry: Name | None = None
    tags: Labels = []
    status: PartnerStatus = PartnerStatus.ACTIVE
    notes: Description = ""


class PartnerUpdate(UpdateModel):
    name: Name = OMITTED
    website: HttpUrl | None = None
    industry: Name | None = None
    tags: Labels = OMITTED
    status: PartnerStatus = OMITTED
    notes: Description = OMITTED


class PartnerQuery(PageQuery):
    query: SearchText = ""
    """Matches part of the name, industry or a tag."""
    status: PartnerStatus | None = None


class PartnerResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    website: str | None
    industry: str | None
    tags: list[str]
    status: PartnerStatus
    notes: str
    created_at: datetime
    updated_at: datetime


class ContactCreate(CreateModel):
    name: Name
    email: Email


class ContactUpdate(UpdateModel):
    name: Name = OMITTED
    email: Email = OMITTED


class ContactResponse(ApiModel):
    id: UUID
    partner_id: UUID
    name: str
    email: str
    user_id: UUID | None
    """Set once the contact has joined the workspace."""
