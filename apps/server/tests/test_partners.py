import pytest

from tests.support.actor import get_field_errors, list_values


async def list_partner_names(actor, **params):
    return list_values(await actor.read_items(f"{actor.workspace_path}/partners", **params), "name")


async def create_contact(actor, partner, email="jon@northwind.example"):
    return await actor.create(f"/partners/{partner['id']}/contacts", name="Jon", email=email)


async def test_created_partner_has_trimmed_name(owner):
    partner = await owner.create_partner("  Northwind Ltd ")
    assert (await owner.read(f"/partners/{partner['id']}"))["name"] == "Northwind Ltd"


async def test_tags_that_differ_in_case_are_merged(owner):
    partner = await owner.create_partner(tags=["EMEA", " emea ", "reseller"])
    assert partner["tags"] == ["EMEA", "reseller"]


async def test_list_sorts_by_name_without_case_across_pages(owner):
    for name in ["fabrikam", "Zenith", "Éclair", "Contoso"]:
        await owner.create_partner(name)
    assert await list_partner_names(owner, limit=1) == ["Contoso", "Éclair", "fabrikam", "Zenith"]


@pytest.mark.parametrize("query", ["CAFE", "ωμέγα", "logist", "emea"])
async def test_search_ignores_case_and_accents(owner, query):
    await owner.create_partner("Café ΩΜΈΓΑ", industry="Logistics", tags=["EMEA"])
    await owner.create_partner("Contoso")
    assert await list_partner_names(owner, query=query) == ["Café ΩΜΈΓΑ"]


async def test_search_treats_wildcards_as_text(owner):
    await owner.create_partner("100% Juice")
    await owner.create_partner("Contoso")
    assert await list_partner_names(owner, query="%") == ["100% Juice"]


async def test_list_filters_by_status(owner):
    await owner.create_partner("Contoso", status="prospect")
    await owner.create_partner("Fabrikam", status="active")
    assert await list_partner_names(owner, status="prospect") == ["Contoso"]


async def test_update_changes_only_the_given_fields(owner, member):
    partner = await owner.create_partner(industry="Retail", website="https://northwind.example")
    updated = await member.update(f"/partners/{partner['id']}", website=None)
    assert (updated["industry"], updated["website"]) == ("Retail", None)


@pytest.mark.parametrize("website", ["javascript:alert(1)", "ftp://a.example", "https:a", "a.b"])
async def test_website_must_be_http_or_https(owner, website):
    response = await owner.post(f"{owner.workspace_path}/partners", name="A", website=website)
    assert get_field_errors(response) == {"website": "invalid_url"}


async def test_guest_cannot_list_partners(guest):
    assert (await guest.get(f"{guest.workspace_path}/partners")).status_code == 403


async def test_guest_gets_404_for_a_partner(owner, guest):
    partner = await owner.create_partner()
    assert (await guest.get(f"/partners/{partner['id']}")).status_code == 404


async def test_member_cannot_delete_a_partner(owner, member):
    partner = await owner.create_partner()
    assert (await member.delete(f"/partners/{partner['id']}")).status_code == 403


async def test_deleting_a_partner_keeps_its_projects(owner):
    partner = await owner.create_partner()
    project = await owner.create_project(partnerIds=[partner["id"]])
    await owner.delete(f"/partners/{partner['id']}")
    assert (await owner.read(f"/projects/{project['id']}"))["partners"] == []


async def test_contact_email_is_stored_in_lower_case(owner):
    partner = await owner.create_partner()
    await create_contact(owner, partner, " Jon@Northwind.example ")
    contacts = await owner.read_items(f"/partners/{partner['id']}/contacts")
    assert list_values(contacts, "email") == ["jon@northwind.example"]


async def test_contact_email_is_unique_within_a_partner(owner):
    partner = await owner.create_partner()
    await create_contact(owner, partner, "jon@northwind.example")
    contact = await create_contact(owner, partner, "ida@northwind.example")
    response = await owner.patch(f"/contacts/{contact['id']}", email="JON@northwind.example")
    assert get_field_errors(response) == {"email": "duplicate_contact"}


async def test_deleted_contact_leaves_the_list(owner):
    partner = await owner.create_partner()
    contact = await create_contact(owner, partner)
    await owner.delete(f"/contacts/{contact['id']}")
    assert await owner.read_items(f"/partners/{partner['id']}/contacts") == []
