"""Partners and their contacts are for staff alone."""

from sqlalchemy import Select, literal, select

from liaise.access.principal import Principal, cache_by_principal
from liaise.partners.models import Partner, PartnerContact


@cache_by_principal
def select_readable_partners(principal: Principal) -> Select[Partner]:
    return select(Partner).where(
        Partner.workspace_id == principal.workspace_id, literal(principal.is_staff)
    )


def select_readable_contacts(principal: Principal) -> Select[PartnerContact]:
    return select(PartnerContact).where(
        PartnerContact.workspace_id == principal.workspace_id, literal(principal.is_staff)
    )
