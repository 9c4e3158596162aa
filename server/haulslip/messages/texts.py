"""The text of automatic messages: English for the stored message, both languages for mail."""

from decimal import Decimal

from haulslip.messages.schemas import MessageKind, MessageParams
from haulslip.schemas import Language, format_decimal

# Title and body. A body is followed by the `reason` parameter, if there is one.
TEXTS: dict[Language, dict[MessageKind, tuple[str, str]]] = {
    "en": {
        "load_assigned": ("New load {loadNumber}", "{material}, {amount}."),
        "load_changed": ("Load {loadNumber} changed", "{material}, {amount}. Check the details."),
        "load_reassigned": ("Load {loadNumber} reassigned", "Another driver has this load now."),
        "load_cancelled": ("Load {loadNumber} cancelled", "Dispatch cancelled this load."),
        "ticket_rejected": ("Ticket {ticketNumber} rejected", "Dispatch rejected this ticket."),
    },
    "es": {
        "load_assigned": ("Nueva carga {loadNumber}", "{material}, {amount}."),
        "load_changed": ("Cambió la carga {loadNumber}", "{material}, {amount}. Revise los datos."),
        "load_reassigned": ("Carga {loadNumber} reasignada", "Ahora la tiene otro conductor."),
        "load_cancelled": ("Carga {loadNumber} cancelada", "El despacho canceló esta carga."),
        "ticket_rejected": ("Ticket {ticketNumber} rechazado", "El despacho rechazó este ticket."),
    },
}
# Singular and plural.
UNIT_NAMES: dict[Language, dict[str, tuple[str, str]]] = {
    "en": {"ton": ("ton", "tons"), "yd3": ("yd³", "yd³"), "load": ("load", "loads")},
    "es": {"ton": ("tonelada", "toneladas"), "yd3": ("yd³", "yd³"), "load": ("carga", "cargas")},
}


def _format_amount(params: MessageParams, language: Language) -> str:
    quantity = Decimal(str(params["quantity"]))
    singular, plural = UNIT_NAMES[language][str(params["unit"])]
    return f"{format_decimal(quantity)} {singular if quantity == 1 else plural}"


def render_message(kind: MessageKind, params: MessageParams, language: Language) -> tuple[str, str]:
    """Return the title and the body of an automatic message."""
    amount = _format_amount(params, language) if "quantity" in params else None
    title, body = (text.format(**params, amount=amount) for text in TEXTS[language][kind])
    reason = params.get("reason")
    return title, f"{body} {reason}" if reason else body
