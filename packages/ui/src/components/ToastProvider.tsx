import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radius, spacing } from '../theme/spacing';

const TOAST_DURATION_MS = 3_500;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 76;

const ToastContext = createContext<((message: string) => void) | null>(null);

/** Returns a function that shows a short message for a few seconds. */
export function useToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider.');
  }
  return showToast;
}

/** Provides `useToast` and draws its messages above `children`. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState({ key: 0, message: '', isVisible: false });
  const showToast = useCallback((message: string) => {
    setToast(({ key }) => ({ key: key + 1, message, isVisible: true }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast.isVisible && (
        <ToastOverlay>
          <Snackbar
            key={toast.key}
            visible
            duration={TOAST_DURATION_MS}
            elevation={0}
            onDismiss={() => setToast({ ...toast, isVisible: false })}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        </ToastOverlay>
      )}
    </ToastContext>
  );
}

/** Ends above the keyboard, which would otherwise cover the message. */
function ToastOverlay({ children }: PropsWithChildren): ReactNode {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View
      testID="toast-overlay"
      style={[styles.overlay, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
});
