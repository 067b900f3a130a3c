import asyncio

import pytest
from sqlalchemy import delete, select

from liaise.channels.models import Channel, ChannelMember
from liaise.partners.models import PartnerContact
from tests.support.actor import get_field_errors, list_values
from tests.support.chat import create_group, open_private_channel, send_attachment, send_message
from tests.support.queries import count_queries


async def list_channels(actor, **params):
    return await actor.read_items(f"{actor.workspace_path}/channels", **params)


async def get_badge_count(actor):
    return (await actor.read(f"{actor.workspace_path}/unread-summary"))["unreadCount"]


async def link_partner(factory, owner, guest, name):
    partner = await owner.create_partner(name)
    ids = {"workspace_id": owner.workspace_id, "partner_id": partner["id"], "user_id": guest.id}
    await factory.insert_rows(PartnerContact(name="Contact", email=guest.email, **ids))


async def test_channels_are_listed_by_last_activity_with_display_names(owner, member, project):
    await create_group(owner, member)
    await open_private_channel(owner, member)
    await send_message(owner, project["channelId"])
    names = list_values(await list_channels(owner, limit=2), "displayName")
    assert names == ["Spring launch", "Mia Member", "Launch team"]


async def test_channel_list_query_count_does_not_grow_with_rows(app, owner, member):
    await open_private_channel(owner, member)
    await send_message(owner, await create_group(owner, member))
    expected_count = await count_queries(app, list_channels(owner))
    for _ in range(4):
        await send_attachment(owner, await create_group(owner, member))
    assert await count_queries(app, list_channels(owner)) == expected_count


async def test_concurrent_creates_from_both_sides_open_one_private_channel(owner, member):
    pairs = [(owner, member), (member, owner)] * 3
    responses = await asyncio.gather(*(open_private_channel(*pair) for pair in pairs))
    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert len({response.json()["id"] for response in responses}) == 1


async def test_private_channel_takes_exactly_one_other_person(owner, member, guest):
    for member_ids in ([], [owner.id], [member.id, guest.id]):
        path = f"{owner.workspace_path}/channels"
        response = await owner.post(path, kind="private", memberIds=member_ids)
        assert get_field_errors(response) == {"memberIds": "invalid_member_count"}


async def test_private_channel_closes_when_a_member_is_removed(owner, member, session_factory):
    channel_id = (await open_private_channel(owner, member)).json()["id"]
    async with session_factory.begin() as session:
        await session.execute(delete(ChannelMember).where(ChannelMember.user_id == member.id))
    response = await owner.post(f"/channels/{channel_id}/messages", body="Hello")
    assert response.json()["code"] == "channel_closed"
    assert (await open_private_channel(member, owner)).json()["id"] != channel_id
    assert (await member.get(f"/channels/{channel_id}")).status_code == 404


async def test_guest_opens_private_channels_only_with_visible_staff(
    factory, owner, member, guest, project
):
    other_guest = await factory.create_guest(owner, "Gia Guest", [project])
    assert (await open_private_channel(guest, owner)).status_code == 201
    assert (await open_private_channel(guest, member)).status_code == 422
    assert (await open_private_channel(guest, other_guest)).status_code == 403


async def test_guest_cannot_create_or_manage_a_group(owner, member, guest):
    path = f"/channels/{await create_group(owner, guest, member)}"
    responses = [
        await guest.post(f"{guest.workspace_path}/channels", kind="group", name="X", memberIds=[]),
        await guest.patch(path, name="Renamed"),
        await guest.put(f"{path}/members/{member.id}"),
        await guest.delete(f"{path}/members/{member.id}"),
        await guest.get(f"{path}/members/{member.id}/preview"),
        await guest.delete(path),
    ]
    assert [response.status_code for response in responses] == [403] * 6


async def test_owner_cannot_read_or_join_a_channel_without_membership(owner, member):
    channel_id = await create_group(member)
    message = await send_message(member, channel_id)
    path = f"/channels/{channel_id}"
    responses = [await owner.get(path + end) for end in ("", "/members", "/messages", "/changes")]
    responses += [
        await owner.get(f"/messages/{message['id']}"),
        await owner.put(f"/messages/{message['id']}/reactions/👍"),
        await owner.post(f"{path}/messages", body="Hello"),
        await owner.put(f"{path}/read", messageId=message["id"]),
        await owner.put(f"{path}/members/{owner.id}"),
    ]
    assert {response.status_code for response in responses} == {404}


