from uuid import uuid4

from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth.access import require_roles, require_staff
from chalkline.modules.schools.access import get_school
from chalkline.modules.timetable import access, listing, service
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.timetable.public_holidays import list_public_holidays
from chalkline.modules.timetable.schemas import (
    ClassNamePage,
    HolidayPage,
    HolidayQuery,
    HolidayResponse,
    SlotPage,
    SlotPath,
    SlotQuery,
    SlotRequest,
    SlotResponse,
)

blueprint = create_blueprint("timetable")


@blueprint.get("/timetable/classes", responses={200: ClassNamePage})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def list_timetable_classes(query: PageQuery) -> ClassNamePage:
    """List every current class by name: a teacher reads all timetables, but not all classes."""
    return listing.list_class_names(query)


@blueprint.get("/timetable/slots", responses={200: SlotPage})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def list_slots(query: SlotQuery) -> SlotPage:
    """List slots by weekday and start."""
    return listing.list_slots(query)


@blueprint.get("/timetable/slots/<uuid:slot_id>", responses={200: SlotResponse})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def get_slot(path: SlotPath) -> SlotResponse:
    return listing.serialize_slot(access.get_slot(path.slot_id))


@blueprint.post("/timetable/slots", responses={200: SlotResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def create_slot(body: SlotRequest) -> SlotResponse:
    return service.save_slot(TimetableSlot(id=uuid4()), get_current_user(), body)


@blueprint.put("/timetable/slots/<uuid:slot_id>", responses={200: SlotResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_slot(path: SlotPath, body: SlotRequest) -> SlotResponse:
    return service.save_slot(access.get_slot(path.slot_id), get_current_user(), body)


@blueprint.delete("/timetable/slots/<uuid:slot_id>", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def delete_slot(path: SlotPath) -> None:
    service.delete_slot(access.get_slot(path.slot_id))


@blueprint.get("/holidays", responses={200: HolidayPage})
@require_staff
def list_holidays(query: HolidayQuery) -> HolidayPage:
    """List one year's public holidays in the school's country."""
    school = get_school(get_current_user().school_id)
    holidays = list_public_holidays(school.country_code, query.year)
    return HolidayPage(items=[HolidayResponse(date=date, name=name) for date, name in holidays])
