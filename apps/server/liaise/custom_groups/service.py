from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.custom_groups import select_readable_custom_groups
from liaise.access.principal import Principal, require_owner_role, require_staff_role
from liaise.access.rows import get_row
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.custom_groups.models import CustomGroup
from liaise.custom_groups.schemas import CustomGroupCreate, CustomGroupResponse, CustomGroupUpdate
from liaise.realtime.publisher import publish_staff_change

SORT_KEY = (CustomGroup.sort_order, CustomGroup.id)


async def list_custom_groups(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> Page[CustomGroupResponse]:
    require_staff_role(principal, "list custom groups")
    statement = select_readable_custom_groups(principal)
    rows, next_cursor = await fetch_page(session, statement, SORT_KEY, query)
    items = [CustomGroupResponse.from_row(row.CustomGroup) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_custom_group(
    session: AsyncSession, principal: Principal, group_id: UUID
) -> CustomGroupResponse:
    group = await get_row(session, select_readable_custom_groups(principal), group_id)
    return CustomGroupResponse.from_row(group)


async def create_custom_group(
    session: AsyncSession, principal: Principal, body: CustomGroupCreate
) -> CustomGroupResponse:
    require_owner_role(principal, "create a custom group")
    next_sort_order = await session.scalar(
        select_readable_custom_groups(principal).with_only_columns(
            func.coalesce(func.max(CustomGroup.sort_order) + 1, 0)
        )
    )
    group = CustomGroup(
        id=body.id, workspace_id=principal.workspace_id, name=body.name, sort_order=next_sort_order
    )
    session.add(group)
    await publish_staff_change(session, "custom_group", group.id, group.workspace_id)
    return CustomGroupResponse.from_row(group)


async def move_custom_group(
    session: AsyncSession, principal: Principal, group: CustomGroup, index: int
) -> None:
    statement = select_readable_custom_groups(principal).order_by(*SORT_KEY).with_for_update()
    groups = [other for other in await session.scalars(statement) if other.id != group.id]
    groups.insert(index, group)
    for sort_order, ordered_group in enumerate(groups):
        ordered_group.sort_order = sort_order


async def update_custom_group(
    session: AsyncSession, principal: Principal, group_id: UUID, body: CustomGroupUpdate
) -> None:
    group = await get_row(session, select_readable_custom_groups(principal), group_id)
    require_owner_role(principal, "change a custom group")
    if "sort_order" in body.model_fields_set:
        await move_custom_group(session, principal, group, body.sort_order)
    if "name" in body.model_fields_set:
        group.name = body.name
    await publish_staff_change(session, "custom_group", group.id, group.workspace_id)


async def delete_custom_group(session: AsyncSession, principal: Principal, group_id: UUID) -> None:
    group = await get_row(session, select_readable_custom_groups(principal), group_id, lock=True)
    require_owner_role(principal, "delete a custom group")
    await session.delete(group)
    await publish_staff_change(session, "custom_group", group.id, group.workspace_id)
