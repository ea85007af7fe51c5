import { useUnreadConversations } from '@chalkline/api-client/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HomeListCard } from '../../components/HomeListCard';
import { ConversationRow } from './ConversationRow';

export function ChatHomeCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <HomeListCard
      label="Unread chats"
      query={useUnreadConversations()}
      subject="chats"
      renderRow={(summary) => <ConversationRow summary={summary} />}
      onSeeAll={() => navigation.navigate('Chats')}
    />
  );
}
