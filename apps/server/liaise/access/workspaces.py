from uuid import UUID

from sqlalchemy import Select, select

from liaise.workspaces.models import Membership, MembershipStatus, Workspace


def select_readable_workspaces(user_id: UUID) -> Select[Workspace]:
    """The statement joins the user's Membership."""
    return (
        select(Workspace)
        .join(Membership, Membership.workspace_id == Workspace.id)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
    )
