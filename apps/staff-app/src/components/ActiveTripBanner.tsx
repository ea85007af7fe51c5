import { useDrivenTrip } from '@chalkline/api-client/trips';
import { Banner } from '@chalkline/ui';
import { StackActions, useRoute } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';

import { joinDetails } from '../formatting/details';
import { navigationRef } from '../navigation/navigation-ref';

/** The screens that show the trip themselves. */
const TRIP_SCREEN_NAMES = ['Home', 'RouteToday', 'StopDetail'];

/** Returns a driver to the trip that is running. */
export function ActiveTripBanner(): ReactNode {
  const screenName = useRoute().name;
  const trip = useDrivenTrip();
  if (!trip || TRIP_SCREEN_NAMES.includes(screenName)) {
    return null;
  }
  const { route, isLocationEnabled } = trip;
  return (
    <Banner
      hue={isLocationEnabled ? 'transport' : 'warning'}
      icon={isLocationEnabled ? BusIcon : GpsSlashIcon}
      message={joinDetails(`${route.routeName} is running`, !isLocationEnabled && 'Location off')}
      onPress={() => navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'RouteToday' }))}
    />
  );
}
