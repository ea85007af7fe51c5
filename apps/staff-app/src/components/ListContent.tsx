import { spacing } from '@chalkline/ui';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { renderKeyboardAwareScrollView } from './ScrollContent';
import { useRefreshControl } from './use-refresh-control';

// By default FlashList scrolls to keep the first row in view, which hides rows added above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ListContentProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** The virtualised body of a screen. Rows are recycled, so they must hold no state. */
export function ListContent<Item>({ onRefresh, ...props }: ListContentProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      renderScrollComponent={renderKeyboardAwareScrollView}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
