from tests.access.entry import Entry, allow_owner, allow_staff
from tests.support.invites import accept_invite, create_invite


async def create_rows(scenario):
    owner, guest, create_marker = scenario.owner, scenario.inside_guest, scenario.create_marker
    partner = await owner.create_partner(
        create_marker("partner-name"),
        website=f"https://{create_marker('partner-website')}.example.com",
        industry=create_marker("partner-industry"),
        tags=[create_marker("partner-tag")],
        notes=create_marker("partner-notes"),
    )
    scenario.add_row("partner", partner, is_hidden=True)
    contact = await owner.create(
        f"/partners/{partner['id']}/contacts",
        name=create_marker("contact-name"),
        email=f"{create_marker('contact-email')}@example.com",
    )
    scenario.add_row("contact", contact, is_hidden=True)
    await owner.update(f"/projects/{scenario.shared_project['id']}", partnerIds=[partner["id"]])
    invite = await create_invite(owner, guest.email, partnerId=partner["id"])
    assert (await accept_invite(guest, invite)).status_code == 200


ENTRIES = [
    Entry("listPartners", allow_staff(200, 403), "workspace"),
    Entry("createPartner", allow_staff(201, 403), "workspace", {"name": "New"}),
    Entry("getPartner", allow_staff(200, 404), "partner"),
    Entry("updatePartner", allow_staff(200, 404), "partner", {"name": "Renamed"}),
    Entry("deletePartner", allow_owner(204, 404), "partner"),
    Entry("listContacts", allow_staff(200, 404), "partner"),
    Entry(
        "createContact",
        allow_staff(201, 404),
        "partner",
        {"name": "New", "email": "new@example.com"},
    ),
    Entry("updateContact", allow_staff(200, 404), "contact", {"name": "Renamed"}),
    Entry("deleteContact", allow_owner(204, 404), "contact"),
]
