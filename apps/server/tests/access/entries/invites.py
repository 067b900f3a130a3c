from tests.access.entry import (
    Entry,
    Statuses,
    allow_anyone,
    allow_owner,
    allow_signed_in,
    allow_staff,
)
from tests.support.invites import create_invite


async def create_rows(scenario):
    for role in ("guest", "member"):
        email = f"{scenario.create_marker(f'{role}-invite-email')}@example.com"
        invite = await create_invite(scenario.owner, email, role, [scenario.shared_project])
        scenario.add_row(f"{role}_invite", invite, is_hidden=True)
    invite = await create_invite(scenario.owner, "forwarded@example.com")
    scenario.values["forwarded_token"] = scenario.add_row("forwarded_invite", invite)["token"]
    invite = await create_invite(scenario.owner, scenario.member.email, "member")
    scenario.add_row("received_invite", invite, is_hidden=True)
    await scenario.factory.confirm_email(scenario.member)


ENTRIES = [
    Entry("listInvites", allow_staff(200, 403), "workspace"),
    Entry(
        "createInvite",
        allow_staff(201, 403),
        "workspace",
        {"email": "new@example.com", "role": "guest"},
    ),
    Entry(
        "createInvite",
        allow_owner(201, 403),
        "workspace",
        {"email": "new@example.com", "role": "member"},
    ),
    Entry(
        "getGuestPreview",
        allow_staff(200, 403),
        "workspace",
        query=lambda scenario: {"projectIds": [scenario.shared_project["id"]]},
    ),
    Entry("resendInvite", allow_staff(200, 404), "guest_invite"),
    Entry("resendInvite", Statuses(404, 404, 404, 200), "member_invite"),
    Entry("revokeInvite", allow_staff(204, 404), "guest_invite"),
    Entry("revokeInvite", Statuses(404, 404, 404, 204), "member_invite"),
    Entry("listReceivedInvites", allow_signed_in(200)),
    Entry(
        "lookUpInvite",
        allow_anyone(200),
        body=lambda scenario: {"token": scenario.values["forwarded_token"]},
    ),
    Entry("acceptInvite", Statuses(404, 404, 200, 404), "received_invite"),
    Entry("declineInvite", Statuses(404, 404, 204, 404), "received_invite"),
]
