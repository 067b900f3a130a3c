"""An SMTP server on loopback, with STARTTLS, implicit TLS and AUTH PLAIN."""

import asyncio
import ssl
import subprocess
from base64 import b64decode
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes, policy


def create_certificate(directory):
    """Return the path of a self-signed certificate for 127.0.0.1, and its server context."""
    certificate_path, key_path = directory / "certificate.pem", directory / "key.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=127.0.0.1"
    arguments = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", key_path]
    subprocess.run(
        [*command.split(), *arguments, "-out", certificate_path], check=True, capture_output=True
    )
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, key_path)
    return certificate_path, context


class SmtpListener:
    def __init__(self, starttls_context=None, is_silent=False):
        self.starttls_context = starttls_context
        self.is_silent = is_silent
        self.messages = []
        self.recipients = []
        self.credentials = None

    async def handle_connection(self, reader, writer):
        with closing(writer), suppress(OSError):
            if not self.is_silent:
                writer.write(b"220 ready\r\n")
            while line := await reader.readline():
                await self.handle_command(line.decode().strip(), reader, writer)

    async def handle_command(self, line, reader, writer):
        match line.split()[0].upper():
            case "EHLO":
                starttls = b"250-STARTTLS\r\n" if self.starttls_context else b""
                writer.write(b"250-listener\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case "STARTTLS":
                writer.write(b"220 proceed\r\n")
                await writer.start_tls(self.starttls_context)
            case "AUTH":
                self.credentials = b64decode(line.split()[2]).decode().split("\0")[1:]
                writer.write(b"235 authenticated\r\n")
            case "RCPT":
                self.recipients.append(line.partition(":")[2].strip("<>"))
                writer.write(b"250 accepted\r\n")
            case "DATA":
                writer.write(b"354 proceed\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(message_from_bytes(content, policy=policy.default))
                writer.write(b"250 queued\r\n")
            case "QUIT":
                writer.write(b"221 closing\r\n")
            case _:
                writer.write(b"250 accepted\r\n")

    @asynccontextmanager
    async def listen(self, tls_context=None):
        """Yield the listener's `host:port`."""
        server = await asyncio.start_server(self.handle_connection, "127.0.0.1", 0, ssl=tls_context)
        async with server:
            yield f"127.0.0.1:{server.sockets[0].getsockname()[1]}"
