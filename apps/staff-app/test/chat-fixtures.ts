import { act, screen } from '@testing-library/react-native';

import { mockServer, openScreen, renderSignedInApp } from './render-app';

export const MESSAGES_ROUTE = 'GET /conversations/chat-1/messages';

export const GROUP = {
  id: 'chat-1',
  kind: 'group',
  title: 'Year 5 teachers',
  studentNames: [],
  creatorId: 'user-1',
  members: [
    { id: 'user-2', displayName: 'Mei Lin', roles: ['teacher'] },
    { id: 'user-1', displayName: 'Sam Ortiz', roles: ['teacher'] },
  ],
  canSend: true,
  canManage: true,
};

/** Returns Mei Lin's message "Message <sequence>" in `GROUP`. */
export function createMessage(sequence: number, fields = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: GROUP.id,
    clientId: `client-${sequence}`,
    sequence,
    senderId: 'user-2',
    senderName: 'Mei Lin',
    kind: 'text',
    text: `Message ${sequence}`,
    preview: `Message ${sequence}`,
    voice: null,
    attachments: [],
    sentAt: '2027-01-12T07:58:00Z',
    ...fields,
  };
}

export function createMessages(count: number) {
  return Array.from({ length: count }, (_, index) => createMessage(index + 1));
}

/** Pages `messages` as the server does, at most 50 at a time. */
export function serveMessages(messages: object[]) {
  mockServer.handle(MESSAGES_ROUTE, ({ query: { after, before } }) => {
    const items = after
      ? messages.slice(Number(after), Number(after) + 50)
      : messages.slice(0, before ? Number(before) - 1 : undefined).slice(-50);
    return [200, { items, lastSequence: messages.length }];
  });
}

export async function renderConversation(messages = createMessages(1), conversationFields = {}) {
  mockServer.respond('GET /conversations/chat-1', { ...GROUP, ...conversationFields });
  serveMessages(messages);
  const adapters = await renderSignedInApp(['teacher']);
  openScreen('Conversation', { id: GROUP.id });
  await screen.findAllByText('07:58');
  return adapters;
}

/** Acknowledges each `message:send` with the next sequence, starting at 2. */
export function acceptMessages() {
  let sequence = 1;
  mockServer.respond('PUT /attachments/*', {});
  mockServer.handleEvent('message:send', ({ clientId, text }) => {
    sequence += 1;
    return { result: createMessage(sequence, { clientId, text, senderId: 'user-1' }) };
  });
}

export function receiveEvent(name: string, payload?: object) {
  act(() => mockServer.socket.receiveEvent(name, payload));
}
