import { randomUUID } from 'node:crypto';

import { createUserClient } from './server';

/** Returns the server's roster of the demo driver's trip this morning. */
export async function fetchMorningRoster(schoolCode: string) {
  const client = await createUserClient(schoolCode, 'sam.ortiz');
  const [trip] = (await client.get('/driver/schedule')).data.trips;
  return (await client.get(`/trips/${trip.id}/roster`)).data;
}

/** Starts the demo driver's morning trip 5 minutes ago. Returns that driver's actions on it. */
export async function startMorningTrip(schoolCode: string) {
  const client = await createUserClient(schoolCode, 'sam.ortiz');
  const { trip, riders } = await fetchMorningRoster(schoolCode);
  await client.post(`/trips/${trip.id}/start`, { startedAt: getPastTimestamp(5) });
  return {
    sendPosition({ ageMinutes }: { ageMinutes: number }) {
      const at = getPastTimestamp(ageMinutes);
      return client.post('/bus-positions', { tripId: trip.id, lat: 51.48, lng: -2.61, at });
    },
    boardFirstRider() {
      const event = { id: randomUUID(), studentId: riders[0].studentId, kind: 'boarded' };
      return client.post(`/trips/${trip.id}/events`, { ...event, at: getPastTimestamp(0) });
    },
  };
}

function getPastTimestamp(ageMinutes: number) {
  return new Date(Date.now() - ageMinutes * 60_000).toISOString();
}
