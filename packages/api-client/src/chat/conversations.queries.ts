import { queryOptions } from '@tanstack/react-query';

import { useAuthStore } from '../auth/auth.store';
import { fetchAllPages } from '../cache/pagination';
import {
  getOperationKey,
  invalidateOperations,
  queryClient,
  updateQueryData,
} from '../cache/query-client';
import * as api from '../generated';

type Summary = api.ConversationSummaryResponse;

export const conversationListOptions = queryOptions({
  queryKey: getOperationKey('listConversations'),
  queryFn: ({ signal }) => fetchAllPages((query) => api.listConversations({ query, signal })),
});

export function findCachedSummary(conversationId: string): Summary | undefined {
  const summaries = queryClient.getQueryData(conversationListOptions.queryKey);
  return summaries?.find(({ id }) => id === conversationId);
}

/** Updates the cached list without a request, unless the list has missed an earlier message. */
export async function applyMessageToList(message: api.MessageResponse): Promise<void> {
  const { conversationId, sequence, senderId, senderName, kind, preview, sentAt } = message;
  const lastMessage = { sequence, senderId, senderName, kind, preview, sentAt };
  const isOwn = senderId === useAuthStore.getState().account?.user.id;
  await updateSummary(conversationId, (summary) =>
    summary.lastMessage.sequence === sequence - 1
      ? { ...summary, lastMessage, unreadCount: summary.unreadCount + (isOwn ? 0 : 1) }
      : summary,
  );
  if ((findCachedSummary(conversationId)?.lastMessage.sequence ?? 0) < sequence) {
    invalidateOperations(['listConversations']);
  }
}

export async function applyReadPosition(position: api.ReadPosition): Promise<void> {
  const { conversationId, lastReadSequence } = position;
  await updateSummary(conversationId, (summary) => {
    const newerCount = Math.max(summary.lastMessage.sequence - lastReadSequence, 0);
    return { ...summary, lastReadSequence, unreadCount: Math.min(summary.unreadCount, newerCount) };
  });
}

function updateSummary(
  conversationId: string,
  update: (summary: Summary) => Summary,
): Promise<void> {
  return updateQueryData(conversationListOptions.queryKey, (summaries) =>
    summaries
      ?.map((summary) => (summary.id === conversationId ? update(summary) : summary))
      .sort((left, right) => getActivityTime(right) - getActivityTime(left)),
  );
}

function getActivityTime({ lastMessage }: Summary): number {
  return Date.parse(lastMessage.sentAt);
}
