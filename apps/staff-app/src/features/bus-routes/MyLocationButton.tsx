import { Banner, Button } from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';

import { useAdapters, type Coordinate } from '../../adapters';

/** Reads the phone's position once, and explains a denied permission or a missing fix. */
export function MyLocationButton({
  onLocate,
}: {
  onLocate(coordinate: Coordinate): void;
}): ReactNode {
  const { location, openSettings } = useAdapters();
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: () => location.getCurrentCoordinate(),
    onSuccess: (coordinate) => coordinate && onLocate(coordinate),
  });
  const isPermissionDenied = data === null;

  return (
    <>
      <Button
        label="Use my location"
        icon={CrosshairIcon}
        variant="tonal"
        hue="transport"
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {isPermissionDenied && (
        <Banner
          hue="warning"
          icon={GpsSlashIcon}
          message="Chalkline can’t use your location. Tap to allow it in Settings."
          onPress={() => void openSettings()}
        />
      )}
      {isError && (
        <Banner
          hue="warning"
          icon={GpsSlashIcon}
          message="Couldn’t find your location. Check that location is on."
        />
      )}
    </>
  );
}
