"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from liaise.accounts.router import router as accounts_router
from liaise.core.body_limit import BodyLimitMiddleware
from liaise.core.database import create_engine, create_session_factory
from liaise.core.error_handlers import ErrorResponse, register_error_handlers
from liaise.core.settings import Settings
from liaise.custom_groups.router import router as custom_groups_router
from liaise.dashboards.router import router as dashboards_router
from liaise.health.router import router as health_router
from liaise.partners.router import router as partners_router
from liaise.people.router import router as people_router
from liaise.projects.router import router as projects_router
from liaise.tasks.router import router as tasks_router
from liaise.workspaces.router import router as workspaces_router

ROUTERS = (
    health_router,
    accounts_router,
    workspaces_router,
    people_router,
    partners_router,
    custom_groups_router,
    projects_router,
    tasks_router,
    dashboards_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings) -> FastAPI:
    engine = create_engine(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
        yield
        await engine.dispose()

    app = FastAPI(
        title="Liaise",
        version="1",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """The factory that each worker of `liaise serve` calls."""
    return create_app(Settings())
