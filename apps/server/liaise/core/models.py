"""The declarative base, and the columns that many tables share."""

from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from liaise.core.clock import get_current_time

# ICU's root collation sorts and folds case in every script, whatever the database's locale.
UNICODE_COLLATION = "und-x-icu"

NameColumn = Annotated[str, mapped_column(Text(collation=UNICODE_COLLATION))]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        list[str]: ARRAY(Text()),
        date: Date(),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=list_enum_values),
    }


class Entity(Base):
    """A row that is addressed by its own id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=1)


class WorkspaceEntity(Entity):
    """A row that belongs to one workspace and is deleted with it."""

    __abstract__ = True

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), sort_order=-1
    )


class Visibility(StrEnum):
    """Who reads an item of a project: its guests as well, or staff alone."""

    SHARED = "shared"
    STAFF_ONLY = "staff_only"


def apply_changes(row: Base, changes: dict[str, Any]) -> None:
    for attribute_name, value in changes.items():
        setattr(row, attribute_name, value)


def match_ids(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter, so the statement is prepared once for any length."""
    return column == any_(literal(list(ids), ARRAY(Uuid())))
