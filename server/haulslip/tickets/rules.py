"""Ticket rules that need no database."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from haulslip.database import Row
from haulslip.errors import ValidationFailedError
from haulslip.tickets.schemas import TicketCreate


def _compute_net_tons(body: TicketCreate) -> Decimal | None:
    if body.gross_tons is None or body.tare_tons is None:
        return body.net_tons
    if body.tare_tons > body.gross_tons:
        cause = f"tareTons ({body.tare_tons}) exceeds grossTons ({body.gross_tons})"
        raise ValidationFailedError({"tareTons": cause})
    net_tons = body.gross_tons - body.tare_tons
    if body.net_tons is not None and body.net_tons != net_tons:
        cause = f"netTons ({body.net_tons}) differs from grossTons - tareTons ({net_tons})"
        raise ValidationFailedError({"netTons": cause})
    return net_tons


def derive_ticket_values(body: TicketCreate) -> dict[str, Any]:
    """Check the rules that span fields, and return the fields with the derived ones."""
    kind = "scheduled" if body.load_id else "unscheduled"
    if body.kind not in (None, kind):
        cause = f"kind ({body.kind}) contradicts loadId ({body.load_id})"
        raise ValidationFailedError({"kind": cause})
    if len(set(body.photo_keys)) < len(body.photo_keys):
        raise ValidationFailedError({"photoKeys": "must not repeat a key"})
    if body.digital and not body.signature_name:
        raise ValidationFailedError({"signatureName": "is required when digital is true"})
    if not body.digital and not body.photo_keys:
        raise ValidationFailedError({"photoKeys": "needs at least one key unless digital is true"})
    return {
        **dict(body),
        "kind": kind,
        "revision": body.revision or 1,
        "digital": bool(body.digital),
        "net_tons": _compute_net_tons(body),
    }


def find_successor_id(ticket: Row, later_tickets: Sequence[Row]) -> UUID | None:
    """Return correctedByTicketId, given the family's later tickets in order of submission.

    A rejected correction does not replace an unrejected ticket. So exactly one of a family's
    unrejected tickets has no successor, and a total that skips the others counts the haul once.
    """
    for successor in later_tickets:
        if successor["status"] != "rejected" or ticket["status"] == "rejected":
            successor_id: UUID = successor["id"]
            return successor_id
    return None
