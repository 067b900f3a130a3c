import pytest

from tests.support.actor import list_values
from tests.support.queries import count_queries


async def list_entries(actor, group_by, **params):
    """Return (group name, project name) pairs, fetched one a page to exercise the cursor."""
    path = f"{actor.workspace_path}/grouped-projects"
    entries = await actor.read_items(path, groupBy=group_by, limit=1, **params)
    return [(entry["group"]["name"], entry["project"]["name"]) for entry in entries]


async def list_project_names(actor, **params):
    return list_values(await actor.read_items(f"{actor.workspace_path}/projects", **params), "name")


async def test_project_appears_under_each_keyword(owner):
    await owner.create_project("Launch", keywords=["retail", "q3"])
    await owner.create_project("Audit")
    expected = [("q3", "Launch"), ("retail", "Launch"), (None, "Audit")]
    assert await list_entries(owner, "keyword") == expected


async def test_keywords_group_without_case(owner):
    await owner.create_project("A", keywords=["Été"])
    await owner.create_project("B", keywords=["été"])
    assert await list_entries(owner, "keyword") == [("été", "A"), ("été", "B")]


async def test_project_appears_under_each_partner(owner):
    partners = [await owner.create_partner(name) for name in ("Northwind", "Fabrikam")]
    await owner.create_project("Launch", partnerIds=list_values(partners, "id"))
    await owner.create_project("Audit")
    expected = [("Fabrikam", "Launch"), ("Northwind", "Launch"), (None, "Audit")]
    assert await list_entries(owner, "partner") == expected


async def test_custom_groups_follow_their_sort_order(owner):
    for name in ("Zulu", "Alpha"):
        group = await owner.create_custom_group(name)
        await owner.create_project(f"In {name}", customGroupId=group["id"])
    await owner.create_project("Audit")
    expected = [("Zulu", "In Zulu"), ("Alpha", "In Alpha"), (None, "Audit")]
    assert await list_entries(owner, "custom_group") == expected


async def test_group_count_covers_projects_beyond_the_page(owner):
    for name in "ABC":
        await owner.create_project(name, keywords=["retail"])
    page = await owner.read(f"{owner.workspace_path}/grouped-projects", groupBy="keyword", limit=1)
    assert page["items"][0]["group"]["projectCount"] == 3


@pytest.mark.parametrize("query", ["launch", "RETAIL", "northw"])
async def test_search_matches_name_keyword_and_partner(owner, query):
    partner = await owner.create_partner("Northwind")
    await owner.create_project("Launch", keywords=["retail"], partnerIds=[partner["id"]])
    await owner.create_project("Audit")
    assert await list_entries(owner, "partner", query=query) == [("Northwind", "Launch")]


@pytest.mark.parametrize("query", ["retail", "northwind"])
async def test_guest_search_does_not_match_staff_fields(owner, guest, project, query):
    partner = await owner.create_partner("Northwind")
    path = f"/projects/{project['id']}"
    await owner.update(path, keywords=["retail"], partnerIds=[partner["id"]])
    assert await list_project_names(guest, query=query) == []


async def test_guest_lists_only_joined_projects(owner, guest, project):
    await owner.create_project("Other")
    assert await list_project_names(guest) == [project["name"]]


async def test_list_filters_by_partner(owner):
    partner = await owner.create_partner()
    await owner.create_project("Launch", partnerIds=[partner["id"]])
    await owner.create_project("Audit")
    assert await list_project_names(owner, partnerId=partner["id"]) == ["Launch"]


async def test_archived_projects_are_listed_separately(owner, project):
    await owner.create_project("Current")
    await owner.update(f"/projects/{project['id']}", archived=True)
    assert await list_project_names(owner) == ["Current"]
    assert await list_project_names(owner, archived=True) == [project["name"]]


async def test_row_has_task_figures(owner, project):
    await owner.create_task(project, status="done")
    await owner.create_task(project, dueDate="2020-01-01")
    [row] = await owner.read_items(f"{owner.workspace_path}/projects")
    assert (row["completionPercent"], row["overdueTaskCount"]) == (50, 1)


@pytest.mark.parametrize(
    "path",
    [
        "{workspace}/projects",
        "{workspace}/grouped-projects",
        "{workspace}/partners",
        "{workspace}/members",
        "{workspace}/assigned-tasks",
        "{workspace}/dashboard",
        "{project}/tasks",
        "{project}/members",
        "{project}/dashboard",
    ],
)
async def test_query_count_does_not_grow_with_rows(app, factory, owner, project, path):
    path = path.format(workspace=owner.workspace_path, project=f"/projects/{project['id']}")

    async def add_rows(index):
        member = await factory.create_member(owner, f"Member {index}")
        partner = await owner.create_partner(f"Partner {index}")
        other = await member.create_project(f"Project {index}", partnerIds=[partner["id"]])
        await owner.create_task(project, assigneeId=member.id)
        await owner.create_task(other, assigneeId=owner.id)

    await add_rows(0)
    initial_count = await count_queries(app, owner.read(path, groupBy="partner"))
    for index in range(1, 5):
        await add_rows(index)
    assert await count_queries(app, owner.read(path, groupBy="partner")) == initial_count
