import { useSchoolTimeConverter } from '@chalkline/api-client';
import type { DriverTrip, RiderStatus } from '@chalkline/api-client/trips';
import { Button, Card, IconBlob, Row, Stack, StatTile, Text, useConfirmation } from '@chalkline/ui';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import type { ReactNode } from 'react';

import { filterByState, formatTimeRange } from './trip-text';

interface TripSummaryProps {
  trip: DriverTrip;
  statuses: readonly RiderStatus[];
  /** Undefined if the trip cannot be resumed. */
  onResume: (() => void) | undefined;
}

/** The outcome of an ended trip. */
export function TripSummary({ trip, statuses, onResume }: TripSummaryProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const timeRange = formatTimeRange(trip, useSchoolTimeConverter());

  return (
    <Card>
      <Row>
        <IconBlob icon={FlagCheckeredIcon} hue="success" size={56} />
        <Stack gap="none" isFlexible>
          <Text variant="section" role="heading">
            Ended
          </Text>
          <Text variant="detail">{timeRange} · nobody on board</Text>
        </Stack>
      </Row>
      <Row gap="sm">
        <StatTile
          hue="transport"
          label="Dropped"
          value={filterByState(statuses, 'dropped').length}
        />
        <StatTile hue="error" label="Absent" value={filterByState(statuses, 'absent').length} />
        <StatTile
          hue="neutral"
          label="No mark"
          value={filterByState(statuses, 'unmarked').length}
        />
      </Row>
      {onResume && (
        <Button
          label="Ended by mistake? Resume"
          variant="text"
          hue="transport"
          size="small"
          onPress={() =>
            requestConfirmation({
              title: 'Resume this route?',
              message: 'It will be running again, with all its marks kept.',
              icon: ArrowCounterClockwiseIcon,
              hue: 'transport',
              confirmLabel: 'Resume route',
              onConfirm: onResume,
            })
          }
        />
      )}
    </Card>
  );
}
