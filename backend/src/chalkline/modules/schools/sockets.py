from chalkline.common.school_events import SchoolChangedEvent

SERVER_EVENTS = {"school:changed": SchoolChangedEvent}
