"""Verification of app store receipts. The server never takes a plan from a client."""

from typing import Protocol
from uuid import UUID

from flask import current_app

from chalkline.common.current_user import Plan
from chalkline.common.errors import ValidationError


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, school_id: UUID) -> Plan:
        """Return the plan that `receipt` grants to `school_id`, or raise `ValidationError`."""


class UnavailableReceiptVerifier:
    """Refuses every receipt. Without a store integration, the operator sets the plan."""

    def verify_receipt(self, receipt: str, school_id: UUID) -> Plan:
        raise ValidationError("Store purchases aren’t available.", code="billing_unavailable")


def get_receipt_verifier() -> ReceiptVerifier:
    receipt_verifier: ReceiptVerifier = current_app.extensions["receipt_verifier"]
    return receipt_verifier
