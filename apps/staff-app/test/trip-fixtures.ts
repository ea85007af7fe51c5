import { mockServer } from '../../../packages/api-client/test/mock-server';

export const MORNING_TRIP = {
  id: 'trip-am',
  routeId: 'route-1',
  date: '2027-01-12',
  direction: 'am',
  status: 'planned',
  startedAt: null,
  startedBy: null,
  endedAt: null,
  isLocationEnabled: true,
};
const AFTERNOON_TRIP = { ...MORNING_TRIP, id: 'trip-pm', direction: 'pm' };
export const ACTIVE_TRIP = { ...MORNING_TRIP, status: 'active', startedAt: '2027-01-12T07:32:00Z' };

export const ROUTE = {
  routeId: 'route-1',
  routeName: 'North Loop',
  stops: [{ id: 'stop-1', name: 'Orchard Way', lat: 51.48, lng: -2.61, order: 0, notes: '' }],
  riders: ['Adam Reed', 'Zoe Hart'].map((fullName, index) => ({
    studentId: `student-${index + 1}`,
    fullName,
    className: '5B',
    stopId: 'stop-1',
    transportNote: '',
  })),
};

/** Makes `trip` the signed-in driver's morning trip. */
export function mockDriverTrip(trip: object) {
  const schedule = { trips: [trip, AFTERNOON_TRIP], routes: [ROUTE], contactAdminId: 'admin-1' };
  mockServer.respond('GET /driver/schedule', schedule);
  mockServer.respond('GET /trips/trip-am/roster', { ...ROUTE, trip, events: [] });
}
