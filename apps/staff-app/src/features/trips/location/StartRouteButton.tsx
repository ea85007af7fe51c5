import { Button } from '@chalkline/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState, type ReactNode } from 'react';

import { useAdapters, type LocationAccess } from '../../../adapters';
import type { TripActions } from '../use-trip-actions';
import { refreshLocationAccess, requestLocationAccess } from './location-access';
import { LocationSheet } from './LocationSheet';

interface StartRouteButtonProps {
  isDisabled: boolean;
  onStart: TripActions['startTrip'];
}

/** Starts the trip with or without location, after explaining a permission that is yet to be asked. */
export function StartRouteButton({ isDisabled, onStart }: StartRouteButtonProps): ReactNode {
  const { location } = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startTrip(access: LocationAccess): void {
    onStart({ isLocationEnabled: access === 'granted' });
  }

  async function handlePress(): Promise<void> {
    const access = await refreshLocationAccess(location);
    if (access === 'undetermined') {
      setIsSheetOpen(true);
    } else {
      startTrip(access);
    }
  }

  return (
    <>
      <Button
        label="Start Route"
        icon={PlayIcon}
        hue="transport"
        size="large"
        isDisabled={isDisabled}
        onPress={() => void handlePress()}
      />
      {isSheetOpen && (
        <LocationSheet
          declineLabel="Start without location"
          onAccept={() => void requestLocationAccess(location).then(startTrip)}
          onDecline={() => startTrip('undetermined')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
