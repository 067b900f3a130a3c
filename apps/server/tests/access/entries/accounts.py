from liaise.accounts.commands import create_reset_link
from tests.access.entry import Entry, Statuses, allow_anyone, allow_signed_in
from tests.support.factory import PASSWORD
from tests.support.invites import get_link_token

EMAIL = "bystander@example.com"


async def create_rows(scenario):
    factory = scenario.factory
    await factory.create_user(email=EMAIL)
    async with factory.session_factory.begin() as session:
        link = await create_reset_link(session, factory.settings, EMAIL)
    scenario.values["reset_token"] = get_link_token(link)
    [auth_session] = await scenario.member.read_items("/account/auth-sessions")
    scenario.add_row("member_auth_session", auth_session, is_hidden=True)


ENTRIES = [
    Entry("checkLiveness", allow_anyone(200)),
    Entry("checkReadiness", allow_anyone(200)),
    Entry("getServer", allow_anyone(200)),
    Entry(
        "signUp",
        allow_anyone(201),
        body={"email": "new@example.com", "password": PASSWORD, "displayName": "New"},
    ),
    Entry("signIn", allow_anyone(200), body={"email": EMAIL, "password": PASSWORD}),
    Entry("signOut", allow_signed_in(204)),
    Entry("requestPasswordReset", allow_anyone(204), body={"email": EMAIL}),
    Entry(
        "resetPassword",
        allow_anyone(204),
        body=lambda scenario: {"token": scenario.values["reset_token"], "password": PASSWORD},
    ),
    Entry("getAccount", allow_signed_in(200)),
    Entry("updateAccount", allow_signed_in(200), body={"displayName": "Renamed"}),
    Entry("deleteAccount", allow_signed_in(204)._replace(owner=409), body={"password": PASSWORD}),
    Entry(
        "changePassword",
        allow_signed_in(204),
        body={"currentPassword": PASSWORD, "newPassword": "another password"},
    ),
    Entry("requestEmailConfirmation", allow_signed_in(200)),
    # A wrong code is counted, which is a write, so this entry sends a malformed one.
    Entry("confirmEmail", allow_signed_in(422), body={"code": "x"}),
    Entry("listAuthSessions", allow_signed_in(200)),
    Entry("revokeAuthSession", Statuses(404, 404, 204, 404), "member_auth_session"),
    Entry("createFeedback", allow_signed_in(201), body={"body": "Thank you"}),
]
