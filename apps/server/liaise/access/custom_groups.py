from sqlalchemy import Select, literal, select

from liaise.access.principal import Principal
from liaise.custom_groups.models import CustomGroup


def select_readable_custom_groups(principal: Principal) -> Select[CustomGroup]:
    return select(CustomGroup).where(
        CustomGroup.workspace_id == principal.workspace_id, literal(principal.is_staff)
    )
