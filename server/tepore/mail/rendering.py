from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, select_autoescape

from tepore.mail.models import OutgoingMail
from tepore.settings import settings
from tepore.translations import load_translations

_templates = Environment(
    loader=PackageLoader("tepore.mail"),
    autoescape=select_autoescape(["html.jinja"]),
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_message(mail: OutgoingMail) -> EmailMessage:
    """Render `mail` in its locale. The params `url` and `details` become a button and a highlighted block."""
    translations = load_translations(mail.locale)["mail"][mail.kind]
    context = mail.params | {key: text.format(**mail.params) for key, text in translations.items()}

    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = _encode_address(mail.recipient)
    message["Subject"] = context["subject"]
    message["Date"] = format_datetime(mail.created_at)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(_templates.get_template("message.txt.jinja").render(context))
    message.add_alternative(_templates.get_template("message.html.jinja").render(context, locale=mail.locale), "html")
    return message


def _encode_address(address: str) -> str:
    """Return the ASCII form of an address such as info@müller.de, because not every SMTP server accepts UTF-8."""
    return validate_email(address, test_environment=True).ascii_email or address
