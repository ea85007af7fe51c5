import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

/** Lays its children out horizontally, centred on the cross axis by default. */
export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactNode {
  return <Stack align="center" {...props} style={[styles.row, wraps && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
