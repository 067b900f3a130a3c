import httpx
from fastapi import FastAPI

from dev.mail import create_mail_router
from tests.support.invites import create_invite


async def test_route_lists_the_recorded_mails_of_one_address(owner, mail_sender):
    invite = await create_invite(owner, "ida@example.com")
    await create_invite(owner, "jon@example.com")
    app = FastAPI()
    app.include_router(create_mail_router(mail_sender))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://liaise.test") as client:
        [mail] = (await client.get("/dev/mails", params={"recipient": "Ida@example.com"})).json()
    assert invite["link"] in mail["body"]


async def test_production_app_has_no_such_route(client):
    response = await client.get("/dev/mails", params={"recipient": "ida@example.com"})
    assert response.status_code == 404
