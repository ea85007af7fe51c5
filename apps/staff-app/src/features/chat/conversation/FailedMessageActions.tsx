import { useIsOffline } from '@chalkline/api-client';
import { discardMessage, retryMessage, type OutgoingMessage } from '@chalkline/api-client/chat';
import { Button, Row, Stack, Text, useConfirmation } from '@chalkline/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

export function FailedMessageActions({ message }: { message: OutgoingMessage }): ReactNode {
  const requestConfirmation = useConfirmation();
  const isOffline = useIsOffline();

  function confirmDiscard(): void {
    requestConfirmation({
      title: 'Discard this message?',
      message: 'It will be removed from this phone.',
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Discard message',
      onConfirm: () => discardMessage(message),
    });
  }

  return (
    <Stack gap="xs" align="flex-end">
      <Text variant="detail" hue="error" align="right" role="alert">
        {`Not sent. ${message.errorMessage ?? 'Check your connection.'}`}
      </Text>
      <Row gap="xs">
        <Button
          label="Discard"
          variant="text"
          hue="neutral"
          size="small"
          onPress={confirmDiscard}
        />
        <Button
          label="Retry"
          icon={ArrowClockwiseIcon}
          variant="tonal"
          size="small"
          isDisabled={isOffline}
          onPress={() => retryMessage(message)}
        />
      </Row>
    </Stack>
  );
}
