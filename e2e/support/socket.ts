import { io } from 'socket.io-client';

import { getApiPort } from './server';

/** Returns a socket apart from the app under test. The caller disconnects it. */
export function connectSocket(accessToken: string) {
  return io(`http://127.0.0.1:${getApiPort()}`, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token: accessToken },
  });
}
