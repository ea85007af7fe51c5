import { setSharedTrip, useDrivenTrip, type DriverTrip } from '@chalkline/api-client/trips';
import { Banner, useToast } from '@chalkline/ui';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { SteeringWheelIcon } from 'phosphor-react-native/src/icons/SteeringWheel';
import { useState, type ReactNode } from 'react';

import { useAdapters, type LocationAccess } from '../../../adapters';
import { STORAGE_FAILURE_MESSAGE } from '../../../components/use-write-action';
import { requestLocationAccess, useLocationAccess } from './location-access';
import { LocationSheet } from './LocationSheet';

const ACCESS_INSTRUCTIONS: Record<LocationAccess, string> = {
  undetermined: 'Tap to share its location.',
  denied: 'Tap to allow location in Settings.',
  disabled: 'Tap to switch on this phone’s location in Settings.',
  granted: 'Tap to check location in Settings.',
};

/** Says why this phone is not sharing the position of the active `trip`, and offers the fix. */
export function LocationBanner({ trip }: { trip: DriverTrip }): ReactNode {
  const { location, openSettings } = useAdapters();
  const showToast = useToast();
  const drivenTrip = useDrivenTrip();
  const access = useLocationAccess(!trip.isLocationEnabled);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestAccess(): void {
    if (access === 'undetermined') {
      setIsSheetOpen(true);
    } else {
      void (access === 'disabled' ? location.requestServices() : openSettings());
    }
  }

  if (!drivenTrip) {
    return (
      <Banner
        hue="transport"
        icon={SteeringWheelIcon}
        message="A colleague started this trip. Driving it now? Tap to share this phone’s location."
        onPress={() => void setSharedTrip(trip.id).catch(() => showToast(STORAGE_FAILURE_MESSAGE))}
      />
    );
  }
  if (drivenTrip.id !== trip.id || trip.isLocationEnabled || !access) {
    return null;
  }
  return (
    <>
      <Banner
        hue="warning"
        icon={GpsSlashIcon}
        message={`Your school can’t see this bus. ${ACCESS_INSTRUCTIONS[access]}`}
        onPress={requestAccess}
      />
      {isSheetOpen && (
        <LocationSheet
          declineLabel="Not now"
          onAccept={() => void requestLocationAccess(location)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
