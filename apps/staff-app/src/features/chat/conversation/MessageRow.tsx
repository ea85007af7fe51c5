import { isOutgoingMessage } from '@chalkline/api-client/chat';
import { Avatar, Pill, radius, Row, spacing, Stack, Text, useTheme } from '@chalkline/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../formatting/details';
import { FailedMessageActions } from './FailedMessageActions';
import { isSystemMessage, type MessageRowData } from './message-rows';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 34;

/** A message with the day and unread separators that precede it. */
export const MessageRow = memo(function MessageRow({
  isGroup,
  ...row
}: MessageRowData & { isGroup: boolean }): ReactNode {
  const { message, isOwn, time, dayLabel, isFirstUnread, startsRun, endsRun } = row;
  const { hues } = useTheme();
  const senderName = isGroup && !isOwn && !isOutgoingMessage(message) ? message.senderName : null;

  return (
    <Stack gap="sm" style={startsRun ? styles.runStart : styles.runContinuation}>
      {dayLabel && (
        <Stack role="heading" align="center">
          <Pill hue="neutral" label={dayLabel} />
        </Stack>
      )}
      {isFirstUnread && <UnreadSeparator />}
      {isSystemMessage(message) ? (
        <View style={[styles.systemMessage, { backgroundColor: hues.neutral.tint }]}>
          <Text variant="detail" align="center">
            {joinDetails(message.text, time)}
          </Text>
        </View>
      ) : (
        <Row gap="sm" align="flex-end" style={isOwn ? styles.ownMessage : styles.otherMessage}>
          {senderName && (
            <View style={styles.avatar}>
              {endsRun && <Avatar name={senderName} size={AVATAR_SIZE} />}
            </View>
          )}
          <MessageBubble {...row} senderName={startsRun ? senderName : null} />
        </Row>
      )}
      {isOutgoingMessage(message) && message.status === 'failed' && (
        <FailedMessageActions message={message} />
      )}
    </Stack>
  );
});

function UnreadSeparator(): ReactNode {
  const lineStyle = [styles.line, { backgroundColor: useTheme().hues.chat.color }];
  return (
    <Row>
      <View style={lineStyle} />
      <Text variant="label" hue="chat" role="heading">
        New messages
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  runStart: { paddingTop: spacing.md },
  runContinuation: { paddingTop: spacing.xs },
  ownMessage: { justifyContent: 'flex-end', paddingLeft: spacing.xxl + spacing.sm },
  otherMessage: { paddingRight: spacing.xl },
  avatar: { width: AVATAR_SIZE },
  systemMessage: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  line: { flex: 1, height: 1, opacity: 0.4 },
});
