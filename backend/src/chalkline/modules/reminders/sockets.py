from chalkline.modules.reminders.schemas import ReminderChangedEvent

SERVER_EVENTS = {"reminder:changed": ReminderChangedEvent}
