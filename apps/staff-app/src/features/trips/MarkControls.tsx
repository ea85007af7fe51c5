import {
  useSchoolTimeConverter,
  type TripEventKind,
  type TripEventResponse,
} from '@chalkline/api-client';
import type { RiderState, RiderStatus } from '@chalkline/api-client/trips';
import { Button, radius, Row, spacing, Stack, targetSize, Text, useTheme } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EVENT_STYLES } from './trip-text';

const SLOT_WIDTH = 80;

/**
 * The event kinds in a row's two slots. A pressed button turns into the status in the same slot,
 * so the second tap of a double tap never reaches the next action.
 */
const SLOT_KINDS: Record<RiderState, readonly TripEventKind[]> = {
  unmarked: ['absent', 'boarded'],
  absent: ['absent', 'boarded'],
  boarded: ['dropped', 'boarded'],
  dropped: ['dropped'],
};

interface MarkControlsProps {
  status: RiderStatus;
  /** The mark that the row's section is for. Only its button is filled. */
  mainKind: TripEventKind;
  isFullWidth: boolean;
  onMark(kind: TripEventKind): void;
}

/** A rider's current mark and the buttons for the next one. */
export function MarkControls({
  status,
  mainKind,
  isFullWidth,
  onMark,
}: MarkControlsProps): ReactNode {
  const { rider, state, latestEvent } = status;

  function renderSlot(kind: TripEventKind): ReactNode {
    if (latestEvent?.kind === kind) {
      return <MarkStatus fullName={rider.fullName} event={latestEvent} />;
    }
    const isSecondary = kind !== mainKind || state === 'absent';
    return (
      <Button
        label={EVENT_STYLES[kind].label}
        accessibilityLabel={`Mark ${rider.fullName} ${kind}`}
        variant={isSecondary ? 'tonal' : 'filled'}
        hue={isSecondary ? 'neutral' : EVENT_STYLES[kind].hue}
        size="large"
        onPress={() => onMark(kind)}
        style={styles.button}
      />
    );
  }

  return (
    <Row gap="sm" style={!isFullWidth && styles.fixedWidth}>
      {SLOT_KINDS[state].map((kind) => (
        <Stack key={kind} isFlexible>
          {renderSlot(kind)}
        </Stack>
      ))}
    </Row>
  );
}

/** A rider's latest event and its time. */
export function MarkStatus({
  fullName,
  event,
}: {
  fullName: string;
  event: TripEventResponse;
}): ReactNode {
  const { label, hue } = EVENT_STYLES[event.kind];
  const { color, tint } = useTheme().hues[hue];
  const { time } = useSchoolTimeConverter()(event.at);
  const StatusIcon = event.kind === 'absent' ? XIcon : CheckIcon;
  return (
    <View
      accessible
      aria-label={`${fullName} ${event.kind} at ${time}`}
      style={[styles.status, { backgroundColor: tint }]}
    >
      <Row gap="xs">
        <StatusIcon size={12} color={color} weight="bold" />
        <Text variant="label" hue={hue}>
          {label}
        </Text>
      </Row>
      <Text variant="detail" hue={hue}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fixedWidth: { width: 2 * SLOT_WIDTH + spacing.sm },
  button: { paddingHorizontal: 0 },
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SLOT_WIDTH,
    minHeight: targetSize.large,
    borderRadius: radius.control,
  },
});
