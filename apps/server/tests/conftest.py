"""Each pytest worker gets its own temporary database, which is emptied before every test."""

import httpx
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.mail import FakeMailSender
from dev.settings import DevSettings
from liaise.app import create_app
from liaise.core.models import Base
from tests.support.factory import Factory


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database(DevSettings().database_url) as database_url:
        yield DevSettings(
            database_url=database_url, storage_directory=tmp_path_factory.mktemp("storage")
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, run_jobs=False)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session_factory(app):
    deletes = "".join(f"DELETE FROM {t.name};" for t in reversed(Base.metadata.sorted_tables))
    async with app.state.session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    return app.state.session_factory


@pytest.fixture
async def client(app, session_factory):
    """An anonymous client."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://liaise.test") as client:
        yield client


@pytest.fixture
def factory(client, session_factory, settings):
    return Factory(client, session_factory, settings)


@pytest.fixture
async def owner(factory):
    return await factory.create_owner("Olivia Owner")


@pytest.fixture
async def other_owner(factory):
    """The owner of another workspace."""
    return await factory.create_owner("Oscar Other")


@pytest.fixture
async def member(factory, owner):
    return await factory.create_member(owner, "Mia Member")


@pytest.fixture
async def project(owner):
    """An external project of the owner's workspace."""
    return await owner.create_project()


@pytest.fixture
async def guest(factory, owner, project):
    """A guest who is a member of `project`."""
    return await factory.create_guest(owner, "Gus Guest", [project])


@pytest.fixture
def mail_sender(app, monkeypatch):
    """Gives the server, which otherwise has no mail, a sender that records."""
    monkeypatch.setattr(app.state, "mail_sender", FakeMailSender())
    return app.state.mail_sender
