import { radius, spacing, Text, useTheme, type Hue } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_BADGE_COUNT = 99;

interface CountBadgeProps {
  count: number;
  hue: Hue;
  /** Places the badge on the top right corner of its parent. */
  isOverlay?: boolean;
}

/** An unread count, or nothing for zero. The parent's accessible name must state the count. */
export function CountBadge({ count, hue, isOverlay }: CountBadgeProps): ReactNode {
  const { fill, onFill } = useTheme().hues[hue];
  return (
    count > 0 && (
      <View
        aria-hidden
        style={[styles.badge, isOverlay && styles.overlay, { backgroundColor: fill }]}
      >
        <Text variant="label" color={onFill} align="center" maxFontSizeMultiplier={1.2}>
          {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
