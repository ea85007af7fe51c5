import { useUnreadConversationCount } from '@chalkline/api-client/chat';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';

import type { ScreenDefinition } from '../../navigation/screen-definition';
import { ChatsScreen } from './ChatsScreen';
import {
  ConversationScreen,
  GuardianChatScreen,
  StaffChatScreen,
} from './conversation/ConversationScreens';
import { GroupDetailsScreen } from './groups/GroupDetailsScreen';
import { AddGroupMembersScreen, NewGroupScreen } from './groups/MemberSelectionScreens';
import { RenameGroupScreen } from './groups/RenameGroupScreen';
import { NewChatScreen } from './NewChatScreen';

declare global {
  interface ScreenParams {
    Chats: undefined;
    NewChat: undefined;
    NewGroup: undefined;
    Conversation: { id: string };
    /** Opens, or starts, the chat with the user `id`. */
    StaffChat: { id: string };
    /** Opens, or starts, the thread with the guardian `id`. */
    GuardianChat: { id: string };
    GroupDetails: { id: string };
    RenameGroup: { id: string };
    AddGroupMembers: { id: string };
  }
}

export const chatScreens: ScreenDefinition[] = [
  {
    name: 'Chats',
    component: ChatsScreen,
    deepLink: 'chats',
    entry: {
      title: 'Chat',
      description: 'Colleagues, groups and parents',
      icon: ChatsCircleIcon,
      hue: 'chat',
      section: 'You',
      useUnreadCount: useUnreadConversationCount,
    },
  },
  { name: 'NewChat', component: NewChatScreen },
  { name: 'NewGroup', component: NewGroupScreen, roles: ['teacher', 'admin'] },
  { name: 'Conversation', component: ConversationScreen, deepLink: 'conversation' },
  { name: 'StaffChat', component: StaffChatScreen },
  { name: 'GuardianChat', component: GuardianChatScreen },
  { name: 'GroupDetails', component: GroupDetailsScreen },
  { name: 'RenameGroup', component: RenameGroupScreen },
  { name: 'AddGroupMembers', component: AddGroupMembersScreen },
];
