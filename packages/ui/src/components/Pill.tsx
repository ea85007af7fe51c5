import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '../icons/icon-types';
import { brandColors, type Hue } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Row } from './Row';
import { Text } from './Text';

const HERO_COLORS = { color: brandColors.onHero, tint: brandColors.heroOverlay };

interface PillProps {
  label: string;
  hue: Hue | 'hero';
  icon?: Icon;
}

/** A short status or count. */
export function Pill({ label, hue, icon: IconComponent }: PillProps): ReactNode {
  const { hues } = useTheme();
  const { color, tint } = hue === 'hero' ? HERO_COLORS : hues[hue];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {IconComponent && <IconComponent size={13} color={color} weight="bold" />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
