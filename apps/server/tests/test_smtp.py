import pytest
from pydantic import AnyUrl, NameEmail, ValidationError

from dev.settings import DevSettings
from liaise.mail.smtp import SmtpMailSender
from tests.support.invites import create_invite
from tests.support.smtp import SmtpListener, create_certificate


@pytest.fixture(scope="module")
def certificate(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("tls"))


@pytest.fixture
def trusted_context(certificate, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate[0]))
    return certificate[1]


@pytest.fixture
def send_invite(app, monkeypatch, owner):
    def send_through(url, timeout_seconds=10):
        mail_from = NameEmail("Liaise", "liaise@example.com")
        sender = SmtpMailSender(AnyUrl(url), mail_from, timeout_seconds)
        monkeypatch.setattr(app.state, "mail_sender", sender)
        return create_invite(owner, "ida@example.com")

    return send_through


async def test_delivers_the_link_after_starttls_and_login(send_invite, trusted_context):
    listener = SmtpListener(trusted_context)
    async with listener.listen() as address:
        invite = await send_invite(f"smtp://me%40example.com:p%2Fss@{address}")
    assert invite["mailStatus"] == "sent"
    assert listener.credentials == ["me@example.com", "p/ss"]
    assert invite["link"] in listener.messages[0].get_content()


async def test_delivers_over_implicit_tls(send_invite, trusted_context):
    listener = SmtpListener()
    async with listener.listen(trusted_context) as address:
        await send_invite(f"smtps://{address}")
    assert listener.recipients == ["ida@example.com"]


async def test_sends_nothing_to_a_server_without_starttls(send_invite):
    listener = SmtpListener()
    async with listener.listen() as address:
        invite = await send_invite(f"smtp://me:password@{address}")
    assert (invite["mailStatus"], listener.credentials, listener.messages) == ("failed", None, [])


async def test_sends_nothing_to_an_untrusted_certificate(send_invite, certificate):
    listener = SmtpListener(certificate[1])
    async with listener.listen() as address:
        invite = await send_invite(f"smtp://{address}")
    assert (invite["mailStatus"], listener.messages) == ("failed", [])


async def test_timeout_keeps_the_invite(send_invite, owner):
    async with SmtpListener(is_silent=True).listen() as address:
        invite = await send_invite(f"smtp+insecure://{address}", timeout_seconds=0.05)
    [listed] = await owner.read_items(f"{owner.workspace_path}/invites")
    assert (invite["mailStatus"], listed["id"]) == ("failed", invite["id"])


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("Acme\r\nBcc: eve@example.com", "Acme Bcc: eve@example.com"),
        ("<b>Åcme</b>\u2028& Co", "<b>Åcme</b> & Co"),
        ("=?utf-8?q?=0D=0ABcc:_eve?=", "= ?utf-8?q?=0D=0ABcc:_eve?="),
    ],
)
async def test_workspace_name_stays_text(send_invite, owner, name, expected_text):
    await owner.update(owner.workspace_path, name=name)
    listener = SmtpListener()
    async with listener.listen() as address:
        await send_invite(f"smtp+insecure://{address}")
    [message] = listener.messages
    assert (listener.recipients, message["Bcc"]) == (["ida@example.com"], None)
    assert message.get_content_type() == "text/plain"
    assert expected_text in message["Subject"]
    assert expected_text in message.get_content()


def test_smtp_url_requires_mail_from():
    with pytest.raises(ValidationError, match="mail_from"):
        DevSettings(smtp_url="smtp://127.0.0.1", mail_from=None)
