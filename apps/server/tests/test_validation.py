import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.support.actor import get_field_errors


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("title", "   ", "string_too_short"),
        ("title", "x" * 121, "string_too_long"),
        ("title", "a\x00b", "nul_character"),
        ("title", None, "string_type"),
        ("description", "x" * 10_001, "string_too_long"),
        ("description", "\x00", "nul_character"),
        ("dueDate", "0001-01-01", "date_out_of_range"),
        ("priority", "urgent", "enum"),
        ("assigneeId", "00000000-0000-4000-8000-000000000000", "not_found"),
        ("titel", "Typo", "extra_forbidden"),
    ],
)
async def test_invalid_field_is_named(owner, project, field_name, value, code):
    task = await owner.create_task(project)
    response = await owner.patch(f"/tasks/{task['id']}", **{field_name: value})
    assert get_field_errors(response) == {field_name: code}


async def test_length_counts_code_points(owner, project):
    task = await owner.create_task(project, "😀" * 120)
    assert task["title"] == "😀" * 120


async def post_raw_partner(owner, content):
    headers = {"Content-Type": "application/json"}
    path = f"{owner.workspace_path}/partners"
    return await owner.request("POST", path, content=content, headers=headers)


async def test_lone_surrogate_is_rejected(owner):
    response = await post_raw_partner(owner, rb'{"name": "\ud83d"}')
    assert get_field_errors(response) == {"name": "string_unicode"}


async def test_lone_surrogate_in_a_field_name_is_rejected(owner):
    response = await post_raw_partner(owner, rb'{"name": "A", "\ud83d": 1}')
    assert response.status_code == 422


async def test_malformed_json_is_rejected(owner):
    assert get_field_errors(await post_raw_partner(owner, b"{")) == {"body": "json_invalid"}


async def test_oversized_body_is_refused_with_the_limit(owner):
    response = await post_raw_partner(owner, b" " * (1024 * 1024 + 1))
    assert response.status_code == 413
    assert "1048576 bytes" in response.json()["message"]


async def test_oversized_chunked_body_is_refused(owner):
    async def generate_chunks():
        for _ in range(17):
            yield b" " * 65_536

    assert (await post_raw_partner(owner, generate_chunks())).status_code == 413


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../etc/passwd", "", "\x00"])
async def test_unknown_time_zone_is_named(owner, time_zone):
    response = await owner.get(f"{owner.workspace_path}/dashboard", timeZone=time_zone)
    assert get_field_errors(response) == {"timeZone": "unknown_time_zone"}


@pytest.mark.parametrize("values", [[], ["\x00", str(uuid4())], ["name", "not-an-id"]])
async def test_forged_cursor_is_named(owner, values):
    cursor = urlsafe_b64encode(json.dumps(values).encode()).decode()
    response = await owner.get(f"{owner.workspace_path}/partners", cursor=cursor)
    assert get_field_errors(response) == {"cursor": "invalid_cursor"}


async def test_page_size_above_the_limit_is_named(owner):
    response = await owner.get(f"{owner.workspace_path}/partners", limit=201)
    assert get_field_errors(response) == {"limit": "less_than_equal"}


async def test_partner_of_another_workspace_is_named(owner, other_owner):
    partner = await other_owner.create_partner()
    response = await owner.post(
        f"{owner.workspace_path}/projects", name="A", type="external", partnerIds=[partner["id"]]
    )
    assert get_field_errors(response) == {"partnerIds": "not_found"}


async def test_custom_group_of_another_workspace_is_named(owner, other_owner, project):
    group = await other_owner.create_custom_group()
    response = await owner.patch(f"/projects/{project['id']}", customGroupId=group["id"])
    assert get_field_errors(response) == {"customGroupId": "not_found"}


async def test_error_does_not_contain_the_password(client):
    body = {"email": "ada@example.com", "password": "s3cret", "displayName": "Ada"}
    response = await client.post("/auth/signup", json=body)
    assert get_field_errors(response) == {"password": "string_too_short"}
    assert "s3cret" not in response.text
