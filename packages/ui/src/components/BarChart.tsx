import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_BAR_HEIGHT = 96;

interface BarChartProps {
  bars: readonly { label: string; value: number; accessibilityLabel: string }[];
  hue: Hue;
}

/** A few vertical bars, each with its value above it and its label below. */
export function BarChart({ bars, hue }: BarChartProps): ReactNode {
  const { fill, tint } = useTheme().hues[hue];
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Row gap="none" align="flex-end">
      {bars.map(({ label, value, accessibilityLabel }) => (
        <Stack key={label} accessible aria-label={accessibilityLabel} gap="xs" isFlexible>
          <Text variant="button" align="center">
            {value}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: (value / maxValue) * MAX_BAR_HEIGHT,
                backgroundColor: value > 0 ? fill : tint,
              },
            ]}
          />
          <Text variant="label" hue="neutral" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: spacing.xs, marginHorizontal: spacing.xs, borderRadius: spacing.sm },
});
