from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from liaise.core.fields import (
    CalendarDate,
    Description,
    Email,
    HttpUrl,
    Labels,
    Name,
    NoNul,
    SearchText,
    TimeZone,
)
from liaise.core.pagination import PageQuery
from liaise.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel
from liaise.partners.models import PartnerStatus

ContactIntervalDays = Annotated[int, Field(ge=1, le=730)]
Phone = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), NoNul]


class PartnerCreate(CreateModel):
    name: Name
    website: HttpUrl | None = None
    industry: Name | None = None
    tags: Labels = []
    status: PartnerStatus = PartnerStatus.ACTIVE
    notes: Description = ""
    relationship_owner_id: UUID | None = None
    """The owner or a member."""
    contact_interval_days: ContactIntervalDays | None = None
    renewal_date: CalendarDate | None = None


class PartnerUpdate(UpdateModel):
    name: Name = OMITTED
    website: HttpUrl | None = None
    industry: Name | None = None
    tags: Labels = OMITTED
    status: PartnerStatus = OMITTED
    notes: Description = OMITTED
    relationship_owner_id: UUID | None = None
    """The owner or a member."""
    contact_interval_days: ContactIntervalDays | None = None
    renewal_date: CalendarDate | None = None


class PartnerQuery(PageQuery):
    query: SearchText = ""
    """Matches part of the name, industry or a tag."""
    status: PartnerStatus | None = None
    needs_attention: bool = False
    """Keeps the partners that `listPartnerAlerts` lists."""
    time_zone: TimeZone = "UTC"


class PartnerResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    website: str | None
    industry: str | None
    tags: list[str]
    status: PartnerStatus
    notes: str
    relationship_owner_id: UUID | None
    contact_interval_days: int | None
    renewal_date: date | None
    created_at: datetime
    updated_at: datetime


class ContactCreate(CreateModel):
    name: Name
    email: Email
    role: Name | None = None
    phone: Phone | None = None


class ContactUpdate(UpdateModel):
    name: Name = OMITTED
    email: Email = OMITTED
    role: Name | None = None
    phone: Phone | None = None


class ContactResponse(ApiModel):
    id: UUID
    partner_id: UUID
    name: str
    email: str
    role: str | None
    phone: str | None
    user_id: UUID | None
    """Set once the contact has joined the workspace."""
