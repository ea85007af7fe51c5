// The cache holds one contiguous, ascending run of messages per conversation.
import { queryOptions, type DataTag, type QueryKey } from '@tanstack/react-query';

import { isUrlExpired } from '../attachments/signed-urls';
import { queryClient } from '../cache/query-client';
import * as api from '../generated';
import { listMessagesQueryKey } from '../generated/@tanstack/react-query.gen';
import { removeOutgoingMessages } from './chat.store';

const CATCH_UP_PAGE_SIZE = 200;

type Messages = api.MessageResponse[];

export function getMessagesKey(conversationId: string): DataTag<QueryKey, Messages, Error> {
  const queryKey = listMessagesQueryKey({ path: { conversation_id: conversationId } });
  return queryOptions<Messages>({ queryKey }).queryKey;
}

/** Loads the newest page, or else everything that follows the cached run. */
export async function fetchMessages(
  conversationId: string,
  signal: AbortSignal,
): Promise<Messages> {
  const path = { conversation_id: conversationId };
  const fetchedMessages: Messages = [];
  let after = findCatchUpSequence(getCachedMessages(conversationId));
  let lastSequence: number;
  do {
    const query = after === undefined ? {} : { after, limit: CATCH_UP_PAGE_SIZE };
    const { data } = await api.listMessages({ path, query, signal });
    fetchedMessages.push(...data.items);
    lastSequence = data.lastSequence;
    after = data.items.at(-1)?.sequence ?? lastSequence;
  } while (after < lastSequence);
  return mergeMessages(getCachedMessages(conversationId), fetchedMessages);
}

/** Extends the cached run by the page that precedes it. */
export async function fetchOlderMessages(conversationId: string): Promise<void> {
  const { data } = await api.listMessages({
    path: { conversation_id: conversationId },
    query: { before: getCachedMessages(conversationId)[0]?.sequence },
  });
  queryClient.setQueryData(
    getMessagesKey(conversationId),
    (messages) => messages && mergeMessages(messages, data.items),
  );
}

/** Appends a live message, or catches up if it does not directly follow the cached run. */
export async function receiveMessage(message: api.MessageResponse): Promise<void> {
  const queryKey = getMessagesKey(message.conversationId);
  const messages = queryClient.getQueryData(queryKey);
  const nextSequence = (messages?.at(-1)?.sequence ?? 0) + 1;
  if (messages && message.sequence === nextSequence) {
    queryClient.setQueryData(queryKey, [...messages, message]);
  } else if (message.sequence >= nextSequence) {
    // The response of a fetch in flight may predate `message`.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
  removeOutgoingMessages([message]);
}

function getCachedMessages(conversationId: string): Messages {
  return queryClient.getQueryData(getMessagesKey(conversationId)) ?? [];
}

/** Returns the sequence after which `messages` are missing or have expired attachment URLs. */
function findCatchUpSequence(messages: Messages): number | undefined {
  const expiredMessage = messages.find(({ attachments }) =>
    attachments.some(({ url }) => isUrlExpired(url)),
  );
  return expiredMessage ? expiredMessage.sequence - 1 : messages.at(-1)?.sequence;
}

function mergeMessages(cachedMessages: Messages, fetchedMessages: Messages): Messages {
  const bySequence = new Map(
    [...cachedMessages, ...fetchedMessages].map((message) => [message.sequence, message]),
  );
  return [...bySequence.values()].sort((left, right) => left.sequence - right.sequence);
}
