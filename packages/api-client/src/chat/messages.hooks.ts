import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { QueryState } from '../cache/query-state';
import type { MessageResponse } from '../generated';
import { removeOutgoingMessages, useChatStore, type OutgoingMessage } from './chat.store';
import { fetchMessages, fetchOlderMessages, getMessagesKey } from './messages.queries';

export type ChatMessage = MessageResponse | OutgoingMessage;

export interface MessageHistory extends QueryState<ChatMessage[]> {
  olderPageStatus: 'none' | 'available' | 'loading' | 'failed';
  fetchOlderPage(): void;
}

export function isOutgoingMessage(message: ChatMessage): message is OutgoingMessage {
  return 'status' in message;
}

/** Returns the loaded messages, oldest first, followed by the user's unacknowledged ones. */
export function useMessages(conversationId: string): MessageHistory {
  const { data, error, refetch } = useQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: ({ signal }) => fetchMessages(conversationId, signal),
    staleTime: 0,
    // It compares by index, so prepending a page would copy, and re-render, every message.
    structuralSharing: false,
  });
  const olderPage = useMutation({ mutationFn: () => fetchOlderMessages(conversationId) });
  const outbox = useChatStore(
    useShallow((state) => state.outbox.filter((item) => item.conversationId === conversationId)),
  );
  const messages = useMemo(() => data && appendOutbox(data, outbox), [data, outbox]);

  // A catch-up returns the messages whose acknowledgement was lost.
  useEffect(() => removeOutgoingMessages(data ?? []), [data]);

  function getOlderPageStatus(): MessageHistory['olderPageStatus'] {
    if ((data?.[0]?.sequence ?? 1) === 1) {
      return 'none';
    }
    if (olderPage.isPending) {
      return 'loading';
    }
    return olderPage.isError ? 'failed' : 'available';
  }

  return {
    data: messages,
    error,
    refetch,
    olderPageStatus: getOlderPageStatus(),
    fetchOlderPage: () => olderPage.mutate(),
  };
}

function appendOutbox(messages: MessageResponse[], outbox: OutgoingMessage[]): ChatMessage[] {
  const isStored = ({ clientId }: OutgoingMessage): boolean =>
    messages.some((message) => message.clientId === clientId);
  return [...messages, ...outbox.filter((message) => !isStored(message))];
}
