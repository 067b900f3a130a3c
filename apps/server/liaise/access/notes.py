from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select

from liaise.access.principal import Principal
from liaise.access.projects import (
    match_project_item_reader,
    match_readable_project_item,
    match_readable_visibility,
    match_visibility_reader,
)
from liaise.notes.models import MeetingNote, NoteAttendee
from liaise.workspaces.models import Membership, MembershipStatus


def match_note_participant(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    attended_note_ids = (
        select(NoteAttendee.note_id)
        .where(NoteAttendee.user_id == user_id)
        .correlate_except(NoteAttendee)
    )
    return or_(
        and_(MeetingNote.author_id == user_id, MeetingNote.author_has_access),
        MeetingNote.id.in_(attended_note_ids),
    )


def select_readable_notes(principal: Principal) -> Select[MeetingNote]:
    """A note outside a project is readable by its author and attendees; by guests once shared."""
    in_readable_project = and_(
        MeetingNote.project_id.is_not(None),
        match_readable_project_item(principal, MeetingNote.project_id, MeetingNote.visibility),
    )
    is_participant = and_(
        MeetingNote.project_id.is_(None),
        match_readable_visibility(principal, MeetingNote.visibility),
        match_note_participant(principal.user_id),
    )
    return select(MeetingNote).where(
        MeetingNote.workspace_id == principal.workspace_id, or_(in_readable_project, is_participant)
    )


def select_note_reader_ids(note_id: UUID) -> Select[UUID]:
    """The rule of `select_readable_notes`, as the readers of one note."""
    in_readable_project = and_(
        MeetingNote.project_id.is_not(None),
        match_project_item_reader(MeetingNote.project_id, MeetingNote.visibility),
    )
    is_participant = and_(
        MeetingNote.project_id.is_(None),
        match_visibility_reader(MeetingNote.visibility),
        match_note_participant(Membership.user_id),
    )
    return (
        select(Membership.user_id)
        .join(MeetingNote, MeetingNote.workspace_id == Membership.workspace_id)
        .where(
            MeetingNote.id == note_id,
            Membership.status == MembershipStatus.ACTIVE,
            or_(in_readable_project, is_participant),
        )
    )


def can_edit_note(principal: Principal, note: MeetingNote) -> bool:
    return principal.is_staff or note.author_id == principal.user_id


def can_change_note_audience(
    principal: Principal, note: MeetingNote, project_id: UUID | None
) -> bool:
    """Only its author decides who reads a note outside a project, that is, `project_id` None."""
    if project_id is None:
        return note.author_id == principal.user_id
    return can_edit_note(principal, note)


def can_delete_note(principal: Principal, note: MeetingNote) -> bool:
    return principal.is_owner or note.author_id == principal.user_id
