from typing import Annotated

from chalkline.common.current_user import Plan
from chalkline.common.schemas import RequestSchema, Schema, constrain_text


class SubmitReceiptRequest(RequestSchema):
    receipt: Annotated[str, constrain_text(min_length=1, max_length=100_000)]


class SubscriptionResponse(Schema):
    plan: Plan
