import re
from datetime import UTC, datetime, timedelta

import time_machine


def get_link_token(text):
    return re.search(r"\?token=([\w-]+)", text)[1]


def get_error(response):
    return response.status_code, response.json()["code"]


def travel_forward(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


async def create_invite(inviter, email, role="guest", projects=(), **fields):
    project_ids = [project["id"] for project in projects]
    return await inviter.create(
        f"{inviter.workspace_path}/invites",
        email=email,
        role=role,
        projectIds=project_ids,
        **fields,
    )


async def accept_invite(actor, invite):
    return await actor.post(f"/invites/{invite['id']}/accept", token=invite["token"])


async def join_by_invite(inviter, actor, role="guest", projects=(), **fields):
    invite = await create_invite(inviter, actor.email, role, projects, **fields)
    response = await accept_invite(actor, invite)
    assert response.status_code == 200, response.text
    actor.workspace_id = inviter.workspace_id
    return response.json()
