import { create } from 'zustand';

import type { LocalAttachment } from '../attachments/attachment';
import { getApiConfig } from '../config';
import type { VoiceMetadata } from '../generated';
import { readJson } from '../storage';
import { deleteStoredFiles, resolveStoredFiles } from './outgoing-files';

export interface Draft {
  text: string;
  attachments: LocalAttachment[];
}

/** A message that the server has not acknowledged. */
export interface OutgoingMessage extends Draft {
  clientId: string;
  conversationId: string;
  voice: VoiceMetadata | null;
  sentAt: string;
  status: 'sending' | 'failed';
  /** Set if the server refused the message. */
  errorMessage?: string;
}

interface ChatState {
  /** By conversation id. */
  drafts: Record<string, Draft | undefined>;
  outbox: OutgoingMessage[];
}

export const EMPTY_DRAFT: Draft = { text: '', attachments: [] };

export const useChatStore = create<ChatState>(() => ({ drafts: {}, outbox: [] }));

/** Loads the state of `userId` and stores each change. Returns the function that unloads it. */
export async function restoreChatStore(userId: string): Promise<() => void> {
  const { storage } = getApiConfig();
  const storageKey = `chat/v1/${userId}`;
  const { drafts, outbox } =
    (await readJson<ChatState>(storage, storageKey)) ?? useChatStore.getInitialState();
  useChatStore.setState({
    drafts,
    outbox: outbox.map((message) => ({
      ...message,
      attachments: resolveStoredFiles(message),
      status: 'failed',
    })),
  });
  const unsubscribe = useChatStore.subscribe((state) => {
    storage
      .setItem(storageKey, JSON.stringify(state))
      // The state is still in memory, so a full disk must not prevent sending.
      .catch((error: unknown) => console.warn(`Cannot store ${storageKey}.`, error));
  });
  return () => {
    unsubscribe();
    useChatStore.setState(useChatStore.getInitialState());
  };
}

export function useDraft(conversationId: string): Draft {
  return useChatStore(({ drafts }) => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function useHasFailedMessage(conversationId: string): boolean {
  return useChatStore(({ outbox }) =>
    outbox.some((item) => item.conversationId === conversationId && item.status === 'failed'),
  );
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  useChatStore.setState(({ drafts }) => {
    const draft = { ...EMPTY_DRAFT, ...drafts[conversationId], ...changes };
    const isEmpty = draft.text === '' && draft.attachments.length === 0;
    return { drafts: { ...drafts, [conversationId]: isEmpty ? undefined : draft } };
  });
}

export function updateOutgoingMessage(clientId: string, changes: Partial<OutgoingMessage>): void {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
  }));
}

export function removeOutgoingMessages(messages: readonly { clientId: string }[]): void {
  const { outbox } = useChatStore.getState();
  const removedMessages = outbox.filter((item) =>
    messages.some(({ clientId }) => clientId === item.clientId),
  );
  if (removedMessages.length > 0) {
    useChatStore.setState({ outbox: outbox.filter((item) => !removedMessages.includes(item)) });
    removedMessages.forEach(deleteStoredFiles);
  }
}
