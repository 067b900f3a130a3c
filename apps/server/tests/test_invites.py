import asyncio
from uuid import uuid4

import pytest

from tests.access.snapshots import take_snapshot
from tests.support.actor import get_field_errors, list_values
from tests.support.invites import (
    accept_invite,
    create_invite,
    get_error,
    join_by_invite,
    travel_forward,
)


@pytest.fixture
async def recipient(factory, owner):
    actor = await factory.create_user("Ida Berg", "ida@example.com")
    actor.workspace_id = owner.workspace_id
    return actor


@pytest.fixture
async def invite(owner, project):
    return await create_invite(owner, "Ida@Example.com", projects=[project])


async def list_project_names(actor):
    return list_values(await actor.read_items(f"{actor.workspace_path}/projects"), "name")


async def test_guest_gets_only_the_invited_project(owner, recipient, invite):
    await owner.create_project("Project B")
    assert (await accept_invite(recipient, invite)).json()["role"] == "guest"
    assert await list_project_names(recipient) == ["Spring launch"]


async def test_invite_reports_that_mail_is_not_configured(invite):
    assert invite["mailStatus"] == "not_configured"


async def test_unconfirmed_address_reveals_no_invite(recipient, invite):
    assert await recipient.read_items("/invites") == []


@pytest.mark.parametrize("action", ["accept", "decline"])
@pytest.mark.parametrize("token", [None, "wrong"])
async def test_unconfirmed_address_cannot_answer_without_the_token(
    recipient, invite, action, token
):
    response = await recipient.post(f"/invites/{invite['id']}/{action}", token=token)
    assert response.status_code == 404


async def test_confirmed_address_lists_and_accepts_without_the_token(factory, recipient, invite):
    await factory.confirm_email(recipient)
    [listed] = await recipient.read_items("/invites")
    assert (listed["workspaceName"], listed["inviterName"]) == ("Acme Ops", "Olivia Owner")
    assert (await recipient.post(f"/invites/{listed['id']}/accept")).status_code == 200


async def test_token_does_not_confirm_the_address(recipient, invite):
    await accept_invite(recipient, invite)
    assert (await recipient.read("/account"))["isEmailConfirmed"] is False


async def test_another_address_cannot_accept(other_owner, invite):
    assert get_error(await accept_invite(other_owner, invite)) == (403, "invite_email_mismatch")


async def test_invite_expires_after_14_days(recipient, invite):
    with travel_forward(days=14):
        assert get_error(await accept_invite(recipient, invite)) == (403, "invite_expired")


async def test_expired_invite_can_be_resent(owner, recipient, invite):
    with travel_forward(days=15):
        [listed] = await owner.read_items(f"{owner.workspace_path}/invites")
        assert listed["isExpired"] is True
        resent = await owner.create(f"/invites/{invite['id']}/resend")
        assert (await accept_invite(recipient, resent)).status_code == 200


async def test_revoked_invite_cannot_be_accepted(owner, recipient, invite):
    await owner.delete(f"/invites/{invite['id']}")
    assert get_error(await accept_invite(recipient, invite)) == (403, "invite_revoked")


async def test_declined_invite_cannot_be_accepted(recipient, invite):
    await recipient.post(f"/invites/{invite['id']}/decline", token=invite["token"])
    assert get_error(await accept_invite(recipient, invite)) == (403, "invite_declined")


async def test_simultaneous_accepts_make_one_membership(owner, recipient, invite):
    responses = await asyncio.gather(*(accept_invite(recipient, invite) for _ in range(2)))
    assert [get_error(r) for r in responses if r.is_error] == [(403, "invite_used")]
    assert len(await owner.read_items(f"{owner.workspace_path}/members")) == 2


async def test_sharing_again_replaces_the_token_and_sends_no_mail(
    client, owner, invite, mail_sender
):
    await owner.create(f"/invites/{invite['id']}/resend", sendMail=False)
    response = await client.post("/invites/lookup", json={"token": invite["token"]})
    assert (get_error(response), mail_sender.mails) == ((404, "invite_not_found"), [])


async def test_inviting_again_replaces_the_pending_invite(owner):
    await asyncio.gather(*(create_invite(owner, "ida@example.com") for _ in range(2)))
    assert len(await owner.read_items(f"{owner.workspace_path}/invites")) == 1


