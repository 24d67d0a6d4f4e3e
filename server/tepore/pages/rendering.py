"""HTML responses in the language of the request's `locale` parameter."""

from fastapi import Request, status
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tepore.accounts.models import Locale
from tepore.translations import load_translations

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

_templates = Environment(loader=PackageLoader("tepore.pages"), autoescape=True, undefined=StrictUndefined)


def render_page(request: Request, name: str, status_code: int = status.HTTP_200_OK, **context: object) -> HTMLResponse:
    locale = _get_locale(request)
    text = load_translations(locale)["pages"]
    template = _templates.get_template(f"{name}.html.jinja")
    html = template.render(context, locale=locale, text=text, query=str(request.query_params))
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def is_page_request(request: Request) -> bool:
    return getattr(request.scope.get("route"), "response_class", None) is HTMLResponse


def render_error_page(request: Request, status_code: int) -> HTMLResponse:
    notice = "unavailable" if status_code >= status.HTTP_500_INTERNAL_SERVER_ERROR else "invalid_link"
    return render_page(request, "notice", status_code, notice=notice)


def _get_locale(request: Request) -> Locale:
    language = request.query_params.get("locale", "")[:2].lower()
    return next((locale for locale in Locale if locale == language), Locale.ENGLISH)
