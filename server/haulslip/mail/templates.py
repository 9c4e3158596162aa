"""The text of every mail. Mail is plain text, so users' text needs no escaping."""

from dataclasses import dataclass
from datetime import timedelta

from haulslip.schemas import Language

RESET_CODE_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class MailTemplate:
    subjects: dict[Language, str]
    bodies: dict[Language, str]
    # A mail that could not be sent within this time is dropped.
    lifetime: timedelta = timedelta(days=3)


ACCOUNT_CREATED = MailTemplate(
    subjects={"en": "Your Haulslip account", "es": "Su cuenta de Haulslip"},
    bodies={
        "en": (
            "Hello {display_name},\n\n"
            "{company_name} set up your Haulslip account. Sign in to the app with:\n\n"
            "Company code: {company_code}\nUsername: {username}\n\n"
            "Ask your dispatcher for your password, or reset it from the sign-in screen.\n"
        ),
        "es": (
            "Hola, {display_name}:\n\n"
            "{company_name} creó su cuenta de Haulslip. Inicie sesión en la app con:\n\n"
            "Código de la empresa: {company_code}\nUsuario: {username}\n\n"
            "Pida su contraseña al despacho o restablézcala desde la pantalla de inicio de "
            "sesión.\n"
        ),
    },
)

PASSWORD_RESET = MailTemplate(
    subjects={"en": "Your Haulslip reset code", "es": "Su código de Haulslip"},
    bodies={
        "en": (
            "Your code is {code}\n\n"
            "Type it in the app within {minutes} minutes to choose a new password.\n"
            "If you did not ask for it, ignore this message. Your password stays the same.\n"
        ),
        "es": (
            "Su código es {code}\n\n"
            "Escríbalo en la app antes de {minutes} minutos para elegir una contraseña nueva.\n"
            "Si no lo pidió, ignore este mensaje. Su contraseña no cambia.\n"
        ),
    },
    lifetime=RESET_CODE_LIFETIME,
)

UNREAD_DIGEST = MailTemplate(
    subjects={
        "en": "Unread messages from {company_name} dispatch",
        "es": "Mensajes sin leer del despacho de {company_name}",
    },
    bodies={
        "en": "Hello {display_name},\n\n{messages}\n\nOpen Haulslip to see the details.\n",
        "es": "Hola, {display_name}:\n\n{messages}\n\nAbra Haulslip para ver los detalles.\n",
    },
    lifetime=timedelta(days=1),
)
