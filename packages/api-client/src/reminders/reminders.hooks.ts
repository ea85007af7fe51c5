import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import { getOperationKey, queryClient } from '../cache/query-client';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type { ApproverResponse, ReminderPage, ReminderResponse } from '../generated';
import {
  getApprovalOptions,
  getReminderOptions,
  listApprovalsInfiniteOptions,
  listApproversOptions,
  listRemindersInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';
import { matchesDefinition } from '../queue/write-definition';
import { useWriteQueueStore } from '../queue/write-queue.store';
import { setReminderDoneWrite } from './reminders.writes';

export function useReminders(
  status: 'open' | 'upcoming' | 'done',
): PagedQueryState<ReminderResponse> {
  const options = listRemindersInfiniteOptions({ query: { status } });
  const query = useInfiniteQuery({ ...options, ...CURSOR_PAGINATION });
  return usePagedItems(query);
}

export function useApprovals(status: 'pending' | 'decided'): PagedQueryState<ReminderResponse> {
  const options = listApprovalsInfiniteOptions({ query: { status } });
  const query = useInfiniteQuery({ ...options, ...CURSOR_PAGINATION });
  return usePagedItems(query);
}

export function useReminder(id: string): QueryState<ReminderResponse> {
  return useQuery({
    ...getReminderOptions({ path: { reminder_id: id } }),
    initialData: () => findListedReminder('listReminders', id),
    initialDataUpdatedAt: 0,
  });
}

export function useApproval(id: string): QueryState<ReminderResponse> {
  return useQuery({
    ...getApprovalOptions({ path: { reminder_id: id } }),
    initialData: () => findListedReminder('listApprovals', id),
    initialDataUpdatedAt: 0,
  });
}

export function useApprovers(): QueryState<ApproverResponse[]> {
  return useQuery({ ...listApproversOptions(), select: ({ items }) => items });
}

/** Returns whether `reminder` is done, counting a change that is still being sent. */
export function useIsReminderDone(reminder: ReminderResponse): boolean {
  return useWriteQueueStore(({ writes }) => {
    const pendingWrite = writes
      .filter((write) => matchesDefinition(write, setReminderDoneWrite))
      .findLast(
        ({ rejection, variables }) => !rejection && variables.path.reminder_id === reminder.id,
      );
    return pendingWrite?.variables.body.isDone ?? reminder.doneAt !== null;
  });
}

function findListedReminder(
  operationId: 'listReminders' | 'listApprovals',
  id: string,
): ReminderResponse | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ReminderPage>>({ queryKey: getOperationKey(operationId) })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find((reminder) => reminder.id === id);
}
