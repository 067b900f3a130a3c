from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.principal import Principal
from liaise.accounts.models import User
from liaise.accounts.passwords import hash_password
from liaise.workspaces.models import Membership, Role
from liaise.workspaces.schemas import WorkspaceCreate
from liaise.workspaces.service import create_workspace

# Principals by lower-case first name.
People = dict[str, Principal]

DEMO_PASSWORD = "liaise-demo"
TEST_LOGINS = {
    "owner": "mara@acme.example",
    "member": "ada@acme.example",
    "guest": "jon@northwind.example",
}
ACCOUNTS = [
    ("Mara Keller", TEST_LOGINS["owner"], Role.OWNER),
    ("Ada Lind", TEST_LOGINS["member"], Role.MEMBER),
    ("Tariq Saleh", "tariq@acme.example", Role.MEMBER),
    ("Jon Okafor", TEST_LOGINS["guest"], Role.GUEST),
    ("Rosa Bianchi", "rosa@fabrikam.example", Role.GUEST),
]


async def seed_people(session: AsyncSession) -> People:
    password_hash = await hash_password(DEMO_PASSWORD)
    workspace = WorkspaceCreate(name="Acme Ops")
    people: People = {}
    for display_name, email, role in ACCOUNTS:
        user = User(
            id=uuid4(),
            email=email,
            display_name=display_name,
            password_hash=password_hash,
            is_email_confirmed=True,
        )
        session.add(user)
        await session.flush()
        if role is Role.OWNER:
            await create_workspace(session, user.id, workspace)
        else:
            session.add(Membership(workspace_id=workspace.id, user_id=user.id, role=role))
        people[display_name.split()[0].lower()] = Principal(user.id, workspace.id, role)
    return people
