import { fetchPlan } from '@chalkline/api-client/subscription';

import type { Billing } from '../billing';

/** The app has no billing library, so the server's operator sets the plan. */
export const nativeBilling: Billing = {
  getStatus: async () => ({ plan: await fetchPlan(), isStoreAvailable: false }),
  purchase: rejectStoreCall,
  restore: rejectStoreCall,
};

function rejectStoreCall(): Promise<never> {
  return Promise.reject(new Error('Billing.getStatus reports isStoreAvailable: false.'));
}
