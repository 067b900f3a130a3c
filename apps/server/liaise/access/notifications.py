from sqlalchemy import FromClause, Select, and_, select, true

from liaise.notifications.models import Notification
from liaise.workspaces.models import Membership, MembershipStatus


def select_readable_notifications(readable_source: FromClause) -> Select[Notification]:
    """The notifications, of any recipient, whose source that recipient may read now.

    `readable_source` is a lateral subquery that has a row if the joined Membership may read the
    source of the joined Notification.
    """
    is_recipient = and_(
        Membership.workspace_id == Notification.workspace_id,
        Membership.user_id == Notification.recipient_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    return select(Notification).join(Membership, is_recipient).join(readable_source, true())
