import httpx
import pytest

from dev.fake_push_sender import FakePushSender
from liaise.notifications.jobs import push_notifications
from tests.access.entries import MODULES
from tests.access.scenario import Scenario
from tests.access.snapshots import clear_database, restore_snapshot, take_snapshot
from tests.support.factory import Factory


@pytest.fixture(scope="session")
async def populated_scenario(app, settings):
    session_factory = app.state.session_factory
    async with session_factory.begin() as session:
        await clear_database(session)
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://liaise.test") as client:
        scenario = Scenario(Factory(client, session_factory, settings), app.openapi())
        await scenario.populate(MODULES)
        await push_notifications(session_factory, FakePushSender())
        yield scenario, await take_snapshot(session_factory)


@pytest.fixture
def restore_rows(app, populated_scenario):
    return lambda: restore_snapshot(app.state.session_factory, populated_scenario[1])


@pytest.fixture
async def scenario(populated_scenario, restore_rows, mail_sender):
    await restore_rows()
    return populated_scenario[0]
