import { queryClient, reportAppState } from '@chalkline/api-client';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMessagesKey } from '../../../../../packages/api-client/src/chat/messages.queries';
import {
  acceptMessages,
  createMessage,
  createMessages,
  GROUP,
  MESSAGES_ROUTE,
  receiveEvent,
  renderConversation,
  serveMessages,
} from '../../../test/chat-fixtures';
import { fillField, pressButton, pressTab } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { createPage } from '../../../test/school-fixtures';

function waitForMessages(expectedMessages: object[]) {
  return waitFor(() =>
    expect(queryClient.getQueryData(getMessagesKey(GROUP.id))).toEqual(expectedMessages),
  );
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

describe('the chat list', () => {
  async function renderChatList() {
    const summary = {
      ...GROUP,
      lastMessage: createMessage(1),
      lastReadSequence: 1,
      unreadCount: 0,
    };
    const thread = { id: 'chat-2', kind: 'guardian', title: 'Julia Reed', studentNames: ['Émile'] };
    mockServer.respond('GET /conversations', createPage(summary, { ...summary, ...thread }));
    await renderSignedInApp(['teacher']);
    await pressTab('Chat');
    await screen.findByText('Julia Reed');
  }

  test('a live message updates the row and the tab badge', async () => {
    await renderChatList();

    receiveEvent('message:new', createMessage(2));

    const name = 'Year 5 teachers, 1 unread. Mei: Message 2. 07:58';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  test('reading on another phone clears the badge', async () => {
    await renderChatList();
    receiveEvent('message:new', createMessage(2));
    await screen.findByRole('tab', { name: 'Chat, 1 unread' });

    receiveEvent('conversation:read', { conversationId: GROUP.id, lastReadSequence: 2 });

    await waitFor(() =>
      expect(screen.queryByRole('tab', { name: /unread/ })).not.toBeOnTheScreen(),
    );
  });

  test('the Parents filter hides groups', async () => {
    await renderChatList();

    await pressTab('Parents');

    expect(screen.queryByText(GROUP.title)).not.toBeOnTheScreen();
  });

  test('search finds a thread by its student', async () => {
    await renderChatList();

    await fillField('Search chats', 'emile');

    expect(screen.getByText('Julia Reed')).toBeOnTheScreen();
    expect(screen.queryByText(GROUP.title)).not.toBeOnTheScreen();
  });
});

describe('history', () => {
  test('with message 40 loaded, a live 191 fetches 41–191 once each, in order', async () => {
    await renderConversation(createMessages(40));
    serveMessages(createMessages(191));

    receiveEvent('message:new', createMessage(191));

    await waitForMessages(createMessages(191));
  });

  test('a reconnection fetches from the last loaded message', async () => {
    await renderConversation(createMessages(2));
    serveMessages(createMessages(4));

    receiveEvent('connect');

    expect(await screen.findByText('Message 4')).toBeOnTheScreen();
    expect(mockServer.listRequests(MESSAGES_ROUTE).at(-1).query.after).toBe('2');
  });

  test('a repeated event is stored once', async () => {
    await renderConversation();

    receiveEvent('message:new', createMessage(2));
    receiveEvent('message:new', createMessage(2));

    await waitForMessages(createMessages(2));
  });

  test('earlier messages are prepended', async () => {
    await renderConversation(createMessages(60));

    await pressButton('Earlier messages');

    await waitForMessages(createMessages(60));
  });

  test('a link opens in the in-app browser', async () => {
    const { links } = await renderConversation([
      createMessage(1, { text: 'See www.example.org.' }),
    ]);

    fireEvent.press(screen.getByRole('link'));

    expect(links.browserUrls).toEqual(['https://www.example.org']);
  });

  test('a removed member is taken to Home', async () => {
    await renderConversation();
    mockServer.reject('GET /conversations/chat-1', 404);

    receiveEvent('conversation:changed', { conversationId: GROUP.id });

    expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
  });
});

describe('presence', () => {
  test('a viewed message is marked read', async () => {
    await renderConversation();

    receiveEvent('message:new', createMessage(2));

    await waitFor(() =>
      expect(mockServer.listEvents('conversation:read').at(-1).lastReadSequence).toBe(2),
    );
  });

  test('the app leaves the conversation while it is in the background', async () => {
    await renderConversation();

    act(() => reportAppState(false));
    act(() => reportAppState(true));

    const names = mockServer.events.map(({ name }) => name);
    expect(names.filter((name) => name !== 'conversation:read')).toEqual(['join', 'leave', 'join']);
  });

  test('consecutive keystrokes emit one typing event', async () => {
    await renderConversation();

    await fillField('Message', 'H');
    await fillField('Message', 'Hi');

    expect(mockServer.listEvents('typing')).toHaveLength(1);
  });

  test('the typing indicator ends when the message arrives', async () => {
    await renderConversation();
    receiveEvent('typing', { conversationId: GROUP.id, userId: 'user-2', displayName: 'Mei Lin' });
    await screen.findByText('Mei is typing…');

    receiveEvent('message:new', createMessage(2));

    expect(screen.queryByText('Mei is typing…')).not.toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('a message is Sending until it is acknowledged', async () => {
    await renderConversation();
    let acknowledgeMessage;
    mockServer.handleEvent(
      'message:send',
      () => new Promise((resolve) => (acknowledgeMessage = resolve)),
    );
    await sendText('Hello');
    await screen.findByLabelText('Sending');

    const [{ clientId }] = mockServer.listEvents('message:send');
    acknowledgeMessage({ result: createMessage(2, { clientId, senderId: 'user-1' }) });

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  test('Retry resends an unacknowledged message with the same uuid', async () => {
    await renderConversation();
    await sendText('Hello');
    await screen.findByText('Not sent. Check your connection.');
    acceptMessages();

    await pressButton('Retry');

    await screen.findByLabelText('Sent');
    const [firstPayload, secondPayload] = mockServer.listEvents('message:send');
    expect(secondPayload).toEqual(firstPayload);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('a refused message shows the reason', async () => {
    await renderConversation();
    const error = { code: 'conversation_closed', message: 'This chat is closed.', fields: {} };
    mockServer.handleEvent('message:send', () => ({ status: 422, error }));

    await sendText('Hello');

    expect(await screen.findByText('Not sent. This chat is closed.')).toBeOnTheScreen();
  });

  test('text does not overtake an earlier message whose files are uploading', async () => {
    const { files } = await renderConversation();
    acceptMessages();
    let finishUpload;
    const upload = new Promise((resolve) => (finishUpload = resolve));
    mockServer.handle('PUT /attachments/*', () => upload);
    files.selectFiles({ name: 'Form.pdf', mime: 'application/pdf' }, { name: 'Hall.png' });
    await pressButton('Attach photos or files');
    await pressButton('Files');
    await pressButton('Add photo');
    await pressButton('Send');
    await sendText('Second');

    finishUpload([200, {}]);

    await waitFor(() =>
      expect(mockServer.listEvents('message:send')).toMatchObject([
        { attachments: [{}, {}] },
        { text: 'Second' },
      ]),
    );
  });

  test('offline, the banner shows, sending is disabled and the draft stays', async () => {
    const { network } = await renderConversation();
    await fillField('Message', 'On my way');

    act(() => network.setConnected(false));

    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
  });

  test('a draft and a failed message survive a restart', async () => {
    await renderConversation();
    await sendText('Hello');
    await fillField('Message', 'On my way');

    await screen.unmountAsync();
    await renderConversation();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
  });

  async function sendFailingFile() {
    const { files } = await renderConversation();
    mockServer.respond('PUT /attachments/*', {});
    files.selectFiles({ name: 'Form.pdf', mime: 'application/pdf' });
    await pressButton('Attach photos or files');
    await pressButton('Files');
    await pressButton('Send');
    await screen.findByText('Not sent. Check your connection.');
    return files;
  }

  test('a failed message keeps a copy of its file outside the cache', async () => {
    const files = await sendFailingFile();

    expect(files.storedUris.size).toBe(1);
  });

  test('delivery deletes the copy of a message’s file', async () => {
    const files = await sendFailingFile();
    acceptMessages();

    await pressButton('Retry');

    await waitFor(() => expect(files.storedUris.size).toBe(0));
  });

  test('a closed conversation has no composer', async () => {
    await renderConversation(createMessages(1), { title: 'Mei Lin', canSend: false });

    expect(screen.getByText('You can no longer message Mei Lin.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});
