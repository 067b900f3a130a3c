"""The rows of the workspace export, which are those that the owner reads through the API."""

from typing import Any

from sqlalchemy import Label, Select, select
from sqlalchemy.orm import InstrumentedAttribute

from liaise.access.channels import select_readable_channels
from liaise.access.comments import select_readable_comments
from liaise.access.contact_logs import select_readable_contact_logs
from liaise.access.custom_groups import select_readable_custom_groups
from liaise.access.events import select_readable_events
from liaise.access.files import match_published_file, select_readable_files
from liaise.access.messages import select_readable_messages
from liaise.access.notes import select_readable_notes
from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.people import select_readable_people
from liaise.access.principal import Principal
from liaise.access.projects import select_readable_projects
from liaise.access.rows import get_selected_model
from liaise.access.tasks import select_readable_tasks
from liaise.accounts.models import User
from liaise.channels.models import ChannelMember
from liaise.events.models import EventFollower, EventInvitee
from liaise.files.models import FileItem
from liaise.messages.models import Message, MessageReaction
from liaise.notes.models import MeetingNote, NoteAttendee
from liaise.projects.models import ProjectMember, ProjectPartner
from liaise.tasks.models import Task
from liaise.workspaces.models import Membership, Workspace

# Storage details, and each person's private state in a channel.
EXCLUDED_COLUMN_NAMES = {
    "storage_key",
    "thumbnail_key",
    "access_revision",
    "last_read_at",
    "last_read_sequence",
    "is_muted",
}


def select_exported_files(principal: Principal) -> Select[FileItem]:
    return select_readable_files(principal).where(match_published_file(principal))


def select_children(parents: Select[Any], parent_id: InstrumentedAttribute[Any]) -> Select[Any]:
    parent_ids = parents.with_only_columns(get_selected_model(parents).id)
    return select(parent_id.class_).where(parent_id.in_(parent_ids))


def select_readable_link(targets: Select[Any], target_id: InstrumentedAttribute[Any]) -> Label[Any]:
    """Select `target_id` under its own name, as NULL unless it names a row of `targets`."""
    row_id = get_selected_model(targets).id
    return targets.with_only_columns(row_id).where(row_id == target_id).label(target_id.key)


def list_exported_tables(principal: Principal) -> list[Select[Any]]:
    projects, channels = select_readable_projects(principal), select_readable_channels(principal)
    events, notes = select_readable_events(principal), select_readable_notes(principal)
    messages = select_readable_messages(principal).where(Message.deleted_at.is_(None))
    return [
        select(Workspace).where(Workspace.id == principal.workspace_id),
        select_readable_people(principal)
        .join(User, User.id == Membership.user_id)
        .add_columns(User.display_name, User.email),
        select_readable_partners(principal),
        select_readable_contacts(principal),
        select_readable_contact_logs(principal),
        select_readable_custom_groups(principal),
        projects,
        select_children(projects, ProjectPartner.project_id),
        select_children(projects, ProjectMember.project_id),
        select_readable_tasks(principal).add_columns(
            select_readable_link(notes, Task.source_note_id),
            select_readable_link(messages, Task.source_message_id),
        ),
        select_readable_comments(principal),
        events,
        select_children(events, EventInvitee.event_id),
        select_children(events, EventFollower.event_id),
        notes.add_columns(select_readable_link(events, MeetingNote.event_id)),
        select_children(notes, NoteAttendee.note_id),
        channels,
        select_children(channels, ChannelMember.channel_id),
        messages,
        select_children(messages, MessageReaction.message_id),
        select_exported_files(principal),
    ]
