from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.school_events import emit_school_change
from chalkline.modules.auth.access import require_roles
from chalkline.modules.learning.awards import issue_earned_awards
from chalkline.modules.schools.access import get_school
from chalkline.modules.subscriptions.receipts import get_receipt_verifier
from chalkline.modules.subscriptions.schemas import SubmitReceiptRequest, SubscriptionResponse

blueprint = create_blueprint("subscriptions")


@blueprint.get("/subscription", responses={200: SubscriptionResponse})
@require_roles(Role.ADMIN)
def get_subscription() -> SubscriptionResponse:
    return SubscriptionResponse(plan=get_current_user().plan)


@blueprint.post("/subscription/receipts", responses={200: SubscriptionResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
def submit_receipt(body: SubmitReceiptRequest) -> SubscriptionResponse:
    """Set the school's plan from the receipt of a purchase or a restore."""
    school = get_school(get_current_user().school_id)
    school.plan = get_receipt_verifier().verify_receipt(body.receipt, school.id)
    issue_earned_awards(school.plan)
    emit_school_change()
    return SubscriptionResponse(plan=school.plan)
