import { useIsSchoolDay, useSchoolTime, useSchoolTimeConverter } from '@chalkline/api-client';
import { useDriverTrips, useRiderStatuses, type DriverTrip } from '@chalkline/api-client/trips';
import { brandColors, Button, Hero, Pill, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { joinDetails } from '../../formatting/details';
import { NoRouteCard } from './NoRouteCard';
import { selectDefaultTrip } from './trip-selection';
import { formatProgress, formatRouteSize, formatTripStatus } from './trip-text';

const BUTTON_LABELS = { planned: 'Open route', active: 'Continue route', ended: 'View summary' };

/** Today's route on a driver's Home. */
export function RouteHomeCard(): ReactNode {
  const query = useDriverTrips();
  const now = useSchoolTime();
  if (!query.data) {
    return <QueryPlaceholder query={query} subject="your route" rowCount={2} />;
  }
  const trip = selectDefaultTrip(query.data, now);
  return trip ? <TripHero trip={trip} /> : <NoRouteCard />;
}

function TripHero({ trip }: { trip: DriverTrip }): ReactNode {
  const navigation = useNavigation();
  const convertTimestamp = useSchoolTimeConverter();
  const isSchoolDay = useIsSchoolDay();
  const statuses = useRiderStatuses(trip).data;

  return (
    <Hero>
      <Stack gap="xs" align="flex-start">
        <Pill hue="hero" icon={BusIcon} label={formatTripStatus(trip, convertTimestamp)} />
        <Text variant="title" color={brandColors.onHero}>
          {trip.route.routeName}
        </Text>
        <Text color={brandColors.onHero}>
          {trip.status !== 'planned' && statuses
            ? formatProgress(statuses, { hasEnded: trip.status === 'ended' })
            : joinDetails(formatRouteSize(trip), !isSchoolDay && 'No school today')}
        </Text>
      </Stack>
      <Button
        label={BUTTON_LABELS[trip.status]}
        variant="heroPrimary"
        onPress={() => navigation.navigate('RouteToday')}
      />
    </Hero>
  );
}
