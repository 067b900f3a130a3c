from sqlalchemy import ColumnElement, Select, and_, or_, select

from liaise.access.channels import match_joined_channel
from liaise.access.principal import Principal
from liaise.access.projects import match_readable_project_item, select_readable_projects
from liaise.files.models import FileItem, FileStatus
from liaise.projects.models import Project


def match_published_file(principal: Principal) -> ColumnElement[bool]:
    """A finished upload to a project follows its visibility; a sent attachment, its channel."""
    is_project_upload = and_(
        FileItem.visibility.is_not(None),
        match_readable_project_item(
            principal, FileItem.project_id, FileItem.__table__.c.visibility
        ),
    )
    is_attachment = and_(
        FileItem.message_id.is_not(None),
        match_joined_channel(principal.user_id, FileItem.channel_id),
    )
    return and_(FileItem.status == FileStatus.READY, or_(is_project_upload, is_attachment))


def match_own_unpublished_file(principal: Principal) -> ColumnElement[bool]:
    """An unfinished or unsent upload is its uploader's alone, while they can read its target."""
    project_ids = select_readable_projects(principal).with_only_columns(Project.id).correlate(None)
    return and_(
        FileItem.uploader_id == principal.user_id,
        FileItem.message_id.is_(None),
        or_(FileItem.status != FileStatus.READY, FileItem.visibility.is_(None)),
        or_(FileItem.project_id.is_(None), FileItem.project_id.in_(project_ids)),
        or_(
            FileItem.channel_id.is_(None),
            match_joined_channel(principal.user_id, FileItem.channel_id),
        ),
    )


def select_readable_files(principal: Principal) -> Select[FileItem]:
    return select(FileItem).where(
        FileItem.workspace_id == principal.workspace_id,
        or_(match_published_file(principal), match_own_unpublished_file(principal)),
    )


def select_readable_project_files(principal: Principal) -> Select[FileItem]:
    """The files that a project's Files tab lists."""
    return select(FileItem).where(
        FileItem.workspace_id == principal.workspace_id,
        FileItem.project_id.is_not(None),
        match_published_file(principal),
    )


def can_change_file(principal: Principal, file: FileItem) -> bool:
    """An attachment is part of its message, which only the author changes."""
    return file.uploader_id == principal.user_id or (principal.is_owner and file.channel_id is None)


def can_change_file_visibility(principal: Principal, file: FileItem) -> bool:
    return principal.is_staff and file.visibility is not None and can_change_file(principal, file)
