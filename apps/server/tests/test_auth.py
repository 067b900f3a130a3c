from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.factory import PASSWORD


async def sign_up(client, email="ada@example.com", password=PASSWORD):
    body = {"email": email, "password": password, "displayName": "Ada"}
    return await client.post("/auth/signup", json=body)


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def get_account(client, token):
    return await client.get("/account", headers={"Authorization": f"Bearer {token}"})


def travel_days(day_count):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


async def test_sign_up_returns_a_working_token(client):
    token = (await sign_up(client)).json()["token"]
    assert (await get_account(client, token)).json()["email"] == "ada@example.com"


async def test_email_is_compared_trimmed_and_without_case(client, owner):
    assert (await sign_in(client, f" {owner.email.upper()} ")).status_code == 200


async def test_sign_up_with_a_used_email_answers_409(client, owner):
    response = await sign_up(client, owner.email.upper())
    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_wrong_password_and_unknown_email_get_the_same_answer(client, owner):
    wrong_password = await sign_in(client, owner.email, "not the password")
    unknown_email = await sign_in(client, "nobody@example.com")
    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_password_counts_beyond_72_bytes(client):
    await sign_up(client, password="x" * 100 + "a")
    assert (await sign_in(client, "ada@example.com", "x" * 100 + "b")).status_code == 401


async def test_sign_out_revokes_only_that_auth_session(client, owner):
    other_token = (await sign_in(client, owner.email)).json()["token"]
    await owner.post("/auth/logout")
    assert (await get_account(client, owner.token)).status_code == 401
    assert (await get_account(client, other_token)).status_code == 200


@pytest.mark.parametrize("token", ["", "not-a-token", "eyJhbGciOiJub25lIn0.eyJzaWQiOiIxIn0."])
async def test_invalid_token_answers_401(client, token):
    assert (await get_account(client, token)).status_code == 401


async def test_auth_session_expires_90_days_after_last_use(owner):
    with travel_days(91):
        assert (await owner.get("/account")).status_code == 401


async def test_use_extends_the_auth_session(owner):
    with travel_days(60):
        await owner.read("/account")
    with travel_days(120):
        assert (await owner.get("/account")).status_code == 200
