from chalkline.modules.safety_alerts.schemas import SafetyAlertEvent

SERVER_EVENTS = {"alert:update": SafetyAlertEvent}
