import type { ConversationKind } from '@chalkline/api-client';
import { useConversations } from '@chalkline/api-client/chat';
import { IconButton, SearchField, SegmentedControl, StateCard, type Option } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { NoMatchesCard } from '../../components/NoMatchesCard';
import { Screen } from '../../components/Screen';
import { matchesSearch } from '../../formatting/search';
import { ConversationRow } from './ConversationRow';

type Filter = ConversationKind | 'all';

const FILTER_OPTIONS: readonly Option<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'direct', label: 'Staff' },
  { value: 'group', label: 'Groups' },
  { value: 'guardian', label: 'Parents' },
];
const EMPTY_TITLES: Record<Filter, string> = {
  all: 'No chats yet',
  direct: 'No staff chats yet',
  group: 'No groups yet',
  guardian: 'No parent chats yet',
};

export function ChatsScreen(): ReactNode {
  const navigation = useNavigation();
  const { data: summaries, error, refetch } = useConversations();
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');
  const matches = summaries?.filter(
    ({ kind, title, studentNames, lastMessage }) =>
      (filter === 'all' || filter === kind) &&
      matchesSearch([title, ...studentNames, lastMessage.preview].join(' '), search),
  );
  const startChat = (): void => navigation.navigate('NewChat');

  return (
    <Screen
      title="Chat"
      subtitle="Colleagues, groups and parents"
      actions={<IconButton icon={PlusIcon} accessibilityLabel="New chat" onPress={startChat} />}
    >
      <GroupedList
        query={{ data: matches, error, refetch }}
        subject="your chats"
        renderRow={(summary) => <ConversationRow summary={summary} />}
        header={
          Boolean(summaries?.length) && (
            <>
              <SearchField label="Search chats" value={search} onChangeText={setSearch} />
              <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            </>
          )
        }
        emptyState={
          search ? (
            <NoMatchesCard />
          ) : (
            <StateCard
              icon={ChatsCircleIcon}
              hue="chat"
              title={EMPTY_TITLES[filter]}
              message="Message a colleague or a student’s guardian."
              action={{ label: 'Start a chat', icon: PlusIcon, onPress: startChat }}
            />
          )
        }
      />
    </Screen>
  );
}
