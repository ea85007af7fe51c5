import { refreshAccount } from '../auth/auth.api';
import { useAuthStore } from '../auth/auth.store';
import { invalidateOperations, type OperationId } from '../cache/query-client';
import type { ApiSocket } from '../socket/socket.client';

/** Every phone of the school receives the event at once, so each waits a random part of this. */
const MAX_REFETCH_DELAY_MS = 5_000;

/** The queries of screens that stay mounted, such as tabs, and so never refetch on opening. */
const SETUP_QUERIES: readonly OperationId[] = [
  'getSchoolSummary',
  'listClasses',
  'getClass',
  'listTimetableClasses',
  'listSlots',
  'getAttendanceRoster',
  'getAttendanceOverview',
  'getDriverSchedule',
  'getTripRoster',
];

/** Refetches what an admin's set-up write can change. The writes within one delay share a refetch. */
export function subscribeToSchoolUpdates(socket: ApiSocket): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function refetchSetup(): void {
    timeoutId = undefined;
    invalidateOperations(SETUP_QUERIES);
    void Promise.allSettled([refreshAccount()]);
  }

  socket.on('school:changed', ({ actorId }) => {
    // The user's own writes invalidate their queries.
    if (actorId !== useAuthStore.getState().account?.user.id) {
      timeoutId ??= setTimeout(refetchSetup, Math.random() * MAX_REFETCH_DELAY_MS);
    }
  });
  // A reconnection refetches everything.
  socket.on('disconnect', () => {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  });
}
