import { isAxiosError } from 'axios';

import type { ErrorResponse, EventFailure } from '../generated';

/** A socket event that the server refused. The functions below treat it as a failed request. */
export class SocketEventError extends Error {
  readonly failure: EventFailure;

  constructor(eventName: string, failure: EventFailure) {
    super(`Event ${eventName} failed with status ${failure.status}.`);
    this.failure = failure;
  }
}

/** Returns the HTTP status of a failed request, or undefined if no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  if (error instanceof SocketEventError) {
    return error.failure.status;
  }
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's error body, or an equivalent for a failure that has none. */
export function getErrorBody(error: unknown): ErrorResponse {
  if (error instanceof SocketEventError) {
    return error.failure.error;
  }
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: 'client_error', message: 'Something went wrong. Try again.', fields: {} };
  }
  const { code, message, fields = {} } = error.response?.data ?? {};
  return code && message
    ? { code, message, fields }
    : { code: 'unreachable', message: 'Can’t reach your school. Check your connection.', fields };
}

/** Returns whether the requested record is deleted or not visible to the user. */
export function isRecordUnavailable(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}

/** Returns whether the same request can succeed later without any change to it. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || [401, 408, 429].includes(status) || status > 500;
}
