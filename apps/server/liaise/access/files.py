from sqlalchemy import Select, select

from liaise.access.principal import Principal
from liaise.access.projects import match_readable_project_item
from liaise.files.models import FileItem, FileStatus


def select_readable_project_files(principal: Principal) -> Select[FileItem]:
    """The files that a project's Files tab lists."""
    return select(FileItem).where(
        FileItem.workspace_id == principal.workspace_id,
        FileItem.project_id.is_not(None),
        FileItem.status == FileStatus.READY,
        match_readable_project_item(principal, FileItem.project_id, FileItem.visibility),
    )
