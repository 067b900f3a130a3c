import pytest

from tests.support.actor import list_values
from tests.support.calendar import create_event, create_note
from tests.support.chat import create_group, send_message, upload_file


async def search(actor, query, **params):
    return (await actor.read(f"{actor.workspace_path}/search", query=query, **params))["items"]


async def test_search_finds_every_type(owner):
    partner = await owner.create_partner("Zebra Ltd")
    await owner.create(f"/partners/{partner['id']}/contacts", name="Zebra", email="z@example.com")
    project = await owner.create_project("Zebra launch")
    await owner.create_task(project, description="A zebra")
    await create_note(owner, project, body="A zebra")
    await upload_file(owner, projectId=project["id"], name="zebra.txt")
    await create_event(owner, project, title="Zebra review")
    await send_message(owner, project["channelId"], "A zebra")
    assert list_values(await search(owner, "EBR"), "type") == [
        "partner",
        "contact",
        "project",
        "task",
        "note",
        "file",
        "event",
        "message",
    ]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("明日は東京都で会議です", "東京"),
        ("明日は東京都で会議です", "京"),
        ("Besuch in München", "MUNCH"),
        ("Привет, МИР", "т, мир"),
        ("ประชุมวันนี้", "วัน"),
        ("100% done", "%"),
        ("a\\b", "\\"),
        ("Done 🎉", "🎉"),
    ],
)
@pytest.mark.parametrize("scan_limit", [0, 100], ids=["index", "scan"])
async def test_search_finds_part_of_a_word_in_any_script(
    monkeypatch, owner, project, body, query, scan_limit
):
    monkeypatch.setattr("liaise.search.planning.MAX_SCANNED_MESSAGE_COUNT", scan_limit)
    await send_message(owner, project["channelId"], "unrelated q 大阪")
    await send_message(owner, project["channelId"], body)
    assert list_values(await search(owner, query, type="message"), "excerpt") == [body]


async def test_excerpt_surrounds_the_match(owner, project):
    await create_note(owner, project, body="word " * 500 + "zebra" + " word" * 500)
    [result] = await search(owner, "zebra")
    assert "zebra" in result["excerpt"]


async def test_owner_finds_nothing_in_a_channel_that_they_are_not_in(owner, member, guest):
    await send_message(member, await create_group(member, guest), "zebra")
    assert await search(owner, "zebra") == []


async def test_one_type_is_paged(owner, guest, project):
    tasks = [await owner.create_task(project, "Zebra") for _ in range(7)]
    results = await guest.read_items(f"{owner.workspace_path}/search", query="zeb", type="task")
    assert list_values(results, "id") == list_values(tasks, "id")[::-1]


async def test_message_context_surrounds_the_message(owner, project):
    messages = [await send_message(owner, project["channelId"]) for _ in range(30)]
    context = await owner.read(f"/messages/{messages[2]['id']}/context")
    assert list_values(context["items"], "id") == list_values(messages[:28], "id")[::-1]
    assert context["hasNewer"]


async def test_match_at_the_end_of_the_longest_note_is_found(owner, project):
    await create_note(owner, project, body="word " * 19_999 + "zebra")
    [result] = await search(owner, "zebra")
    assert result["excerpt"].endswith("zebra")
