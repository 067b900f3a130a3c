import asyncio
import json
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import asyncpg
import time_machine

from dev.fake_push_sender import FakePushSender
from liaise.events.jobs import create_due_reminders
from liaise.notifications.jobs import push_notifications
from liaise.realtime.publisher import NOTIFY_CHANNEL
from tests.support.actor import parse_success

FRAME_TIMEOUT_SECONDS = 30


def get_time_in(minutes):
    return datetime.now(UTC) + timedelta(minutes=minutes)


def freeze_time(instant):
    return time_machine.travel(instant, tick=False)


def format_time_range(starts_at, duration=timedelta(hours=1)):
    return {"startsAt": starts_at.isoformat(), "endsAt": (starts_at + duration).isoformat()}


async def post_event(actor, project=None, invitees=(), starts_at=None, **fields):
    body = {
        "title": "Launch review",
        "projectId": project and project["id"],
        "inviteeIds": [invitee.id for invitee in invitees],
        **format_time_range(starts_at or get_time_in(20)),
    }
    return await actor.post(f"{actor.workspace_path}/events", **(body | fields))


async def create_event(actor, *arguments, **fields):
    return parse_success(await post_event(actor, *arguments, **fields))


async def set_rsvp(actor, event, rsvp):
    return parse_success(await actor.put(f"/events/{event['id']}/follow", rsvp=rsvp))


async def create_note(actor, project=None, **fields):
    body = {"title": "Kick-off", "body": "Agree dates", "projectId": project and project["id"]}
    return await actor.create(f"{actor.workspace_path}/notes", **(body | fields))


async def save_note(actor, note, key=None, **changes):
    return await actor.request(
        "PATCH",
        f"/notes/{note['id']}",
        headers={"Idempotency-Key": str(key or uuid4())},
        json={"expectedRevision": note["revision"], **changes},
    )


async def register_device(actor, time_zone="UTC", **fields):
    """Register a device whose token is the actor's user id."""
    body = {"token": actor.id, "platform": "ios", "timeZone": time_zone} | fields
    assert (await actor.put("/account/device-token", **body)).status_code == 204


async def collect_pushes(session_factory, kind):
    """Run the reminder and push jobs once, and return the pushes of `kind`."""
    sender = FakePushSender()
    await create_due_reminders(session_factory)
    await push_notifications(session_factory, sender)
    return [push for push in sender.pushes if push.context.alert.kind == kind]


@asynccontextmanager
async def listen_for_frames(settings):
    """Yield a function that waits for the next event that is published with NOTIFY."""
    payloads = asyncio.Queue()

    async def receive_frame():
        return json.loads(await asyncio.wait_for(payloads.get(), FRAME_TIMEOUT_SECONDS))

    connection = await asyncpg.connect(settings.database_url)
    try:
        await connection.add_listener(NOTIFY_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))
        yield receive_frame
    finally:
        await connection.close()


async def read_notification_kinds(actor):
    return [row["kind"] for row in await actor.read_items("/notifications")]
