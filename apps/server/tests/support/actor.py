class Actor:
    """A signed-in user, who calls the API in one workspace."""

    def __init__(self, client, token, user_id, email):
        self.client = client
        self.token = token
        self.id = str(user_id)
        self.email = email
        self.workspace_id = None

    @property
    def workspace_path(self):
        return f"/workspaces/{self.workspace_id}"

    async def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, **body):
        return await self.request("POST", path, json=body)

    async def put(self, path, **body):
        return await self.request("PUT", path, json=body or None)

    async def patch(self, path, **body):
        return await self.request("PATCH", path, json=body)

    async def delete(self, path, **body):
        return await self.request("DELETE", path, json=body or None)

    async def read(self, path, **params):
        """Return the body of a GET that must succeed."""
        return parse_success(await self.get(path, **params))

    async def read_items(self, path, **params):
        """Return the items of every page of a list."""
        page = await self.read(path, **params)
        items = page["items"]
        while page["nextCursor"]:
            page = await self.read(path, **params, cursor=page["nextCursor"])
            items += page["items"]
        return items

    async def create(self, path, **body):
        """Return the body of a POST that must succeed."""
        return parse_success(await self.post(path, **body))

    async def update(self, path, **body):
        """Return the body of a PATCH that must succeed."""
        return parse_success(await self.patch(path, **body))

    async def create_partner(self, name="Northwind Ltd", **fields):
        return await self.create(f"{self.workspace_path}/partners", name=name, **fields)

    async def create_custom_group(self, name="Priority"):
        return await self.create(f"{self.workspace_path}/custom-groups", name=name)

    async def create_project(self, name="Spring launch", **fields):
        body = {"name": name, "type": "external", **fields}
        return await self.create(f"{self.workspace_path}/projects", **body)

    async def create_task(self, project, title="Send price list", **fields):
        return await self.create(f"/projects/{project['id']}/tasks", title=title, **fields)


def parse_success(response):
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def get_field_errors(response):
    assert response.status_code == 422, f"status={response.status_code} body={response.text}"
    return response.json()["fields"]


def list_values(rows, field_name):
    return [row[field_name] for row in rows]