async def test_member_cannot_replace_the_invite_of_a_member(owner, member, recipient):
    invite = await create_invite(owner, recipient.email, "member")
    path = f"{member.workspace_path}/invites"
    assert (await member.post(path, email=recipient.email, role="guest")).status_code == 403
    assert (await accept_invite(recipient, invite)).json()["role"] == "member"


async def test_repeated_create_sends_one_mail_and_gives_the_token_once(owner, mail_sender):
    invite_id = str(uuid4())
    await create_invite(owner, "ida@example.com", id=invite_id)
    repeated = await create_invite(owner, "ida@example.com", id=invite_id)
    assert (repeated["token"], len(mail_sender.mails)) == (None, 1)


async def test_token_is_not_stored(session_factory, invite):
    assert invite["token"] not in str(await take_snapshot(session_factory))


async def test_guest_invite_never_lowers_a_role(owner, member):
    assert (await join_by_invite(owner, member, "guest"))["role"] == "member"


async def test_member_invite_raises_a_guest(owner, guest):
    assert (await join_by_invite(owner, guest, "member"))["role"] == "member"


@pytest.mark.parametrize("changes", [{"type": "internal"}, {"archived": True}])
async def test_accepting_skips_a_project_that_takes_no_guest_now(
    owner, project, recipient, invite, changes
):
    await owner.update(f"/projects/{project['id']}", **changes)
    assert (await accept_invite(recipient, invite)).status_code == 200
    assert (await recipient.get(f"/projects/{project['id']}")).status_code == 404


async def test_invite_does_not_undo_a_later_removal_from_the_project(owner, project, guest):
    invite = await create_invite(owner, guest.email, projects=[project])
    await owner.delete(f"/projects/{project['id']}/members/{guest.id}")
    await accept_invite(guest, invite)
    assert await list_project_names(guest) == []


async def test_accepting_links_the_partner_contact(owner, recipient):
    partner = await owner.create_partner()
    await join_by_invite(owner, recipient, partnerId=partner["id"])
    [contact] = await owner.read_items(f"/partners/{partner['id']}/contacts")
    assert (contact["name"], contact["userId"]) == ("Ida Berg", recipient.id)


async def test_list_filters_by_partner(owner, project, invite):
    partner = await owner.create_partner()
    await create_invite(owner, "jon@example.com", projects=[project], partnerId=partner["id"])
    [listed] = await owner.read_items(f"{owner.workspace_path}/invites", partnerId=partner["id"])
    assert (listed["email"], listed["partnerName"]) == ("jon@example.com", "Northwind Ltd")
    assert listed["projects"] == [{"id": project["id"], "name": "Spring launch"}]


async def test_invalid_reference_or_role_names_its_field(owner, other_owner):
    cases = [
        ("projectIds", [(await owner.create_project(type="internal"))["id"]]),
        ("projectIds", [(await other_owner.create_project())["id"]]),
        ("partnerId", (await other_owner.create_partner())["id"]),
        ("role", "owner"),
    ]
    for field_name, value in cases:
        body = {"email": "ida@example.com", "role": "guest", field_name: value}
        response = await owner.post(f"{owner.workspace_path}/invites", **body)
        assert list(get_field_errors(response)) == [field_name]


async def test_page_leads_into_the_app_with_the_server_address(client, invite):
    html = (await client.get(invite["link"])).text
    server = "http%3A%2F%2Flocalhost%3A8000"
    assert f'href="liaise://invite?server={server}&amp;token={invite["token"]}"' in html


async def test_page_keeps_a_workspace_name_as_text(client, owner, invite):
    await owner.update(owner.workspace_path, name="<script>\nalert(1)</script>")
    html = (await client.get(invite["link"])).text
    assert "<script>" not in html
    assert "&lt;script&gt;\nalert(1)" in html


async def test_page_loads_nothing_and_sends_no_referrer(client, invite):
    headers = (await client.get(invite["link"])).headers
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert headers["Referrer-Policy"] == "no-referrer"


async def test_page_explains_an_expired_invite(client, invite):
    with travel_forward(days=15):
        assert "This invite has expired" in (await client.get(invite["link"])).text


@pytest.mark.parametrize("token", [r"\ud800", r"\u0000", "", "x" * 300])
async def test_malformed_token_is_refused(client, token):
    headers = {"Content-Type": "application/json"}
    response = await client.post(
        "/invites/lookup", content=f'{{"token": "{token}"}}', headers=headers
    )
    assert response.is_client_error
