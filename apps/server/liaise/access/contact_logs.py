from uuid import UUID

from sqlalchemy import Select, literal, select

from liaise.access.principal import Principal
from liaise.relationships.models import ContactLog


def select_readable_contact_logs(principal: Principal) -> Select[ContactLog]:
    return select(ContactLog).where(
        ContactLog.workspace_id == principal.workspace_id, literal(principal.is_staff)
    )


def can_delete_contact_log(principal: Principal, author_id: UUID) -> bool:
    return principal.is_owner or author_id == principal.user_id
