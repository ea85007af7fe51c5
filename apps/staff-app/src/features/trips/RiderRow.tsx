import type { TripEventKind } from '@chalkline/api-client';
import type { RiderStatus } from '@chalkline/api-client/trips';
import {
  Banner,
  Button,
  GroupItem,
  Pill,
  Row,
  spacing,
  Stack,
  targetSize,
  Text,
  useIsNarrow,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../formatting/details';
import { MarkControls, MarkStatus } from './MarkControls';
import { EVENT_STYLES } from './trip-text';
import type { TripActions } from './use-trip-actions';

interface RiderRowProps {
  status: RiderStatus;
  /** What the row shows: only the student, their mark too, or the controls that change it. */
  mode: 'name' | 'mark' | 'controls';
  mainKind: TripEventKind;
  isAbsentFromSchool: boolean;
  isLast: boolean;
  actions: TripActions;
}

/** One student with their mark. Props are compared by value, so a mark re-renders no other row. */
export const RiderRow = memo(function RiderRow({
  status,
  mode,
  mainKind,
  isAbsentFromSchool,
  isLast,
  actions,
}: RiderRowProps): ReactNode {
  const { rider, latestEvent, rejectedKinds } = status;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const hasControls = mode === 'controls';
  const isStacked = hasControls && isNarrow;
  const controls = hasControls && (
    <MarkControls
      status={status}
      mainKind={mainKind}
      isFullWidth={isStacked}
      onMark={(kind) => actions.markRider(rider, kind)}
    />
  );

  return (
    <GroupItem isFirst={false} isLast={isLast}>
      <Stack gap="sm" style={styles.row}>
        <Row gap="sm">
          <Stack gap="none" isFlexible>
            <Text variant="rowTitle">{rider.fullName}</Text>
            {isAbsentFromSchool && (
              <Text variant="label" hue="warning">
                Not in school today
              </Text>
            )}
            <Row gap="xs" style={hasControls && styles.detailLine}>
              <Text variant="detail" style={styles.detail}>
                {joinDetails(rider.className, rider.transportNote)}
              </Text>
              {hasControls && latestEvent && (
                <Button
                  label="Undo"
                  accessibilityLabel={`Undo ${latestEvent.kind} for ${rider.fullName}`}
                  variant="text"
                  size="small"
                  onPress={() => actions.undoEvent(rider, latestEvent)}
                  style={styles.undoButton}
                />
              )}
            </Row>
          </Stack>
          {!isStacked && controls}
          {mode === 'mark' &&
            (latestEvent ? (
              <MarkStatus fullName={rider.fullName} event={latestEvent} />
            ) : (
              <Pill hue="neutral" label="No mark" />
            ))}
        </Row>
        {isStacked && controls}
        {rejectedKinds.length > 0 && (
          <Banner
            hue="error"
            icon={WarningIcon}
            message={`Not saved: ${rejectedKinds.map((kind) => EVENT_STYLES[kind].label).join(', ')}`}
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        )}
      </Stack>
    </GroupItem>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  // Reserves the height of Undo, so that a mark does not move the rows below.
  detailLine: { minHeight: targetSize.small, marginVertical: -spacing.xs },
  detail: { flex: 1 },
  undoButton: { paddingHorizontal: spacing.xs },
});
