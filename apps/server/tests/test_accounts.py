import asyncio
import re
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from liaise.app import create_app
from liaise.cli import cli
from liaise.core.settings import SignupMode
from liaise.rate_limits.jobs import delete_expired_counters
from liaise.rate_limits.models import RateLimitCounter
from tests.access.snapshots import take_snapshot
from tests.support.actor import get_field_errors
from tests.support.factory import PASSWORD
from tests.support.invites import create_invite, get_error, get_link_token, travel_forward
from tests.test_auth import get_account, sign_in, sign_up

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def invite_only(settings, monkeypatch):
    monkeypatch.setattr(settings, "signup_mode", SignupMode.INVITE_ONLY)


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "PUBLIC_URL": str(settings.public_url),
    }
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


@pytest.fixture
async def reset_token(client, owner, mail_sender):
    await client.post("/auth/password-reset", json={"email": owner.email})
    return get_link_token(mail_sender.mails[-1].body)


@pytest.fixture
async def code(owner, mail_sender):
    await owner.create("/account/email-confirmation")
    return re.search(r"\d{6}", mail_sender.mails[-1].body)[0]


async def confirm_email(actor, code):
    return await actor.post("/account/email-confirmation/complete", code=code)


async def reset_password(client, token):
    body = {"token": token, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset/complete", json=body)


async def fail_sign_ins(client, email, count=10):
    return await asyncio.gather(*(sign_in(client, email, "wrong") for _ in range(count)))


async def test_server_reports_its_mode_and_mail(client):
    expected = {"signupMode": "open", "isMailConfigured": False}
    assert (await client.get("/server")).json() == expected


async def test_code_confirms_the_address_once(owner, code):
    assert (await confirm_email(owner, code)).json()["isEmailConfirmed"] is True
    assert get_field_errors(await confirm_email(owner, code)) == {"code": "invalid_code"}


async def test_code_confirms_no_other_account(member, code):
    assert get_field_errors(await confirm_email(member, code)) == {"code": "invalid_code"}


async def test_code_expires(owner, code):
    with travel_forward(minutes=31):
        assert get_field_errors(await confirm_email(owner, code)) == {"code": "invalid_code"}


async def test_five_wrong_codes_block_the_right_one(owner, code):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"
    responses = await asyncio.gather(*(confirm_email(owner, wrong_code) for _ in range(20)))
    assert [response.status_code for response in responses].count(422) == 5
    assert get_error(await confirm_email(owner, code)) == (429, "rate_limited")


async def test_mail_routes_report_that_mail_is_not_configured(owner):
    for response in (
        await owner.post("/account/email-confirmation"),
        await owner.post("/auth/password-reset", email=owner.email),
    ):
        assert get_error(response) == (409, "mail_not_configured")


async def test_mailed_reset_sets_the_password_and_confirms_the_address(client, owner, reset_token):
    await reset_password(client, reset_token)
    response = await sign_in(client, owner.email, NEW_PASSWORD)
    assert response.json()["user"]["isEmailConfirmed"] is True


async def test_reset_revokes_every_auth_session(client, owner, reset_token):
    await reset_password(client, reset_token)
    assert (await owner.get("/account")).status_code == 401


async def test_reset_token_works_once(client, reset_token):
    responses = await asyncio.gather(*(reset_password(client, reset_token) for _ in range(2)))
    assert sorted(response.status_code for response in responses) == [204, 403]


async def test_reset_token_expires(client, reset_token):
    with travel_forward(minutes=61):
        assert get_error(await reset_password(client, reset_token)) == (403, "invalid_reset_token")


async def test_reset_requests_for_an_unknown_address_are_silent_and_limited(client, mail_sender):
    body = {"email": "nobody@example.com"}
    responses = [await client.post("/auth/password-reset", json=body) for _ in range(6)]
    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert mail_sender.mails == []


async def test_reset_page_keeps_the_link_usable_after_a_short_password(client, owner, reset_token):
    assert "<form" in (await client.get("/reset-password", params={"token": reset_token})).text
    for password, expected_status in [("short", 422), (NEW_PASSWORD, 200), (NEW_PASSWORD, 403)]:
        form = {"token": reset_token, "password": password}
        assert (await client.post("/reset-password", data=form)).status_code == expected_status
    assert (await sign_in(client, owner.email, NEW_PASSWORD)).status_code == 200


async def test_operator_link_does_not_confirm_the_address(client, owner, run_command):
    result = await run_command("create-reset-link", owner.email.upper())
    await reset_password(client, get_link_token(result.output))
    response = await sign_in(client, owner.email, NEW_PASSWORD)
    assert response.json()["user"]["isEmailConfirmed"] is False


@pytest.mark.parametrize("email", ["nobody@example.com", "not-an-address"])
async def test_operator_link_needs_an_account(run_command, email):
    result = await run_command("create-reset-link", email)
    assert (result.exit_code, result.output[:6]) == (1, "email:")


async def test_password_change_revokes_only_the_other_auth_sessions(client, owner):
    other_token = (await sign_in(client, owner.email)).json()["token"]
    await owner.put("/account/password", currentPassword=PASSWORD, newPassword=NEW_PASSWORD)
    assert (await get_account(client, other_token)).status_code == 401
    assert (await owner.get("/account")).status_code == 200
    assert (await sign_in(client, owner.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_needs_the_current_password(owner):
    response = await owner.put("/account/password", currentPassword="x", newPassword=NEW_PASSWORD)
    assert get_error(response) == (403, "wrong_password")


async def test_named_device_can_be_signed_out_remotely(client, owner):
    body = {"email": owner.email, "password": PASSWORD, "deviceName": "Pixel 9"}
    token = (await client.post("/auth/login", json=body)).json()["token"]
    remote, current = await owner.read_items("/account/auth-sessions")
    assert (remote["deviceName"], remote["isCurrent"], current["isCurrent"]) == (
        "Pixel 9",
        False,
        True,
    )
    await owner.delete(f"/account/auth-sessions/{remote['id']}")
    assert (await get_account(client, token)).status_code == 401


async def test_failed_sign_ins_are_limited_across_workers(client, settings, owner):
    await fail_sign_ins(client, owner.email)
    other_app = create_app(settings)
    transport = httpx.ASGITransport(other_app)
    async with httpx.AsyncClient(
        transport=transport, base_url="http://liaise.test"
    ) as other_client:
        response = await sign_in(other_client, owner.email)
    await other_app.state.engine.dispose()
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_sign_in_limit_ends_with_its_window(client, owner):
    await fail_sign_ins(client, owner.email)
    with travel_forward(minutes=16):
        assert (await sign_in(client, owner.email)).status_code == 200


async def test_successful_sign_ins_are_not_limited(client, owner):
    responses = await asyncio.gather(*(sign_in(client, owner.email) for _ in range(30)))
    assert {response.status_code for response in responses} == {200}


async def test_job_deletes_expired_counters(client, session_factory, owner):
    await fail_sign_ins(client, owner.email, 1)
    with travel_forward(minutes=16):
        await delete_expired_counters(session_factory)
    async with session_factory() as session:
        assert await session.scalar(select(RateLimitCounter)) is None


async def test_invite_only_refuses_a_sign_up_without_an_invite(client, invite_only):
    assert get_error(await sign_up(client)) == (403, "invite_required")


async def test_invite_only_admits_only_the_invited_address(client, owner, invite_only):
    invite = await create_invite(owner, "ida@example.com")
    body = {"password": PASSWORD, "displayName": "Ida", "inviteToken": invite["token"]}
    for email, expected_status in [("eve@example.com", 403), ("ida@example.com", 201)]:
        response = await client.post("/auth/signup", json=body | {"email": email})
        assert response.status_code == expected_status


async def test_operator_creates_the_first_account(client, invite_only, run_command):
    result = await run_command("create-account", "first@example.com", "--name", "First")
    await reset_password(client, get_link_token(result.output))
    assert (await sign_in(client, "first@example.com", NEW_PASSWORD)).status_code == 200


async def test_feedback_is_listed_once_without_control_characters(owner, run_command):
    feedback_id = str(uuid4())
    for _ in range(2):
        await owner.create("/feedback", id=feedback_id, body="Très bien\n\x1b[2J")
    lines = (await run_command("list-feedback")).output.splitlines()
    assert lines[1:] == ["    Très bien", "    \\x1b[2J"]


async def test_feedback_has_at_most_2000_characters(owner):
    assert "body" in get_field_errors(await owner.post("/feedback", body="x" * 2001))


async def test_account_deletion_needs_the_password(owner):
    assert get_error(await owner.delete("/account", password="wrong")) == (403, "wrong_password")


async def test_account_deletion_erases_the_email_name_and_own_workspace(session_factory, owner):
    await owner.delete("/account", password=PASSWORD)
    rows = str(await take_snapshot(session_factory))
    assert [text for text in (owner.email, "Olivia", "Acme Ops") if text in rows] == []
    assert (await owner.get("/account")).status_code == 401


async def test_work_of_a_deleted_account_shows_a_former_member(owner, member, project, guest):
    task = await owner.create_task(project, assigneeId=member.id, status="done")
    await member.delete("/account", password=PASSWORD)
    for reader in (owner, guest):
        assert (await reader.read(f"/tasks/{task['id']}"))["assignee"]["isFormerMember"] is True


async def test_address_of_a_deleted_account_can_sign_up_again(client, member):
    await member.delete("/account", password=PASSWORD)
    assert (await sign_up(client, member.email)).status_code == 201
