from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mail import FakeMailSender, create_mail_router
from dev.settings import DevSettings
from liaise.app import create_app
from liaise.mail.smtp import create_smtp_sender


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    fake_mail_sender = FakeMailSender()
    app = create_app(settings, mail_sender=create_smtp_sender(settings) or fake_mail_sender)
    app.include_router(create_mail_router(fake_mail_sender))
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
