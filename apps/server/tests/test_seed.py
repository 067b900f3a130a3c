from dev.seed import seed_database
from dev.seed.people import DEMO_PASSWORD, TEST_LOGINS


async def test_seeding_twice_gives_each_test_login_one_workspace(client, settings):
    await seed_database(settings)
    await seed_database(settings)
    for role, email in TEST_LOGINS.items():
        response = await client.post(
            "/auth/login", json={"email": email, "password": DEMO_PASSWORD}
        )
        headers = {"Authorization": f"Bearer {response.json()['token']}"}
        [workspace] = (await client.get("/workspaces", headers=headers)).json()["items"]
        assert workspace["role"] == role
