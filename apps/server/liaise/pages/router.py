from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from liaise.accounts.password_reset import RESET_PAGE_PATH, reset_password, verify_reset_token
from liaise.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from liaise.accounts.tokens import create_link, get_server_url
from liaise.core.database import AppSessionFactory, RequestSession
from liaise.core.errors import ApiError
from liaise.core.settings import AppSettings
from liaise.invites.recipients import look_up_invite
from liaise.invites.service import INVITE_PAGE_PATH
from liaise.pages.rendering import render_error_page, render_page
from liaise.rate_limits.service import ClientAddress

router = APIRouter(include_in_schema=False)


def render_reset_form(token: str, is_rejected: bool) -> HTMLResponse:
    return render_page(
        "reset_form.html",
        422 if is_rejected else 200,
        token=token,
        is_rejected=is_rejected,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


@router.get(INVITE_PAGE_PATH)
async def get_invite_page(
    session: RequestSession, settings: AppSettings, token: str = ""
) -> HTMLResponse:
    try:
        invite = await look_up_invite(session, token)
    except ApiError as error:
        return render_error_page(error)
    app_query = urlencode({"server": get_server_url(settings), "token": token})
    return render_page(
        "invite.html",
        invite=invite,
        app_link=f"liaise://invite?{app_query}",
        web_link=create_link(settings, INVITE_PAGE_PATH, token),
    )


@router.get(RESET_PAGE_PATH)
async def get_reset_page(
    session_factory: AppSessionFactory, client_address: ClientAddress, token: str = ""
) -> HTMLResponse:
    try:
        await verify_reset_token(session_factory, token, client_address)
    except ApiError as error:
        return render_error_page(error)
    return render_reset_form(token, is_rejected=False)


@router.post(RESET_PAGE_PATH)
async def submit_reset_form(
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
    token: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return render_reset_form(token, is_rejected=True)
    try:
        await reset_password(session_factory, token, password, client_address)
    except ApiError as error:
        return render_error_page(error)
    return render_page("reset_done.html", server_url=get_server_url(settings))
