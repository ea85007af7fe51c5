import { invalidateOperations, queryClient } from '../cache/query-client';
import type { Domain } from '../domain';
import { getConversationQueryKey } from '../generated/@tanstack/react-query.gen';
import { NOTICE_OPERATIONS } from '../notices/notices.writes';
import { restoreChatStore } from './chat.store';
import {
  addGroupMembersWrite,
  CONVERSATION_OPERATIONS,
  createGroupWrite,
  removeGroupMemberWrite,
  renameGroupWrite,
} from './chat.writes';
import { applyMessageToList, applyReadPosition } from './conversations.queries';
import { receiveMessage } from './messages.queries';
import { clearTyping, recordTyping, removeTypingUser } from './typing.store';

export const chatDomain: Domain = {
  writes: [createGroupWrite, renameGroupWrite, addGroupMembersWrite, removeGroupMemberWrite],
  persistedOperations: ['listConversations'],

  async startSession(userId) {
    const closeChatStore = await restoreChatStore(userId);
    return () => {
      closeChatStore();
      clearTyping();
    };
  },

  subscribeToEvents(socket) {
    socket.on('message:new', (message) => {
      removeTypingUser(message.senderId);
      void receiveMessage(message);
      void applyMessageToList(message);
    });
    socket.on('conversation:read', (position) => {
      void applyReadPosition(position);
      invalidateOperations(NOTICE_OPERATIONS);
    });
    socket.on('conversation:changed', ({ conversationId }) => {
      // A member who is added again would otherwise open the 404 that their removal cached.
      const queryKey = getConversationQueryKey({ path: { conversation_id: conversationId } });
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      invalidateOperations(CONVERSATION_OPERATIONS);
    });
    socket.on('typing', recordTyping);
  },
};
