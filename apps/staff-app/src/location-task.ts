import { reportFixes } from '@chalkline/api-client/trips';

import type { Adapters } from './adapters';
import { createApiConfig } from './api-config';

/**
 * Connects location updates to the API. An entry point calls this at module scope, because the
 * phone can run the location task without rendering the app.
 */
export function registerLocationTask(apiUrl: string, adapters: Adapters): void {
  const config = createApiConfig(apiUrl, adapters);
  adapters.location.setFixHandler(async (fixes) => {
    const isSharing = await reportFixes(fixes, config);
    if (!isSharing) {
      await adapters.location.stopUpdates();
    }
  });
}
