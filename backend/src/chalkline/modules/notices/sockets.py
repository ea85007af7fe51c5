from chalkline.modules.notices.schemas import NoticeEvent

SERVER_EVENTS = {"notice:new": NoticeEvent}
