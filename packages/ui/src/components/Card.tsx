import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Stack, type StackProps } from './Stack';

/** A padded surface that stacks its children. */
export function Card({ style, ...props }: StackProps): ReactNode {
  const { palette } = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return <Stack {...props} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
