from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from liaise.core.fields import NoNul
from liaise.core.schemas import ApiModel, CreateModel


class FeedbackCreate(CreateModel):
    body: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2_000), NoNul
    ]


class FeedbackResponse(ApiModel):
    id: UUID
    body: str
    created_at: datetime
