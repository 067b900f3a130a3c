from uuid import uuid4

import bcrypt
from sqlalchemy import update

from liaise.access.authentication import encode_token
from liaise.accounts.models import AuthSession, User
from liaise.accounts.passwords import prehash_password
from liaise.workspaces.models import Membership, Role
from tests.support.actor import Actor

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt.hashpw(prehash_password(PASSWORD), bcrypt.gensalt(rounds=4)).decode()


class Factory:
    """Inserts users and memberships directly, which avoids a full-cost hash for each."""

    def __init__(self, client, session_factory, settings):
        self.client = client
        self.session_factory = session_factory
        self.settings = settings

    async def insert_rows(self, *rows):
        async with self.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def create_user(self, display_name="Uma User", email=None):
        email = email or f"{uuid4().hex}@example.com"
        user = User(id=uuid4(), email=email, display_name=display_name, password_hash=PASSWORD_HASH)
        auth_session = AuthSession(id=uuid4(), user_id=user.id)
        await self.insert_rows(user, auth_session)
        return Actor(self.client, encode_token(self.settings, auth_session.id), user.id, email)

    async def create_owner(self, display_name):
        owner = await self.create_user(display_name)
        owner.workspace_id = (await owner.create("/workspaces", name="Acme Ops"))["id"]
        return owner

    async def create_member(self, owner, display_name, role=Role.MEMBER):
        return await self.add_membership(owner, await self.create_user(display_name), role)

    async def confirm_email(self, actor):
        async with self.session_factory.begin() as session:
            await session.execute(
                update(User).filter_by(id=actor.id).values(is_email_confirmed=True)
            )

    async def add_membership(self, owner, actor, role):
        actor.workspace_id = owner.workspace_id
        membership = Membership(workspace_id=owner.workspace_id, user_id=actor.id, role=role)
        await self.insert_rows(membership)
        return actor

    async def create_guest(self, owner, display_name, projects=()):
        guest = await self.create_member(owner, display_name, Role.GUEST)
        for project in projects:
            response = await owner.put(f"/projects/{project['id']}/members/{guest.id}")
            assert response.status_code == 204
        return guest