async def test_staff_rename_a_group(owner, member):
    path = f"/channels/{await create_group(owner, member)}"
    await member.update(path, name="Pricing")
    assert (await owner.read(path))["displayName"] == "Pricing"


async def test_added_member_gains_history_without_unread_messages(owner, member):
    channel_id = await create_group(owner)
    await send_message(owner, channel_id)
    await owner.put(f"/channels/{channel_id}/members/{member.id}")
    [channel] = await list_channels(member)
    assert (channel["lastMessage"]["body"], channel["unreadCount"]) == ("Hello", 0)


async def test_project_channel_follows_only_the_roster(owner, member, project):
    path = f"/channels/{project['channelId']}"
    assert (await owner.put(f"{path}/members/{member.id}")).status_code == 403
    assert (await owner.delete(f"{path}/members/{owner.id}")).status_code == 403
    await member.put(f"/projects/{project['id']}/members/{member.id}")
    assert (await member.read(path))["memberCount"] == 2


async def test_group_is_deleted_when_its_last_member_leaves(owner, session_factory):
    await owner.delete(f"/channels/{await create_group(owner)}/members/{owner.id}")
    async with session_factory() as session:
        assert await session.scalar(select(Channel)) is None


async def test_only_creator_or_owner_deletes_a_group(owner, member):
    path = f"/channels/{await create_group(owner, member)}"
    assert (await member.delete(path)).status_code == 403
    assert (await owner.delete(path)).status_code == 204
    assert await list_channels(member) == []


async def test_unread_count_is_one_after_reading_111_and_receiving_another(owner, member):
    channel_id = await create_group(owner, member)
    messages = [await send_message(owner, channel_id) for _ in range(111)]
    assert await get_badge_count(member) == 111
    await member.put(f"/channels/{channel_id}/read", messageId=messages[-1]["id"])
    await send_message(owner, channel_id)
    assert list_values(await list_channels(member), "unreadCount") == [1]


async def test_read_state_never_moves_backward(owner, member):
    channel_id = await create_group(owner, member)
    first, second = [await send_message(owner, channel_id) for _ in range(2)]
    await member.put(f"/channels/{channel_id}/read", messageId=second["id"])
    response = await member.put(f"/channels/{channel_id}/read", messageId=first["id"])
    assert response.json()["lastReadSequence"] == second["sequence"]


async def test_deleted_message_leaves_the_preview_and_the_unread_count(owner, member):
    channel_id = await create_group(owner, member)
    await send_message(member, channel_id, "Own")
    await owner.delete(f"/messages/{(await send_message(owner, channel_id))['id']}")
    [channel] = await list_channels(member)
    assert (channel["lastMessage"]["body"], channel["unreadCount"]) == ("Own", 0)


async def test_muted_channel_is_left_out_of_the_badge(owner, member):
    channel_id = await create_group(owner, member)
    await send_message(owner, channel_id)
    channel = await member.update(f"/channels/{channel_id}", isMuted=True)
    assert (channel["unreadCount"], await get_badge_count(member)) == (1, 0)


@pytest.mark.parametrize("suffix", ["", "/members"])
async def test_partner_names_are_for_staff_alone(factory, owner, guest, project, suffix):
    await link_partner(factory, owner, guest, "Northwind")
    path = f"/channels/{project['channelId']}{suffix}"
    assert "Northwind" in (await owner.get(path)).text
    assert "Northwind" not in (await guest.get(path)).text


async def test_access_preview_names_history_and_former_partners(
    factory, owner, guest, session_factory
):
    added_guest = await factory.create_guest(owner, "Gia Guest")
    await link_partner(factory, owner, guest, "Northwind")
    await link_partner(factory, owner, added_guest, "Fabrikam")
    channel_id = await create_group(owner, guest)
    await send_attachment(guest, channel_id)
    async with session_factory.begin() as session:
        await session.execute(delete(ChannelMember).filter_by(user_id=guest.id))
        await session.execute(delete(PartnerContact).filter_by(user_id=guest.id))
    assert await owner.read(f"/channels/{channel_id}/members/{added_guest.id}/preview") == {
        "messageCount": 1,
        "fileCount": 1,
        "otherPartners": [{"name": "Northwind", "isCurrent": False}],
    }
