import { useUploadState, type Attachment } from '@chalkline/api-client/attachments';
import { isOutgoingMessage, type ChatMessage } from '@chalkline/api-client/chat';
import { ProgressBar, radius, Row, spacing, Stack, Text } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { VoicePlayer } from '../voice/VoicePlayer';
import { useBubbleColors } from './bubble-colors';
import { LinkedText } from './LinkedText';
import type { MessageRowData } from './message-rows';

const DELIVERY_STATES = {
  sending: { label: 'Sending', icon: ClockIcon },
  sent: { label: 'Sent', icon: CheckIcon },
  failed: { label: 'Not sent', icon: WarningCircleIcon },
};

export function MessageBubble({
  message,
  isOwn,
  time,
  endsRun,
  senderName,
}: MessageRowData & { senderName: string | null }): ReactNode {
  const hasAttachments = message.attachments.length > 0;
  const colors = useBubbleColors(isOwn, hasAttachments);
  const { label, icon: StateIcon } =
    DELIVERY_STATES[isOutgoingMessage(message) ? message.status : 'sent'];

  return (
    <View
      style={[
        styles.bubble,
        { backgroundColor: colors.background, borderColor: colors.border },
        hasAttachments && styles.attachmentBubble,
        endsRun && (isOwn ? styles.ownCorner : styles.otherCorner),
      ]}
    >
      {senderName && (
        <Text variant="label" hue="people" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {hasAttachments && <MessageFiles message={message} />}
      {message.text !== '' && <LinkedText text={message.text} colors={colors} />}
      <Row gap="xs" style={isOwn && styles.ownFooter}>
        <Text variant="detail" color={colors.secondaryText}>
          {time}
        </Text>
        {isOwn && (
          <View accessible role="img" aria-label={label}>
            <StateIcon size={14} color={colors.secondaryText} weight="bold" />
          </View>
        )}
      </Row>
    </View>
  );
}

function MessageFiles({ message: { attachments, voice } }: { message: ChatMessage }): ReactNode {
  const [recording] = attachments;
  return (
    <Stack gap="sm" style={styles.files}>
      {voice && recording ? (
        <VoicePlayer attachment={recording} voice={voice} />
      ) : (
        <AttachmentList attachments={attachments} hasShareButtons={false} />
      )}
      {attachments.map((attachment) => (
        <UploadProgress key={attachment.id} attachment={attachment} />
      ))}
    </Stack>
  );
}

function UploadProgress({ attachment: { id, name } }: { attachment: Attachment }): ReactNode {
  const upload = useUploadState(id);
  return (
    upload?.status === 'uploading' && (
      <ProgressBar
        hue="primary"
        progress={upload.progress}
        accessibilityLabel={`Uploading ${name}`}
      />
    )
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  attachmentBubble: { width: 260 },
  ownCorner: { borderBottomRightRadius: spacing.xs },
  otherCorner: { borderBottomLeftRadius: spacing.xs },
  ownFooter: { alignSelf: 'flex-end' },
  files: { paddingVertical: spacing.xs },
});
