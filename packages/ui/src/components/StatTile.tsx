import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  hue: Hue;
  /** For a row of four, or for long labels. */
  isCompact?: boolean;
}

/** A figure with its label. Tiles in one `Row` share its width equally. */
export function StatTile({ value, label, hue, isCompact }: StatTileProps): ReactNode {
  const backgroundColor = useTheme().hues[hue].tint;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isCompact && styles.compactTile, { backgroundColor }]}
    >
      <Text
        variant={isCompact ? 'section' : 'title'}
        hue={hue}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="detail" hue={hue}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', padding: spacing.md, borderRadius: radius.tile },
  compactTile: { alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
