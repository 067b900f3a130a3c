from collections.abc import Callable
from dataclasses import dataclass, field
from typing import NamedTuple


class Statuses(NamedTuple):
    """The expected status for each role."""

    outside_guest: int
    inside_guest: int
    member: int
    owner: int
    removed_member: int = 404
    other_owner: int = 404
    anonymous: int = 401


ROLES = Statuses._fields


def allow_anyone(status):
    return Statuses(*[status] * len(ROLES))


def allow_signed_in(status):
    return allow_anyone(status)._replace(anonymous=401)


def allow_workspace(status):
    return Statuses(status, status, status, status)


def allow_project(status):
    return Statuses(404, status, status, status)


def allow_staff(status, guest_status):
    return Statuses(guest_status, guest_status, status, status)


def allow_owner(status, guest_status):
    return Statuses(guest_status, guest_status, 403, status)


@dataclass(frozen=True)
class Entry:
    """One request, which every role sends."""

    operation_id: str
    statuses: Statuses
    row_names: tuple[str, ...] | str = ()
    """The key in `scenario.ids` of each path parameter, in order."""
    body: dict | Callable | None = None
    """The JSON body, or a function that builds it from the scenario."""
    query: dict | Callable = field(default_factory=dict)
    options: dict = field(default_factory=dict)
    """Further arguments for httpx, such as `files`."""
    path_values: tuple[str, ...] = ()
    """The path parameters that follow the rows and are not ids."""

    def list_row_names(self):
        return [self.row_names] if isinstance(self.row_names, str) else list(self.row_names)

    def __str__(self):
        return "-".join([self.operation_id, *self.list_row_names()])
