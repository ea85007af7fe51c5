import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBlob } from '../icons/IconBlob';
import type { Icon } from '../icons/icon-types';
import type { Hue } from '../theme/colors';
import { ENTRANCE_DURATION_MS, radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Row } from './Row';
import { SheetHostContext } from './SheetHost';
import { Stack } from './Stack';
import { Text } from './Text';

/** False within a screen that another one covers. Its overlays then hide, and keep their state. */
export const ScreenVisibilityContext = createContext(true);

export interface SheetHeading {
  title: string;
  message?: string;
  icon?: Icon;
  hue?: Hue;
}

interface SheetProps extends SheetHeading, PropsWithChildren {
  onDismiss(): void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, such as a virtualised list. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, open for as long as it is rendered. Keep the state of a text input in a child
 * component: props reach the sheet one render late, which would move the caret.
 */
export function Sheet({
  onDismiss,
  footer,
  isFullHeight,
  children,
  ...heading
}: SheetProps): ReactNode {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = use(ScreenVisibilityContext);
  useModalBehavior(isVisible, onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        role="dialog"
        aria-modal
        aria-label={heading.title}
        onAccessibilityEscape={onDismiss}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: palette.backdrop },
          !isVisible && styles.hidden,
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onDismiss()}
          style={[{ minHeight: insets.top + spacing.xxl }, !isFullHeight && styles.flexible]}
        />
        <Animated.View
          entering={FadeInDown.duration(ENTRANCE_DURATION_MS)}
          style={[
            styles.sheet,
            { backgroundColor: palette.surface, paddingBottom: insets.bottom + spacing.lg },
            isFullHeight && styles.flexible,
          ]}
        >
          <Heading {...heading} />
          {isFullHeight && <View style={styles.flexible}>{children}</View>}
          {!isFullHeight && children ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : null}
          {footer && <Stack gap="sm">{footer}</Stack>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

function Heading({ title, message, icon, hue = 'primary' }: SheetHeading): ReactNode {
  return (
    <Row>
      {icon && <IconBlob icon={icon} hue={hue} size={56} />}
      <Stack gap="none" isFlexible>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {message ? <Text variant="detail">{message}</Text> : null}
      </Stack>
    </Row>
  );
}

function useModalBehavior(isVisible: boolean, onDismiss: () => void): void {
  const registerSheet = use(SheetHostContext);
  const dismissSheet = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const unregisterSheet = registerSheet?.();
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });
    return () => {
      subscription.remove();
      unregisterSheet?.();
    };
  }, [isVisible, registerSheet]);
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  hidden: { display: 'none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.md },
});
