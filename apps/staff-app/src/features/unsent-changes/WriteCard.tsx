import {
  discardWrite,
  retryWrites,
  useSchoolTime,
  useSchoolTimeConverter,
  type QueuedWrite,
} from '@chalkline/api-client';
import { findMarkWriteClassId } from '@chalkline/api-client/marks';
import { Banner, Button, Card, Row, Stack, Text, useConfirmation } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import { formatShortDate } from '../../formatting/dates';

/** One queued write with its values. A rejected write also shows its reason, Retry and Discard. */
export function WriteCard({ write }: { write: QueuedWrite }): ReactNode {
  const { id, summary, rejection } = write;
  const navigation = useNavigation();
  const markClassId = findMarkWriteClassId(write);
  const requestConfirmation = useConfirmation();
  const today = useSchoolTime().date;
  const { date, time } = useSchoolTimeConverter()(write.createdAt);

  function confirmDiscard(): void {
    requestConfirmation({
      title: 'Discard this change?',
      message: `“${summary.title}” will never reach your school.`,
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Discard',
      onConfirm: () => void discardWrite(id),
    });
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="rowTitle">{summary.title}</Text>
        <Text selectable>{summary.detail}</Text>
        <Text variant="detail">{`${formatShortDate(date, today)}, ${time}`}</Text>
      </Stack>
      {rejection && (
        <>
          <Banner hue="error" icon={WarningCircleIcon} message={rejection.message} />
          {markClassId !== undefined && (
            <Button
              label="Review marks"
              hue="teaching"
              onPress={() =>
                navigation.navigate('MarkReview', { classId: markClassId }, { pop: true })
              }
            />
          )}
          <Row gap="sm">
            <Stack isFlexible>
              <Button
                label="Discard"
                accessibilityLabel={`Discard ${summary.title}`}
                variant="tonal"
                hue="neutral"
                onPress={confirmDiscard}
              />
            </Stack>
            <Stack isFlexible>
              <Button
                label="Retry"
                accessibilityLabel={`Retry ${summary.title}`}
                variant="tonal"
                onPress={() => void retryWrites([id])}
              />
            </Stack>
          </Row>
        </>
      )}
    </Card>
  );
}
