import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from liaise.core.errors import ApiError

environment = Environment(
    loader=PackageLoader("liaise.pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    """The URL of a page holds a secret, so it runs no script, loads nothing and is not cached."""
    style_nonce = secrets.token_urlsafe(16)
    headers = {
        "Content-Security-Policy": f"default-src 'none'; style-src 'nonce-{style_nonce}'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
        "Referrer-Policy": "no-referrer",
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    html = environment.get_template(template_name).render(style_nonce=style_nonce, **values)
    return HTMLResponse(html, status_code, headers)


def render_error_page(error: ApiError) -> HTMLResponse:
    response = render_page("error.html", error.status_code, code=error.code)
    response.headers.update(error.headers or {})
    return response
