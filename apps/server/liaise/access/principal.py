"""The principal: the authenticated user, with their role in the workspace of the request."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.authentication import CurrentIdentity
from liaise.core.database import RequestSession
from liaise.core.errors import ForbiddenError, NotFoundError
from liaise.core.models import WorkspaceEntity
from liaise.core.schemas import PathId
from liaise.workspaces.models import Membership, MembershipStatus, Role, Workspace

AddressableModel = type[Workspace] | type[WorkspaceEntity]


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    workspace_id: UUID
    role: Role

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER

    @property
    def is_staff(self) -> bool:
        return self.role is not Role.GUEST


# For builders of hot statements: building one costs more than PostgreSQL takes to run it.
cache_by_principal = lru_cache(maxsize=512)


@cache
def select_membership_by_row(model: AddressableModel) -> Select[UUID, Role]:
    workspace_id = model.workspace_id if issubclass(model, WorkspaceEntity) else model.id
    return select(Membership.workspace_id, Membership.role).where(
        model.id == bindparam("row_id"),
        Membership.workspace_id == workspace_id,
        Membership.user_id == bindparam("user_id"),
        Membership.status == MembershipStatus.ACTIVE,
    )


async def get_principal(
    session: AsyncSession, user_id: UUID, model: AddressableModel, row_id: UUID
) -> Principal:
    """Return the principal of `user_id` in the workspace that holds row `row_id` of `model`."""
    parameters = {"row_id": row_id, "user_id": user_id}
    row = (await session.execute(select_membership_by_row(model), parameters)).first()
    if row is None:
        raise NotFoundError(model, row_id)
    return Principal(user_id, row.workspace_id, row.role)


def create_principal_dependency(model: AddressableModel) -> Callable[..., Awaitable[Principal]]:
    """Create the dependency of routes whose `{id}` path parameter names a row of `model`."""

    async def get_path_principal(
        row_id: PathId, session: RequestSession, identity: CurrentIdentity
    ) -> Principal:
        return await get_principal(session, identity.user_id, model, row_id)

    return get_path_principal


WorkspacePrincipal = Annotated[Principal, Depends(create_principal_dependency(Workspace))]


def require_permission(is_permitted: bool, principal: Principal, action: str) -> None:
    if not is_permitted:
        raise ForbiddenError("forbidden", f"This caller (role={principal.role}) may not {action}.")


def require_staff_role(principal: Principal, action: str) -> None:
    require_permission(principal.is_staff, principal, action)


def require_owner_role(principal: Principal, action: str) -> None:
    require_permission(principal.is_owner, principal, action)
