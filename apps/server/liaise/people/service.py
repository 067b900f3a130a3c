"""Reads the people of a workspace, as far as the principal may know them."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, null
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_contacts
from liaise.access.people import select_readable_members, select_readable_people
from liaise.access.principal import Principal, cache_by_principal, require_staff_role
from liaise.accounts.models import User
from liaise.core.errors import InvalidFieldError, NotFoundError
from liaise.core.pagination import Page, fetch_page
from liaise.core.text_search import match_text
from liaise.partners.models import Partner, PartnerContact
from liaise.people.schemas import MemberQuery, MemberResponse, Person
from liaise.workspaces.models import Membership, Role, Workspace

HAS_LISTED_USER_ID = Membership.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid())))


def select_person_columns(memberships: Select[Membership]) -> Select[*tuple[Any, ...]]:
    """Narrow a statement on Membership to the fields of `Person`."""
    return memberships.with_only_columns(
        Membership.user_id,
        User.display_name,
        User.avatar_url,
        Membership.role,
        User.deleted_at.is_not(None).label("is_former_member"),
    ).join_from(Membership, User, User.id == Membership.user_id)


@cache_by_principal
def select_people_by_ids(principal: Principal) -> Select[*tuple[Any, ...]]:
    readable = select_readable_people(principal).where(HAS_LISTED_USER_ID)
    return select_person_columns(readable)


async def load_people(
    session: AsyncSession, principal: Principal, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, Person]:
    """Return the readable people among `user_ids`, by id, in one query."""
    distinct_ids = {user_id for user_id in user_ids if user_id is not None}
    if not distinct_ids:
        return {}
    rows = await session.execute(select_people_by_ids(principal), {"user_ids": list(distinct_ids)})
    return {row.user_id: Person.from_row(row) for row in rows}


@cache_by_principal
def select_share_locked_members(principal: Principal) -> Select[Membership]:
    members = select_readable_members(principal).where(HAS_LISTED_USER_ID)
    return members.with_for_update(of=Membership, read=True)


async def get_referenced_members(
    session: AsyncSession, principal: Principal, user_ids: Sequence[UUID], field_name: str
) -> Sequence[Membership]:
    """Fetch the members that body field `field_name` names, or answer 422.

    The share lock makes a concurrent removal or role change wait for this transaction.
    """
    parameters = {"user_ids": list(user_ids)}
    members = (await session.scalars(select_share_locked_members(principal), parameters)).all()
    if unknown_ids := set(user_ids) - {member.user_id for member in members}:
        reason = f"member with userId={min(unknown_ids)} was not found."
        raise InvalidFieldError(field_name, "not_found", reason)
    return members


async def get_referenced_staff(
    session: AsyncSession, principal: Principal, user_id: UUID, field_name: str
) -> Membership:
    [member] = await get_referenced_members(session, principal, [user_id], field_name)
    if member.role is Role.GUEST:
        reason = f"userId={user_id} is a guest; expected the owner or a member."
        raise InvalidFieldError(field_name, "not_staff", reason)
    return member


def select_member_columns(
    principal: Principal, memberships: Select[Membership]
) -> Select[*tuple[Any, ...]]:
    """Narrow a statement on Membership to the fields of `MemberResponse`."""
    partner_names = (
        select_readable_contacts(principal)
        .join(Partner, Partner.id == PartnerContact.partner_id)
        .with_only_columns(Partner.name)
        .where(PartnerContact.user_id == Membership.user_id)
        .order_by(Partner.name)
        .scalar_subquery()
    )
    return select_person_columns(memberships).add_columns(
        (User.email if principal.is_staff else null()).label("email"),
        func.array(partner_names).label("partner_names"),
    )


async def fetch_member_page(
    session: AsyncSession, principal: Principal, memberships: Select[Membership], query: MemberQuery
) -> Page[MemberResponse]:
    statement = select_member_columns(principal, memberships)
    if query.query:
        statement = statement.where(match_text(User.display_name, query.query))
    rows, next_cursor = await fetch_page(session, statement, [User.display_name, User.id], query)
    items = [MemberResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_members(
    session: AsyncSession, principal: Principal, query: MemberQuery
) -> Page[MemberResponse]:
    return await fetch_member_page(session, principal, select_readable_members(principal), query)


async def find_active_membership(
    session: AsyncSession, principal: Principal, user_id: UUID, lock: bool = False
) -> Membership | None:
    statement = select_readable_members(principal).where(Membership.user_id == user_id)
    if lock:
        statement = statement.with_for_update(of=Membership, key_share=True)
    return await session.scalar(statement)


async def get_membership(
    session: AsyncSession, principal: Principal, user_id: UUID, lock: bool = False
) -> Membership:
    """Fetch the membership of the person that a path names, or answer 404."""
    membership = await find_active_membership(session, principal, user_id, lock)
    if membership is None:
        raise NotFoundError(Membership, user_id)
    return membership


async def get_member(session: AsyncSession, principal: Principal, user_id: UUID) -> MemberResponse:
    member = select_readable_members(principal).where(Membership.user_id == user_id)
    row = (await session.execute(select_member_columns(principal, member))).first()
    if row is None:
        raise NotFoundError(Membership, user_id)
    return MemberResponse.from_row(row)


async def lock_own_membership(session: AsyncSession, principal: Principal) -> None:
    """Call it before creating a row that grants its creator access.

    A concurrent removal or change to guest then either waits and revokes that access too, or
    has finished, and this request is refused.
    """
    statement = select_readable_members(principal).where(Membership.user_id == principal.user_id)
    role = await session.scalar(
        statement.with_only_columns(Membership.role).with_for_update(of=Membership, read=True)
    )
    if role is None:
        raise NotFoundError(Workspace, principal.workspace_id)
    if principal.is_staff:
        require_staff_role(replace(principal, role=role), "finish a request that began as staff")
