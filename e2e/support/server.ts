import { create } from 'axios';
import { randomUUID } from 'node:crypto';

import demoAccounts from '../../dev/demo-accounts.json';

export const PASSWORD = demoAccounts.password;

export function getApiPort() {
  return Number(process.env.TEST_API_PORT);
}

/** Creates a school from a scenario of dev/server/seed/scenarios.py and returns its code. */
export async function createSchool(scenario: string): Promise<string> {
  const { data } = await create().post(
    `http://127.0.0.1:${getApiPort()}/dev/scenarios/${scenario}`,
  );
  return data.schoolCode;
}

/** Returns an HTTP client that is signed in as `username`, apart from the app under test. */
export async function createUserClient(schoolCode: string, username: string) {
  const client = create({ baseURL: `http://127.0.0.1:${getApiPort()}/api/v1` });
  const { data } = await client.post('/auth/sign-in', { schoolCode, username, password: PASSWORD });
  client.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${data.accessToken}`);
    request.headers.set('Idempotency-Key', randomUUID());
    return request;
  });
  return Object.assign(client, { accessToken: data.accessToken, account: data.account });
}

/** Returns the notices that the server's fake `PushGateway` has sent to `userId`. */
export async function listPushes(userId: string) {
  return (await create().get(`http://127.0.0.1:${getApiPort()}/dev/pushes/${userId}`)).data;
}
