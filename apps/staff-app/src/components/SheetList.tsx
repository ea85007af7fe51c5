import { spacing, Stack } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedList, type GroupedListProps } from './GroupedList';

/** A `GroupedList` as the content of a full-height `Sheet`. */
export function SheetList<Item extends { id: string }>(props: GroupedListProps<Item>): ReactNode {
  return (
    <Stack isFlexible style={styles.container}>
      <GroupedList {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The sheet and the list each have a gutter.
  container: { marginHorizontal: -spacing.lg },
});
