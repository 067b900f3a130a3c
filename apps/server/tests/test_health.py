import httpx

from dev.databases import replace_database_name
from liaise.app import create_app


async def get_readiness(settings, **overrides):
    app = create_app(settings.model_copy(update=overrides))
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://liaise.test/health/ready")
    await app.state.engine.dispose()
    return response


async def test_ready_answers_200(client):
    assert (await client.get("/health/ready")).status_code == 200


async def test_ready_reports_a_missing_database(settings):
    database_url = replace_database_name(settings.database_url, "liaise_missing")
    response = await get_readiness(settings, database_url=database_url)
    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_ready_reports_missing_storage(settings, tmp_path):
    response = await get_readiness(settings, storage_directory=tmp_path / "missing")
    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
