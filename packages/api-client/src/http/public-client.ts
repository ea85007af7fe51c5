import { createClient } from '../generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Calls the operations that take no access token. */
export const publicClient = createClient({ throwOnError: true, timeout: REQUEST_TIMEOUT_MS });
