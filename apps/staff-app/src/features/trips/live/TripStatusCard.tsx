import { useSchoolTimeConverter } from '@chalkline/api-client';
import type { DriverTrip, RiderState, RiderStatus, TripDetails } from '@chalkline/api-client/trips';
import { Avatar, ListGroup, Pill, Row, StatTile, type Hue } from '@chalkline/ui';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import type { ReactNode } from 'react';

import { joinDetails } from '../../../formatting/details';
import { SIGNAL_STYLES } from '../signal-styles';
import { filterByState, formatTimeRange } from '../trip-text';
import { formatLastUpdate } from './bus-text';
import { StatusRow } from './StatusRow';

const ENDED_STYLE = { label: 'Ended', hue: 'success', icon: FlagCheckeredIcon } as const;
const STATE_TILES: readonly { state: RiderState; label: string; hue: Hue }[] = [
  { state: 'boarded', label: 'On board', hue: 'success' },
  { state: 'dropped', label: 'Dropped', hue: 'transport' },
  { state: 'absent', label: 'Absent', hue: 'error' },
  { state: 'unmarked', label: 'No mark', hue: 'neutral' },
];

interface TripStatusCardProps {
  trip: DriverTrip;
  details: TripDetails;
  statuses: readonly RiderStatus[];
}

/** A trip's driver and status, followed by its counts. */
export function TripStatusCard({ trip, details, statuses }: TripStatusCardProps): ReactNode {
  const timeRange = formatTimeRange(trip, useSchoolTimeConverter());
  const isActive = trip.status === 'active';

  return (
    <>
      {details.startedByName ? (
        <ListGroup>
          <StatusRow
            leading={<Avatar name={details.startedByName} />}
            title={details.startedByName}
            status={<Pill {...(isActive ? SIGNAL_STYLES[details.signal.status] : ENDED_STYLE)} />}
            detail={joinDetails('Driver', isActive ? formatLastUpdate(details) : timeRange)}
          />
        </ListGroup>
      ) : null}
      <Row gap="xs">
        {STATE_TILES.map(({ state, label, hue }) => (
          <StatTile
            key={state}
            isCompact
            label={label}
            hue={hue}
            value={filterByState(statuses, state).length}
          />
        ))}
      </Row>
    </>
  );
}
