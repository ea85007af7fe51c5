import { spacing } from '@chalkline/ui';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useRefreshControl } from './use-refresh-control';

/** Keeps a focused input and its error above the screen's footer, which rides on the keyboard. */
const KEYBOARD_OFFSET = 120;

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a screen whose content is short enough to render at once. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The `renderScrollComponent` of a virtualised list that holds an input. */
export function renderKeyboardAwareScrollView(
  props: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
