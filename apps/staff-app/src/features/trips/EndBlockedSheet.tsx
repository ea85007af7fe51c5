import { useSchoolTimeConverter } from '@chalkline/api-client';
import type { RiderStatus } from '@chalkline/api-client/trips';
import { Button, ListGroup, ListRow, Sheet, spacing } from '@chalkline/ui';
import { SeatIcon } from 'phosphor-react-native/src/icons/Seat';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../formatting/counts';
import { MarkStatus } from './MarkControls';
import type { TripActions } from './use-trip-actions';

interface EndBlockedSheetProps {
  statuses: readonly RiderStatus[];
  onMark: TripActions['markRider'];
  onReview(): void;
  onClose(): void;
}

/** A student whose Boarded was refused may be on the bus all the same. */
export function blocksEnd({ state, rejectedKinds }: RiderStatus): boolean {
  return state === 'boarded' || rejectedKinds.includes('boarded');
}

/** Names the students who block End Route, and lets the driver drop them. */
export function EndBlockedSheet({
  statuses,
  onMark,
  onReview,
  onClose,
}: EndBlockedSheetProps): ReactNode {
  const convertTimestamp = useSchoolTimeConverter();
  const blockingIds = statuses.filter(blocksEnd).map(({ rider }) => rider.studentId);
  // A dropped student keeps their row, or a double tap would reach the student who moved into it.
  const [initialIds] = useState(blockingIds);
  const listedIds = new Set([...initialIds, ...blockingIds]);

  function renderRow(status: RiderStatus): ReactNode {
    const { rider, latestEvent } = status;
    if (latestEvent?.kind === 'boarded') {
      return (
        <ListRow
          key={rider.studentId}
          title={rider.fullName}
          detail={`Boarded ${convertTimestamp(latestEvent.at).time}`}
          trailing={
            <Button
              label="Dropped"
              accessibilityLabel={`Mark ${rider.fullName} dropped`}
              hue="transport"
              size="large"
              onPress={() => onMark(rider, 'dropped')}
              style={styles.dropButton}
            />
          }
        />
      );
    }
    return blocksEnd(status) ? (
      <ListRow
        key={rider.studentId}
        title={rider.fullName}
        detail="Boarded wasn’t saved. Retry or discard it."
        onPress={onReview}
      />
    ) : (
      <ListRow
        key={rider.studentId}
        title={rider.fullName}
        trailing={latestEvent && <MarkStatus fullName={rider.fullName} event={latestEvent} />}
      />
    );
  }

  return (
    <Sheet
      title={`${formatCount(blockingIds.length, 'student is', 'students are')} still on board`}
      message="Mark them dropped before you end the route."
      icon={SeatIcon}
      hue="error"
      onDismiss={onClose}
      footer={<Button label="Back to route" variant="tonal" hue="neutral" onPress={onClose} />}
    >
      <ListGroup>
        {statuses.filter(({ rider }) => listedIds.has(rider.studentId)).map(renderRow)}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dropButton: { paddingHorizontal: spacing.sm },
});
