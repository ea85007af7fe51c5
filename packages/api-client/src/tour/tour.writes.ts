import { saveAuthState, type Account } from '../auth/auth.store';
import * as api from '../generated';
import { defineWrite, enqueueWrite } from '../queue/write-definition';

export const markTourSeenWrite = defineWrite({
  operationId: 'markTourSeen',
  sendRequest: (_variables: null, options) => api.markTourSeen(options),
});

/** Sets `tourSeen` on this phone at once, and on the server when it can be reached. */
export async function markTourSeen(account: Account): Promise<void> {
  await saveAuthState({ account: { ...account, user: { ...account.user, tourSeen: true } } });
  await enqueueWrite(markTourSeenWrite, null, {
    title: 'Tour finished',
    detail: 'It won’t open again.',
  });
}
