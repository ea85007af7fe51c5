import {
  useAccount,
  useSchoolTime,
  useSchoolTimeConverter,
  type ConversationResponse,
} from '@chalkline/api-client';
import { useTypingNames, type ChatMessage, type MessageHistory } from '@chalkline/api-client/chat';
import { Button, IconButton, spacing, Stack, StateCard, Text } from '@chalkline/ui';
import { CaretDoubleDownIcon } from 'phosphor-react-native/src/icons/CaretDoubleDown';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ScrollContent } from '../../../components/ScrollContent';
import { formatTyping } from '../chat-text';
import { createMessageRows, type MessageRowData } from './message-rows';
import { MessageRow } from './MessageRow';
import { useMessageScroll } from './use-message-scroll';

const MIN_INITIAL_ROW_COUNT = 16;

interface MessageListProps {
  conversation: ConversationResponse;
  messages: readonly ChatMessage[];
  history: MessageHistory;
  firstUnreadSequence: number | undefined;
}

export function MessageList({
  conversation,
  messages,
  history: { olderPageStatus, fetchOlderPage },
  firstUnreadSequence,
}: MessageListProps): ReactNode {
  const rows = useReversedRows(messages, firstUnreadSequence);
  const isGroup = conversation.kind === 'group';
  const { listProps, initialIndex, isScrolledUp, scrollToNewest } = useMessageScroll(rows);

  return (
    <Stack gap="none" isFlexible>
      {rows.length === 0 ? (
        <ScrollContent>
          <StateCard
            icon={ChatsCircleIcon}
            hue="chat"
            title="No messages yet"
            message={`Say hello to ${conversation.title}.`}
          />
        </ScrollContent>
      ) : (
        // An inverted list stays on the newest message when the keyboard or the composer resizes it.
        <FlatList
          {...listProps}
          inverted
          data={rows}
          keyExtractor={({ message }) => message.clientId}
          renderItem={({ item }) => <MessageRow {...item} isGroup={isGroup} />}
          initialNumToRender={Math.max(MIN_INITIAL_ROW_COUNT, initialIndex + 1)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={olderPageStatus === 'available' ? fetchOlderPage : undefined}
          onEndReachedThreshold={1}
          ListFooterComponent={
            olderPageStatus === 'none' ? null : (
              <Button
                label={
                  olderPageStatus === 'failed'
                    ? 'Couldn’t load more. Try again'
                    : 'Earlier messages'
                }
                variant="text"
                isLoading={olderPageStatus === 'loading'}
                onPress={fetchOlderPage}
              />
            )
          }
          contentContainerStyle={styles.content}
        />
      )}
      <TypingIndicator conversationId={conversation.id} />
      {isScrolledUp && (
        <View style={styles.latestButton}>
          <IconButton
            icon={CaretDoubleDownIcon}
            accessibilityLabel="Go to the latest message"
            onPress={scrollToNewest}
          />
        </View>
      )}
    </Stack>
  );
}

function useReversedRows(
  messages: readonly ChatMessage[],
  firstUnreadSequence: number | undefined,
): MessageRowData[] {
  const userId = useAccount().user.id;
  const today = useSchoolTime().date;
  const convertTimestamp = useSchoolTimeConverter();
  return useMemo(
    () =>
      createMessageRows(messages, {
        userId,
        today,
        firstUnreadSequence,
        convertTimestamp,
      }).reverse(),
    [messages, userId, today, firstUnreadSequence, convertTimestamp],
  );
}

/** Keeps its height while empty, so that the messages do not move. */
function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <Text variant="detail" numberOfLines={1} style={styles.typing}>
      {formatTyping(useTypingNames(conversationId))}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  typing: { minHeight: spacing.xl, paddingTop: 2, paddingHorizontal: spacing.lg },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
});
