import { Banner, Card } from '@chalkline/ui';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';

import { useAdapters, type MapProps } from '../adapters';

/** A map in a card, or a note if this build has no map. */
export function MapCard({ height, ...mapProps }: MapProps & { height: number }): ReactNode {
  const { isAvailable, MapView } = useAdapters().map;
  if (!isAvailable) {
    return (
      <Banner
        hue="neutral"
        icon={MapTrifoldIcon}
        message="The map isn’t available on this phone."
      />
    );
  }
  return (
    <Card style={{ height }}>
      <MapView {...mapProps} />
    </Card>
  );
}
