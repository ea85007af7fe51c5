from uuid import UUID

from chalkline.common.current_user import Plan
from chalkline.common.errors import ValidationError


class FakeReceiptVerifier:
    """Accepts the receipts of the app's `FakeBilling`."""

    def verify_receipt(self, receipt: str, school_id: UUID) -> Plan:
        if receipt != f"fake-receipt:{school_id}":
            raise ValidationError("The store didn’t confirm this purchase.", code="invalid_receipt")
        return Plan.PLUS
