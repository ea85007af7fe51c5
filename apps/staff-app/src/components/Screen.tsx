import { IconButton, Row, spacing, Stack, Text, useTheme } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveTripBanner } from './ActiveTripBanner';
import { ConnectionBanner } from './ConnectionBanner';
import { ScreenTitle } from './ScreenTitle';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Shrinks the content to end above the keyboard, where by default the footer overlaps it. */
  resizesForKeyboard?: boolean;
}

/** The frame of every signed-in screen: safe areas, header, banners and footer. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  resizesForKeyboard = false,
  children,
}: ScreenProps): ReactNode {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;

  const frame = (
    <View
      style={[
        styles.screen,
        { backgroundColor: palette.background, paddingTop: insets.top },
        !footer && { paddingBottom: bottomInset },
      ]}
    >
      <Stack style={styles.header}>
        <Row>
          {!isTab && (
            <IconButton
              icon={CaretLeftIcon}
              accessibilityLabel="Back"
              onPress={navigation.goBack}
            />
          )}
          <Stack gap="none" isFlexible>
            <ScreenTitle title={title} isTab={isTab} hasActions={Boolean(actions)} />
            {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          </Stack>
          {actions && <Row gap="sm">{actions}</Row>}
        </Row>
        <ConnectionBanner />
        <ActiveTripBanner />
      </Stack>
      <View style={styles.screen}>{children}</View>
      {footer && (
        <KeyboardStickyView
          // A tab's footer stays with the tab bar, behind the keyboard.
          enabled={!resizesForKeyboard && !isTab}
          offset={{ opened: bottomInset }}
          style={[
            styles.footer,
            { backgroundColor: palette.surface, borderColor: palette.border },
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );

  return resizesForKeyboard ? (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {frame}
    </KeyboardAvoidingView>
  ) : (
    frame
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
