import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme/spacing';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap = 'md', align, isFlexible, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align };
  return <View {...props} style={[layout, isFlexible && styles.flexible, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
});
