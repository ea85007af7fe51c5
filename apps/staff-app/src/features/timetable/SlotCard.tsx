import type { SlotResponse } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import { Pill, radius, Row, spacing, Stack, Text, Touchable, useTheme } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SubjectBlob } from '../../components/SubjectBlob';
import { joinDetails } from '../../formatting/details';
import { formatTimeRange } from './clock-time';

export type SlotStatus = 'scheduled' | 'current' | 'next' | 'holiday';

const STATUS_LABELS: Partial<Record<SlotStatus, string>> = { current: 'Now', next: 'Next' };

interface SlotCardProps {
  slot: SlotResponse;
  status: SlotStatus;
  /** Names the slot's teacher instead of its class. */
  isClassView: boolean;
}

/** A slot with its times. It opens the class if the user may read that class. */
export function SlotCard({ slot, status, isClassView }: SlotCardProps): ReactNode {
  const navigation = useNavigation();
  const { palette, hues } = useTheme();
  const canOpenClass = useClasses().data?.some(({ id }) => id === slot.classId) ?? false;
  const detail = joinDetails(isClassView ? slot.teacherName : slot.className, slot.room);
  const statusLabel = STATUS_LABELS[status];
  const isHoliday = status === 'holiday';
  const textHue = isHoliday ? 'neutral' : undefined;
  const colors = {
    backgroundColor: isHoliday ? hues.neutral.tint : palette.surface,
    borderColor: status === 'current' ? hues.primary.color : palette.border,
  };

  return (
    <Touchable
      aria-label={joinDetails(statusLabel, slot.subject, formatTimeRange(slot), detail)}
      disabled={!canOpenClass}
      onPress={() => navigation.navigate('Class', { id: slot.classId })}
      style={styles.slot}
    >
      <Stack gap="none" style={styles.times}>
        <Text variant="button" hue={textHue}>
          {slot.start}
        </Text>
        <Text variant="detail">{slot.end}</Text>
      </Stack>
      <Row isFlexible style={[styles.card, colors]}>
        {!isHoliday && <SubjectBlob subject={slot.subject} />}
        <Row gap="sm" isFlexible wraps style={styles.summary}>
          <Stack gap="none" style={styles.text}>
            <Text variant="rowTitle" hue={textHue}>
              {slot.subject}
            </Text>
            <Text variant="detail">{detail}</Text>
          </Stack>
          {statusLabel !== undefined && <Pill hue="primary" label={statusLabel} />}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { minWidth: 44 },
  card: { padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
  summary: { justifyContent: 'space-between' },
  text: { maxWidth: '100%' },
});
