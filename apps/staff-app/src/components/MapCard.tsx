import { Banner, Card, spacing } from '@chalkline/ui';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters, type MapProps } from '../adapters';

interface MapCardProps extends MapProps {
  /** Omit it to fill the parent. */
  height?: number;
  /** An `IconButton` in the map's top corner. */
  action?: ReactNode;
}

/** A map in a card, or a note if this build has no map. */
export function MapCard({ height, action, ...mapProps }: MapCardProps): ReactNode {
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
    <Card isFlexible={height === undefined} style={{ height }}>
      <MapView {...mapProps} />
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
