from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import DevSettings
from liaise.app import create_app


def create_dev_app() -> FastAPI:
    app = create_app(DevSettings())
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
