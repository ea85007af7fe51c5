import { io, type Socket } from 'socket.io-client';

import { getAccessToken, replaceAccessToken } from '../auth/tokens';
import { getRetryDelayMs } from '../backoff';
import { getApiConfig } from '../config';
import type { ClientEventResults, ClientEvents, EventFailure, ServerEvents } from '../generated';
import { SocketEventError } from '../http/errors';
import { REQUEST_TIMEOUT_MS } from '../http/public-client';
import { useConnectivityStore } from './connectivity.store';

type EventListeners<Events> = { [Name in keyof Events]: (payload: Events[Name]) => void };

export type ApiSocket = Socket<EventListeners<ServerEvents>, EventListeners<ClientEvents>>;

/**
 * The user session's one socket. It replaces socket.io's own reconnection, which gives up when the
 * server closes or refuses the connection, as it does whenever a token expires.
 */
export class SocketClient {
  readonly socket: ApiSocket;
  private isEnabled = false;
  private isConnecting = false;
  private failureCount = 0;
  private accessToken = '';
  private isTokenRejected = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    this.socket = io(getApiConfig().baseUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnection: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('connect_error', ({ message }) => this.handleFailure(message));
    this.socket.on('disconnect', () => this.scheduleConnect(0));
  }

  /** Connects unless the socket is connected or connecting, and reconnects until `disconnect`. */
  connect(): void {
    this.isEnabled = true;
    if (!this.socket.connected && !this.isConnecting) {
      clearTimeout(this.retryTimer);
      this.isConnecting = true;
      this.openSocket().catch(() => this.handleFailure('token_unavailable'));
    }
  }

  disconnect(): void {
    this.isEnabled = false;
    this.isConnecting = false;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  /**
   * Emits an event and resolves to its result. Rejects with `SocketEventError` if the server refuses
   * it, and with a plain error after a timeout or a disconnection.
   */
  async sendEvent<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<ClientEventResults[Name]> {
    // socket.io's own types cannot relate a generic event name to its payload.
    const socket: Socket = this.socket;
    const acknowledgement: { result: ClientEventResults[Name] } | EventFailure = await socket
      .timeout(timeoutMs)
      .emitWithAck<string>(name, payload);
    if ('error' in acknowledgement) {
      throw new SocketEventError(name, acknowledgement);
    }
    return acknowledgement.result;
  }

  private async openSocket(): Promise<void> {
    this.accessToken = await (this.isTokenRejected
      ? replaceAccessToken(this.accessToken)
      : getAccessToken());
    if (this.isEnabled) {
      this.socket.auth = { token: this.accessToken };
      this.socket.connect();
    }
  }

  private handleConnect(): void {
    this.isConnecting = false;
    this.isTokenRejected = false;
    this.failureCount = 0;
    useConnectivityStore.setState({ isSocketDown: false });
  }

  private handleFailure(errorCode: string): void {
    if (!this.isEnabled) {
      return;
    }
    this.socket.disconnect();
    this.failureCount += 1;
    this.isTokenRejected = errorCode === 'unauthorized';
    // A refused token proves that the server is reachable.
    useConnectivityStore.setState({ isSocketDown: !this.isTokenRejected });
    this.scheduleConnect(getRetryDelayMs(this.failureCount));
  }

  private scheduleConnect(delayMs: number): void {
    this.isConnecting = false;
    if (this.isEnabled) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.connect(), delayMs);
    }
  }
}
