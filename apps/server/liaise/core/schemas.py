"""Base classes of request and response bodies."""

from typing import Annotated, Any, Self
from uuid import UUID, uuid4

from fastapi import Path
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

PathId = Annotated[UUID, Path(alias="id")]
PathUserId = Annotated[UUID, Path(alias="userId")]

# The default of a PATCH field that may be left out but may not be null.
OMITTED: Any = None


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )

    @classmethod
    def from_row(cls, row: object) -> Self:
        """Read the attributes of `row`. Trying each alias first would be several times slower."""
        return cls.model_validate(row, by_alias=False, by_name=True)


class RequestModel(ApiModel):
    """Rejects unknown fields, so that a misspelled name never drops a value silently."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class CreateModel(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    """Generate it on the client to make the request safe to repeat."""


class UpdateModel(RequestModel):
    def get_changes(self, exclude: set[str] | None = None) -> dict[str, Any]:
        """Return the fields that the request contained, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False, exclude=exclude)
