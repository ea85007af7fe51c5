import { createAttachmentReferences, type LocalAttachment } from '../attachments/attachment';
import { uploadAttachment } from '../attachments/uploads';
import { invalidateOperations } from '../cache/query-client';
import { getCurrentTimestamp } from '../clock/clock';
import { createUuid } from '../config';
import type { VoiceMetadata } from '../generated';
import { getErrorBody, isTransientError } from '../http/errors';
import { useLifecycleStore } from '../lifecycle';
import {
  EMPTY_DRAFT,
  removeOutgoingMessages,
  updateDraft,
  updateOutgoingMessage,
  useChatStore,
  type Draft,
  type OutgoingMessage,
} from './chat.store';
import { receiveMessage } from './messages.queries';
import { resolveStoredFiles, storeFiles } from './outgoing-files';

export const MAX_MESSAGE_LENGTH = 4000;

/** By conversation id. Each delivery waits for the previous one, which keeps the user's order. */
const lastDeliveries = new Map<string, Promise<void>>();

export function hasDraftContent({ text, attachments }: Draft): boolean {
  return text.trim() !== '' || attachments.length > 0;
}

/** Moves the conversation's draft to the outbox. */
export function sendDraft(conversationId: string): void {
  const draft = useChatStore.getState().drafts[conversationId];
  if (draft && hasDraftContent(draft)) {
    addToOutbox(conversationId, { ...draft, text: draft.text.trim() }, null);
    updateDraft(conversationId, EMPTY_DRAFT);
  }
}

export function sendVoiceMessage(
  conversationId: string,
  recording: LocalAttachment,
  voice: VoiceMetadata,
): void {
  addToOutbox(conversationId, { text: '', attachments: [recording] }, voice);
}

/** Sends `message` again under the same `clientId`, so the server stores it at most once. */
export function retryMessage(message: OutgoingMessage): void {
  updateOutgoingMessage(message.clientId, { status: 'sending', errorMessage: undefined });
  scheduleDelivery(message);
}

export function discardMessage(message: OutgoingMessage): void {
  removeOutgoingMessages([message]);
}

function addToOutbox(conversationId: string, content: Draft, voice: VoiceMetadata | null): void {
  const message: OutgoingMessage = {
    ...content,
    conversationId,
    voice,
    clientId: createUuid(),
    sentAt: getCurrentTimestamp(),
    status: 'sending',
  };
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
  scheduleDelivery(message, storeFiles(message));
}

function scheduleDelivery(message: OutgoingMessage, fileStorage?: Promise<void>): void {
  const previousDelivery = lastDeliveries.get(message.conversationId);
  const delivery = Promise.all([previousDelivery, fileStorage]).then(() => deliverMessage(message));
  lastDeliveries.set(message.conversationId, delivery);
}

async function deliverMessage(message: OutgoingMessage): Promise<void> {
  const { clientId, conversationId, text, voice } = message;
  const { session } = useLifecycleStore.getState();
  // While it waited, the message may have been delivered or its sender signed out.
  if (!session || !useChatStore.getState().outbox.some((item) => item.clientId === clientId)) {
    return;
  }
  try {
    for (const attachment of resolveStoredFiles(message)) {
      await uploadAttachment(attachment);
    }
    const attachments = createAttachmentReferences(message.attachments);
    const payload = { clientId, conversationId, text, voice, attachments };
    void receiveMessage(await session.socketClient.sendEvent('message:send', payload));
  } catch (error) {
    const errorMessage = isTransientError(error) ? undefined : getErrorBody(error).message;
    updateOutgoingMessage(clientId, { status: 'failed', errorMessage });
    if (errorMessage) {
      invalidateOperations(['getConversation']);
    }
  }
}
