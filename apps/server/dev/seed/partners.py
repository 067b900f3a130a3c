from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from liaise.partners.models import PartnerContact, PartnerStatus
from liaise.partners.schemas import PartnerCreate
from liaise.partners.service import create_partner

PARTNERS = {
    "northwind": PartnerCreate(
        name="Northwind Ltd",
        website="https://northwind.example",
        industry="Retail",
        tags=["reseller", "emea"],
        notes="Largest reseller in the region, with 42 stores. Jon signs off shelf plans; "
        "pricing goes through Ida. The framework agreement renews every April.",
    ),
    "fabrikam": PartnerCreate(
        name="Fabrikam", website="https://fabrikam.example", industry="Logistics", tags=["3PL"]
    ),
    "contoso": PartnerCreate(
        name="Contoso Studio", industry="Design", tags=["agency"], status=PartnerStatus.PROSPECT
    ),
    "tailspin": PartnerCreate(
        name="Tailspin Print", industry="Printing", status=PartnerStatus.INACTIVE
    ),
}
# (partner, name, email). A contact whose first name is in People is linked to that account.
CONTACTS = [
    ("northwind", "Jon Okafor", "jon@northwind.example"),
    ("northwind", "Ida Berg", "ida@northwind.example"),
    ("fabrikam", "Rosa Bianchi", "rosa@fabrikam.example"),
    ("contoso", "Luc Moreau", "luc@contoso.example"),
]


async def seed_partners(session: AsyncSession, people: People) -> dict[str, UUID]:
    owner = people["mara"]
    partner_ids = {
        key: (await create_partner(session, owner, body)).id for key, body in PARTNERS.items()
    }
    for partner_key, name, email in CONTACTS:
        person = people.get(name.split()[0].lower())
        session.add(
            PartnerContact(
                workspace_id=owner.workspace_id,
                partner_id=partner_ids[partner_key],
                name=name,
                email=email,
                user_id=person.user_id if person else None,
            )
        )
    return partner_ids
