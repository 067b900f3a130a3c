import re

from liaise.workspaces.models import Role

MARKER_PREFIX = "zzsecret"


class Scenario:
    """A workspace with each role and three projects, to which each domain adds its rows.

    The inside guest is in `shared_project`, and the outside guest in `rival_project`. The owner
    has created all three, and the member is in `shared_project`.
    """

    def __init__(self, factory, openapi):
        self.factory = factory
        self.operations = {
            operation["operationId"]: (method.upper(), path, operation)
            for path, operations in openapi["paths"].items()
            for method, operation in operations.items()
        }
        self.ids = {}
        self.hidden_ids = set()
        self.owner_readable_markers = set()
        self.values = {}
        """Anything else that a domain's entries need, such as a token."""

    def create_marker(self, label, is_owner_readable=True):
        """Return text that the inside guest must never receive. `label` has no spaces."""
        marker = f"{MARKER_PREFIX}-{label}"
        if is_owner_readable:
            self.owner_readable_markers.add(marker)
        return marker

    def add_row(self, name, row, is_hidden=False):
        """Name `row` for entries. If `is_hidden`, the inside guest must not receive even its id."""
        assert name not in self.ids, f"name={name} is already in use"
        self.ids[name] = str(row["id"])
        if is_hidden:
            self.hidden_ids.add(self.ids[name])
        return row

    async def create_person(self, name, display_name, role=None, is_hidden=False):
        # The inside guest reads their own address.
        local_part = name if name == "inside_guest" else self.create_marker(f"{name}-email")
        actor = await self.factory.create_user(display_name, f"{local_part}@example.com")
        if role is not None:
            await self.factory.add_membership(self.owner, actor, role)
        self.add_row(name, {"id": actor.id}, is_hidden)
        return actor

    async def create_people(self):
        self.owner = await self.create_person("owner", "Olivia Owner")
        workspace = await self.owner.create("/workspaces", name="Acme Ops")
        self.owner.workspace_id = self.add_row("workspace", workspace)["id"]
        self.member = await self.create_person("member", "Mia Member", Role.MEMBER)
        self.inside_guest = await self.create_person("inside_guest", "Gus Guest", Role.GUEST)
        self.outside_guest = await self.create_person(
            "outside_guest", self.create_marker("rival-name"), Role.GUEST, is_hidden=True
        )
        self.other_owner = await self.factory.create_owner("Oscar Other")
        self.removed_member = await self.factory.create_member(self.owner, "Rex Removed")

    async def create_project(self, name, project_type, members, is_hidden):
        project = await self.owner.create_project(
            self.create_marker(f"{name}-name") if is_hidden else "Spring launch",
            type=project_type,
            description=self.create_marker(f"{name}-description") if is_hidden else "",
            keywords=[self.create_marker(f"{name}-keyword")],
        )
        for actor in members:
            response = await self.owner.put(f"/projects/{project['id']}/members/{actor.id}")
            assert response.status_code == 204
        return self.add_row(name, project, is_hidden)

    async def populate(self, modules):
        await self.create_people()
        insiders = [self.member, self.inside_guest, self.removed_member]
        self.shared_project = await self.create_project(
            "shared_project", "external", insiders, False
        )
        self.rival_project = await self.create_project(
            "rival_project", "external", [self.outside_guest], True
        )
        self.internal_project = await self.create_project("internal_project", "internal", [], True)
        for module in modules:
            await module.create_rows(self)
        path = f"{self.owner.workspace_path}/members/{self.removed_member.id}"
        assert (await self.owner.delete(path)).status_code == 204

    async def send(self, entry, role, first_id=None, **query):
        """Send the request of `entry` as `role`. `first_id` replaces the first path parameter."""
        method, template, _ = self.operations[entry.operation_id]
        path_ids = [self.ids[name] for name in entry.list_row_names()]
        if first_id:
            path_ids[0] = first_id
        sender = self.factory.client if role == "anonymous" else getattr(self, role)
        return await sender.request(
            method,
            re.sub(r"\{\w+\}", "{}", template).format(*path_ids, *entry.path_values),
            json=self.resolve_value(entry.body),
            params=self.resolve_value(entry.query) | query,
            **entry.options,
        )

    def list_leaks(self, text, known_text=""):
        """Return the markers and hidden ids in `text`, except the ids in `known_text`."""
        text = text.lower()
        ids = [row_id for row_id in self.hidden_ids if row_id in text and row_id not in known_text]
        return re.findall(rf"{MARKER_PREFIX}[\w-]*", text) + ids

    def resolve_value(self, value):
        return value(self) if callable(value) else value

    def is_read(self, entry):
        return self.operations[entry.operation_id][0] == "GET"

    def list_parameter_names(self, entry):
        parameters = self.operations[entry.operation_id][2].get("parameters", [])
        return [parameter["name"] for parameter in parameters]
