import { refreshAccount } from '../auth/auth.api';
import { queryClient } from '../cache/query-client';
import * as api from '../generated';

export async function fetchPlan(): Promise<api.Plan> {
  return (await api.getSubscription()).data.plan;
}

/** Sends a store receipt, which is a secret and so bypasses the write queue. */
export async function submitReceipt(receipt: string): Promise<void> {
  await api.submitReceipt({ body: { receipt } });
  await refreshAccount();
  await queryClient.invalidateQueries();
}
