from typing import Annotated

from fastapi import APIRouter, Query

from liaise.access.authentication import CurrentIdentity
from liaise.core.database import RequestSession
from liaise.core.pagination import Page
from liaise.core.schemas import PathId
from liaise.notifications import devices, service, settings
from liaise.notifications.models import NotificationKind
from liaise.notifications.schemas import (
    DeviceTokenUpdate,
    NotificationQuery,
    NotificationResponse,
    NotificationScope,
    NotificationSettings,
    NotificationSettingUpdate,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])

ScopeQuery = Annotated[NotificationScope, Query()]


@router.get("/notifications")
async def list_notifications(
    query: Annotated[NotificationQuery, Query()], session: RequestSession, identity: CurrentIdentity
) -> Page[NotificationResponse]:
    """List the caller's notifications, newest first."""
    return await service.list_notifications(session, identity.user_id, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    scope: ScopeQuery, session: RequestSession, identity: CurrentIdentity
) -> UnreadNotificationCount:
    count = await service.count_unread_notifications(session, identity.user_id, scope.workspace_id)
    return UnreadNotificationCount(unread_count=count)


@router.put("/notifications/read", status_code=204)
async def mark_all_notifications_read(
    scope: ScopeQuery, session: RequestSession, identity: CurrentIdentity
) -> None:
    await service.mark_all_notifications_read(session, identity.user_id, scope.workspace_id)


@router.put("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    notification_id: PathId, session: RequestSession, identity: CurrentIdentity
) -> None:
    await service.mark_notification_read(session, identity.user_id, notification_id)


@router.get("/account/notification-settings")
async def get_notification_settings(
    session: RequestSession, identity: CurrentIdentity
) -> NotificationSettings:
    return await settings.get_notification_settings(session, identity.user_id)


@router.put("/account/notification-settings/{kind}")
async def update_notification_setting(
    kind: NotificationKind,
    body: NotificationSettingUpdate,
    session: RequestSession,
    identity: CurrentIdentity,
) -> NotificationSettings:
    """While a kind is disabled, no notification of it is created."""
    await settings.update_notification_setting(session, identity.user_id, kind, body.enabled)
    return await settings.get_notification_settings(session, identity.user_id)


@router.put("/account/device-token", status_code=204)
async def save_device_token(
    body: DeviceTokenUpdate, session: RequestSession, identity: CurrentIdentity
) -> None:
    """Register the caller's device until its auth session ends. Repeat it at each app start."""
    await devices.save_device_token(session, identity.auth_session_id, body)
