import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { getApiPort } from '../support/server';

/** A TCP proxy between the app and the API that can drop connections and responses. */
export class NetworkProxy {
  /** The method and path of each forwarded request, such as "GET /api/v1/account". */
  readonly requestLines: string[] = [];
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private isConnected = true;
  private droppedResponsePattern: RegExp | undefined;

  /** Returns the URL on which the proxy listens. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  stop() {
    this.setConnected(false);
    this.server.close();
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.sockets.forEach((socket) => socket.destroy());
    }
  }

  /** Lets the next request that matches `pattern` reach the API, and discards its response. */
  dropNextResponse(pattern: RegExp) {
    this.droppedResponsePattern = pattern;
  }

  private forwardConnection(appSocket: Socket) {
    if (!this.isConnected) {
      appSocket.destroy();
      return;
    }
    const apiSocket = connect(getApiPort(), '127.0.0.1');
    const closeSockets = () => [appSocket, apiSocket].forEach((socket) => socket.destroy());
    for (const socket of [appSocket, apiSocket]) {
      this.sockets.add(socket.on('error', closeSockets).on('close', closeSockets));
    }

    let dropsResponse = false;
    appSocket.on('data', (chunk) => {
      const requestLine = /^([A-Z]+ \S+) HTTP\//.exec(chunk.toString('latin1'))?.[1];
      if (requestLine) {
        this.requestLines.push(requestLine);
      }
      if (requestLine && this.droppedResponsePattern?.test(requestLine)) {
        this.droppedResponsePattern = undefined;
        dropsResponse = true;
      }
      apiSocket.write(chunk);
    });
    apiSocket.on('data', (chunk) => (dropsResponse ? closeSockets() : appSocket.write(chunk)));
  }
}
