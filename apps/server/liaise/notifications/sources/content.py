from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, case, func, literal, select

from liaise.notifications.models import Notification, NotificationKind
from liaise.workspaces.models import Membership

# In characters. At up to 6 bytes each in JSON, a frame stays within NOTIFY's 8,000 bytes.
MAX_TITLE_LENGTH = 250
MAX_BODY_LENGTH = 300
SEPARATOR = " · "


def select_source_content(
    target_type: str,
    target_id: SQLColumnExpression[UUID],
    title: SQLColumnExpression[str],
    bodies: Mapping[NotificationKind, SQLColumnExpression[str] | str],
    detail: SQLColumnExpression[str | None] | None = None,
) -> Select[*tuple[Any, ...]]:
    """Select the columns of a source for the kinds in `bodies`. `detail` follows the body."""
    body = case(*((Notification.kind == kind, text) for kind, text in bodies.items()))
    return (
        select(
            literal(target_type).label("target_type"),
            target_id.label("target_id"),
            func.left(title, MAX_TITLE_LENGTH).collate("default").label("title"),
            func.left(func.concat_ws(SEPARATOR, body, detail), MAX_BODY_LENGTH)
            .collate("default")
            .label("body"),
        )
        .where(Notification.kind.in_(bodies.keys()))
        .correlate(Notification, Membership)
    )
