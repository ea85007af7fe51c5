"""The demo school's routes, stops and riders."""

from random import Random

from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route, Stop
from dev.server.seed.demo_school import DemoSchool

RIDERS_PER_STOP = 4
DRIVER_USERNAMES = {
    "North Loop": "sam.ortiz",
    "Hill Road": "dina.haddad",
    "Riverside": "marek.kowal",
    "Old Town": "joy.mensah",
    "Canal Side": "victor.adler",
}
STOPS = {
    "North Loop": [
        ("Orchard Way", 51.4862, -2.6121),
        ("Mill Lane", 51.4809, -2.6043),
        ("Harbour Street", 51.4834, -2.5912),
        ("Station Square", 51.4781, -2.5815),
    ],
    "Hill Road": [
        ("Beacon Hill", 51.4668, -2.6290),
        ("Quarry Close", 51.4631, -2.6182),
        ("St Anne’s Church", 51.4672, -2.6051),
    ],
    "Riverside": [
        ("Ferry Steps", 51.4478, -2.6079),
        ("Weir Cottages", 51.4502, -2.5946),
        ("Rowing Club", 51.4571, -2.5868),
    ],
    "Old Town": [
        ("Market Cross", 51.4589, -2.5571),
        ("Library Corner", 51.4641, -2.5660),
        ("Tannery Row", 51.4683, -2.5742),
    ],
    "Canal Side": [
        ("Lock Keeper’s Cottage", 51.4893, -2.5602),
        ("Wharf Road", 51.4826, -2.5668),
        ("Iron Bridge", 51.4757, -2.5759),
    ],
}
STOP_NOTES = {
    "Mill Lane": "Pull in after the post box. The lay-by floods in heavy rain.",
    "Harbour Street": "Children wait inside the shelter, beside the bakery.",
}
NAMED_RIDERS = {
    "Orchard Way": ["Adam Reed", "Émile Roux", "Zoe Hart"],
    "Mill Lane": ["Lina Koss", "Maximiliana Featherstonehaugh-Villanueva"],
    "Ferry Steps": ["Nia Brook"],
}
TRANSPORT_NOTES = {"Zoe Hart": "Sits at the front", "Lina Koss": "Met by her grandfather"}


def seed_transport(demo: DemoSchool) -> None:
    session = get_session()
    for name, username in DRIVER_USERNAMES.items():
        demo.routes[name] = Route(name=name, driver_id=demo.users[username].id)
    session.add_all(demo.routes.values())
    session.flush()

    demo.stops = [
        Stop(
            route_id=route.id,
            name=name,
            lat=lat,
            lng=lng,
            order=index,
            notes=STOP_NOTES.get(name, ""),
        )
        for route in demo.routes.values()
        for index, (name, lat, lng) in enumerate(STOPS[route.name])
    ]
    session.add_all(demo.stops)
    session.flush()
    _assign_riders(demo)


def _assign_riders(demo: DemoSchool) -> None:
    reserved_names = {name for names in NAMED_RIDERS.values() for name in names}
    available_names = [name for name in demo.students if name not in reserved_names]
    Random(2).shuffle(available_names)
    for stop in demo.stops:
        names = NAMED_RIDERS.get(stop.name, [])
        for name in names + [available_names.pop() for _ in range(RIDERS_PER_STOP - len(names))]:
            student = demo.students[name]
            student.route_id = stop.route_id
            student.stop_id = stop.id
            student.transport_note = TRANSPORT_NOTES.get(name, "")
