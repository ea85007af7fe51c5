import { create, isAxiosError, type AxiosResponse } from 'axios';

import { getAccessToken, replaceAccessToken } from '../auth/tokens';
import { setApiConfig, type ApiConfig } from '../config';
import { client } from '../generated/client.gen';
import { publicClient, REQUEST_TIMEOUT_MS } from './public-client';

const BEARER_PREFIX = 'Bearer ';

export const authenticatedAxios = create();
const retryAxios = create();

authenticatedAxios.interceptors.request.use(async (request) => {
  request.headers.setAuthorization(BEARER_PREFIX + (await getAccessToken()));
  return request;
});
authenticatedAxios.interceptors.response.use(undefined, retryWithNewToken);

async function retryWithNewToken(error: unknown): Promise<AxiosResponse> {
  // The 401 of a token refresh arrives here too, and has no Authorization header.
  if (
    !isAxiosError(error) ||
    error.response?.status !== 401 ||
    !error.config?.headers.hasAuthorization()
  ) {
    throw error;
  }
  const { headers } = error.config;
  const rejectedToken = String(headers.getAuthorization()).slice(BEARER_PREFIX.length);
  headers.setAuthorization(BEARER_PREFIX + (await replaceAccessToken(rejectedToken)));
  return retryAxios.request(error.config);
}

/** Points the generated client at `config.baseUrl`. Needs no React tree. */
export function configureHttpClient(config: ApiConfig): void {
  setApiConfig(config);
  publicClient.setConfig({ baseURL: config.baseUrl });
  client.setConfig({
    axios: authenticatedAxios,
    baseURL: config.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
}
