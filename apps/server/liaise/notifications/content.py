"""Reads notifications together with the text that their sources have now."""

from typing import Any

from sqlalchemy import Row, Select

from liaise.access.notifications import select_readable_notifications
from liaise.core.clock import get_current_time
from liaise.notifications.models import Notification
from liaise.notifications.sources import READABLE_SOURCE


def select_notification_contents() -> Select[*tuple[Any, ...]]:
    return select_readable_notifications(READABLE_SOURCE).add_columns(*READABLE_SOURCE.c)


def get_alert_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """Return the fields of `NotificationAlert` from a row of `select_notification_contents`."""
    notification: Notification = row.Notification
    return {
        "id": notification.id,
        "key": notification.key,
        "kind": notification.kind,
        "workspace_id": notification.workspace_id,
        "source_id": notification.source_id,
        "target": {"type": row.target_type, "id": row.target_id},
        "title": row.title,
        "body": row.body,
    }


def should_alert(notification: Notification) -> bool:
    expires_at = notification.alert_expires_at
    return notification.read_at is None and (expires_at is None or get_current_time() < expires_at)
