"""Fetches rows by id through a `select_readable_*` statement."""

from collections.abc import Collection, Sequence
from functools import lru_cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.core.models import Entity

EntityT = TypeVar("EntityT", bound=Entity)


def get_selected_model(statement: Select[EntityT]) -> type[EntityT]:
    model: type[EntityT] = statement.column_descriptions[0]["entity"]
    return model


@lru_cache(maxsize=1024)
def select_row_by_id(readable: Select[EntityT], lock: bool) -> Select[EntityT]:
    """Built once for each `readable` that `cache_by_principal` returns."""
    model = get_selected_model(readable)
    statement = readable.where(model.id == bindparam("row_id"))
    if lock:
        # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the row.
        statement = statement.with_for_update(of=model, key_share=True)
    return statement.execution_options(populate_existing=lock)


async def get_row(
    session: AsyncSession, readable: Select[EntityT], row_id: UUID, lock: bool = False
) -> EntityT:
    """Fetch the row that a path names, or answer 404. Pass `lock` before changing it."""
    statement: Select[EntityT] = select_row_by_id(readable, lock)
    row = await session.scalar(statement, {"row_id": row_id})
    if row is None:
        raise NotFoundError(get_selected_model(readable), row_id)
    return row


async def get_referenced_rows(
    session: AsyncSession, readable: Select[EntityT], row_ids: Collection[UUID], field_name: str
) -> Sequence[EntityT]:
    """Fetch the rows that body field `field_name` names, or answer 422."""
    if not row_ids:
        return []
    model = get_selected_model(readable)
    rows = (await session.scalars(readable.where(model.id.in_(row_ids)))).all()
    if unknown_ids := set(row_ids) - {row.id for row in rows}:
        reason = f"{model.__name__} with id={min(unknown_ids)} was not found."
        raise InvalidFieldError(field_name, "not_found", reason)
    return rows
