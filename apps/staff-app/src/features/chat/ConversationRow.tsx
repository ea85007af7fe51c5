import {
  useAccount,
  useSchoolTime,
  useSchoolTimeConverter,
  type ConversationSummaryResponse,
} from '@chalkline/api-client';
import {
  hasDraftContent,
  useDraft,
  useHasFailedMessage,
  useTypingNames,
} from '@chalkline/api-client/chat';
import { Avatar, IconBlob, Row, spacing, Stack, Text, Touchable, type Hue } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { formatCount } from '../../formatting/counts';
import { formatRelativeDate } from '../../formatting/dates';
import { formatGuardianRole, formatLastMessage, formatTyping } from './chat-text';

export function ConversationRow({ summary }: { summary: ConversationSummaryResponse }): ReactNode {
  const { id, kind, title, unreadCount } = summary;
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const { date, time } = useSchoolTimeConverter()(summary.lastMessage.sentAt);
  const status = useStatusLine(summary);
  const timeText = date === today ? time : formatRelativeDate(date, today);
  const unreadText = unreadCount > 0 ? `, ${unreadCount} unread` : '';

  return (
    <Touchable
      aria-label={`${title}${unreadText}. ${status.text}. ${timeText}`}
      onPress={() => navigation.navigate('Conversation', { id })}
    >
      <Row style={styles.row}>
        {kind === 'group' ? <IconBlob icon={UsersThreeIcon} hue="chat" /> : <Avatar name={title} />}
        <Stack gap="none" isFlexible>
          <Row gap="sm">
            <Text variant="rowTitle" numberOfLines={1} style={styles.text}>
              {title}
            </Text>
            <Text variant="detail" hue={unreadCount > 0 ? 'chat' : undefined}>
              {timeText}
            </Text>
          </Row>
          {kind === 'guardian' && (
            <Text variant="detail" hue="people" numberOfLines={1}>
              {formatGuardianRole(summary.studentNames)}
            </Text>
          )}
          <Row gap="sm">
            <Text variant="detail" hue={status.hue} numberOfLines={1} style={styles.text}>
              {status.text}
            </Text>
            <CountBadge count={unreadCount} hue="chat" />
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}

function useStatusLine(summary: ConversationSummaryResponse): { text: string; hue?: Hue } {
  const { user } = useAccount();
  const typingText = formatTyping(useTypingNames(summary.id));
  const draft = useDraft(summary.id);
  const hasFailedMessage = useHasFailedMessage(summary.id);

  if (hasFailedMessage) {
    return { text: 'Message not sent', hue: 'error' };
  }
  if (typingText) {
    return { text: typingText, hue: 'primary' };
  }
  if (hasDraftContent(draft) && summary.unreadCount === 0) {
    const content = draft.text.trim() || formatCount(draft.attachments.length, 'attachment');
    return { text: `Draft: ${content}`, hue: 'warning' };
  }
  return { text: formatLastMessage(summary, user.id) };
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
});
