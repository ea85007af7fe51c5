import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/spacing';
import { Text } from './Text';

/** The uppercase heading above a group of rows. */
export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" role="heading" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
