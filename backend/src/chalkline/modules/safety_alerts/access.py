from uuid import UUID

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.safety_alerts.models import SafetyAlert


def lock_alert(alert_id: UUID) -> SafetyAlert:
    alert = get_session().get(SafetyAlert, alert_id, with_for_update=True)
    if alert is None:
        raise NotFoundError
    return alert
