import { beforeEach, jest } from '@jest/globals';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { EventEmitter } from 'node:events';

export const MOCK_SERVER_URL = 'http://127.0.0.1:1';

interface MockRequest {
  /** Such as "GET /account". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}
type MockResponse = [status: number, body: unknown];
type Handler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

/** A `*` in place of a route's last segment matches an id that the app generates. */
function listRouteKeys({ route }: MockRequest) {
  return [route, route.replace(/[^/]+$/, '*')];
}

class MockSocket extends EventEmitter {
  connected = false;

  connect() {
    this.connected = true;
    this.receiveEvent('connect');
  }

  /** Delivers an event from the server to the app. */
  receiveEvent(name: string, payload?: unknown) {
    super.emit(name, payload);
  }

  emit(name: string, payload: unknown) {
    mockServer.events.push({ name, payload });
    return true;
  }

  timeout() {
    return this;
  }

  async emitWithAck(name: string, payload: unknown) {
    this.emit(name, payload);
    return mockServer.acknowledgeEvent(name, payload);
  }

  disconnect() {
    this.connected = false;
  }
}

/** Answers the API client's requests in memory. A route without a handler is a network error. */
class MockServer {
  requests: MockRequest[] = [];
  /** The socket events that the app has emitted. */
  events: { name: string; payload: unknown }[] = [];
  socket = new MockSocket();
  private handlers = new Map<string, Handler>();
  private eventHandlers = new Map<string, (payload: unknown) => unknown>();

  reset() {
    this.requests = [];
    this.events = [];
    this.handlers.clear();
    this.eventHandlers.clear();
  }

  createSocket() {
    this.socket = new MockSocket();
    return this.socket;
  }

  handle(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  respond(route: string, body: unknown) {
    this.handle(route, () => [200, body]);
  }

  reject(route: string, status: number, message = 'Refused.', fields = {}) {
    this.handle(route, () => [status, { code: 'refused', message, fields }]);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => listRouteKeys(request).includes(route));
  }

  /** `handler` returns the acknowledgement. An event without a handler is never acknowledged. */
  handleEvent(name: string, handler: (payload: unknown) => unknown) {
    this.eventHandlers.set(name, handler);
  }

  listEvents(name: string) {
    return this.events.filter((event) => event.name === name).map(({ payload }) => payload);
  }

  acknowledgeEvent(name: string, payload: unknown) {
    const handler = this.eventHandlers.get(name);
    if (!handler) {
      throw new Error(`No handler for event ${name}`);
    }
    return handler(payload);
  }

  async dispatchRequest(config: InternalAxiosRequestConfig) {
    const { pathname, searchParams } = new URL(config.url ?? '');
    const request = {
      route: `${config.method?.toUpperCase()} ${pathname.replace('/api/v1', '')}`,
      query: Object.fromEntries(searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.concat(),
    };
    this.requests.push(request);
    const handler = listRouteKeys(request)
      .map((key) => this.handlers.get(key))
      .find(Boolean);
    if (!handler) {
      throw new AxiosError(`No handler for ${request.route}`, AxiosError.ERR_NETWORK, config);
    }
    const [status, data] = await handler(request);
    const response = { status, data, config, headers: {}, statusText: '' };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  }
}

export const mockServer = new MockServer();

axios.defaults.adapter = (config) => mockServer.dispatchRequest(config);
jest.mock('socket.io-client', () => ({ io: () => mockServer.createSocket() }));
beforeEach(() => mockServer.reset());
