import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import type { Hue } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  hue: Hue;
  accessibilityLabel: string;
}

/** A rounded bar that fills from the left. */
export function ProgressBar({ progress, hue, accessibilityLabel }: ProgressBarProps): ReactNode {
  const { fill } = useTheme().hues[hue];
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={accessibilityLabel}
        progress={progress}
        color={fill}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.full },
});
