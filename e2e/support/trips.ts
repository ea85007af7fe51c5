import { createUserClient } from './server';

/** Returns the server's roster of the demo driver's trip this morning. */
export async function fetchMorningRoster(schoolCode: string) {
  const client = await createUserClient(schoolCode, 'sam.ortiz');
  const [trip] = (await client.get('/driver/schedule')).data.trips;
  return (await client.get(`/trips/${trip.id}/roster`)).data;
}
