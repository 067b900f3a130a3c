"""Assembles the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from liaise.accounts.router import router as accounts_router
from liaise.avatars.router import router as avatars_router
from liaise.calls.mesh import MeshRouter
from liaise.calls.router import router as calls_router
from liaise.calls.sessions import CallRegistry
from liaise.channels.router import router as channels_router
from liaise.comments.router import router as comments_router
from liaise.core.body_limit import BodyLimitMiddleware
from liaise.core.database import create_engine, create_session_factory
from liaise.core.error_handlers import ErrorResponse, register_error_handlers
from liaise.core.settings import Settings
from liaise.custom_groups.router import router as custom_groups_router
from liaise.dashboards.router import router as dashboards_router
from liaise.events.router import router as events_router
from liaise.exports.router import router as exports_router
from liaise.feedback.router import router as feedback_router
from liaise.files.router import router as files_router
from liaise.health.router import router as health_router
from liaise.imports.router import router as imports_router
from liaise.invites.router import router as invites_router
from liaise.mail.sender import MailSender
from liaise.mail.smtp import create_smtp_sender
from liaise.messages.router import router as messages_router
from liaise.notes.router import router as notes_router
from liaise.notifications.push import PushSender, WebSocketPushSender
from liaise.notifications.router import router as notifications_router
from liaise.pages.router import router as pages_router
from liaise.partners.router import router as partners_router
from liaise.people.router import router as people_router
from liaise.projects.router import router as projects_router
from liaise.realtime.connections import ConnectionRegistry
from liaise.realtime.frames import frame_documentation
from liaise.realtime.listener import run_listener
from liaise.realtime.router import router as realtime_router
from liaise.relationships.router import router as relationships_router
from liaise.scheduler import list_jobs, run_scheduler
from liaise.search.router import router as search_router
from liaise.tasks.router import router as tasks_router
from liaise.workspaces.router import router as workspaces_router

# Routes are matched in this order, so the busiest come first.
ROUTERS = (
    health_router,
    messages_router,
    channels_router,
    tasks_router,
    dashboards_router,
    projects_router,
    notifications_router,
    events_router,
    notes_router,
    calls_router,
    files_router,
    avatars_router,
    people_router,
    partners_router,
    comments_router,
    relationships_router,
    search_router,
    imports_router,
    exports_router,
    custom_groups_router,
    workspaces_router,
    accounts_router,
    invites_router,
    feedback_router,
    pages_router,
    realtime_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(
    settings: Settings,
    *,
    mail_sender: MailSender | None = None,
    push_sender: PushSender | None = None,
    run_jobs: bool = True,
) -> FastAPI:
    """Without `mail_sender` no mail is sent. `push_sender` defaults to the WebSocket sender."""
    engine = create_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    connection_registry = ConnectionRegistry()
    call_registry = CallRegistry(session_factory, MeshRouter)
    push_sender = push_sender or WebSocketPushSender(session_factory)
    jobs = list_jobs(settings, session_factory, push_sender, call_registry)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
        # A full collection of the objects from startup would pause every socket for about 80 ms.
        gc.freeze()
        async with (
            run_listener(
                settings.database_url, session_factory, connection_registry, call_registry
            ),
            run_scheduler(jobs if run_jobs else []),
        ):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Liaise",
        version="1",
        lifespan=run_lifespan,
        webhooks=frame_documentation,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.mail_sender = mail_sender
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.connection_registry = connection_registry
    app.state.call_registry = call_registry
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """The factory that each worker of `liaise serve` calls."""
    settings = Settings()
    return create_app(settings, mail_sender=create_smtp_sender(settings))
