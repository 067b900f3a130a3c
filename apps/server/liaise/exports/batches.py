from collections.abc import AsyncIterator, Sequence
from typing import Any

from sqlalchemy import Row, Select, SQLColumnExpression

from liaise.access.principal import Principal, get_principal, require_permission
from liaise.core.database import SessionFactory
from liaise.core.pagination import PageQuery, fetch_page
from liaise.workspaces.models import Workspace

BATCH_SIZE = 1_000


async def fetch_batches(
    session_factory: SessionFactory,
    principal: Principal,
    statement: Select[*tuple[Any, ...]],
    sort_key: Sequence[SQLColumnExpression[Any]],
) -> AsyncIterator[Sequence[Row[*tuple[Any, ...]]]]:
    """Yield every row, holding no connection in between. A change of role aborts the export."""
    page = PageQuery.model_construct(limit=BATCH_SIZE)
    while True:
        async with session_factory() as session:
            current = await get_principal(
                session, principal.user_id, Workspace, principal.workspace_id
            )
            require_permission(current == principal, current, "continue this export")
            rows, page.cursor = await fetch_page(session, statement, sort_key, page)
        yield rows
        if page.cursor is None:
            return
