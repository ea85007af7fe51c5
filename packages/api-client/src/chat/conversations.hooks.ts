import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import { queryClient } from '../cache/query-client';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import { createUuid } from '../config';
import * as api from '../generated';
import {
  getConversationOptions,
  listGuardianContactsInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';
import { conversationListOptions, findCachedSummary } from './conversations.queries';

export type ChatRecipient = api.OpenDirectChatRequest | api.OpenGuardianChatRequest;

/** Returns every conversation that has a message, most recently active first. */
export function useConversations(): QueryState<api.ConversationSummaryResponse[]> {
  return useQuery(conversationListOptions);
}

export function useUnreadConversations(): QueryState<api.ConversationSummaryResponse[]> {
  return useQuery({
    ...conversationListOptions,
    select: (summaries) => summaries.filter(({ unreadCount }) => unreadCount > 0),
  });
}

export function useUnreadConversationCount(): number {
  return useUnreadConversations().data?.length ?? 0;
}

/** Returns the first sequence that was unread when the caller mounted, if there was one. */
export function useFirstUnreadSequence(conversationId: string): number | undefined {
  const [summary] = useState(() => findCachedSummary(conversationId));
  return summary?.unreadCount ? summary.lastReadSequence + 1 : undefined;
}

export function useConversation(conversationId: string): QueryState<api.ConversationResponse> {
  return useQuery(getConversationOptions({ path: { conversation_id: conversationId } }));
}

/** Returns the id of the user's conversation with `recipient`, creating it if it is missing. */
export function useConversationId(recipient: ChatRecipient): QueryState<string> {
  return useQuery({
    queryKey: ['conversationId', recipient],
    staleTime: 'static',
    queryFn: async ({ signal }) => {
      const options = { headers: { 'Idempotency-Key': createUuid() }, signal };
      const { data } = await ('userId' in recipient
        ? api.openDirectChat({ body: recipient, ...options })
        : api.openGuardianChat({ body: recipient, ...options }));
      const { queryKey } = getConversationOptions({ path: { conversation_id: data.id } });
      queryClient.setQueryData(queryKey, data);
      return data.id;
    },
  });
}

export function useGuardianContacts(search: string): PagedQueryState<api.GuardianContactResponse> {
  const options = listGuardianContactsInfiniteOptions({ query: { search } });
  return usePagedItems(
    useInfiniteQuery({ ...options, ...CURSOR_PAGINATION, placeholderData: keepPreviousData }),
  );
}
