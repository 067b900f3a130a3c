"""Reads calls, with a number of queries that does not depend on the row count."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.calls import select_readable_calls
from liaise.access.notes import select_readable_notes
from liaise.access.people import select_readable_members
from liaise.access.principal import Principal
from liaise.accounts.models import User
from liaise.calls.models import Call, CallAttendee, CallParticipant
from liaise.calls.schemas import CallListItem, CallResponse, CallSummary
from liaise.channels.models import Channel, ChannelMember
from liaise.core.errors import NotFoundError
from liaise.core.pagination import Page, PageQuery, fetch_page
from liaise.events.models import Event, EventFollower, Rsvp
from liaise.notes.models import MeetingNote
from liaise.people.schemas import Person
from liaise.people.service import load_people, select_person_columns
from liaise.projects.models import Project
from liaise.workspaces.models import Membership


def select_call_counts(principal: Principal) -> Select[*tuple[Any, ...]]:
    return select_readable_calls(principal).add_columns(
        select(func.count()).where(CallParticipant.call_id == Call.id).label("participant_count"),
        select(func.count()).where(CallAttendee.call_id == Call.id).label("attendee_count"),
    )


def create_list_item(row: Row[*tuple[Any, ...]], people: dict[UUID | None, Person]) -> CallListItem:
    starter = people.get(row.Call.started_by)
    return CallListItem(
        **dict(CallSummary.model_validate(row.Call)),
        started_by=starter.user_id if starter else None,
        starter=starter,
        participant_count=row.participant_count,
        attendee_count=row.attendee_count,
    )


async def list_calls(
    session: AsyncSession, principal: Principal, has_parent: ColumnElement[bool], query: PageQuery
) -> Page[CallListItem]:
    statement = select_call_counts(principal).where(has_parent)
    sort_key = (Call.started_at, Call.id)
    rows, next_cursor = await fetch_page(session, statement, sort_key, query, descending=True)
    people = await load_people(session, principal, (row.Call.started_by for row in rows))
    return Page(items=[create_list_item(row, people) for row in rows], next_cursor=next_cursor)


def match_incoming_call(user_id: UUID) -> ColumnElement[bool]:
    has_unmuted_channel = exists().where(
        ChannelMember.channel_id == Call.channel_id,
        ChannelMember.user_id == user_id,
        ~ChannelMember.is_muted,
    )
    attends_event = exists().where(
        EventFollower.event_id == Call.event_id,
        EventFollower.user_id == user_id,
        EventFollower.rsvp != Rsvp.NO,
    )
    has_joined = exists().where(CallAttendee.call_id == Call.id, CallAttendee.user_id == user_id)
    is_new_to_user = Call.ended_at.is_(None) & (Call.started_by != user_id) & ~has_joined
    return is_new_to_user & or_(has_unmuted_channel, attends_event)


def select_call_details(principal: Principal) -> Select[*tuple[Any, ...]]:
    other_person_name = select(User.display_name).where(
        User.id.in_([Channel.first_user_id, Channel.second_user_id]), User.id != principal.user_id
    )
    note_id = (
        select_readable_notes(principal)
        .with_only_columns(MeetingNote.id)
        .where(MeetingNote.call_id == Call.id, MeetingNote.author_id == principal.user_id)
        .order_by(MeetingNote.created_at)
        .limit(1)
    )
    title = func.coalesce(
        Event.title, Project.name, Channel.name, other_person_name.scalar_subquery(), ""
    )
    return (
        select_call_counts(principal)
        .outerjoin(Channel, Channel.id == Call.channel_id)
        .outerjoin(Event, Event.id == Call.event_id)
        .outerjoin(Project, Project.id == func.coalesce(Channel.project_id, Event.project_id))
        .add_columns(
            title.label("title"),
            Project.id.label("project_id"),
            Project.name.label("project_name"),
            note_id.label("note_id"),
            match_incoming_call(principal.user_id).label("is_incoming"),
        )
    )


async def get_call(session: AsyncSession, principal: Principal, call_id: UUID) -> CallResponse:
    row = (await session.execute(select_call_details(principal).where(Call.id == call_id))).first()
    if row is None:
        raise NotFoundError(Call, call_id)
    attendee_ids = select(CallAttendee.user_id).where(CallAttendee.call_id == call_id)
    members = select_readable_members(principal).where(Membership.user_id.in_(attendee_ids))
    attendees = await session.execute(select_person_columns(members).order_by(User.display_name))
    people = await load_people(session, principal, [row.Call.started_by])
    return CallResponse(
        **dict(create_list_item(row, people)),
        title=row.title,
        project_id=row.project_id,
        project_name=row.project_name,
        attendees=[Person.model_validate(attendee) for attendee in attendees],
        note_id=row.note_id,
        is_incoming=row.is_incoming,
    )
