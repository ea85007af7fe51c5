// Domain hooks have entry points of their own: `@chalkline/api-client/<domain>`.
export {
  changePassword,
  clearSchool,
  refreshAccount,
  selectSchool,
  signIn,
  signOut,
} from './auth/auth.api';
export * from './auth/auth.hooks';
export { useAuthStore, type Account, type RememberedSchool } from './auth/auth.store';
export { queryClient, refetchActiveQueries } from './cache/query-client';
export type { PagedQueryState, QueryState } from './cache/query-state';
export { getCurrentTimestamp, parseSchoolTimestamp, type SchoolTime } from './clock/clock';
export * from './clock/clock.hooks';
export { createUuid, resolveUrl } from './config';
export type { ApiConfig, FileStore, KeyValueStorage, LocalFile, TokenStore } from './config';
export type * from './generated/types.gen';
export { getErrorBody, getErrorStatus, isRecordUnavailable } from './http/errors';
export { reportAppState, reportNetworkState, startApiClient, useLifecycleStore } from './lifecycle';
export type { QueuedWrite, WriteSummary } from './queue/queued-write';
export * from './queue/write-queue.hooks';
export { discardWrite, retryWrites } from './queue/write-queue.store';
export { useIsOffline } from './socket/connectivity.store';
